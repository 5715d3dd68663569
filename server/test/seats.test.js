import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, describe, test } from 'node:test';
import { formatReference } from '@pinfolk/common/ticketReference';
import { HOUR } from '@pinfolk/common/time';
import { startDevServer } from '@pinfolk/dev-server/startDevServer';
import { createHold } from '@pinfolk/server/orders/holds';
import getPort from 'get-port';
import { createClient } from '../../test/support/client.js';
import { buyTickets, holdAndApprove, holdSeats, listEventTickets, requestCapture } from '../../test/support/orders.js';
import { assertMatchesPayPal, runBeforeResponse } from '../../test/support/paypal.js';
import { runRandomOperations } from '../../test/support/randomSales.js';
import { countStatuses } from '../../test/support/refusals.js';
import { assertCleanAudit, countRemainingSeats, createSale } from '../../test/support/sales.js';
import { startTestServer } from '../../test/support/server.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = await startTestServer();
// Group commit serialises requests within one server, so only a second server exercises the database lock.
const secondServer = await startDevServer({
  environment: { DATABASE_URL: server.ctx.settings.DATABASE_URL, PORT: await getPort() },
});
after(() => secondServer.close().then(server.close));
afterEach(() => assertCleanAudit(server));

const FREE_TYPE = { priceMinor: 0 };

const COUNT_BLOCKED_QUERIES = `
  select count(*)::int as "blockedCount" from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

const connectToSecondServer = (member) => createClient(secondServer.url, member.accessToken);

/** Queues `operations` in order behind a lock on `event`, releases the lock, and counts their response statuses. */
async function raceOperations(event, operations) {
  const { db } = server.ctx;
  const calls = [];
  await db.transaction(async (transaction) => {
    await db.rows('select from events where id = $id for update', { id: event.id }, transaction);
    for (const operation of operations) {
      calls.push(operation());
      await waitUntil(async () => (await db.rows(COUNT_BLOCKED_QUERIES))[0].blockedCount >= calls.length);
    }
  });
  return countStatuses(calls);
}

describe('tickets', () => {
  test('cancelling an RSVP twice releases its seat once', async () => {
    const { buyer, event } = await createSale(server, { capacity: 2, ticketType: FREE_TYPE });
    const ticket = await buyer.post(`/events/${event.id}/rsvp`);
    await Promise.all([1, 2].map(() => buyer.post(`/tickets/${ticket.id}/cancel`)));

    assert.equal(await countRemainingSeats(buyer, event), 2);
  });

  test('a paid ticket type cannot be taken by RSVP', async () => {
    const { buyer, event } = await createSale(server);

    await assert.rejects(buyer.post(`/events/${event.id}/rsvp`), { status: 409, code: 'not_free' });
  });

  test('the holder cannot cancel a paid ticket', async () => {
    const { buyer, event } = await createSale(server);
    const { tickets } = await buyTickets(buyer, event);

    await assert.rejects(buyer.post(`/tickets/${tickets[0].id}/cancel`), { status: 409, code: 'paid_ticket' });
  });

  test('the holder cannot cancel a checked-in ticket', async () => {
    const { buyer, event } = await createSale(server, { ticketType: FREE_TYPE });
    const { id } = await buyer.post(`/events/${event.id}/rsvp`);
    await server.ctx.models.Ticket.update({ status: 'checked_in', checkedInAt: new Date() }, { where: { id } });

    await assert.rejects(buyer.post(`/tickets/${id}/cancel`), { status: 409, code: 'checked_in' });
  });

  test('a phone account receives its ticket reference by SMS', async () => {
    const phone = '+12025550123';
    const { buyer, event } = await createSale(server, { ticketType: FREE_TYPE });
    await server.ctx.models.Member.update({ email: null, phone }, { where: { id: buyer.id } });
    const { reference } = await buyer.post(`/events/${event.id}/rsvp`);
    await server.finishJobs();

    assert.match((await server.inbox.read(phone))[0].text, new RegExp(formatReference(reference)));
  });

  test('paging returns each of 60 tickets once', async () => {
    const { buyer, event } = await createSale(server);
    for (let orderCount = 0; orderCount < 6; orderCount += 1) {
      await requestCapture(buyer, await holdAndApprove(buyer, event, { qty: 10 }));
    }
    const firstPage = await buyer.get('/tickets?when=upcoming');
    const secondPage = await buyer.get(`/tickets?when=upcoming&cursor=${firstPage.next}`);
    const ticketIds = [...firstPage.items, ...secondPage.items].map((ticket) => ticket.id);

    assert.deepEqual([ticketIds.length, new Set(ticketIds).size, secondPage.next], [60, 60, undefined]);
  });
});

describe('races', () => {
  test('40 concurrent buyers for 10 seats get 10 holds and 30 "Sold out"', async () => {
    const { buyers, event } = await createSale(server, { capacity: 10, buyerCount: 40 });
    const results = await Promise.allSettled(buyers.map((buyer) => holdSeats(buyer, event)));

    assert.equal(results.filter(({ value }) => value?.status === 'held').length, 10);
    assert.equal(results.filter(({ reason }) => reason?.message === 'Sold out').length, 30);
  });

  test('a request that the database rejects fails without failing its batch', async () => {
    const { buyers, event } = await createSale(server, { buyerCount: 2 });
    const lines = [{ ticketTypeId: event.ticketTypes[0].id, qty: 1 }];
    const buyerIds = [buyers[0].id, randomUUID(), buyers[1].id];
    const results = await Promise.allSettled(
      buyerIds.map((buyerId) => createHold(server.ctx, { eventId: event.id, buyerId, lines })),
    );

    assert.deepEqual(
      results.map((result) => result.status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
  });

  test('last seat: one of two buyers on different servers gets it', async () => {
    const { buyers, event } = await createSale(server, { capacity: 1, buyerCount: 2 });
    const statusCounts = await raceOperations(event, [
      () => holdSeats(buyers[0], event),
      () => holdSeats(connectToSecondServer(buyers[1]), event),
    ]);

    assert.deepEqual(statusCounts, { 200: 1, 409: 1 });
  });

  test('double RSVP: one member on two servers gets one ticket', async () => {
    const { buyer, event } = await createSale(server, { ticketType: FREE_TYPE });
    const path = `/events/${event.id}/rsvp`;
    const statusCounts = await raceOperations(event, [
      () => buyer.post(path),
      () => connectToSecondServer(buyer).post(path),
    ]);

    assert.deepEqual(statusCounts, { 200: 1, 409: 1 });
  });

  for (const isPurchaseFirst of [true, false]) {
    test(`lowering capacity against a purchase: only the first succeeds (isPurchaseFirst: ${isPurchaseFirst})`, async () => {
      const { organiser, buyer, event } = await createSale(server, { capacity: 2 });
      const operations = [
        () => holdSeats(buyer, event, { qty: 2 }),
        () => organiser.patch(`/events/${event.id}`, { capacity: 1 }),
      ];

      assert.deepEqual(await raceOperations(event, isPurchaseFirst ? operations : operations.toReversed()), {
        200: 1,
        409: 1,
      });
    });
  }

  test('capture against expiry: the payment is refunded when the seat is resold during the capture', async () => {
    const { buyers, event } = await createSale(server, { capacity: 1, buyerCount: 2 });
    const order = await holdAndApprove(buyers[0], event);
    runBeforeResponse(server, 'captureOrder', async () => {
      await server.ctx.clock.advance(600);
      await buyTickets(buyers[1], event);
    });

    assert.equal((await requestCapture(buyers[0], order)).status, 'refunded');
    assert.equal((await listEventTickets(buyers[1], event)).length, 1);
  });

  test('capture against cancel: the payment is refunded when the event is cancelled during the capture', async () => {
    const { organiser, buyer, event } = await createSale(server);
    const order = await holdAndApprove(buyer, event);
    runBeforeResponse(server, 'captureOrder', () => organiser.post(`/events/${event.id}/cancel`));
    const { status, refundReason } = await requestCapture(buyer, order);

    assert.deepEqual([status, refundReason], ['refunded', 'cancelled']);
  });

  test('a seeded random run of all operations ends consistent with PayPal', async () => {
    await runRandomOperations(server, { seed: 2027, operationCount: 200 });
    // The first sweep finds late captures. The second retries whatever the first left scheduled.
    await server.advance(HOUR);
    await server.advance(HOUR);

    await assertMatchesPayPal(server);
  });
});
