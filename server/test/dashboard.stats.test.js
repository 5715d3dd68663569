import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LIMITS } from '@pinfolk/common/limits';
import { DAY, MINUTE } from '@pinfolk/common/time';
import { readSalesHistory } from '@pinfolk/server/dashboard/salesHistory';
import { createOfflineScan, scanCode, syncScans } from '../../test/support/door.js';
import { buyTickets, holdSeats } from '../../test/support/orders.js';
import { failOperation } from '../../test/support/paypal.js';
import { assertInvalid, countStatuses } from '../../test/support/refusals.js';
import { createSale } from '../../test/support/sales.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const readStats = (organiser, event) => organiser.get(`/events/${event.id}/stats`);

describe('the stats', () => {
  test('count sold and held seats in all and by type', async () => {
    const { organiser, event, buyers } = await createSale(server, { buyerCount: 2, capacity: 10 });
    await buyTickets(buyers[0], event, { qty: 3 });
    await holdSeats(buyers[1], event, { qty: 2 });

    const { capacity, sold, held, ticketTypes } = await readStats(organiser, event);
    assert.deepEqual({ capacity, sold, held }, { capacity: 10, sold: 3, held: 2 });
    assert.deepEqual([ticketTypes[0].sold, ticketTypes[0].held], [3, 2]);
  });

  test('give revenue as money captured less money refunded', async () => {
    const { organiser, event, buyers } = await createSale(server, { buyerCount: 2, ticketType: { priceMinor: 1999 } });
    await buyTickets(buyers[0], event, { qty: 3 });
    const { order } = await buyTickets(buyers[1], event);
    await organiser.post(`/orders/${order.id}/refund`);

    const { revenueMinor, currency } = await readStats(organiser, event);
    assert.deepEqual([revenueMinor, currency], [5997, 'USD']);
  });

  test('show a refund that PayPal refused as owed', async (t) => {
    const { organiser, event, buyer } = await createSale(server);
    const { order } = await buyTickets(buyer, event);
    failOperation(server, 'refundCapture', 422, 'REFUND_FAILED_INSUFFICIENT_FUNDS');
    t.after(() => server.paypal.setInterceptor());
    await organiser.post(`/orders/${order.id}/refund`);

    const { owedMinor, owedCount } = await readStats(organiser, event);
    assert.deepEqual([owedMinor, owedCount], [1000, 1]);
  });

  test('count a ticket admitted three times as one check-in and one conflict', async () => {
    const { organiser, event, buyer } = await createSale(server);
    const { tickets } = await buyTickets(buyer, event);
    const scans = Array.from({ length: 3 }, () => createOfflineScan(tickets[0].code));
    await syncScans(organiser, event, scans);

    const { checkedIn, conflictCount } = await readStats(organiser, event);
    assert.deepEqual([checkedIn, conflictCount], [1, 1]);
  });
});

describe('the sales history', () => {
  /** Returns the history of a Berlin event that ended at `endAt`, with one ticket sold at each of `saleTimes`. */
  async function readHistoryOfSales(saleTimes, endAt) {
    const { event, buyer } = await createSale(server);
    const { tickets } = await buyTickets(buyer, event, { qty: saleTimes.length });
    for (const [index, { id }] of tickets.entries()) {
      await server.ctx.models.Ticket.update({ createdAt: saleTimes[index] }, { where: { id } });
    }
    return readSalesHistory(server.ctx, { id: event.id, tz: 'Europe/Berlin', endAt: new Date(endAt) });
  }

  test('splits days at midnight in the event’s time zone, across a clock change', async () => {
    const saleTimes = ['2024-03-30T23:59+01:00', '2024-03-31T00:00+01:00', '2024-04-01T00:00+02:00'];
    const { unit, buckets } = await readHistoryOfSales(saleTimes, '2024-04-02T12:00Z');
    assert.deepEqual([unit, buckets.map((bucket) => bucket.sold)], ['day', [0, 0, 0, 1, 1, 1, 0]]);
  });

  test('uses weeks when sales span more than 24 days', async () => {
    const { unit, buckets } = await readHistoryOfSales(['2024-01-01T12:00Z'], '2024-03-10T12:00Z');
    assert.deepEqual([unit, buckets.length, buckets[0].sold], ['week', 10, 1]);
  });
});

describe('event:stats reaches the organiser', () => {
  async function watchSale(t) {
    const sale = await createSale(server);
    const socket = await sale.organiser.connect();
    t.after(socket.close);
    return { ...sale, waitForStats: (matches) => socket.next('event:stats', matches) };
  }

  test('after a purchase', async (t) => {
    const { event, buyer, waitForStats } = await watchSale(t);
    await buyTickets(buyer, event, { qty: 2 });
    const { eventId, revenueMinor } = await waitForStats((stats) => stats.sold === 2 && stats.revenueMinor > 0);
    assert.deepEqual([eventId, revenueMinor], [event.id, 2000]);
  });

  test('after the last of several simultaneous check-ins', async (t) => {
    const { organiser, event, buyer, waitForStats } = await watchSale(t);
    const { tickets } = await buyTickets(buyer, event, { qty: 5 });
    await Promise.all(tickets.map((ticket) => scanCode(organiser, event, ticket.code)));
    assert.equal((await waitForStats((stats) => stats.checkedIn === 5)).sold, 5);
  });

  test('after a hold lapses', async (t) => {
    const { event, buyer, waitForStats } = await watchSale(t);
    await holdSeats(buyer, event);
    await waitForStats((stats) => stats.held === 1);
    await server.advance(11 * MINUTE);
    assert.equal((await waitForStats((stats) => stats.held === 0)).sold, 0);
  });
});

describe('an announcement', () => {
  const sendAnnouncement = (organiser, event, text = 'Use the side entrance') =>
    organiser.post(`/events/${event.id}/announcements`, { text });

  async function countDeliveries({ email }) {
    const messages = await server.inbox.read(email);
    return messages.filter((message) => message.text.includes('Use the side entrance')).length;
  }

  async function createSoldEvent() {
    const sale = await createSale(server);
    await buyTickets(sale.buyer, sale.event);
    return sale;
  }

  test('is delivered once to each holder of an uncancelled ticket', async () => {
    const { organiser, event, buyers } = await createSale(server, { buyerCount: 2 });
    await buyTickets(buyers[0], event, { qty: 2 });
    await organiser.post(`/orders/${(await buyTickets(buyers[1], event)).order.id}/refund`);

    assert.equal((await sendAnnouncement(organiser, event)).recipientCount, 1);
    await server.finishJobs();
    assert.deepEqual(await Promise.all(buyers.map(countDeliveries)), [1, 0]);
  });

  test('is rejected when it is empty or too long', async () => {
    const { organiser, event } = await createSale(server);
    await assertInvalid(sendAnnouncement(organiser, event, ' '), 'text');
    await assertInvalid(sendAnnouncement(organiser, event, '🎷'.repeat(LIMITS.announcement + 1)), 'text');
  });

  test('is rejected when nobody holds a ticket', async () => {
    const { organiser, event } = await createSale(server);
    await assert.rejects(sendAnnouncement(organiser, event), { status: 409, code: 'no_holders' });
  });

  test('is limited to LIMITS.announcementsPerDay in any 24 hours', async () => {
    const { organiser, event } = await createSoldEvent();
    const requests = Array.from({ length: LIMITS.announcementsPerDay + 2 }, () => sendAnnouncement(organiser, event));
    assert.deepEqual(await countStatuses(requests), { 200: LIMITS.announcementsPerDay, 429: 2 });

    await server.advance(DAY);
    const { id } = await sendAnnouncement(organiser, event);
    assert.equal((await organiser.get(`/events/${event.id}/announcements`)).items[0].id, id);
  });
});
