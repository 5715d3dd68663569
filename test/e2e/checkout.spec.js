import { MINUTE } from '@pinfolk/common/time';
import { createTicketType } from '../support/events.js';
import { buyTickets, holdAndApprove, listEventTickets } from '../support/orders.js';
import { createSale } from '../support/sales.js';
import { getPayPalButton, openCheckout, payWithPayPal } from './support/checkout.js';
import { openHostedEvent } from './support/door.js';
import { expect, test } from './support/fixtures.js';

test('a declined order of two ticket types is paid on the second attempt', async ({ server, openPhone }) => {
  const ticketTypes = [
    createTicketType({ name: 'Early bird', priceMinor: 1200, quantity: 1 }),
    createTicketType({ priceMinor: 1999 }),
    createTicketType({ name: 'Front tables with a welcome drink 前排座位', priceMinor: 3500, quantity: 4 }),
  ];
  const { organiser, buyer, event } = await createSale(server, { ticketTypes });
  await buyTickets(organiser, event);
  const phone = await openCheckout(openPhone, buyer, event);
  await phone.button('Add one Standard').click();
  await phone.button('Add one Standard').click();
  await expect(phone.text('$59.97')).toBeVisible();
  await phone.button(/^Add one Front tables/).click();
  await phone.field('Name on the tickets (optional)').fill('Zoë van Dijk');
  await phone.inspect('checkout-selection');

  await payWithPayPal(phone, 'decline');
  await expect(phone.heading('Payment declined')).toBeVisible();
  await phone.inspect('checkout-declined');
  await payWithPayPal(phone, 'approve', 'Try again');

  await expect(phone.text('Paid. Your tickets are ready.')).toBeVisible();
  expect((await listEventTickets(buyer, event)).map((ticket) => ticket.holderName)).toEqual(
    Array(4).fill('Zoë van Dijk'),
  );
});

test('a slow payment is shown as processing, and as refunded when it clears too late', async ({
  server,
  openPhone,
}) => {
  const { buyer, event } = await createSale(server);
  const phone = await openCheckout(openPhone, buyer, event);
  await payWithPayPal(phone, 'slow');
  await expect(phone.heading('Payment processing')).toBeVisible();
  await phone.inspect('checkout-processing');

  await server.advance(16 * MINUTE);

  await expect(phone.heading('Payment refunded')).toBeVisible();
  await phone.inspect('checkout-refunded');
});

test('an approval after the hold has ended is not captured', async ({ server, openPhone }) => {
  const { buyer, event } = await createSale(server);
  const phone = await openCheckout(openPhone, buyer, event);
  await phone.button('Pay with PayPal').click();
  await getPayPalButton(phone, 'approve').waitFor();
  await server.advance(11 * MINUTE);
  await getPayPalButton(phone, 'approve').click();

  await expect(phone.text(/^You were not charged/)).toBeVisible();
  expect((await server.paypal.store.listOrders())[0].capture).toBeUndefined();
});

test('an order approved before the app was killed is captured at the next launch', async ({ server, openPhone }) => {
  const { buyer, event } = await createSale(server);
  await holdAndApprove(buyer, event);
  // Without a scheduled check the server's sweep cannot capture the order first.
  await server.ctx.models.Order.update({ checkAt: null }, { where: { buyerId: buyer.id } });
  await server.advance(2 * MINUTE);
  const phone = await openPhone(buyer);

  await expect(phone.text('Your payment went through')).toBeVisible();
  expect(await listEventTickets(buyer, event)).toHaveLength(1);
});

test('a buyer who left Checkout returns to their hold, counted down by server time', async ({ server, openPhone }) => {
  const { buyer, event } = await createSale(server, { capacity: 1 });
  const phone = await openCheckout(openPhone, buyer, event);
  await payWithPayPal(phone, 'cancel');
  await expect(phone.heading('Payment not finished')).toBeVisible();
  await phone.button('Back').click();
  await server.advance(6 * MINUTE);
  await phone.button('Return to your order').click();

  await expect(phone.getByRole('timer')).toHaveText(/^Seats held for[23]:\d\d$/);
});

test('Checkout shows "Sold out" when the last seat goes first', async ({ server, openPhone }) => {
  const { organiser, buyer, event } = await createSale(server, { capacity: 1 });
  const phone = await openCheckout(openPhone, buyer, event);
  await phone.route('**/orders', (route) => buyTickets(organiser, event).then(() => route.continue()));
  await phone.button('Pay with PayPal').click();

  await expect(phone.heading('Sold out')).toBeVisible();
  await phone.inspect('checkout-sold-out');
});

test('an organiser connects PayPal after correcting a rejected secret', async ({ server, openPhone }) => {
  const { organiser, event } = await createSale(server);
  const phone = await openPhone(organiser);
  await openHostedEvent(phone, event);
  await phone.button(/^Ticket money/).click();
  await phone
    .field('Client ID')
    .fill('AZDxjDScFpQtjWTOUtWKbyN_bDt4OgqaF4eYXlewfBP4-8aqX3PiV8e1GWU6liB2CUXlkA59kJXE7M6R');
  await phone.getByLabel('Secret key').fill('wrong');
  await phone.button('Connect PayPal').click();
  await expect(phone.getByRole('alert')).toContainText('PayPal did not accept these keys');
  await phone.inspect('paypal-keys');

  await phone.getByLabel('Secret key').fill('organiser-secret');
  await phone.button('Connect PayPal').click();

  await expect(phone.heading('You are paid directly')).toBeVisible();
  await phone.inspect('paypal-connected');
});
