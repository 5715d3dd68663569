import { readFile } from 'node:fs/promises';
import { DAY } from '@pinfolk/common/time';
import { createOfflineScan, syncScans } from '../support/door.js';
import { createEventTimes, createTicketType } from '../support/events.js';
import { buyTickets, holdSeats } from '../support/orders.js';
import { failOperation } from '../support/paypal.js';
import { createSale } from '../support/sales.js';
import { openHostedEvent } from './support/door.js';
import { expect, test } from './support/fixtures.js';

const getFigure = (phone, name) => phone.getByRole('group', { name, exact: true });

test('the dashboard’s figures change without a reload', async ({ server, openPhone }) => {
  const ticketTypes = [
    createTicketType({ priceMinor: 1999, quantity: 16 }),
    createTicketType({ name: 'Front tables', priceMinor: 3500, quantity: 4 }),
  ];
  const { organiser, event, buyer } = await createSale(server, {
    capacity: 20,
    ticketTypes,
    ...createEventTimes(30 * DAY),
  });
  const { order } = await buyTickets(buyer, event, { qty: 3 });
  await server.advance(3 * DAY);
  const phone = await openPhone(organiser);
  await openHostedEvent(phone, event);
  await expect(getFigure(phone, 'Revenue')).toContainText('$59.97');

  const { tickets } = await buyTickets(buyer, event, { qty: 4, ticketTypeId: event.ticketTypes[1].id });
  await holdSeats(buyer, event, { qty: 2 });
  await expect(getFigure(phone, 'Capacity')).toContainText('7 of 20 sold · 2 held');
  await expect(getFigure(phone, 'Revenue')).toContainText('$199.97');
  await expect(getFigure(phone, 'Sold by type')).toContainText('4/4');
  await phone.inspect('dashboard');

  await syncScans(organiser, event, [createOfflineScan(tickets[0].code), createOfflineScan(tickets[0].code)]);
  failOperation(server, 'refundCapture', 422, 'REFUND_FAILED_INSUFFICIENT_FUNDS');
  await organiser.post(`/orders/${order.id}/refund`);
  await expect(getFigure(phone, 'Checked in')).toContainText('1 of 4');
  await expect(phone.button(/^1 conflict/)).toBeVisible();
  await expect(phone.text('$59.97 owed')).toBeVisible();
  await phone.inspect('dashboard-problems');
});

test('an order refunded from the attendee list is exported as refunded', async ({ server, openPhone }) => {
  const { organiser, event, buyer } = await createSale(server);
  for (const holderName of ['Zoë van Dijk', '测试', 'Maximiliana Featherstonehaugh-Cholmondeley']) {
    await buyTickets(buyer, event, { holderName });
  }
  const phone = await openPhone(organiser);
  await openHostedEvent(phone, event);
  await phone.button(/^Attendees/).click();
  await expect(phone.text('测试')).toBeVisible();
  await phone.inspect('attendees');

  await phone.getByRole('searchbox').fill('zoe');
  await expect(phone.text('测试')).toBeHidden();
  await phone.button(/^Zoë van Dijk/).click();
  await expect(phone.button('Refund order')).toBeVisible();
  await phone.inspect('attendee-sheet');
  await phone.button('Refund order').click();
  await phone.button('Refund $10.00').click();
  await expect(phone.text('PayPal has returned the money')).toBeVisible();
  await phone.button('Close').click({ position: { x: 20, y: 20 } });

  const [download] = await Promise.all([phone.waitForEvent('download'), phone.button('Export as CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFName,.*Zoë van Dijk,Standard,\S+,Refunded/s);
});

test('an announcement reaches the ticket holder', async ({ server, openPhone }) => {
  const { organiser, event, buyer } = await createSale(server);
  await buyTickets(buyer, event);
  const phone = await openPhone(organiser);
  await openHostedEvent(phone, event);
  await phone.text('Revenue is what buyers paid').scrollIntoViewIfNeeded();
  await phone.inspect('dashboard-manage');
  await phone.button(/^Announcements/).click();

  await phone.field('Announcement').fill('Rain is forecast, so we have moved indoors.');
  await phone.button('Send announcement').click();
  await phone.button('Send').click();

  await expect(phone.text(/^To 1 person at/)).toBeVisible();
  await phone.inspect('announcements');
  await server.finishJobs();
  expect(JSON.stringify(await server.inbox.read(buyer.email))).toContain('we have moved indoors');
});
