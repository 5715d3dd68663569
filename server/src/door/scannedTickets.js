import { parseReference } from '@pinfolk/common/doorList';
import { isSignedCode } from '../tickets/codes.js';
import { GUEST_COLUMNS, GUEST_TABLES } from './guests.js';

// A code is matched in every event, so that another event's ticket is recognised. A reference is unique only within one.
const LOCK_TICKETS = `
  select ${GUEST_COLUMNS}, tickets.event_id as "eventId", code
  from ${GUEST_TABLES}
  where code = any($codes) or (tickets.event_id = $eventId and reference = any($references))
  order by tickets.id
  for no key update of tickets`;

/**
 * Locks the tickets that `texts` identify, each text being a signed code, a typed reference or anything else.
 * @returns {Promise<Map<string, object | undefined>>} The ticket of each text. Texts of one ticket share one object.
 */
export async function lockScannedTickets({ db, keys }, eventId, texts, transaction) {
  const codes = texts.filter((text) => isSignedCode(keys, text));
  const references = texts.map(parseReference).filter(Boolean);
  const tickets = await db.rows(LOCK_TICKETS, { eventId, codes, references }, transaction);

  const byCode = new Map(tickets.map((ticket) => [ticket.code, ticket]));
  const eventTickets = tickets.filter((ticket) => ticket.eventId === eventId);
  const byReference = new Map(eventTickets.map((ticket) => [ticket.reference, ticket]));
  return new Map(texts.map((text) => [text, byCode.get(text) ?? byReference.get(parseReference(text))]));
}
