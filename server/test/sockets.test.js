import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@pinfolk/common/limits';
import { createChatFixture, sendMessage } from '../../test/support/chat.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const floodSocket = (socket, eventCount) =>
  Promise.allSettled(Array.from({ length: eventCount }, () => socket.send('message:send', {})));

test('a socket that floods is rate limited while another is served', async () => {
  const { aliceSocket, bobSocket, conversationId } = await createChatFixture(server);

  const [results, { message }] = await Promise.all([
    floodSocket(aliceSocket, 300),
    sendMessage(bobSocket, conversationId, 'hello'),
  ]);

  assert.equal(results.at(-1).value.error.code, 'too_many');
  assert.equal(message.body, 'hello');
});

test('a socket that ignores the rate limit is disconnected', async () => {
  const socket = await (await server.signUp()).connect();

  await floodSocket(socket, 1100);

  assert.ok(await socket.closed());
});

test('a socket is disconnected when its session ends between the token check and the connection', async (t) => {
  const member = await server.signUp();
  const { rows: runQuery } = server.ctx.db;
  t.mock.method(server.ctx.db, 'rows', async (sql, ...args) => {
    const rows = await runQuery(sql, ...args);
    if (sql.includes('access_hash')) await server.guest.post('/auth/sign-out', { refreshToken: member.refreshToken });
    return rows;
  });

  const socket = await member.connect();

  assert.ok(await socket.closed());
});

test('a frame over the JSON size limit disconnects the socket', async () => {
  const socket = await (await server.signUp()).connect();

  await assert.rejects(sendMessage(socket, randomUUID(), 'a'.repeat(LIMITS.jsonBytes)), /disconnected/);
});

test('a rejected message fails alone in its batch', async () => {
  const { aliceSocket, conversationId } = await createChatFixture(server);
  const conversationIds = [conversationId, conversationId, randomUUID(), conversationId];

  const results = await Promise.all(conversationIds.map((id) => sendMessage(aliceSocket, id, 'hello')));

  assert.deepEqual(
    results.map(({ message, error }) => message?.seq ?? error.code),
    [1, 2, 'not_found', 3],
  );
});
