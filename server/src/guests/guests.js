import { id } from '@pinfolk/common/schemas/fields';
import { notBlockedSql } from '../blocks/blocks.js';
import { cutPage, PAGE_SIZE, readCursor } from '../db/paging.js';
import { forbidden } from '../errors.js';
import { presentMapFace } from '../members/presenter.js';
import { getRetentionCutoff } from './retention.js';

// The other guests of $eventId whom $memberId may see.
const VISIBLE_GUESTS = `
  from guests
  where guests.event_id = $eventId and guests.member_id <> $memberId
    and not exists (select from members where members.id = guests.member_id and suspended_at is not null)
    and ${notBlockedSql('$memberId', 'guests.member_id')}`;

const SELECT_STATUS = `
  select end_at > $cutoff as "isOpen",
    exists (select from guests where member_id = $memberId and event_id = $eventId) as "isGuest",
    exists (
      select from tickets where holder_id = $memberId and event_id = $eventId and tickets.status <> 'cancelled'
    ) as "hasTicket"
  from events where id = $eventId`;

const SELECT_PAGE = `
  select guests.id, guests.member_id as "memberId" ${VISIBLE_GUESTS}
    and ($afterId::uuid is null or guests.id > $afterId)
  order by guests.id limit ${PAGE_SIZE + 1}`;

const SELECT_SHARED_EVENT = `
  select event_id from guests first_guest
  join guests second_guest using (event_id)
  join events on events.id = event_id
  where first_guest.member_id = $firstId and second_guest.member_id = $secondId and end_at > $cutoff
  limit 1`;

async function readMembership(ctx, memberId, eventId) {
  const [row] = await ctx.db.rows(SELECT_STATUS, { memberId, eventId, cutoff: getRetentionCutoff(ctx) });
  if (!row?.hasTicket) return 'no_ticket';
  if (!row.isOpen) return 'closed';
  return row.isGuest ? 'joined' : 'can_join';
}

/**
 * Returns the caller's membership of a guest list and, if it is open to them, the number of other guests on it.
 * @returns {Promise<{ membership: 'joined' | 'can_join' | 'no_ticket' | 'closed', guestCount?: number }>}
 */
export async function readGuestStatus(ctx, memberId, eventId) {
  const membership = await readMembership(ctx, memberId, eventId);
  if (membership === 'no_ticket' || membership === 'closed') return { membership };
  const [{ count }] = await ctx.db.rows(`select count(*)::int ${VISIBLE_GUESTS}`, { memberId, eventId });
  return { membership, guestCount: count };
}

/** Returns one page of the other guests' map faces. Throws 403 unless `memberId` has joined. */
export async function listGuests(ctx, memberId, eventId, { cursor }) {
  if ((await readMembership(ctx, memberId, eventId)) !== 'joined') {
    throw forbidden('not_a_guest', 'Join the list to see who is going');
  }
  const afterId = readCursor(cursor, id) ?? null;
  const { rows, next } = cutPage(await ctx.db.rows(SELECT_PAGE, { memberId, eventId, afterId }), (row) => row.id);
  const members = await ctx.models.Member.scope('withProfile').findAll({
    where: { id: rows.map((row) => row.memberId) },
    order: ['id'],
  });
  return { items: members.map((member) => presentMapFace(ctx, member)), next };
}

/** Returns whether both members are on one open guest list. */
export async function hasSharedGuestList(ctx, firstId, secondId) {
  const rows = await ctx.db.rows(SELECT_SHARED_EVENT, { firstId, secondId, cutoff: getRetentionCutoff(ctx) });
  return rows.length > 0;
}
