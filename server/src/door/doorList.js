import { DOOR_HASH_LENGTH, encodeListRow } from '@pinfolk/common/doorList';
import { findDoorEvent } from './access.js';

const buildHashSql = (column) =>
  `left(encode(sha256(convert_to($hashPrefix || ${column}, 'UTF8')), 'hex'), ${DOOR_HASH_LENGTH})`;

// PostgreSQL does the hashing, which would otherwise block the event loop for a large event.
const READ_TICKETS = `
  select ${buildHashSql('code')} as "codeHash", ${buildHashSql('reference')} as "referenceHash",
    ticket_types.name as "typeName", status, checked_in_at as "checkedInAt"
  from tickets join ticket_types on ticket_types.id = ticket_type_id
  where tickets.event_id = $eventId`;

/** Returns what a scanner stores for offline use: hashes and statuses, and no code, reference or name. */
export async function readDoorList(ctx, memberId, eventId) {
  const { title, endAt } = await findDoorEvent(ctx, memberId, eventId);
  // Taken before the query, so that the list includes every change committed by `generatedAt`.
  const generatedAt = ctx.clock.now();
  const tickets = await ctx.db.rows(READ_TICKETS, { eventId, hashPrefix: `${eventId}:` });

  const typeNames = [...new Set(tickets.map((ticket) => ticket.typeName))];
  const rows = tickets.map((ticket) => encodeListRow({ ...ticket, typeIndex: typeNames.indexOf(ticket.typeName) }));
  return { eventId, title, endAt, generatedAt, typeNames, rows };
}
