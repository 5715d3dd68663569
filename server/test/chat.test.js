import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { openConversation } from '@pinfolk/server/chat/conversations';
import {
  createChatFixture,
  getMessages,
  getPagedIds,
  insertMembers,
  sendMessage,
  startChat,
} from '../../test/support/chat.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const getBodies = (messages) => messages.map((message) => message.body);
const getSeqs = (messages) => messages.map((message) => message.seq);
const createRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function createChatWithMessages(messageCount) {
  const chat = await createChatFixture(server);
  const bodies = createRange(1, messageCount).map(String);
  await Promise.all(bodies.map((body) => sendMessage(chat.aliceSocket, chat.conversationId, body)));
  return chat;
}

describe('message:send', () => {
  test('emits message:new to the recipient', async () => {
    const { aliceSocket, bobSocket, conversationId } = await createChatFixture(server);
    const { message } = await sendMessage(aliceSocket, conversationId, 'hello');
    const { id, sentAt } = message;
    const expected = { id, conversationId, seq: 1, body: 'hello', mine: false, sentAt, source: 'map' };
    assert.deepEqual(await bobSocket.next('message:new'), expected);
  });

  test("emits message:new to the sender's other device", async () => {
    const { alice, aliceSocket, conversationId } = await createChatFixture(server);
    const secondSocket = await alice.connect();
    const { message } = await sendMessage(aliceSocket, conversationId, 'hello');
    assert.deepEqual(await secondSocket.next('message:new'), message);
  });

  test('deduplicates by clientId and not by body', async () => {
    const { bob, aliceSocket, conversationId } = await createChatFixture(server);
    const { message } = await sendMessage(aliceSocket, conversationId, 'hi');
    assert.deepEqual(await sendMessage(aliceSocket, conversationId, 'hi', message.clientId), { message });
    await sendMessage(aliceSocket, conversationId, 'hi');
    assert.deepEqual(getSeqs(await getMessages(bob, conversationId)), [1, 2]);
  });

  test('emits one message:new for concurrent sends of one clientId', async () => {
    const { aliceSocket, bobSocket, conversationId } = await createChatFixture(server);
    const clientId = randomUUID();
    await Promise.all(createRange(1, 5).map(() => sendMessage(aliceSocket, conversationId, 'hi', clientId)));
    await sendMessage(aliceSocket, conversationId, 'last');
    await bobSocket.next('message:new', (message) => message.body === 'last');
    assert.deepEqual(getBodies(bobSocket.unread('message:new')), ['hi']);
  });

  test('orders by server sequence and ignores a client timestamp', async () => {
    const { alice, bob, aliceSocket, bobSocket, conversationId } = await createChatFixture(server);
    await sendMessage(aliceSocket, conversationId, 'one');
    await bobSocket.send('message:send', { conversationId, clientId: randomUUID(), body: 'two', sentAt: new Date(0) });
    await sendMessage(aliceSocket, conversationId, 'three');
    assert.deepEqual(getBodies(await getMessages(alice, conversationId)), ['one', 'two', 'three']);
    assert.deepEqual(getBodies(await getMessages(bob, conversationId)), ['one', 'two', 'three']);
  });

  test('preserves the send order of a burst', async () => {
    const { bob, conversationId } = await createChatWithMessages(40);
    assert.deepEqual(getBodies(await getMessages(bob, conversationId)), createRange(1, 40).map(String));
  });

  test('stores a body of 2,000 code points', async () => {
    const { bob, aliceSocket, conversationId } = await createChatFixture(server);
    await sendMessage(aliceSocket, conversationId, '😀'.repeat(2000));
    assert.deepEqual(getBodies(await getMessages(bob, conversationId)), ['😀'.repeat(2000)]);
  });

  test('rejects a body that is oversized, blank, unstorable or not a string', async () => {
    const { bob, aliceSocket, conversationId } = await createChatFixture(server);
    for (const body of ['x'.repeat(2001), ' \n', 'a\0b', { text: 'hi' }]) {
      const { error } = await sendMessage(aliceSocket, conversationId, body);
      assert.deepEqual(Object.keys(error.fields), ['body']);
    }
    assert.deepEqual(await getMessages(bob, conversationId), []);
  });

  test('fails only the unauthorised message of a batch', async () => {
    const { aliceSocket, conversationId } = await createChatFixture(server);
    const ids = [conversationId, conversationId, randomUUID(), conversationId];
    const acknowledgements = await Promise.all(ids.map((id) => sendMessage(aliceSocket, id, 'hi')));
    const outcomes = acknowledgements.map(({ message, error }) => message?.seq ?? error.code);
    assert.deepEqual(outcomes, [1, 2, 'not_found', 3]);
  });
});

describe('GET /conversations/:id/messages', () => {
  test('pages backwards from the latest message', async () => {
    const { bob, conversationId } = await createChatWithMessages(120);
    const { items, next } = await bob.get(`/conversations/${conversationId}/messages`);
    assert.deepEqual(getSeqs(items), createRange(21, 120));
    assert.deepEqual(getSeqs(await getMessages(bob, conversationId, { cursor: next })), createRange(1, 20));
  });

  test('pages forwards from since', async () => {
    const { bob, conversationId } = await createChatWithMessages(120);
    const { items, next } = await bob.get(`/conversations/${conversationId}/messages?since=5`);
    assert.deepEqual(getSeqs(items), createRange(6, 105));
    assert.deepEqual(getSeqs(await getMessages(bob, conversationId, { cursor: next })), createRange(106, 120));
  });

  test('rejects an invalid since', async () => {
    const { bob, conversationId } = await createChatFixture(server);
    for (const since of ['-1', '1.5', 'yesterday', '99999999999']) {
      await assertInvalid(getMessages(bob, conversationId, { since }), 'since');
    }
  });
});

describe('receipts', () => {
  const getMarkedSeqs = async (member, conversationId, field) =>
    getSeqs((await getMessages(member, conversationId)).filter((message) => message[field]));

  test('message:delivered marks only the acknowledged message', async () => {
    const { alice, aliceSocket, bobSocket, conversationId } = await createChatWithMessages(3);
    await bobSocket.send('message:delivered', { conversationId, seq: 2 });
    assert.deepEqual(await aliceSocket.next('message:delivered'), { conversationId, seq: 2 });
    assert.deepEqual(await getMarkedSeqs(alice, conversationId, 'deliveredAt'), [2]);
  });

  test('fetching a page marks its messages as delivered', async () => {
    const { alice, bob, conversationId } = await createChatWithMessages(3);
    await getMessages(bob, conversationId, { since: 1 });
    assert.deepEqual(await getMarkedSeqs(alice, conversationId, 'deliveredAt'), [2, 3]);
  });

  test('message:read marks every message up to seq', async () => {
    const { alice, aliceSocket, bobSocket, conversationId } = await createChatWithMessages(3);
    await bobSocket.send('message:read', { conversationId, seq: 2 });
    assert.deepEqual(await aliceSocket.next('message:read'), { conversationId, seq: 2 });
    assert.deepEqual(await getMarkedSeqs(alice, conversationId, 'readAt'), [1, 2]);
  });

  test("message:read lowers the reader's unread count", async () => {
    const { bob, bobSocket, conversationId } = await createChatWithMessages(3);
    await bobSocket.send('message:read', { conversationId, seq: 2 });
    assert.deepEqual(await bobSocket.next('conversation:read'), { conversationId, messageCount: 2 });
    assert.equal((await bob.get(`/conversations/${conversationId}`)).unread, 1);
  });

  test('a seq past the last message does not mark future messages', async () => {
    const { bob, aliceSocket, bobSocket, conversationId } = await createChatWithMessages(1);
    await bobSocket.send('message:read', { conversationId, seq: 1000 });
    await sendMessage(aliceSocket, conversationId, 'later');
    assert.equal((await bob.get(`/conversations/${conversationId}`)).unread, 1);
  });

  test('a sender cannot mark their own message as read', async () => {
    const { alice, aliceSocket, conversationId } = await createChatWithMessages(1);
    await aliceSocket.send('message:read', { conversationId, seq: 1 });
    assert.deepEqual(await getMarkedSeqs(alice, conversationId, 'readAt'), []);
  });
});

test('GET /conversations sorts by latest activity', async () => {
  const { bob, carol, aliceSocket, conversationId } = await createChatFixture(server);
  const emptyConversationId = await startChat(carol, bob);
  await sendMessage(aliceSocket, conversationId, 'hello');
  const { items } = await bob.get('/conversations');
  const summaries = items.map(({ id, unread, lastMessage }) => [id, unread, lastMessage?.body]);
  assert.deepEqual(summaries, [
    [conversationId, 1, 'hello'],
    [emptyConversationId, 0, undefined],
  ]);
});

test('GET /conversations pages through every conversation once', async () => {
  const { ctx } = server;
  const member = await server.signUp();
  const expectedIds = [];
  for (const peerId of await insertMembers(server, 55)) {
    const pair = { memberIds: [member.id, peerId], source: 'map' };
    expectedIds.push(await ctx.db.transaction((transaction) => openConversation(ctx, pair, transaction)));
  }
  const pages = await getPagedIds(member, '/conversations');
  assert.equal(pages.length, 2);
  assert.deepEqual(pages.flat().sort(), expectedIds.sort());
});
