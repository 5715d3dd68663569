import { sendMessage, signUpGroup, startChat } from '../../support/chat.js';
import { confirmDialog, openChat } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { getPin } from '../support/map.js';
import { DOWNTOWN } from '../../support/presence.js';

test("acceptance check 4: a block removes the member's pin and stops their messages", async ({ server, openPhone }) => {
  const [alice, bob] = await signUpGroup(server, [{}, {}], DOWNTOWN);
  const conversationId = await startChat(alice, bob);
  const [alicePhone, bobPhone] = await Promise.all([openPhone(alice), openPhone(bob)]);
  await openChat(alicePhone, bob.handle);
  await expect(alicePhone.field('Message')).toBeVisible();

  await getPin(bobPhone, alice.handle).click();
  await bobPhone.button('Block').click();
  await confirmDialog(bobPhone, 'Block');

  await expect(alicePhone.heading('This chat is no longer available')).toBeVisible();
  await expect(alicePhone.field('Message')).toBeHidden();
  await expect(getPin(bobPhone, alice.handle)).toBeHidden();
  const { error } = await sendMessage(await alice.connect(), conversationId, 'Hello?');
  expect(error.code).toBe('not_found');
  await alicePhone.inspect('chat-ended');
});
