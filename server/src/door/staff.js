import { before, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { PAGE_SIZE } from '../db/paging.js';
import { findOwnEvent } from '../events/events.js';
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

/** Returns the soonest events that `memberId` is door staff of. An event stays listed for a day after its end. */
export async function listStaffedEvents(ctx, memberId) {
  const { DoorStaff, Event } = ctx.models;
  const staff = await DoorStaff.findAll({
    where: { memberId },
    include: {
      model: Event.scope('withCover'),
      as: 'event',
      where: { status: ['published', 'ended'], removedAt: null, endAt: { [Op.gt]: before(ctx.clock.now(), DAY) } },
    },
    order: [['event', 'startAt']],
    limit: PAGE_SIZE,
  });
  return { items: staff.map(({ event }) => presentEventSummary(ctx, event)) };
}

export const deleteExpiredInvitations = ({ models, clock }) =>
  models.DoorStaff.destroy({ where: { memberId: null, expiresAt: { [Op.lte]: clock.now() } } });
