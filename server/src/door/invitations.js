import { randomBytes } from 'node:crypto';
import { LIMITS } from '@pinfolk/common/limits';
import { after, DAY } from '@pinfolk/common/time';
import { hashToken } from '../auth/tokens.js';
import { conflict, notFound } from '../errors.js';
import { findEvent, findOwnEvent } from '../events/events.js';
import { presentEventSummary } from '../events/presenter.js';
import { getEventStatus } from '../events/status.js';
import { lockMember } from '../members/members.js';
import { signalEventChanged } from '../seats/seats.js';
import { presentStaff } from './presenter.js';
import { buildStaffCondition } from './staff.js';

const INVITATION_TTL_MS = 7 * DAY;

/** Returns a single-use invitation. Only the token's hash is stored, so its `url` cannot be read again. */
export function createInvitation(ctx, organiserId, eventId) {
  const { DoorStaff } = ctx.models;

  return ctx.db.transaction(async (transaction) => {
    const event = await findOwnEvent(ctx, organiserId, eventId, transaction);
    if (getEventStatus(ctx, event) !== 'published') {
      throw conflict('event_not_open', 'Door staff can be invited from when an event is published until it ends');
    }
    await ctx.db.lock(`door staff ${eventId}`, transaction);
    if ((await DoorStaff.count({ where: buildStaffCondition(ctx, eventId), transaction })) >= LIMITS.doorStaff) {
      throw conflict('too_many_staff', `An event can have at most ${LIMITS.doorStaff} door staff and open invitations`);
    }

    const token = randomBytes(16).toString('hex');
    const invitation = await DoorStaff.create(
      { eventId, tokenHash: hashToken(token), expiresAt: after(ctx.clock.now(), INVITATION_TTL_MS) },
      { transaction },
    );
    return { ...presentStaff(invitation), url: `${ctx.settings.PUBLIC_URL}/door/${token}` };
  });
}

/** Throws 404 unless `token` is open, or was accepted by `memberId`. Inside a transaction it locks the invitation. */
async function findInvitation(ctx, memberId, token, transaction) {
  const { DoorStaff } = ctx.models;
  const where = { tokenHash: hashToken(token) };
  const invitation = await DoorStaff.findOne({ where, transaction, lock: Boolean(transaction) });
  const isOpen = invitation && !invitation.memberId && invitation.expiresAt > ctx.clock.now();
  if (!isOpen && invitation?.memberId !== memberId) {
    throw notFound('This invitation has been used or has expired. Ask the organiser for a new one.');
  }

  const event = await findEvent(ctx, memberId, invitation.eventId, transaction);
  const isStaff = (await DoorStaff.count({ where: { eventId: event.id, memberId }, transaction })) > 0;
  return { invitation, event, canScan: isStaff || event.organiserId === memberId };
}

export async function readInvitation(ctx, memberId, token) {
  const { event, canScan } = await findInvitation(ctx, memberId, token);
  return { event: presentEventSummary(ctx, event), canScan };
}

/** Makes `memberId` door staff. A member who can already scan the event leaves the invitation unused. */
export function acceptInvitation(ctx, memberId, token) {
  return ctx.db.transaction(async (transaction) => {
    await lockMember(ctx, memberId, transaction);
    const { invitation, event, canScan } = await findInvitation(ctx, memberId, token, transaction);
    if (!canScan) {
      await invitation.update({ memberId, joinedAt: ctx.clock.now() }, { transaction });
      signalEventChanged(ctx, event.id, transaction);
    }
    return { event: presentEventSummary(ctx, event), canScan: true };
  });
}
