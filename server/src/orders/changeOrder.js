import { addJobs } from '../jobs/addJobs.js';
import { createGroupCommit, mapRequests } from '../seats/groupCommit.js';
import { signalEventChanged } from '../seats/seats.js';
import { issueTickets, voidTickets } from '../tickets/issuing.js';
import { getSchedule } from './schedule.js';
import { lockOrders, saveOrders } from './storage.js';

/** @typedef {{ previous: object, current: object }} OrderChange */

/** Returns the current value of each order in `changes` in which any of `fields` changed. */
const selectChanged = (changes, ...fields) =>
  changes
    .filter(({ previous, current }) => fields.some((field) => previous[field] !== current[field]))
    .map((change) => change.current);

/** Emits `order:update` to the buyer of each of `orders` after `transaction` commits. */
export function notifyBuyers({ db, live }, orders, transaction) {
  db.afterCommit(transaction, () => {
    for (const { id, buyerId } of orders) if (buyerId) live.send(buyerId, 'order:update', { id });
  });
}

/** @param {OrderChange[]} changes */
async function updateSeatsAndTickets(ctx, inventory, changes, transaction) {
  const bookings = [];
  for (const { previous, current } of changes) {
    if (previous.status !== 'held' || current.status === 'held') continue;
    const { id: orderId, buyerId: holderId, holderName, lines } = current;
    if (current.status === 'paid') {
      inventory.sellHeldSeats(lines);
      bookings.push({ orderId, holderId, holderName, lines });
    } else {
      inventory.releaseSeats(lines, 'held');
    }
  }
  await issueTickets(ctx, inventory, bookings, transaction);

  // `refundReason` is set once, when the refund starts.
  const refundedIds = selectChanged(changes, 'refundReason').map((order) => order.id);
  if (refundedIds.length > 0) await voidTickets(ctx, [inventory], { orderId: refundedIds }, transaction);
}

/** @param {OrderChange[]} changes */
async function publishChanges(ctx, eventId, changes, transaction) {
  const refundedOrders = selectChanged(changes, 'status').filter((order) => order.status === 'refunded');
  const payloads = refundedOrders.map((order) => ({ orderId: order.id }));
  await addJobs(ctx, 'sendRefundNotice', payloads, transaction);

  notifyBuyers(ctx, selectChanged(changes, 'status', 'refundState'), transaction);
  if (selectChanged(changes, 'refundState', 'refundedMinor').length > 0) signalEventChanged(ctx, eventId, transaction);
}

const commitTransition = createGroupCommit(async (ctx, inventory, requests, transaction) => {
  const orderIds = requests.map((request) => request.orderId);
  const storedOrders = await lockOrders(ctx, orderIds, transaction);
  const changedOrders = new Map();

  const results = mapRequests(requests, ({ orderId, transition }) => {
    const previous = changedOrders.get(orderId) ?? storedOrders.get(orderId);
    const changedFields = transition(previous, inventory);
    if (!changedFields) return previous;
    const current = { ...previous, ...changedFields };
    changedOrders.set(orderId, { ...current, ...getSchedule(previous, current, inventory.now) });
    return changedOrders.get(orderId);
  });

  const orders = [...changedOrders.values()];
  await saveOrders(ctx, orders, transaction);
  const changes = orders.map((current) => ({ previous: storedOrders.get(current.id), current }));
  await updateSeatsAndTickets(ctx, inventory, changes, transaction);
  await publishChanges(ctx, inventory.event.id, changes, transaction);
  return results;
});

/**
 * Applies `transition` to the latest state of `order` under its event's lock, and returns the resulting order. Seats,
 * tickets and notices follow from the change in the same transaction.
 * @param {{ id: string, eventId: string }} order
 * @param {(order: object, inventory: import('../seats/inventory.js').Inventory) => object | undefined} transition
 */
export const changeOrder = (ctx, { id, eventId }, transition) =>
  commitTransition(ctx, { orderId: id, eventId, transition });
