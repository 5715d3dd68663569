import { publishEvent } from '../../support/events.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 10: a cancelled RSVP shows as cancelled and frees its seat', async ({ server, openPhone }) => {
  const organiser = await server.signUp();
  const event = await publishEvent(organiser, { capacity: 5 });
  const getSoldCount = async () => (await organiser.get(`/events/${event.id}/stats`)).sold;
  const phone = await openPhone(await server.signUp(), { link: event.shareUrl });

  await phone.button('RSVP').click();
  await expect(phone.text('4 left')).toBeVisible();
  expect(await getSoldCount()).toBe(1);

  await phone.getByRole('button', { name: /your ticket/i }).click();
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  await phone.button('Cancel RSVP').click();
  await phone.button('Give up my place').click();
  await expect(phone.text(/^Cancelled$/)).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeHidden();
  await phone.inspect('ticket-cancelled');

  await phone.button('Back').click();
  await expect(phone.text('5 left')).toBeVisible();
  expect(await getSoldCount()).toBe(0);
});
