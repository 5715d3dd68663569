import { before, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { findOwnEvent } from '../events/events.js';
import { findEventPage } from '../events/paging.js';
import { presentEventSummary } from '../events/presenter.js';
import { presentStaff } from './presenter.js';

/** Returns the condition for an event's door staff and its unexpired invitations. */
export const buildStaffCondition = ({ clock }, eventId) => ({
  eventId,
  [Op.or]: [{ memberId: { [Op.not]: null } }, { expiresAt: { [Op.gt]: clock.now() } }],
});

export const countStaff = ({ models }, eventId) =>
  models.DoorStaff.count({ where: { eventId, memberId: { [Op.not]: null } } });

export async function listStaff(ctx, organiserId, eventId) {
  await findOwnEvent(ctx, organiserId, eventId);
  const staff = await ctx.models.DoorStaff.findAll({
    where: buildStaffCondition(ctx, eventId),
    include: { association: 'member', attributes: ['handle'] },
    order: ['joinedAt', 'expiresAt'],
  });
  return { items: staff.map(presentStaff) };
}

/** Removes a member of the door staff, or revokes an open invitation. An unknown `staffId` changes nothing. */
export async function removeStaff(ctx, organiserId, eventId, staffId) {
  await findOwnEvent(ctx, organiserId, eventId);
  await ctx.models.DoorStaff.destroy({ where: { id: staffId, eventId } });
  ctx.live.signal('eventChanged', { eventId });
}

/** Returns a page of the events that `memberId` is door staff of, soonest first, until a day after their end. */
export async function listStaffedEvents(ctx, memberId, cursor) {
  const { rows, next } = await findEventPage(ctx, {
    conditions: [
      'id in (select event_id from door_staff where member_id = $memberId)',
      `status in ('published', 'ended') and removed_at is null and end_at > $minEndAt`,
    ],
    bind: { memberId, minEndAt: before(ctx.clock.now(), DAY) },
    cursor,
  });
  return { items: rows.map((row) => presentEventSummary(ctx, row)), next };
}

export const deleteExpiredInvitations = ({ models, clock }) =>
  models.DoorStaff.destroy({ where: { memberId: null, expiresAt: { [Op.lte]: clock.now() } } });
