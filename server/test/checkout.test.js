import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, test } from 'node:test';
import { MINUTE } from '@pinfolk/common/time';
import { readRevenue } from '@pinfolk/server/orders/revenue';
import { createTicketType } from '../../test/support/events.js';
import {
  buyTickets,
  holdAndApprove,
  holdSeats,
  listEventTickets,
  requestCapture,
  submitApproval,
} from '../../test/support/orders.js';
import { readPayPalRecord } from '../../test/support/paypal.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { assertCleanAudit, countRemainingSeats, createSale, readOrder } from '../../test/support/sales.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();
afterEach(() => assertCleanAudit(server));

describe('holding seats', () => {
  test('19.99 times 3 is 59.97 in the order, at PayPal and in revenue', async () => {
    const { buyer, event } = await createSale(server, { ticketType: { priceMinor: 1999 } });
    const { order } = await buyTickets(buyer, event, { qty: 3 });

    assert.equal(order.totalMinor, 5997);
    assert.equal((await readPayPalRecord(server, order)).purchaseUnit.amount.value, '59.97');
    assert.equal((await readRevenue(server.ctx, event.id)).revenueMinor, 5997);
  });

  test('2 tickets at JPY 1,250 are sent to PayPal as "2500"', async () => {
    const { buyer, event } = await createSale(server, { ticketType: { priceMinor: 1250, currency: 'JPY' } });
    const { purchaseUnit } = await readPayPalRecord(server, await holdSeats(buyer, event, { qty: 2 }));

    assert.deepEqual(purchaseUnit.amount, { currency_code: 'JPY', value: '2500' });
  });

  test('invalid lines are refused with the field named, and hold nothing', async () => {
    const ticketTypes = [createTicketType(), createTicketType({ name: 'Guest list', priceMinor: 0 })];
    const { buyer, event } = await createSale(server, { ticketTypes });
    const [paidType, freeType] = event.ticketTypes;
    const sixSeats = { ticketTypeId: paidType.id, qty: 6 };

    for (const qty of [11, 0, -1, 1.5]) await assertInvalid(holdSeats(buyer, event, { qty }), 'lines.0.qty');
    for (const ticketTypeId of [randomUUID(), freeType.id]) {
      await assertInvalid(holdSeats(buyer, event, { ticketTypeId }), 'lines.0.ticketTypeId');
    }
    for (const lines of [[], [sixSeats, sixSeats]]) {
      await assertInvalid(buyer.post('/orders', { eventId: event.id, lines }), 'lines');
    }
    assert.equal(await countRemainingSeats(buyer, event), 100);
  });

  test('three concurrent checkouts of 10 by one buyer hold 10 seats', async () => {
    const { buyer, event } = await createSale(server);
    await Promise.all([10, 10, 10].map((qty) => holdSeats(buyer, event, { qty })));

    assert.equal(await countRemainingSeats(buyer, event), 90);
    assert.equal((await buyer.get('/me/holds')).items.length, 1);
  });

  test('a new order can reuse the seats of the hold that it replaces', async () => {
    const { buyer, event } = await createSale(server, { capacity: 2 });
    const firstOrder = await holdSeats(buyer, event, { qty: 2 });
    await holdSeats(buyer, event, { qty: 2 });

    assert.equal((await readOrder(buyer, firstOrder)).status, 'expired');
  });

  test('a refused order leaves the earlier hold active', async () => {
    const { buyer, event } = await createSale(server, { capacity: 2 });
    const order = await holdSeats(buyer, event);

    await assert.rejects(holdSeats(buyer, event, { qty: 3 }), { status: 409, message: 'Only 2 left of Standard' });
    assert.equal((await readOrder(buyer, order)).status, 'held');
  });

  test('a hold with an unsettled payment cannot be replaced', async () => {
    const { buyer, event } = await createSale(server);
    await buyTickets(buyer, event, { outcome: 'slow' });

    await assert.rejects(holdSeats(buyer, event), { status: 409, code: 'payment_processing' });
  });

  test('capacity limits the total across ticket types', async () => {
    const ticketTypes = ['Standard', 'Balcony'].map((name) => createTicketType({ name, quantity: 2 }));
    const { buyer, event } = await createSale(server, { capacity: 3, ticketTypes });
    const lines = event.ticketTypes.map((type) => ({ ticketTypeId: type.id, qty: 2 }));

    await assert.rejects(buyer.post('/orders', { eventId: event.id, lines }), { status: 409, message: 'Only 3 left' });
  });

  test('a ticket type is on sale from salesStart, inclusive, to salesEnd, exclusive', async (t) => {
    const salesStart = Math.ceil(Date.now() / MINUTE) * MINUTE + 600 * MINUTE;
    const salesEnd = salesStart + MINUTE;
    const ticketType = { salesStart: new Date(salesStart), salesEnd: new Date(salesEnd) };
    const { buyer, event } = await createSale(server, { ticketType });
    const clock = t.mock.method(server.ctx.clock, 'now');
    const holdSeatsAt = (time) => {
      clock.mock.mockImplementation(() => new Date(time));
      return holdSeats(buyer, event);
    };

    await assert.rejects(holdSeatsAt(salesStart - 1000), { status: 409, code: 'sales_not_open' });
    assert.equal((await holdSeatsAt(salesStart)).status, 'held');
    await assert.rejects(holdSeatsAt(salesEnd), { status: 409, code: 'sales_closed' });
  });

  test('a lapsed hold releases its seats before any sweep runs', async () => {
    const { buyers, event } = await createSale(server, { capacity: 1, buyerCount: 2 });
    const order = await holdSeats(buyers[0], event);
    await server.ctx.clock.advance(600);

    assert.equal((await readOrder(buyers[0], order)).status, 'expired');
    assert.equal(await countRemainingSeats(buyers[1], event), 1);
    assert.equal((await holdSeats(buyers[1], event)).status, 'held');
  });

  test('an order keeps the price at which it was held', async () => {
    const { organiser, buyer, event } = await createSale(server);
    const order = await holdAndApprove(buyer, event);
    await organiser.patch(`/events/${event.id}`, { ticketTypes: [{ ...event.ticketTypes[0], priceMinor: 5000 }] });
    const { status, totalMinor } = await requestCapture(buyer, order);

    assert.deepEqual([status, totalMinor], ['paid', 1000]);
  });
});

describe('capturing', () => {
  test('five concurrent captures of a 2-ticket order give 2 tickets and one confirmation', async () => {
    const { buyer, event } = await createSale(server);
    const order = await holdAndApprove(buyer, event, { qty: 2 });
    const responses = await Promise.all(Array.from({ length: 5 }, () => requestCapture(buyer, order)));
    await server.finishJobs();

    assert.deepEqual(new Set(responses.map((response) => response.status)), new Set(['paid']));
    assert.equal((await listEventTickets(buyer, event)).length, 2);
    assert.equal((await server.inbox.read(buyer.email)).length, 1);
  });

  test('a cancelled approval leaves the order held and unpaid', async () => {
    const { buyer, event } = await createSale(server);
    const { order, tickets } = await buyTickets(buyer, event, { outcome: 'cancel' });

    assert.deepEqual([order.status, order.payment, tickets], ['held', 'unpaid', []]);
  });

  test('a declined payment can be retried on the same order', async () => {
    const { buyer, event } = await createSale(server);
    const { order } = await buyTickets(buyer, event, { outcome: 'decline' });
    assert.deepEqual([order.status, order.payment], ['held', 'declined']);

    await submitApproval(order);
    assert.equal((await requestCapture(buyer, order)).status, 'paid');
  });

  test('a pending capture gives no ticket and no revenue', async () => {
    const { buyer, event } = await createSale(server);
    const { order, tickets } = await buyTickets(buyer, event, { outcome: 'slow' });

    assert.deepEqual([order.status, order.payment, tickets], ['held', 'processing', []]);
    assert.equal((await readRevenue(server.ctx, event.id)).revenueMinor, 0);
  });

  test('the sweep captures an approved order whose buyer never returns', async () => {
    const { buyer, event } = await createSale(server);
    const order = await holdAndApprove(buyer, event);
    await server.advance(2 * MINUTE);

    assert.equal((await readOrder(buyer, order)).status, 'paid');
  });

  test('the sweep does not capture an approved order whose hold has lapsed', async () => {
    const { buyer, event } = await createSale(server);
    const order = await holdAndApprove(buyer, event);
    await server.advance(11 * MINUTE);

    assert.equal((await readPayPalRecord(server, order)).capture, undefined);
  });

  test('the return and cancel pages redirect to the app', async () => {
    for (const path of ['/paypal/return?token=X', '/paypal/cancel?token=X']) {
      assert.equal((await server.guest.send('GET', path)).headers.get('refresh'), '0; url=pinfolk://paypal');
    }
  });
});
