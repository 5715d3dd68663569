import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import getPort from 'get-port';
import { createClient } from '../../test/support/client.js';
import { startMailServer } from '../../test/support/mailServer.js';
import { assertAbsent } from '../../test/support/privacy.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { createScratchDatabase } from '../../test/support/scratchDatabase.js';
import { runEntry, startServerProcess } from '../../test/support/serverProcess.js';

test('the production server names every missing or weak setting, and does not start', async () => {
  const weakKey = Buffer.alloc(32, 'password').toString('base64');
  const server = runEntry('server/index.js', { PUBLIC_URL: 'http://pinfolk.example', SECRET_KEYS: weakKey });

  assert.equal(await server.exitCode, 1);
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'SECRET_KEYS', 'SMTP_URL', 'MAIL_FROM']) {
    assert.match(server.output, new RegExp(`^  ${name} `, 'm'));
  }
});

test('the production server', async (t) => {
  const database = await createScratchDatabase();
  const mailPort = await getPort();
  const server = await startServerProcess('server/index.js', {
    DATABASE_URL: database.url,
    SECRET_KEYS: randomBytes(32).toString('base64'),
    SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
    MAIL_FROM: 'Pinfolk <hello@pinfolk.example>',
    EARLY_USER_UNTIL: '2020-01-01',
  });
  t.after(() => server.stop().then(database.drop));
  const guest = createClient(server.url);
  const email = 'sam@example.com';

  await t.test('says so while its mail server is down', async () => {
    await assert.rejects(guest.post('/auth/request-code', { email }), { status: 502, code: 'delivery_failed' });
  });

  await t.test('sends a code over SMTP once the mail server is back, and logs none of it', async (step) => {
    const mail = await startMailServer(mailPort);
    step.after(mail.close);
    await guest.post('/auth/request-code', { email });
    const [{ to, source }] = mail.received;
    const [code] = /^\d{6}(?= is your)/m.exec(source);
    const { user, accessToken } = await guest.post('/auth/verify', { email, code });

    assert.deepEqual([to, user.earlyUser], [[email], false]);
    assertAbsent([server.output], [email, accessToken]);
  });

  await t.test('has no phone sign-in without a gateway', async () => {
    assert.equal((await guest.get('/service')).phoneSignIn, false);
    await assertInvalid(guest.post('/auth/request-code', { phone: '+12025550123' }), 'phone');
  });

  await t.test('serves nothing under /dev, and allows no other origin', async () => {
    await assert.rejects(guest.get(`/dev/inbox?to=${email}`), { status: 404 });
    await assert.rejects(guest.post('/dev/clock', { advanceSeconds: 1 }), { status: 404 });
    assert.equal((await guest.send('GET', '/health')).headers.get('access-control-allow-origin'), null);
  });
});
