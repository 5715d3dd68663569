import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../../test/support/client.js';
import { assertAbsent, dumpDatabase } from '../../test/support/privacy.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const refresh = ({ refreshToken }) => server.guest.post('/auth/refresh', { refreshToken });

test('a refresh whose reply was lost can be made again', async () => {
  const member = await server.signUp();
  await refresh(member);
  const { accessToken } = await refresh(member);

  assert.equal((await createClient(server.url, accessToken).get('/me')).id, member.id);
});

test('a refresh token dies once its successor is used', async () => {
  const member = await server.signUp();
  await refresh(await refresh(member));

  await assert.rejects(refresh(member), { status: 401 });
});

test('an access token expires, and its socket with it', async () => {
  const member = await server.signUp();
  await server.ctx.db.rows("update token_pairs set access_expires_at = now() + interval '2 seconds'");
  const socket = await member.connect();

  await socket.closed();
  await server.ctx.db.rows('update token_pairs set access_expires_at = least(access_expires_at, now())');
  await assert.rejects(member.get('/me'), { status: 401 });
  assert.ok((await refresh(member)).accessToken);
});

test('signing out ends that session and its socket at once, and leaves another phone signed in', async () => {
  const phone = await server.signUp();
  const tablet = await server.signUp({ email: phone.email });
  const socket = await phone.connect();

  await server.guest.post('/auth/sign-out', { refreshToken: phone.refreshToken });

  await socket.closed();
  await assert.rejects(phone.get('/me'), { status: 401 });
  await assert.rejects(refresh(phone), { status: 401 });
  await assert.rejects(phone.connect(), { message: 'Please sign in again' });
  assert.equal((await tablet.get('/me')).id, phone.id);
});

test('neither the database nor the log holds a token, and the log holds no contact', async () => {
  const { accessToken, refreshToken, email } = await server.signUp();

  assertAbsent(await dumpDatabase(server), [accessToken, refreshToken]);
  assertAbsent(server.logs, [accessToken, refreshToken, email]);
});
