import { createChatFixture, getMessages, sendMessage } from '../support/chat.js';
import { matchDaters, signUpDater, startDating } from '../support/dating.js';
import { confirmDialog, getBubble, openChat, submitMessage } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

test('a long thread opens at its latest message and loads older pages on scroll', async ({ server, openPhone }) => {
  const { alice, bob, aliceSocket, conversationId } = await createChatFixture(server);
  const bodies = Array.from({ length: 150 }, (_, index) => `Message ${index + 1}`);
  await Promise.all(bodies.map((body) => sendMessage(aliceSocket, conversationId, body)));
  const phone = await openPhone(bob);

  await openChat(phone, alice.handle);
  await expect(getBubble(phone, 'Message 150')).toBeInViewport();

  // This is the height that remains above a keyboard.
  await phone.setViewportSize({ width: 390, height: 500 });
  await expect(getBubble(phone, 'Message 150')).toBeInViewport();

  await getBubble(phone, 'Message 150').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -3000);
    expect(await getBubble(phone, 'Message 1').isVisible()).toBe(true);
  }).toPass({ intervals: [150] });
});

test('a thread recovers from a lost connection', async ({ server, openPhone }) => {
  const { alice, bob, aliceSocket, conversationId } = await createChatFixture(server);
  await sendMessage(aliceSocket, conversationId, 'Are you coming?');
  const phone = await openPhone(bob);
  await openChat(phone, alice.handle);
  await aliceSocket.next('message:read');

  phone.signal.hang();
  await submitMessage(phone, 'On my way');
  await expect(phone.text('Sending…')).toBeVisible();
  phone.signal.drop();
  await expect(phone.button('Retry')).toBeDisabled();
  await phone.inspect('chat-offline');
  await sendMessage(aliceSocket, conversationId, 'We are at the back');

  phone.signal.restore();
  await expect(getBubble(phone, 'We are at the back')).toBeInViewport();
  await phone.button('Retry').click();
  await expect(phone.text(/· Sent$/)).toBeVisible();
  const storedBodies = (await getMessages(alice, conversationId)).map(({ body }) => body);
  expect(storedBodies).toEqual(['Are you coming?', 'We are at the back', 'On my way']);
});

test('a member reveals their name to one person and takes it back', async ({ server, openPhone }) => {
  const { alice, bob } = await createChatFixture(server, { displayName: 'Alice Moreau', bio: 'Hidden bio' });
  const [alicePhone, bobPhone] = await Promise.all([openPhone(alice), openPhone(bob)]);
  await Promise.all([openChat(alicePhone, bob.handle), openChat(bobPhone, alice.handle)]);

  await alicePhone.button('Chat options').click();
  await alicePhone.toggle('Your name').click();
  await expect(bobPhone.heading('Alice Moreau')).toBeVisible();
  await alicePhone.inspect('chat-menu');

  await alicePhone.button('Close').click({ position: { x: 10, y: 10 } });
  await expect(alicePhone.text('You shared your name')).toBeVisible();
  await alicePhone.inspect('chat-revealed');
  await alicePhone.button('Undo').click();
  await expect(bobPhone.heading(alice.handle)).toBeVisible();
});

test('unmatching moves a dating chat to the ended chats', async ({ server, openPhone }) => {
  const { alice, bob, aliceSocket, conversationId } = await createChatFixture(server);
  const datingProfile = { name: 'Noor', bio: 'Bookshops, bouldering and very long breakfasts.' };
  const [dater] = await Promise.all([signUpDater(server, datingProfile), startDating(bob)]);
  await sendMessage(await dater.connect(), await matchDaters(bob, dater), 'مرحبا! Breakfast on Sunday, then?');
  await sendMessage(aliceSocket, conversationId, "Coffee after? I missed last week's notes.");
  const phone = await openPhone(bob);
  const datingRow = phone.getByRole('button', { name: 'Noor, Dating' });
  await phone.openTab('Chats, 2 new');
  await expect(datingRow).toBeVisible();
  await phone.inspect('chats');

  await datingRow.click();
  await phone.button('Chat options').click();
  await expect(phone.text('Noor, 30')).toBeVisible();
  await phone.inspect('chat-menu-dating');
  await phone.button('Unmatch').click();
  await confirmDialog(phone, 'Unmatch');
  await expect(phone.getByRole('button', { name: `${alice.handle},` })).toBeVisible();
  await expect(datingRow).toBeHidden();

  await phone.button('Ended chats').click();
  await expect(phone.button('Report')).toBeVisible();
  await phone.inspect('chats-ended');
});
