import { notFound } from '../errors.js';
import { createTally } from './tally.js';

// A hold is an order whose status is 'held'. Readers subtract those that have lapsed but are not yet marked so.
const READ_SEATS = `
  select id, sold, held - coalesce(lapsed, 0)::int as held
  from ticket_types
  left join (
    select "ticketTypeId" as id, sum(qty) as lapsed
    from orders, jsonb_to_recordset(lines) as line("ticketTypeId" uuid, qty int)
    where event_id = any($eventIds) and status = 'held' and held_until <= $now
    group by 1) holds using (id)
  where event_id = any($eventIds)`;

const LOCK_EVENT = `
  select id, organiser_id as "organiserId", status, end_at as "endAt", capacity, currency
  from events where id = $eventId for no key update`;

const READ_TYPES_AND_END_LAPSED_HOLDS = `
  with lapsed as (
    update orders set status = 'expired' where event_id = $eventId and status = 'held' and held_until <= $now
    returning lines)
  select id, name, price_minor::int as "priceMinor", quantity, sold, held,
    sales_start as "salesStart", sales_end as "salesEnd",
    (select coalesce(sum(qty), 0)::int from lapsed, jsonb_to_recordset(lines) as line("ticketTypeId" uuid, qty int)
     where "ticketTypeId" = id) as lapsed
  from ticket_types where event_id = $eventId order by position`;

const SAVE_COUNTS = `
  with types as (
    update ticket_types set sold = counted.sold, held = counted.held
    from json_to_recordset($types) as counted(id uuid, sold int, held int) where ticket_types.id = counted.id)
  update events set seats_taken = $taken where id = $eventId`;

const countsByType = (types) => new Map([...types].map(({ id, sold, held }) => [id, { sold, held }]));

/** @returns {Promise<Map<string, { sold: number, held: number }>>} The seats of these events, by ticket type. */
export async function readSeats({ db, clock }, eventIds, transaction) {
  return countsByType(await db.rows(READ_SEATS, { eventIds, now: clock.now() }, transaction));
}

/**
 * The one way that seats change. It locks the event, ends its lapsed holds, runs `work`, and stores the new counts.
 * @template Result
 * @param {(seats: import('./tally.js').Tally) => Result | Promise<Result>} work
 * @returns {Promise<Result>}
 */
export async function changeSeats({ db, clock, live }, eventId, transaction, work) {
  const [event] = await db.rows(LOCK_EVENT, { eventId }, transaction);
  if (!event) throw notFound('We could not find that event');
  // A second statement, since the first one's view of other tables dates from before it waited for the lock.
  const now = clock.now();
  const stored = await db.rows(READ_TYPES_AND_END_LAPSED_HOLDS, { eventId, now }, transaction);
  const seats = createTally(event, stored, now);
  for (const { id, lapsed } of stored) seats.release([{ ticketTypeId: id, qty: lapsed }], 'held');

  const result = await work(seats);

  const changed = [...seats.types.values()].filter(
    ({ sold, held }, index) => sold !== stored[index].sold || held !== stored[index].held,
  );
  if (changed.length > 0) {
    await db.rows(SAVE_COUNTS, { eventId, types: JSON.stringify(changed), taken: seats.taken() }, transaction);
    db.afterCommit(transaction, () => live.signal('eventChanged', { eventId }));
  }
  return result;
}

/** Like `readSeats` for one event, whose seats then stay as they are until the transaction ends. */
export const lockSeats = (ctx, eventId, transaction) =>
  changeSeats(ctx, eventId, transaction, (seats) => countsByType(seats.types.values()));

/** Readers already count a lapsed hold as free. This stores that, and tells the dashboards that are open. */
export async function releaseLapsedHolds(ctx) {
  const sql = `select distinct event_id as id from orders where status = 'held' and held_until <= $now`;
  for (const { id } of await ctx.db.rows(sql, { now: ctx.clock.now() })) {
    await ctx.db.transaction((transaction) => lockSeats(ctx, id, transaction));
  }
}
