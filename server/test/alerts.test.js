import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@pinfolk/common/time';
import { createChatFixture, sendMessage, sendRequest } from '../../test/support/chat.js';
import { assertAbsent, marker } from '../../test/support/privacy.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const DEFAULT_SETTINGS = { messages: true, requests: true, matches: true, reminders: true, unreadEmail: false };

const server = await serverForFile();

const listUnreadEmails = async ({ email }) =>
  (await server.inbox.read(email)).filter(({ subject }) => subject.startsWith('Something is waiting'));

async function countEmailsAfter(durationMs, member) {
  await server.advance(durationMs);
  return (await listUnreadEmails(member)).length;
}

/** Returns a chat fixture in which `bob` has one unread message. */
async function createUnreadMessage({ unreadEmail = true, body = 'Hello', aliceProfile } = {}) {
  const fixture = await createChatFixture(server, aliceProfile);
  await fixture.bob.patch('/me/alerts', { unreadEmail });
  await sendMessage(fixture.aliceSocket, fixture.conversationId, body);
  return fixture;
}

test('by default every alert is on and the unread email is off', async () => {
  const member = await server.signUp();

  assert.deepEqual(await member.get('/me/alerts'), DEFAULT_SETTINGS);
});

test('concurrent updates of different settings are all stored', async () => {
  const member = await server.signUp();

  await Promise.all([{ messages: false }, { matches: false }, {}].map((body) => member.patch('/me/alerts', body)));

  assert.deepEqual(await member.get('/me/alerts'), { ...DEFAULT_SETTINGS, messages: false, matches: false });
});

test('a setting that is not a boolean returns 400', async () => {
  const member = await server.signUp();

  await assertInvalid(member.patch('/me/alerts', { messages: 'no' }), 'messages');
});

test('a phone account cannot enable the unread email', async () => {
  const member = await server.signUp();
  await server.ctx.models.Member.update({ email: null, phone: '+12025550123' }, { where: { id: member.id } });

  await assertInvalid(member.patch('/me/alerts', { unreadEmail: true }), 'unreadEmail');
});

test('an unread message causes an email after 30 minutes', async () => {
  const { bob } = await createUnreadMessage();

  assert.equal(await countEmailsAfter(25 * MINUTE, bob), 0);
  assert.equal(await countEmailsAfter(5 * MINUTE, bob), 1);
});

test('a pending request causes an email', async () => {
  const { bob, carol } = await createChatFixture(server);
  await bob.patch('/me/alerts', { unreadEmail: true });
  await sendRequest(carol, bob);

  assert.equal(await countEmailsAfter(HOUR, bob), 1);
});

test('the email contains neither the message nor its sender', async () => {
  const [body, displayName] = [marker('body'), marker('name')];
  const aliceProfile = { displayName, visibility: { displayName: true } };
  const { alice, bob } = await createUnreadMessage({ body, aliceProfile });

  await server.advance(HOUR);

  const emails = (await listUnreadEmails(bob)).map((email) => JSON.stringify(email));
  assertAbsent(emails, [body, displayName, alice.handle]);
});

test('a member who has not opted in gets no email', async () => {
  const { bob } = await createUnreadMessage({ unreadEmail: false });

  assert.equal(await countEmailsAfter(HOUR, bob), 0);
});

test('a message that was read causes no email', async () => {
  const { bob, bobSocket, conversationId } = await createUnreadMessage();
  await bobSocket.send('message:read', { conversationId, seq: 1 });

  assert.equal(await countEmailsAfter(HOUR, bob), 0);
});

test('a message from a member who was then blocked causes no email', async () => {
  const { alice, bob } = await createUnreadMessage();
  await bob.post('/blocks', { targetId: alice.id, source: 'map' });

  assert.equal(await countEmailsAfter(HOUR, bob), 0);
});

test('one message never causes a second email', async () => {
  const { bob } = await createUnreadMessage();
  await server.advance(HOUR);

  assert.equal(await countEmailsAfter(DAY, bob), 1);
});

test('emails to one member are at least six hours apart', async () => {
  const { bob, aliceSocket, conversationId } = await createUnreadMessage();
  await server.advance(HOUR);
  await sendMessage(aliceSocket, conversationId, 'Hello again');

  assert.equal(await countEmailsAfter(5 * HOUR, bob), 1);
  assert.equal(await countEmailsAfter(HOUR, bob), 2);
});
