import { conflict, forbidden } from '../errors.js';
import { lockMember } from '../members/members.js';
import { getRetentionCutoff } from './retention.js';

// The row lock makes a concurrent cancellation wait, so that its trigger sees the new guest row.
const LOCK_ACTIVE_TICKET = `
  select events.end_at as "endAt" from tickets join events on events.id = event_id
  where holder_id = $memberId and event_id = $eventId and tickets.status <> 'cancelled'
  limit 1 for share of tickets`;

/** Adds `memberId` to the guest list of `eventId`. Idempotent. */
export function joinGuestList(ctx, memberId, eventId) {
  return ctx.db.transaction(async (transaction) => {
    // Account deletion also locks the member before their tickets.
    await lockMember(ctx, memberId, transaction);
    const [ticket] = await ctx.db.rows(LOCK_ACTIVE_TICKET, { memberId, eventId }, transaction);
    if (!ticket) throw forbidden('no_ticket', 'You need a ticket to see who is going');
    if (ticket.endAt <= getRetentionCutoff(ctx)) {
      throw conflict('guest_list_closed', 'This list closed a week after the event');
    }
    await ctx.models.Guest.bulkCreate([{ eventId, memberId }], { ignoreDuplicates: true, transaction });
  });
}

export async function leaveGuestList({ models }, memberId, eventId) {
  await models.Guest.destroy({ where: { eventId, memberId } });
}

export async function exportGuestLists({ models }, memberId) {
  const guests = await models.Guest.findAll({
    where: { memberId },
    include: { association: 'event', attributes: ['title'] },
  });
  return { guestLists: guests.map(({ eventId, event }) => ({ eventId, title: event.title })) };
}
