import { randomUUID } from 'node:crypto';
import { getTotalMinor } from '@pinfolk/common/orderLines';
import { HOLD_DURATION_MS } from '@pinfolk/common/schemas/orders';
import { after, before, HOUR } from '@pinfolk/common/time';
import { conflict, invalid, tooMany } from '../errors.js';
import { findPayeeAccount } from '../payments/accounts.js';
import { createGroupCommit, isAccepted, mapRequests } from '../seats/groupCommit.js';
import { releaseLines } from '../seats/inventory.js';
import { isPaymentUnsettled } from './states.js';

// Per buyer and event. It is counted in the group commit, because the shared limiter costs one query per request.
const MAX_ORDERS_PER_HOUR = 120;

// The event is not in the WHERE clause, because stale statistics then make the planner scan all of its orders.
const READ_BUYERS = `
  select buyer_id as id, count(*) filter (where event_id = $eventId)::int as "orderCount",
    json_agg(json_build_object('id', id, 'lines', lines, 'paymentState', payment_state))
      filter (where event_id = $eventId and status = 'held') -> 0 as hold
  from orders where buyer_id = any($buyerIds) and created_at > $since
  group by buyer_id`;

const INSERT_ORDERS = `
  insert into orders (id, buyer_id, holder_name, lines, total_minor, status,
    event_id, currency, created_at, held_until, payee, account_id)
  select *, $eventId, $currency, $createdAt, $heldUntil, $payee, $accountId
  from json_to_recordset($orders) as new_order(
    id uuid, "buyerId" uuid, "holderName" text, lines jsonb, "totalMinor" int, status text)`;

/** Adds the current name and price to each of `lines`. Throws 400 for an unknown or free ticket type. */
const priceLines = (inventory, lines) =>
  lines.map(({ ticketTypeId, qty }, index) => {
    const type = inventory.types.get(ticketTypeId);
    const field = `lines.${index}.ticketTypeId`;
    if (!type) throw invalid({ [field]: 'This event has no such ticket' });
    if (type.priceMinor === 0) throw invalid({ [field]: `${type.name} is free, so RSVP for it instead` });
    return { ticketTypeId, name: type.name, priceMinor: type.priceMinor, qty };
  });

/** Returns a Map from each requesting buyer's id to `{ orderCount, hold }` for this event. */
async function readBuyers({ db }, { event, now }, requests, transaction) {
  const buyers = new Map(requests.map(({ buyerId }) => [buyerId, { orderCount: 0, hold: null }]));
  const bind = { buyerIds: [...buyers.keys()], eventId: event.id, since: before(now, HOUR) };
  for (const buyer of await db.rows(READ_BUYERS, bind, transaction)) buyers.set(buyer.id, buyer);
  return buyers;
}

function assertCanOrder({ orderCount, hold }) {
  if (orderCount >= MAX_ORDERS_PER_HOUR) {
    throw tooMany('You have started too many checkouts. Please wait a while.', HOUR);
  }
  if (hold && isPaymentUnsettled(hold)) {
    throw conflict('payment_processing', 'Your last payment for this event is still being processed');
  }
}

/**
 * Holds seats in a new order, which replaces the buyer's earlier hold on the event. A refusal changes nothing.
 * @type {(ctx: object, request: { eventId: string, buyerId: string, lines: object[], holderName?: string }) =>
 *   Promise<object>} Returns the order, with `account` and `eventTitle`.
 */
export const createHold = createGroupCommit(async (ctx, inventory, requests, transaction) => {
  const { event, now } = inventory;
  inventory.assertOpen();
  const { payee, account } = await findPayeeAccount(ctx, event.organiserId, transaction);
  if (!payee) throw conflict('payments_unavailable', 'This organiser cannot take payments at the moment');
  const buyers = await readBuyers(ctx, inventory, requests, transaction);
  const replacedIds = new Set();

  const results = mapRequests(requests, ({ buyerId, holderName, lines: requestedLines }) => {
    const buyer = buyers.get(buyerId);
    const lines = priceLines(inventory, requestedLines);
    assertCanOrder(buyer);
    inventory.takeSeats(lines, 'held', buyer.hold?.lines);
    if (buyer.hold) replacedIds.add(buyer.hold.id);
    buyer.hold = { id: randomUUID(), buyerId, holderName, lines, totalMinor: getTotalMinor(lines) };
    buyer.orderCount += 1;
    return buyer.hold;
  });

  // A hold can be replaced by a later request in the same batch, before it is inserted.
  const orders = results.filter(isAccepted);
  for (const order of orders) order.status = replacedIds.has(order.id) ? 'expired' : 'held';
  if (replacedIds.size > 0) {
    await ctx.models.Order.update({ status: 'expired' }, { where: { id: [...replacedIds] }, transaction });
  }
  const sharedFields = {
    eventId: event.id,
    currency: event.currency,
    createdAt: now,
    heldUntil: after(now, HOLD_DURATION_MS),
    payee,
    accountId: account?.id ?? null,
  };
  if (orders.length > 0) {
    await ctx.db.rows(INSERT_ORDERS, { ...sharedFields, orders: JSON.stringify(orders) }, transaction);
  }

  const details = { ...sharedFields, paymentState: 'unpaid', account, eventTitle: event.title };
  return results.map((result) => (isAccepted(result) ? { ...result, ...details } : result));
});

/**
 * Expires the locked events' holds that match `where`, releases their seats, and returns those orders.
 * @param {import('../seats/inventory.js').Inventory[]} inventories
 */
export async function expireHolds({ models }, inventories, where, transaction) {
  const [, orders] = await models.Order.update(
    { status: 'expired' },
    {
      where: { ...where, eventId: inventories.map(({ event }) => event.id), status: 'held' },
      returning: ['id', 'buyer_id', 'lines'],
      transaction,
    },
  );
  const lines = orders.flatMap((order) => order.lines);
  releaseLines(inventories, lines, 'held');
  return orders;
}
