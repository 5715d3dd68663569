import { publishEvent } from '../support/events.js';
import { signUpGuest } from '../support/guests.js';
import { expect, test } from './support/fixtures.js';

test("a hidden member joins Who's going and sends another guest a request", async ({ server, openPhone }) => {
  const event = await publishEvent(await server.signUp());
  const visibility = { displayName: true, bio: true };
  const mara = await signUpGuest(server, event, { displayName: 'Mara', bio: 'Plays the cello, badly.', visibility });
  await signUpGuest(server, event);
  const member = await server.signUp();
  await member.post(`/events/${event.id}/rsvp`);
  const [phone, maraPhone] = await Promise.all([openPhone(member, { link: event.shareUrl }), openPhone(mara)]);

  await phone.getByRole('button', { name: /Who.s going/ }).click();
  await expect(phone.text('2 guests have joined')).toBeVisible();
  await phone.inspect('guests-join');
  await phone.button('Join the list').click();
  await expect(phone.text('Mara')).toBeVisible();
  await phone.inspect('guests');
  await phone.getByRole('button', { name: 'Mara' }).click();
  await phone.button('Send chat request').click();

  await maraPhone.openTab('Chats');
  await maraPhone.getByRole('tab', { name: 'Requests' }).click();
  await expect(maraPhone.getByRole('button', { name: /^Accept/ })).toBeVisible();
});
