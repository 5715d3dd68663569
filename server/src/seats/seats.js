import { notFound } from '../errors.js';
import { createInventory } from './inventory.js';

// A hold is an order with status 'held'. Readers subtract holds that have lapsed but are not yet marked 'expired'.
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
  select id, organiser_id as "organiserId", title, status, end_at as "endAt", capacity, currency
  from events where id = $eventId for no key update`;

const EXPIRE_HOLDS_AND_READ_TYPES = `
  with lapsed as (
    update orders set status = 'expired' where event_id = $eventId and status = 'held' and held_until <= $now
    returning lines)
  select id, name, price_minor as "priceMinor", quantity, sold, held,
    sales_start as "salesStart", sales_end as "salesEnd",
    (select coalesce(sum(qty), 0)::int from lapsed, jsonb_to_recordset(lines) as line("ticketTypeId" uuid, qty int)
     where "ticketTypeId" = id) as "lapsedCount"
  from ticket_types where event_id = $eventId order by position`;

const SAVE_COUNTERS = `
  with types as (
    update ticket_types set sold = counted.sold, held = counted.held
    from json_to_recordset($types) as counted(id uuid, sold int, held int) where ticket_types.id = counted.id)
  update events set seats_taken = $takenCount where id = $eventId`;

const FIND_EVENTS_WITH_LAPSED_HOLDS = `
  select distinct event_id as id from orders where status = 'held' and held_until <= $now`;

const indexCounters = (types) => new Map([...types].map(({ id, sold, held }) => [id, { sold, held }]));

/** @returns {Promise<Map<string, { sold: number, held: number }>>} The counters of `eventIds`, by ticket type id. */
export async function readSeats({ db, clock }, eventIds, transaction) {
  return indexCounters(await db.rows(READ_SEATS, { eventIds, now: clock.now() }, transaction));
}

/** Emits the `eventChanged` signal after `transaction` commits. Open dashboards reload on it. */
export function signalEventChanged({ db, live }, eventId, transaction) {
  db.afterCommit(transaction, () => live.signal('eventChanged', { eventId }));
}

/**
 * Locks the event, expires its lapsed holds, calls `applyChange`, and saves the counters. Nothing else writes them.
 * @template Result
 * @param {(inventory: import('./inventory.js').Inventory) => Result | Promise<Result>} applyChange
 * @returns {Promise<Result>}
 */
export async function changeSeats(ctx, eventId, transaction, applyChange) {
  const [event] = await ctx.db.rows(LOCK_EVENT, { eventId }, transaction);
  if (!event) throw notFound('We could not find that event');
  // This needs a second statement: the snapshot of the first predates its wait for the lock.
  const now = ctx.clock.now();
  const storedTypes = await ctx.db.rows(EXPIRE_HOLDS_AND_READ_TYPES, { eventId, now }, transaction);
  const inventory = createInventory(event, storedTypes, now);
  const lapsedLines = storedTypes.map(({ id, lapsedCount }) => ({ ticketTypeId: id, qty: lapsedCount }));
  inventory.releaseSeats(lapsedLines, 'held');

  const result = await applyChange(inventory);

  const changedTypes = [...inventory.types.values()].filter(
    ({ sold, held }, index) => sold !== storedTypes[index].sold || held !== storedTypes[index].held,
  );
  if (changedTypes.length > 0) {
    const bind = { eventId, types: JSON.stringify(changedTypes), takenCount: inventory.countTakenSeats() };
    await ctx.db.rows(SAVE_COUNTERS, bind, transaction);
    signalEventChanged(ctx, eventId, transaction);
  }
  return result;
}

/** Returns the same as `readSeats` for one event, and locks its counters until `transaction` ends. */
export const lockSeats = (ctx, eventId, transaction) =>
  changeSeats(ctx, eventId, transaction, (inventory) => indexCounters(inventory.types.values()));

/** Marks lapsed holds 'expired', which updates open dashboards. Readers do not depend on this sweep. */
export async function releaseLapsedHolds(ctx) {
  for (const { id } of await ctx.db.rows(FIND_EVENTS_WITH_LAPSED_HOLDS, { now: ctx.clock.now() })) {
    await ctx.db.transaction((transaction) => lockSeats(ctx, id, transaction));
  }
}
