import { createErrorReply } from '@pinfolk/dev-server/paypal/resources';
import { reconcileDueOrders } from '@pinfolk/server/orders/sweep';
import fc from 'fast-check';
import { createTicketType, publishEvent } from './events.js';
import { buyTickets, holdAndApprove, listEventTickets, requestCapture } from './orders.js';
import { createMembers } from './sales.js';

const CONCURRENCY = 5;
const BUYER_COUNT = 10;
const EVENT_COUNT = 3;

// Every nth PayPal call fails: before it takes effect, or after.
const REJECTED_CALL_PERIOD = 11;
const LOST_RESPONSE_PERIOD = 7;

const EXPECTED_STATUSES = [409, 502];

const TICKET_TYPES = [
  createTicketType({ quantity: 25 }),
  createTicketType({ name: 'Free', priceMinor: 0, quantity: 5 }),
];

const createEvent = (organiser) => publishEvent(organiser, { capacity: 25, ticketTypes: TICKET_TYPES });

/** Each operation with its relative frequency. `amount` is a random integer from 1 to 4. */
const OPERATIONS = [
  { weight: 10, run: ({ buyer, event, amount, outcome }) => buyTickets(buyer, event, { qty: amount, outcome }) },
  { weight: 5, run: ({ buyer, event, amount, outcome }) => holdAndApprove(buyer, event, { qty: amount, outcome }) },
  { weight: 3, run: ({ buyer, event }) => buyer.post(`/events/${event.id}/rsvp`) },
  {
    weight: 2,
    run: ({ organiser, event, amount }) => organiser.patch(`/events/${event.id}`, { capacity: 7 * amount }),
  },
  { weight: 3, run: ({ server, amount }) => server.ctx.clock.advance(150 * amount) },
  { weight: 2, run: ({ server }) => reconcileDueOrders(server.ctx) },
  {
    weight: 4,
    async run({ server, buyer }) {
      const order = await server.ctx.models.Order.findOne({
        where: { buyerId: buyer.id },
        order: [['createdAt', 'desc']],
      });
      if (order) await requestCapture(buyer, order);
    },
  },
  {
    weight: 2,
    async run({ buyer, event }) {
      const ticket = (await listEventTickets(buyer, event)).find(({ orderId }) => !orderId);
      if (ticket) await buyer.post(`/tickets/${ticket.id}/cancel`);
    },
  },
  {
    weight: 3,
    async run({ server, organiser, event }) {
      const order = await server.ctx.models.Order.findOne({ where: { eventId: event.id, status: 'paid' } });
      if (order) await organiser.post(`/orders/${order.id}/refund`);
    },
  },
  {
    weight: 1,
    async run({ organiser, events, eventIndex }) {
      await organiser.post(`/events/${events[eventIndex].id}/cancel`);
      events[eventIndex] = await createEvent(organiser);
    },
  },
];

const stepArbitrary = fc.record({
  run: fc.oneof(...OPERATIONS.map(({ weight, run }) => ({ weight, arbitrary: fc.constant(run) }))),
  buyerIndex: fc.nat(BUYER_COUNT - 1),
  eventIndex: fc.nat(EVENT_COUNT - 1),
  amount: fc.integer({ min: 1, max: 4 }),
  outcome: fc.constantFrom('approve', 'approve', 'approve', 'slow', 'decline', 'cancel'),
});

function injectPayPalFailures({ paypal }) {
  let callCount = 0;
  paypal.setInterceptor(async (_call, perform) => {
    callCount += 1;
    if (callCount % REJECTED_CALL_PERIOD === 0) return createErrorReply(503);
    const isResponseLost = callCount % LOST_RESPONSE_PERIOD === 0;
    const reply = await perform();
    return isResponseLost ? createErrorReply(500) : reply;
  });
}

/** Runs `operationCount` random seat and money operations, several at a time, against an unreliable PayPal. */
export async function runRandomOperations(server, { seed, operationCount }) {
  const [organiser, ...buyers] = await createMembers(server, BUYER_COUNT + 1);
  const events = await Promise.all(Array.from({ length: EVENT_COUNT }, () => createEvent(organiser)));
  const steps = fc.sample(stepArbitrary, { seed, numRuns: operationCount, unbiased: true });

  async function runStep(step) {
    try {
      await step.run({
        ...step,
        server,
        organiser,
        events,
        buyer: buyers[step.buyerIndex],
        event: events[step.eventIndex],
      });
    } catch (error) {
      if (!EXPECTED_STATUSES.includes(error.status)) throw error;
    }
  }

  injectPayPalFailures(server);
  for (let index = 0; index < steps.length; index += CONCURRENCY) {
    await Promise.all(steps.slice(index, index + CONCURRENCY).map(runStep));
  }
  server.paypal.setInterceptor();
}
