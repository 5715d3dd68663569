import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@pinfolk/common/time';
import { createClient } from '../../test/support/client.js';
import { assertInvalid, countStatuses } from '../../test/support/refusals.js';
import { randomEmail, readCode, signIn } from '../../test/support/server.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile({ environment: { TRUST_PROXY: '1' } });
const { guest } = server;

const fromNetwork = (address) => createClient(server.url, undefined, { 'x-forwarded-for': address });
const times = (count, call) => Array.from({ length: count }, (_, index) => call(index));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(email, client = guest) {
  await client.post('/auth/request-code', { email });
  return readCode(server.url, email.trim());
}

test('a new account has a generated handle and everything hidden', async () => {
  const email = randomEmail();
  const { isNew, user } = await guest.post('/auth/verify', { email, code: await askForCode(email) });

  assert.equal(isNew, true);
  assert.match(user.handle, /^Guest-\d{4,}$/);
  assert.deepEqual(user.visibility, { displayName: false, photo: false, bio: false, hereFor: false });
  assert.deepEqual([user.onMap, user.broadcastLinks, user.earlyUser], [false, false, true]);
});

test('spellings of one email address are one account, and a pasted code may have spaces', async () => {
  const first = await guest.post('/auth/verify', {
    email: 'Sam@Example.com ',
    code: await askForCode('Sam@Example.com '),
  });
  const code = await askForCode('sam@example.com');
  const second = await guest.post('/auth/verify', {
    email: 'sam@example.com',
    code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
  });

  assert.deepEqual([second.user.id, second.isNew], [first.user.id, false]);
});

test('spellings of one phone number are one account', async () => {
  const ids = new Set();
  for (const phone of ['+44 20 7946 0018', '+44 (0)20 7946 0018', '0044 20 7946 0018', '020 7946 0018']) {
    await guest.post('/auth/request-code', { phone, country: 'GB' });
    const code = await readCode(server.url, '+442079460018');
    ids.add((await guest.post('/auth/verify', { phone, country: 'GB', code })).user.id);
  }
  assert.equal(ids.size, 1);
});

test('a bad contact is refused by its field', async () => {
  await assertInvalid(guest.post('/auth/request-code', {}), 'email');
  await assertInvalid(guest.post('/auth/request-code', { email: 'a@example.com,b@example.com' }), 'email');
  await assertInvalid(guest.post('/auth/request-code', { phone: '020 7946 0018' }), 'phone');
  await assertInvalid(guest.post('/auth/request-code', { phone: '020 7946 0018', country: 'ZZ' }), 'phone');
});

test('a code works once, even when sent several times together', async () => {
  const email = randomEmail();
  const code = await askForCode(email);
  assert.deepEqual(await countStatuses(times(4, () => guest.post('/auth/verify', { email, code }))), {
    200: 1,
    400: 3,
  });
});

test('a code dies after five tries, or ten minutes', async () => {
  const email = randomEmail();
  const code = await askForCode(email);
  await countStatuses(times(5, () => guest.post('/auth/verify', { email, code: otherThan(code) })));
  await assertInvalid(guest.post('/auth/verify', { email, code }), 'code');

  const later = await askForCode(email);
  await server.advance(10 * MINUTE);
  await assertInvalid(guest.post('/auth/verify', { email, code: later }), 'code');
});

test('a stranger who uses up their own allowance does not lock the member out', async () => {
  const email = randomEmail();
  const [member, stranger] = [fromNetwork('192.0.2.1'), fromNetwork('192.0.2.2')];
  const code = await askForCode(email, member);

  const asks = times(7, () => stranger.post('/auth/request-code', { email }));
  assert.deepEqual(await countStatuses(asks), { 200: 5, 429: 2 });
  const guesses = times(20, () => stranger.post('/auth/verify', { email, code: otherThan(code) }));
  assert.deepEqual(await countStatuses(guesses), { 400: 15, 429: 5 });
  const refusal = await stranger.send('POST', '/auth/request-code', { email });
  assert.ok(Number(refusal.headers.get('retry-after')) > 3000);

  assert.ok((await member.post('/auth/verify', { email, code })).accessToken);
});

test('many networks together get four times the allowance of one', async () => {
  const email = randomEmail();
  const asks = times(25, (index) => fromNetwork(`192.0.2.${index}`).post('/auth/request-code', { email }));
  assert.deepEqual(await countStatuses(asks), { 200: 20, 429: 5 });
});

test('a code asked for on one network works from another', async () => {
  const email = randomEmail();
  const code = await askForCode(email, fromNetwork('192.0.2.1'));
  assert.ok((await fromNetwork('2001:db8::1').post('/auth/verify', { email, code })).accessToken);
});

test('signing in resets the counts', async () => {
  const email = randomEmail();
  for (let visit = 0; visit < 7; visit += 1) {
    assert.equal((await guest.post('/auth/verify', { email, code: await askForCode(email) })).isNew, visit === 0);
  }
});

test('a lecture hall of 500 signs in from one address, each with a handle of their own', async () => {
  const handles = new Set();
  for (let row = 0; row < 20; row += 1) {
    for (const member of await Promise.all(times(25, () => signIn(server.url)))) handles.add(member.handle);
  }
  assert.equal(handles.size, 500);
});
