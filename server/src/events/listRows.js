import { readSeats } from '../seats/seats.js';

/** The select list over `events` whose rows `presentListedEvent` accepts. Plain rows avoid building 100 models. */
export const LIST_COLUMNS = `
  events.id, title, mode, status, start_at as "startAt", end_at as "endAt", tz, venue_name as "venueName", lat, lng,
  capacity, currency,
  (select json_build_object('address', address) from images where images.id = cover_id) as cover,
  (select json_agg(type) from (
    select id, price_minor as "priceMinor", quantity, sold, held, sales_end as "salesEnd"
    from ticket_types where event_id = events.id) type) as "ticketTypes"`;

/**
 * Returns the seat counts of rows selected with `LIST_COLUMNS`.
 * @returns {Promise<import('./presenter.js').Seats>}
 */
export async function readListSeats(ctx, rows) {
  const storedCounts = rows.flatMap((row) => row.ticketTypes.map((type) => [type.id, type]));
  // A stored `held` may include lapsed holds, which `readSeats` subtracts. Every other count is already current.
  const idsWithHolds = rows.filter((row) => row.ticketTypes.some((type) => type.held > 0)).map((row) => row.id);
  const currentCounts = idsWithHolds.length > 0 ? await readSeats(ctx, idsWithHolds) : [];
  return new Map([...storedCounts, ...currentCounts]);
}
