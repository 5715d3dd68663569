import { normaliseReference } from '@pinfolk/common/ticketReference';
import { buildContainsPattern } from '../db/textSearch.js';
import { findDoorEvent } from './access.js';
import { presentGuest } from './presenter.js';

const MAX_MATCHES = 20;
const MAX_SEARCH_WORDS = 6;

// A named ticket is neither shown with nor found by its holder's handle, which would link the name to a map pin.
const GUEST_NAME = 'coalesce(tickets.holder_name, handle)';

/** The columns that `presentGuest` needs, selected from GUEST_TABLES. */
export const GUEST_COLUMNS = `
  tickets.id, ${GUEST_NAME} as name, reference, ticket_types.name as "typeName", tickets.status,
  checked_in_at as "checkedInAt"`;

export const GUEST_TABLES = `
  tickets
  join members on members.id = holder_id
  join ticket_types on ticket_types.id = ticket_type_id`;

const WORD_PATTERNS = `array(select ${buildContainsPattern('word')} from unnest($words::text[]) word)`;

/** The condition of a search in GUEST_TABLES. Its bound values come from `bindGuestSearch`. */
export const GUEST_MATCHES_SEARCH = `
  (starts_with(reference, $referencePrefix) or searchable_name like all (${WORD_PATTERNS}))`;

/** Returns the values that match a name containing every word of `query`, or a reference starting with it. */
export const bindGuestSearch = (query) => ({
  referencePrefix: normaliseReference(query) || null,
  words: query.split(/\s+/, MAX_SEARCH_WORDS),
});

const SEARCH_GUESTS = `
  select ${GUEST_COLUMNS} from ${GUEST_TABLES}
  where tickets.event_id = $eventId and ${GUEST_MATCHES_SEARCH}
  order by tickets.status = 'cancelled', ${GUEST_NAME}, reference
  limit ${MAX_MATCHES + 1}`;

/** Returns the first matches of `query`. It is not paged, because the whole attendee list is the organiser's alone. */
export async function searchGuests(ctx, memberId, eventId, query) {
  await findDoorEvent(ctx, memberId, eventId);
  const rows = await ctx.db.rows(SEARCH_GUESTS, { eventId, ...bindGuestSearch(query) });
  return { items: rows.slice(0, MAX_MATCHES).map(presentGuest), more: rows.length > MAX_MATCHES };
}
