import { HOUR, MINUTE } from '@pinfolk/common/time';
import { sendMessage, sendRequest, startChat } from '../support/chat.js';
import { createEventTimes, publishEvent } from '../support/events.js';
import { signUpNearby } from '../support/presence.js';
import { expect, test } from './support/fixtures.js';
import { openSettings, tapRow } from './support/settings.js';

const getSystemNotification = (phone) => phone.locator('.system-notification');

/** Opens the Notifications screen, and waits until the settings have loaded and the socket has connected. */
async function openNotifications(phone, server, member) {
  await openSettings(phone);
  await tapRow(phone, 'Notifications');
  await expect(phone.toggle('Messages')).toBeChecked();
  await expect.poll(() => server.ctx.live.socketsHere(member.id).length).toBe(1);
}

test('without the permission, a request shows a banner that opens Requests', async ({ server, openPhone }) => {
  const [member, sender] = await Promise.all([signUpNearby(server), signUpNearby(server)]);
  const phone = await openPhone(member);
  await openNotifications(phone, server, member);
  await phone.inspect('notifications');

  await sendRequest(sender, member, 'Same lecture?');
  await phone.getByRole('status').getByText('New chat request').click();

  await expect(phone.text('Same lecture?')).toBeVisible();
});

test('with the permission, a message shows a notification that opens its chat', async ({ server, openPhone }) => {
  const [member, sender] = await Promise.all([signUpNearby(server), signUpNearby(server)]);
  const conversationId = await startChat(sender, member);
  const phone = await openPhone(member);
  await openNotifications(phone, server, member);
  await phone.button('Allow notifications').click();
  await expect(phone.button('Allow notifications')).toBeHidden();

  await sendMessage(await sender.connect(), conversationId, 'Coffee after?');
  await getSystemNotification(phone).getByText('New message').click();

  await expect(phone.heading(sender.handle)).toBeVisible();
  await expect(phone.text('Coffee after?')).toBeVisible();
});

test('a reminder an hour before a booked event opens the ticket', async ({ server, openPhone }) => {
  const member = await server.signUp();
  const event = await publishEvent(await server.signUp(), createEventTimes(2 * HOUR));
  await member.post(`/events/${event.id}/rsvp`);
  const phone = await openPhone(member);
  await openNotifications(phone, server, member);
  await expect(phone.button('Allow notifications')).toBeHidden();

  await server.advance(61 * MINUTE);
  // Any response tells the phone the server's new time.
  await phone.toggle('Email me').click();
  await getSystemNotification(phone).getByText(event.title).click();

  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});
