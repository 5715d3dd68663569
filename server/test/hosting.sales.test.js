import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createTicketType, publishEvent } from '../../test/support/events.js';
import { buyTickets, holdSeats } from '../../test/support/orders.js';
import { assertCleanAudit, createSale, readOrder } from '../../test/support/sales.js';
import { serverForFile } from '../../test/support/serverForFile.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = await serverForFile();

/** Returns a sale of 10 seats, of which 2 are sold and 1 is held, and a function that edits its event. */
async function createBusySale() {
  const { organiser, event, buyers } = await createSale(server, { buyerCount: 2, capacity: 10 });
  const { order } = await buyTickets(buyers[0], event, { qty: 2 });
  await holdSeats(buyers[1], event);
  const editEvent = (change) => organiser.patch(`/events/${event.id}`, change);
  return { editEvent, type: event.ticketTypes[0], buyer: buyers[0], order };
}

describe('editing an event that has sales', () => {
  test('the capacity cannot drop below sold plus held', async () => {
    const { editEvent } = await createBusySale();
    await assert.rejects(editEvent({ capacity: 2 }), { status: 409, code: 'below_sold', message: /at least 3/ });
  });

  test('the capacity can drop to exactly sold plus held', async () => {
    const { editEvent } = await createBusySale();
    assert.equal((await editEvent({ capacity: 3 })).remaining, 0);
  });

  test('a quantity cannot drop below sold plus held', async () => {
    const { editEvent, type } = await createBusySale();
    await assert.rejects(editEvent({ ticketTypes: [{ ...type, quantity: 2 }] }), { status: 409, code: 'below_sold' });
  });

  test('a type with sales cannot be removed', async () => {
    const { editEvent } = await createBusySale();
    await assert.rejects(editEvent({ ticketTypes: [] }), { status: 409, code: 'type_has_sales' });
  });

  test('the currency cannot change', async () => {
    const { editEvent, type } = await createBusySale();
    await assert.rejects(editEvent({ ticketTypes: [{ ...type, currency: 'EUR' }] }), { code: 'currency_in_use' });
  });

  test('a new price leaves earlier orders as they were sold', async () => {
    const { editEvent, type, buyer, order } = await createBusySale();
    await editEvent({ ticketTypes: [{ ...type, priceMinor: 5000 }] });
    assert.equal((await readOrder(buyer, order)).totalMinor, 2000);
  });
});

describe('lowering the capacity concurrently with a purchase', () => {
  const FIND_BLOCKED = `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  /** Queues the requests, in order, behind a lock on the event. Releases it, and returns their HTTP statuses. */
  async function raceRequests(event, requests) {
    const { db } = server.ctx;
    const statuses = [];
    await db.transaction(async (transaction) => {
      await db.rows('select from events where id = $id for no key update', { id: event.id }, transaction);
      for (const sendRequest of requests) {
        statuses.push(
          sendRequest().then(
            () => 200,
            (error) => error.status,
          ),
        );
        await waitUntil(async () => (await db.rows(FIND_BLOCKED)).length >= statuses.length);
      }
    });
    return Promise.all(statuses);
  }

  async function createRace() {
    const { organiser, event, buyer } = await createSale(server, { capacity: 10 });
    return {
      event,
      holdFive: () => holdSeats(buyer, event, { qty: 5 }),
      lowerToFour: () => organiser.patch(`/events/${event.id}`, { capacity: 4 }),
    };
  }

  test('the edit is refused when the purchase locks first', async () => {
    const { event, holdFive, lowerToFour } = await createRace();
    assert.deepEqual(await raceRequests(event, [holdFive, lowerToFour]), [200, 409]);
    await assertCleanAudit(server);
  });

  test('the purchase is refused when the edit locks first', async () => {
    const { event, holdFive, lowerToFour } = await createRace();
    assert.deepEqual(await raceRequests(event, [lowerToFour, holdFive]), [200, 409]);
    await assertCleanAudit(server);
  });
});

test('sales that open at 10:00 in New York open at 14:00:00 UTC, and not a second earlier', async (t) => {
  let now = new Date('2027-03-20T13:59:59Z');
  t.mock.method(server.ctx.clock, 'now', () => now);
  const { event, buyer } = await createSale(server, {
    tz: 'America/New_York',
    startAt: '2027-04-01T19:00',
    endAt: '2027-04-01T22:00',
    ticketType: { salesStart: '2027-03-20T10:00' },
  });

  await assert.rejects(holdSeats(buyer, event), { status: 409, code: 'sales_not_open' });
  now = new Date('2027-03-20T14:00:00Z');
  assert.equal((await holdSeats(buyer, event)).status, 'held');
});

test('a paid event cannot be published when no PayPal account can be paid', async (t) => {
  const { settings } = server.ctx;
  const { PAYPAL_CLIENT_ID } = settings;
  t.after(() => Object.assign(settings, { PAYPAL_CLIENT_ID }));
  settings.PAYPAL_CLIENT_ID = undefined;

  const publishing = publishEvent(await server.signUp(), { ticketTypes: [createTicketType()] });
  await assert.rejects(publishing, { status: 409, code: 'no_payee' });
});
