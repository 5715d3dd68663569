import { formatReference } from '@pinfolk/common/ticketReference';
import { HOUR } from '@pinfolk/common/time';
import { createEventTimes, createTicketType, publishEvent } from '../support/events.js';
import { buyTickets } from '../support/orders.js';
import { expect, test } from './support/fixtures.js';

async function openMyTickets(phone) {
  await phone.openTab('Events');
  await phone.getByRole('tab', { name: 'My Tickets' }).click();
}

test('a cold start with no connection shows every ticket with its QR code', async ({ server, openPhone }) => {
  const event = await publishEvent(await server.signUp(), { ticketTypes: [createTicketType()] });
  const buyer = await server.signUp();
  const { tickets } = await buyTickets(buyer, event, { qty: 2, holderName: 'Zoë 测试' });
  const phone = await openPhone(buyer);
  await phone.waitForFunction(
    (code) => Object.values(localStorage).some((value) => value.includes(code)),
    tickets[0].code,
  );

  phone.signal.drop();
  await phone.reload();
  await openMyTickets(phone);
  await phone.getByRole('button', { name: event.title }).click();

  await expect(phone.text('You are offline')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  await expect(phone.text(formatReference(tickets[0].reference))).toBeVisible();
  await phone.inspect('ticket-offline');
  await phone.button('Next ticket').click();
  await expect(phone.text(formatReference(tickets[1].reference))).toBeVisible();
});

test('My Tickets separates upcoming and past events', async ({ server, openPhone }) => {
  const [organiser, holder] = await Promise.all([server.signUp(), server.signUp()]);
  const upcomingEvent = await publishEvent(organiser);
  const pastEvent = await publishEvent(organiser, { title: 'Sunrise Run', ...createEventTimes(HOUR, HOUR) });
  for (const { id } of [upcomingEvent, pastEvent]) await holder.post(`/events/${id}/rsvp`);
  await server.advance(3 * HOUR);
  const phone = await openPhone(holder);
  const reservations = phone.getByRole('button', { name: '1 ticket' });

  await openMyTickets(phone);
  await expect(reservations).toHaveText([new RegExp(upcomingEvent.title)]);
  await phone.inspect('my-tickets');

  await phone.getByRole('radio', { name: 'Past' }).click();
  await expect(reservations).toHaveText([new RegExp(pastEvent.title)]);
});
