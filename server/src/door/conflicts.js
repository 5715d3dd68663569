import { bindTimeCursor, cutPage, PAGE_SIZE } from '../db/paging.js';
import { findDoorEvent } from './access.js';
import { GUEST_COLUMNS, GUEST_TABLES } from './guests.js';
import { presentConflict } from './presenter.js';

const LIST_CONFLICTS = `
  select ${GUEST_COLUMNS}, flagged_at as "flaggedAt"
  from ${GUEST_TABLES}
  join (select ticket_id, max(scanned_at) as flagged_at from scans where event_id = $eventId and conflict group by 1) flagged
    on ticket_id = tickets.id
  where (flagged_at, tickets.id) < ($time, $id)
  order by flagged_at desc, tickets.id desc
  limit ${PAGE_SIZE + 1}`;

/** Returns one conflict for each flagged ticket, latest first, with every scan that admitted someone on it. */
export async function listConflicts(ctx, memberId, eventId, cursor) {
  await findDoorEvent(ctx, memberId, eventId);
  const fetched = await ctx.db.rows(LIST_CONFLICTS, { eventId, ...bindTimeCursor(cursor) });
  const { rows: tickets, next } = cutPage(fetched, ({ flaggedAt, id }) => [flaggedAt, id]);

  const scans = await ctx.models.Scan.findAll({
    where: { ticketId: tickets.map((ticket) => ticket.id), admitted: true },
    include: { association: 'scanner', attributes: ['handle'] },
    order: ['scannedAt'],
  });
  const filterScans = (ticket) => scans.filter((scan) => scan.ticketId === ticket.id);
  return { items: tickets.map((ticket) => presentConflict(ticket, filterScans(ticket))), next };
}
