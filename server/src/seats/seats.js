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

// Sorted, so that concurrent transactions lock events in the same order.
const LOCK_EVENTS = `
  select id, organiser_id as "organiserId", title, status, end_at as "endAt", capacity, currency
  from events where id = any($eventIds) order by id for no key update`;

const EXPIRE_HOLDS_AND_READ_TYPES = `
  with lapsed as (
    update orders set status = 'expired' where event_id = any($eventIds) and status = 'held' and held_until <= $now
    returning lines)
  select id, event_id as "eventId", name, price_minor as "priceMinor", quantity, sold, held,
    sales_start as "salesStart", sales_end as "salesEnd",
    (select coalesce(sum(qty), 0)::int from lapsed, jsonb_to_recordset(lines) as line("ticketTypeId" uuid, qty int)
     where "ticketTypeId" = id) as "lapsedCount"
  from ticket_types where event_id = any($eventIds) order by position`;

// Without the condition on `event_id`, the planner scans the ticket types of all events.
const SAVE_COUNTERS = `
  with types as (
    update ticket_types set sold = counted.sold, held = counted.held
    from json_to_recordset($types) as counted(id uuid, sold int, held int)
    where ticket_types.id = counted.id and event_id = any($eventIds::uuid[]))
  update events set seats_taken = counted.taken_count
  from unnest($eventIds::uuid[], $takenCounts::int[]) as counted(id, taken_count) where events.id = counted.id`;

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

function openInventory(event, storedTypes, now) {
  const eventTypes = storedTypes.filter((type) => type.eventId === event.id);
  const inventory = createInventory(event, eventTypes, now);
  const lapsedLines = eventTypes.map(({ id, lapsedCount }) => ({ ticketTypeId: id, qty: lapsedCount }));
  inventory.releaseSeats(lapsedLines, 'held');
  return inventory;
}

async function saveCounters(ctx, inventories, transaction) {
  const changedInventories = inventories.filter((inventory) => inventory.listChangedTypes().length > 0);
  if (changedInventories.length === 0) return;
  const eventIds = changedInventories.map((inventory) => inventory.event.id);
  const takenCounts = changedInventories.map((inventory) => inventory.countTakenSeats());
  const types = JSON.stringify(changedInventories.flatMap((inventory) => inventory.listChangedTypes()));
  await ctx.db.rows(SAVE_COUNTERS, { eventIds, takenCounts, types }, transaction);
  for (const eventId of eventIds) signalEventChanged(ctx, eventId, transaction);
}

/**
 * Locks the events, expires their lapsed holds, calls `applyChange`, and saves the counters. Nothing else writes them.
 * @template Result
 * @param {(inventories: import('./inventory.js').Inventory[]) => Result | Promise<Result>} applyChange Receives one
 *   inventory for each of `eventIds` that exists.
 * @returns {Promise<Result>}
 */
export async function changeSeatsOfEvents(ctx, eventIds, transaction, applyChange) {
  const events = await ctx.db.rows(LOCK_EVENTS, { eventIds }, transaction);
  // This needs a second statement: the snapshot of the first predates its wait for the lock.
  const now = ctx.clock.now();
  const storedTypes = await ctx.db.rows(EXPIRE_HOLDS_AND_READ_TYPES, { eventIds, now }, transaction);
  const inventories = events.map((event) => openInventory(event, storedTypes, now));
  const result = await applyChange(inventories);
  await saveCounters(ctx, inventories, transaction);
  return result;
}

/** `changeSeatsOfEvents` for one event, whose inventory `applyChange` receives. Throws 404 for an unknown event. */
export const changeSeats = (ctx, eventId, transaction, applyChange) =>
  changeSeatsOfEvents(ctx, [eventId], transaction, ([inventory]) => {
    if (!inventory) throw notFound('We could not find that event');
    return applyChange(inventory);
  });

/** Returns the same as `readSeats` for one event, and locks its counters until `transaction` ends. */
export const lockSeats = (ctx, eventId, transaction) =>
  changeSeats(ctx, eventId, transaction, (inventory) => indexCounters(inventory.types.values()));

/** Marks lapsed holds 'expired', which updates open dashboards. Readers do not depend on this sweep. */
export async function releaseLapsedHolds(ctx) {
  for (const { id } of await ctx.db.rows(FIND_EVENTS_WITH_LAPSED_HOLDS, { now: ctx.clock.now() })) {
    await ctx.db.transaction((transaction) => lockSeats(ctx, id, transaction));
  }
}
