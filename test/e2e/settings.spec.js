import { readFile } from 'node:fs/promises';
import { sendMessage, startChat } from '../support/chat.js';
import { createTicketType, publishEvent } from '../support/events.js';
import { buyTickets } from '../support/orders.js';
import { signUpNearby } from '../support/presence.js';
import { assertAbsent } from '../support/privacy.js';
import { createSale } from '../support/sales.js';
import { signIn } from '../support/server.js';
import { allowCamera } from './support/camera.js';
import { confirmDialog } from './support/chat.js';
import { enterCode, openOrganiserScanner } from './support/door.js';
import { expect, test } from './support/fixtures.js';
import { getPin } from './support/map.js';
import { openSettings, signInByEmail, tapRow } from './support/settings.js';

const NIGHT_TEXT_COLOUR = 'rgb(255, 255, 255)';

const readPhoneStorage = (phone) => phone.evaluate(() => JSON.stringify(localStorage));

test('the chosen appearance persists across a restart', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp());
  await openSettings(phone);
  await phone.inspect('settings');

  await phone.getByRole('tab', { name: 'Night' }).click();
  await phone.reload();
  await phone.openTab('Me');

  await expect(phone.heading('Me')).toHaveCSS('color', NIGHT_TEXT_COLOUR);
});

test('Settings opens the privacy guide, the credits and the data export', async ({ server, openPhone }) => {
  const member = await server.signUp();
  const phone = await openPhone(member);
  await openSettings(phone);

  await tapRow(phone, 'How your privacy works');
  await expect(phone.text('The people who run Pinfolk can read them')).toBeVisible();
  await phone.inspect('privacy-guide');
  await phone.button('Back').click();

  await tapRow(phone, 'Credits');
  await expect(phone.getByRole('link', { name: 'GeoNames' })).toBeVisible();
  await phone.inspect('credits');
  await phone.button('Back').click();

  const [download] = await Promise.all([phone.waitForEvent('download'), tapRow(phone, 'Export my data')]);
  expect(JSON.parse(await readFile(await download.path())).profile.email).toBe(member.email);
});

test('a blocked person leaves the map, and returns when unblocked in Settings', async ({ server, openPhone }) => {
  const name = 'Zoë Featherstonehaugh-Cholmondeley 测试';
  await signUpNearby(server, { displayName: name, visibility: { displayName: true } });
  const phone = await openPhone(await signUpNearby(server));
  await getPin(phone, name).click();
  await phone.button('Block').click();
  await confirmDialog(phone, 'Block');
  await expect(getPin(phone, name)).toBeHidden();

  await openSettings(phone);
  await tapRow(phone, 'Blocked users');
  await expect(phone.button(`Unblock ${name}`)).toBeVisible();
  await phone.inspect('blocked-users');
  await phone.button(`Unblock ${name}`).click();
  await confirmDialog(phone, 'Unblock');
  await expect(phone.heading('Nobody is blocked')).toBeVisible();
  await phone.inspect('blocked-users-empty');

  await phone.reload();
  await expect(getPin(phone, name)).toBeVisible();
});

test('deleting the account lists what is lost, waits for a booked event, and signs out', async ({
  server,
  openPhone,
}) => {
  const { buyer: member, event, organiser } = await createSale(server);
  await buyTickets(member, event, { qty: 2 });
  const hostedEvent = await publishEvent(member);
  await organiser.post(`/events/${hostedEvent.id}/rsvp`);
  const phone = await openPhone(member);
  await openSettings(phone);

  await tapRow(phone, 'Delete account');
  await expect(phone.text('Cancel your upcoming events that have guests first')).toBeVisible();
  await expect(phone.button('Delete my account')).toBeDisabled();
  await phone.inspect('delete-account-blocked');

  await member.post(`/events/${hostedEvent.id}/cancel`);
  await phone.button('Back').click();
  await tapRow(phone, 'Delete account');
  await expect(phone.text('Your 2 paid tickets will stop working')).toBeVisible();
  await phone.button('Delete my account').click();
  await confirmDialog(phone, 'Delete for good');

  await expect(phone.field('Email address')).toBeVisible();
  expect(await server.ctx.models.Member.findByPk(member.id)).toBeNull();
});

test('signing out warns while offline scans are waiting', async ({ server, openPhone }) => {
  const { organiser, event, buyer } = await createSale(server);
  const { tickets } = await buyTickets(buyer, event);
  const phone = await openPhone(organiser);
  await allowCamera(phone);
  await openOrganiserScanner(phone, event);
  await expect(phone.text('Works with no signal')).toBeVisible();
  phone.signal.drop();
  await enterCode(phone, tickets[0].reference);
  await phone.button('Scan next').click();
  await phone.reload();

  await openSettings(phone);
  await tapRow(phone, 'Sign out');

  await expect(phone.heading('1 scan has not been sent')).toBeVisible();
  await phone.inspect('sign-out-waiting-scans');
});

test('a member who saved a quiet place is hidden after signing in on another phone', async ({ server, openPhone }) => {
  const member = await signUpNearby(server);
  const phone = await openPhone(member);
  await phone.openTab('Me');
  await tapRow(phone, 'Quiet places');
  await phone.button('Add a quiet place').click();
  await phone.button('Save quiet place').click();
  await expect(phone.text('You are here now')).toBeVisible();

  const secondSession = await signIn(server.url, member.email);

  expect((await secondSession.get('/me')).onMap).toBe(false);
});

test("after A signs out, B offline on that phone has none of A's chats, pins, tickets or attendees", async ({
  server,
  openPhone,
}) => {
  const pinProfile = { displayName: 'Perpetua', visibility: { displayName: true } };
  const [memberA, neighbour] = await Promise.all([signUpNearby(server), signUpNearby(server, pinProfile)]);
  const conversationId = await startChat(neighbour, memberA);
  await sendMessage(await neighbour.connect(), conversationId, 'See you at eight');
  // Far from the map's centre, so that the events are not on B's own map.
  const venue = { lat: 48.85, lng: 2.35 };
  const event = await publishEvent(memberA, { ticketTypes: [createTicketType()], ...venue });
  await buyTickets(neighbour, event, { holderName: 'Ottoline Attendee' });
  const bookedEvent = await publishEvent(neighbour, venue);
  const ticket = await memberA.post(`/events/${bookedEvent.id}/rsvp`);
  const cachedValues = [pinProfile.displayName, ticket.reference, `doorList:${event.id}`];

  const phone = await openPhone(memberA);
  await allowCamera(phone);
  await expect(getPin(phone, pinProfile.displayName)).toBeVisible();
  await phone.openTab('Chats');
  await expect(phone.text('See you at eight')).toBeVisible();
  await openOrganiserScanner(phone, event);
  for (const value of cachedValues) await expect.poll(() => readPhoneStorage(phone)).toContain(value);
  await phone.button('Back').click();
  await phone.button('Back').click();
  await openSettings(phone);
  await tapRow(phone, 'Sign out');
  await confirmDialog(phone, 'Sign out');

  const memberB = await server.signUp();
  await signInByEmail(phone, server, memberB.email);
  await phone.openTab('Events');
  await phone.getByRole('tab', { name: 'My Tickets' }).click();
  await expect(phone.heading('No tickets yet')).toBeVisible();
  phone.signal.drop();
  await phone.openTab('Chats');
  await expect(phone.text('You are offline')).toBeVisible();

  const phoneContents = [await readPhoneStorage(phone), await phone.content()];
  assertAbsent(phoneContents, [
    ...cachedValues,
    'See you at eight',
    'Ottoline Attendee',
    memberA.id,
    memberA.refreshToken,
  ]);
});
