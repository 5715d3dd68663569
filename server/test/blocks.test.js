import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  blockMember,
  createChatFixture,
  getMessages,
  sendMessage,
  sendRequest,
  signUpGroup,
  startChat,
} from '../../test/support/chat.js';
import { uploadImage } from '../../test/support/images.js';
import { getNearbyIds } from '../../test/support/presence.js';
import { assertAbsent, marker } from '../../test/support/privacy.js';
import { assertInvalid, countStatuses } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

test('a block rejects messages in both directions with the error of an unknown chat', async () => {
  const { alice, bob, aliceSocket, bobSocket, conversationId } = await createChatFixture(server);
  await blockMember(bob, alice);
  const expected = await sendMessage(aliceSocket, randomUUID(), 'hi');
  assert.equal(expected.error.code, 'not_found');
  assert.deepEqual(await sendMessage(aliceSocket, conversationId, 'hi'), expected);
  assert.deepEqual(await sendMessage(bobSocket, conversationId, 'hi'), expected);
});

test('a block hides the conversation from both members', async () => {
  const { alice, bob, aliceSocket, conversationId } = await createChatFixture(server);
  await blockMember(bob, alice);
  assert.deepEqual(await aliceSocket.next('conversation:end'), { conversationId });
  for (const member of [alice, bob]) {
    assert.deepEqual((await member.get('/conversations')).items, []);
    await assert.rejects(getMessages(member, conversationId), { status: 404 });
  }
});

test("a block removes the blocker's pin from an open map", async () => {
  const { alice, bob, aliceSocket } = await createChatFixture(server);
  await getNearbyIds(alice);
  await blockMember(bob, alice);
  const update = await aliceSocket.next('presence:update', ({ gone }) => gone.length > 0);
  assert.deepEqual(update.gone, [bob.id]);
});

test("a block subtracts that member's messages from the unread count", async () => {
  const { alice, bob, carol, aliceSocket, conversationId } = await createChatFixture(server);
  await sendMessage(aliceSocket, conversationId, 'one');
  await sendMessage(aliceSocket, conversationId, 'two');
  await sendMessage(await carol.connect(), await startChat(carol, bob), 'three');
  assert.equal((await bob.get('/me/inbox-counts')).unreadMessages, 3);
  await blockMember(bob, alice);
  assert.equal((await bob.get('/me/inbox-counts')).unreadMessages, 1);
});

test('a block cancels a pending request permanently', async () => {
  const [alice, bob] = await signUpGroup(server, [{}, {}]);
  await sendRequest(alice, bob);
  const block = await blockMember(bob, alice);
  await bob.delete(`/blocks/${block.id}`);
  assert.deepEqual((await bob.get('/requests')).items, []);
});

test('requests concurrent with blocks leave nothing pending', async () => {
  const [bob, ...senders] = await signUpGroup(server, Array(7).fill({}));
  await Promise.allSettled(senders.flatMap((sender) => [blockMember(bob, sender), sendRequest(sender, bob)]));
  assert.equal((await bob.get('/blocks')).items.length, senders.length);
  assert.deepEqual((await bob.get('/requests')).items, []);
});

test("the blocker's later name and photo reach the blocked member by no route", async () => {
  const { alice, bob, conversationId } = await createChatFixture(server);
  await getNearbyIds(alice);
  await blockMember(bob, alice);
  const displayName = marker('name');
  const photo = await uploadImage(bob);
  await bob.patch('/me', { displayName, photoId: photo.id, visibility: { displayName: true, photo: true } });

  await blockMember(alice, bob);
  const lists = ['/nearby/people', '/conversations', '/conversations/ended', '/requests', '/blocks', '/me/export'];
  const details = [`/people/${bob.id}`, `/relationships/${bob.id}`, `/conversations/${conversationId}`];
  await Promise.allSettled([...lists, ...details].map((path) => alice.get(path)));
  assertAbsent(alice.seen, [displayName, photo.url]);
});

test('the blocked list shows the face as it was at the time of the block', async () => {
  const [alice, bob] = await signUpGroup(server, [{ displayName: 'Before', visibility: { displayName: true } }, {}]);
  await blockMember(bob, alice);
  await alice.patch('/me', { displayName: 'After' });
  assert.equal((await bob.get('/blocks')).items[0].name, 'Before');
});

test('blocking without a ground discloses only the handle', async () => {
  const alice = await server.signUp({ displayName: 'Alice', visibility: { displayName: true } });
  assert.equal((await blockMember(await server.signUp(), alice)).name, alice.handle);
});

test('blocking one face twice returns the same block', async () => {
  const [alice, bob] = await signUpGroup(server, [{}, {}]);
  const [first, second] = await Promise.all([blockMember(bob, alice), blockMember(bob, alice)]);
  assert.deepEqual(second, first);
});

test('blocking oneself is invalid', async () => {
  const alice = await server.signUp();
  await assertInvalid(blockMember(alice, alice), 'targetId');
});

test('blocking an unknown face returns 404', async () => {
  const alice = await server.signUp();
  for (const source of ['map', 'dating']) {
    await assert.rejects(alice.post('/blocks', { targetId: randomUUID(), source }), { status: 404 });
  }
});

test('the blocked member cannot delete the block', async () => {
  const [alice, bob] = await signUpGroup(server, [{}, {}]);
  const block = await blockMember(bob, alice);
  await assert.rejects(alice.delete(`/blocks/${block.id}`), { status: 404 });
});

test('unblocking restores the conversation', async () => {
  const { alice, bob, aliceSocket, conversationId } = await createChatFixture(server);
  const block = await blockMember(bob, alice);
  await bob.delete(`/blocks/${block.id}`);
  assert.equal((await sendMessage(aliceSocket, conversationId, 'hi')).message.seq, 1);
});

test('the sixth unblock in a day returns 429 and keeps its block', async () => {
  const [bob, ...targets] = await signUpGroup(server, Array(7).fill({}));
  const blocks = await Promise.all(targets.map((target) => blockMember(bob, target)));
  assert.deepEqual(await countStatuses(blocks.map(({ id }) => bob.delete(`/blocks/${id}`))), { 200: 5, 429: 1 });
  assert.equal((await bob.get('/blocks')).items.length, 1);
});
