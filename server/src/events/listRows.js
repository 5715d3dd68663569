import { readSeats } from '../seats/seats.js';

/** The select list over `events` whose rows `presentListedEvent` accepts. */
export const LIST_COLUMNS = `
  events.id, title, mode, status, start_at as "startAt", end_at as "endAt", tz, venue_name as "venueName", lat, lng,
  capacity, currency,
  (select json_build_object('address', address) from images where images.id = cover_id) as cover,
  (select json_agg(type) from (
    select id, price_minor as "priceMinor", quantity, sold, held, sales_end as "salesEnd"
    from ticket_types where event_id = events.id) type) as "ticketTypes"`;

/** Returns the rows of `sql`, which selects `LIST_COLUMNS`. One JSON value parses much faster than 100 rows or models. */
export async function findListRows({ db }, sql, bind) {
  const [{ rows }] = await db.rows(`select coalesce(json_agg(listed), '[]') as rows from (${sql}) listed`, bind);
  for (const row of rows) {
    row.startAt = new Date(row.startAt);
    row.endAt = new Date(row.endAt);
  }
  return rows;
}

/**
 * Returns the seat counts of rows from `findListRows`.
 * @returns {Promise<import('./presenter.js').Seats>}
 */
export async function readListSeats(ctx, rows) {
  const storedCounts = rows.flatMap((row) => row.ticketTypes.map((type) => [type.id, type]));
  // A stored `held` may include lapsed holds, which `readSeats` subtracts. Every other count is already current.
  const idsWithHolds = rows.filter((row) => row.ticketTypes.some((type) => type.held > 0)).map((row) => row.id);
  const currentCounts = idsWithHolds.length > 0 ? await readSeats(ctx, idsWithHolds) : [];
  return new Map([...storedCounts, ...currentCounts]);
}
