import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { blockMember, getMessages, sendMessage, sendRequest, startChat } from '../../test/support/chat.js';
import { createClient } from '../../test/support/client.js';
import { DOWNTOWN } from '../../test/support/presence.js';
import { createScratchDatabase } from '../../test/support/scratchDatabase.js';
import { signIn } from '../../test/support/server.js';
import { startServerProcess } from '../../test/support/serverProcess.js';

const database = await createScratchDatabase();
const startProcess = () => startServerProcess('dev/server/index.js', { DATABASE_URL: database.url });
const [aliceProcess, bobProcess] = await Promise.all([startProcess(), startProcess()]);

after(async () => {
  await Promise.all([aliceProcess.stop('SIGKILL'), bobProcess.stop('SIGKILL')]);
  await database.drop();
});

/** Returns a visible member of `serverProcess`, with a connected `socket`. */
async function connectMember(serverProcess) {
  const member = await signIn(serverProcess.url);
  await member.patch('/me', { onMap: true });
  await member.put('/presence', DOWNTOWN);
  return { ...member, socket: await member.connect() };
}

const connectPair = () => Promise.all([connectMember(aliceProcess), connectMember(bobProcess)]);

test('a request reaches a socket in another process', async () => {
  const [alice, bob] = await connectPair();
  const request = await sendRequest(alice, bob);
  assert.equal((await bob.socket.next('request:update')).id, request.id);
});

test('a message larger than a NOTIFY payload reaches a socket in another process', async () => {
  const [alice, bob] = await connectPair();
  const body = '😀'.repeat(2000);
  await sendMessage(alice.socket, await startChat(alice, bob), body);
  assert.equal((await bob.socket.next('message:new')).body, body);
});

test('a block ends the chat in another process', async () => {
  const [alice, bob] = await connectPair();
  const conversationId = await startChat(alice, bob);
  await blockMember(bob, alice);
  assert.deepEqual(await alice.socket.next('conversation:end'), { conversationId });
  assert.equal((await sendMessage(alice.socket, conversationId, 'hi')).error.code, 'not_found');
});

// Kills `aliceProcess`, so it must be the last test of this file.
test('SIGKILL during chat', async (context) => {
  const [alice, bob] = await connectPair();
  const conversationId = await startChat(alice, bob);
  const clientIds = Array.from({ length: 80 }, () => randomUUID());
  const sendAll = (socket, ids) => ids.map((clientId) => sendMessage(socket, conversationId, clientId, clientId));
  const getStoredBodies = async () => (await getMessages(bob, conversationId)).map(({ body }) => body);

  const firstHalf = sendAll(alice.socket, clientIds.slice(0, 40));
  await Promise.all(firstHalf);
  const secondHalf = sendAll(alice.socket, clientIds.slice(40));
  const results = Promise.allSettled([...firstHalf, ...secondHalf]);
  await secondHalf[0];
  await aliceProcess.stop('SIGKILL');
  const acknowledgedCount = (await results).filter((result) => result.value?.message).length;

  await context.test('loses no acknowledged message', async () => {
    assert.ok(acknowledgedCount > firstHalf.length);
    assert.deepEqual((await getStoredBodies()).slice(0, acknowledgedCount), clientIds.slice(0, acknowledgedCount));
  });

  await context.test('duplicates no message when all are resent to another process', async () => {
    const socket = await createClient(bobProcess.url, alice.accessToken).connect();
    await Promise.all(sendAll(socket, clientIds));
    assert.deepEqual(await getStoredBodies(), clientIds);
  });
});
