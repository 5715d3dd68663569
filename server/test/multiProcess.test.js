import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { dropDatabase, ensureDatabase, siblingDatabase } from '@pinfolk/dev-server/database';
import pg from 'pg';
import { sendMessage, sendRequest, startChat } from '../../test/support/chat.js';
import { createClient } from '../../test/support/client.js';
import { publishEvent } from '../../test/support/events.js';
import { createIsolatedPosition, getNearbyIds } from '../../test/support/presence.js';
import { countStatuses } from '../../test/support/refusals.js';
import { scratchDatabaseUrl } from '../../test/support/scratchDatabase.js';
import { randomEmail, signIn } from '../../test/support/server.js';
import { startServerProcess } from '../../test/support/serverProcess.js';
import { waitUntil } from '../../test/support/waitUntil.js';

// The database starts empty, so that both processes try to migrate it.
const databaseUrl = scratchDatabaseUrl();
const databaseName = new URL(databaseUrl).pathname.slice(1);
await ensureDatabase(databaseUrl);
const startProcess = () => startServerProcess('dev/server/index.js', { DATABASE_URL: databaseUrl });
const servers = await Promise.all([startProcess(), startProcess()]);
const [firstServer, secondServer] = servers;

after(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await dropDatabase(databaseUrl);
});

async function connectToDatabase(t, url) {
  const client = new pg.Client(url);
  await client.connect();
  t.after(() => client.end());
  return client;
}

/** Returns two neighbours, `alice` on the first process and `bob` on the second, each with a `socket`. */
async function signUpAcrossProcesses() {
  const position = createIsolatedPosition();
  const [alice, bob] = await Promise.all(
    servers.map(async ({ url }) => {
      const member = await signIn(url);
      await member.patch('/me', { onMap: true });
      await member.put('/presence', position);
      return { ...member, socket: await member.connect() };
    }),
  );
  return { alice, bob };
}

async function countConfirmations({ email }) {
  const { items } = await createClient(firstServer.url).get(`/dev/inbox?to=${email}`);
  return items.filter(({ subject }) => subject.startsWith('Your ticket')).length;
}

test('two processes that start together apply each migration once', async (t) => {
  const client = await connectToDatabase(t, databaseUrl);

  const { rows } = await client.query('select name from migrations order by name');

  const fileNames = await readdir(new URL('../src/db/migrations', import.meta.url));
  assert.deepEqual(
    rows.map(({ name }) => name),
    fileNames.sort(),
  );
});

test('a request update reaches a socket in the other process', async () => {
  const { alice, bob } = await signUpAcrossProcesses();

  const request = await sendRequest(alice, bob);

  assert.equal((await bob.socket.next('request:update')).id, request.id);
});

test('a message larger than one NOTIFY payload reaches the other process intact', async () => {
  const { alice, bob } = await signUpAcrossProcesses();
  const body = '🎷'.repeat(2000);

  await sendMessage(alice.socket, await startChat(alice, bob), body);

  assert.equal((await bob.socket.next('message:new')).body, body);
});

test('event stats reach an organiser in the other process', async () => {
  const { alice, bob } = await signUpAcrossProcesses();
  const event = await publishEvent(alice);

  await bob.post(`/events/${event.id}/rsvp`);

  assert.equal((await alice.socket.next('event:stats', ({ sold }) => sold === 1)).eventId, event.id);
});

test('a block removes a pin from a map in the other process', async () => {
  const { alice, bob } = await signUpAcrossProcesses();
  await getNearbyIds(bob);

  await alice.post('/blocks', { targetId: bob.id, source: 'map' });

  assert.deepEqual((await bob.socket.next('presence:update', ({ gone }) => gone.length > 0)).gone, [alice.id]);
});

test('signing out closes the socket and revokes the token in the other process', async () => {
  const { bob } = await signUpAcrossProcesses();

  await createClient(firstServer.url).post('/auth/sign-out', { refreshToken: bob.refreshToken });

  await bob.socket.closed();
  await assert.rejects(bob.get('/me'), { status: 401 });
});

test('a rate limit counts the requests to both processes', async () => {
  const email = randomEmail();
  const requestCode = (index) => createClient(servers[index % 2].url).post('/auth/request-code', { email });

  const statusCounts = await countStatuses(Array.from({ length: 8 }, (_, index) => requestCode(index)));

  assert.deepEqual(statusCounts, { 200: 5, 429: 3 });
});

test('each job runs in only one process', async () => {
  const holders = await Promise.all(Array.from({ length: 10 }, (_, index) => signIn(servers[index % 2].url)));
  const event = await publishEvent(await signIn(firstServer.url));

  await Promise.all(holders.map((holder) => holder.post(`/events/${event.id}/rsvp`)));
  await createClient(firstServer.url).post('/dev/clock', { advanceSeconds: 0 });

  assert.deepEqual(await Promise.all(holders.map(countConfirmations)), Array(10).fill(1));
});

test('a database outage', async (t) => {
  const { alice, bob } = await signUpAcrossProcesses();
  const conversationId = await startChat(alice, bob);
  const admin = await connectToDatabase(t, siblingDatabase(databaseUrl, 'postgres'));
  await admin.query(`alter database ${databaseName} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [databaseName]);

  await t.test('fails an HTTP request with 503', async () => {
    await assert.rejects(alice.get('/me'), { status: 503, code: 'unavailable' });
  });

  await t.test('fails a socket event with the same error', async () => {
    assert.equal((await sendMessage(alice.socket, conversationId, 'lost')).error.code, 'unavailable');
  });

  await admin.query(`alter database ${databaseName} allow_connections true`);

  await t.test('closes every socket when it ends, so that clients fetch what they missed', async () => {
    assert.deepEqual(await Promise.all([alice.socket.closed(), bob.socket.closed()]), [true, true]);
  });

  await t.test('is followed by working chat across processes', async () => {
    const [aliceSocket, bobSocket] = await Promise.all([alice.connect(), bob.connect()]);
    await sendMessage(aliceSocket, conversationId, 'recovered');
    assert.equal((await bobSocket.next('message:new')).body, 'recovered');
  });

  await t.test('is followed by working jobs', async () => {
    await bob.post(`/events/${(await publishEvent(alice)).id}/rsvp`);
    assert.equal(await waitUntil(() => countConfirmations(bob)), 1);
  });
});

test('SIGTERM completes a request in flight before the process exits', async (t) => {
  const member = await signIn(secondServer.url);
  const client = await connectToDatabase(t, databaseUrl);
  await client.query('begin');
  await client.query('select from members where id = $1 for update', [member.id]);
  const blockedRequest = member.patch('/me', { bio: 'Saved during shutdown' });
  const selectWaiters = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await waitUntil(async () => (await client.query(selectWaiters)).rowCount > 0);

  const exitCode = secondServer.stop('SIGTERM');
  const isRefusingConnections = () =>
    fetch(`${secondServer.url}/health`).then(
      () => false,
      () => true,
    );
  await waitUntil(isRefusingConnections);
  await client.query('commit');

  assert.equal((await blockedRequest).bio, 'Saved during shutdown');
  assert.equal(await exitCode, 0);
});
