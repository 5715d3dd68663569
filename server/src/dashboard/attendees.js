import { bindTimeCursor, cutPage, PAGE_SIZE } from '../db/paging.js';
import { bindGuestSearch, GUEST_COLUMNS, GUEST_MATCHES_SEARCH, GUEST_TABLES } from '../door/guests.js';
import { findOwnEvent } from '../events/events.js';
import { presentAttendee } from './presenter.js';

const buildPageSql = ({ q, status }) => `
  select ${GUEST_COLUMNS}, tickets.created_at as "bookedAt", ticket_type_id as "ticketTypeId", order_id as "orderId",
    lines, total_minor as "totalMinor", currency, refund_state as "refundState"
  from ${GUEST_TABLES}
  left join orders on orders.id = order_id
  where tickets.event_id = $eventId and (tickets.created_at, tickets.id) < ($time, $id)
    ${status ? 'and tickets.status = $status' : ''}
    ${q ? `and ${GUEST_MATCHES_SEARCH}` : ''}
  order by tickets.created_at desc, tickets.id desc
  limit $limit`;

/** Returns `{ rows, next }`: one page of an event's tickets, newest first. It does not check who is asking. */
export async function readAttendeePage({ db }, eventId, { q, status, cursor, pageSize = PAGE_SIZE }) {
  const bind = { eventId, status, limit: pageSize + 1, ...bindTimeCursor(cursor), ...(q && bindGuestSearch(q)) };
  const fetched = await db.rows(buildPageSql({ q, status }), bind);
  return cutPage(fetched, ({ bookedAt, id }) => [bookedAt, id], pageSize);
}

export async function listAttendees(ctx, organiserId, eventId, query) {
  await findOwnEvent(ctx, organiserId, eventId);
  const { rows, next } = await readAttendeePage(ctx, eventId, query);
  return { items: rows.map(presentAttendee), next };
}
