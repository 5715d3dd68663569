import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@pinfolk/common/time';
import { publishEvent } from '../../test/support/events.js';
import { createCode, scanCode } from '../../test/support/introductions.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

/** Returns two members who are hidden from the map, and a fresh code of the owner's. */
async function createPair() {
  const [owner, scanner] = await Promise.all([server.signUp(), server.signUp()]);
  return { owner, scanner, code: await createCode(owner) };
}

test("a scan returns the owner's map face", async () => {
  const { owner, scanner, code } = await createPair();
  await owner.patch('/me', { displayName: 'Ada', visibility: { displayName: true } });
  assert.deepEqual(await scanCode(scanner, code), { id: owner.id, handle: owner.handle, displayName: 'Ada' });
});

test('a scan permits a chat request, with no location on either side', async () => {
  const { owner, scanner, code } = await createPair();
  const request = { toId: owner.id, source: 'map' };
  await assert.rejects(scanner.post('/requests', request), { status: 404 });
  await scanCode(scanner, code);
  assert.equal((await scanner.post('/requests', request)).status, 'pending');
});

test('a scan does not let the owner read the scanner', async () => {
  const { owner, scanner, code } = await createPair();
  await scanCode(scanner, code);
  await assert.rejects(owner.get(`/people/${scanner.id}`), { status: 404 });
});

test('a code is accepted without its link prefix, as a deep link delivers it', async () => {
  const { owner, scanner, code } = await createPair();
  assert.equal((await scanCode(scanner, code.split('/').at(-1))).id, owner.id);
});

test('a code expires after two minutes', async () => {
  const { owner, scanner, code } = await createPair();
  await server.advance(MINUTE);
  assert.equal((await scanCode(scanner, code)).id, owner.id);
  await server.advance(MINUTE);
  await assert.rejects(scanCode(scanner, code), { status: 400, message: /has expired/ });
});

test('an introduction expires after ten minutes', async () => {
  const { owner, scanner, code } = await createPair();
  await scanCode(scanner, code);
  await server.advance(9 * MINUTE);
  assert.equal((await scanner.get(`/people/${owner.id}`)).id, owner.id);
  await server.advance(MINUTE);
  await assert.rejects(scanner.get(`/people/${owner.id}`), { status: 404 });
});

test('a ticket code is reported as a ticket', async () => {
  const { owner, scanner } = await createPair();
  const event = await publishEvent(scanner);
  const ticket = await owner.post(`/events/${event.id}/rsvp`);
  await assert.rejects(scanCode(scanner, ticket.code), { status: 400, message: /an event ticket/ });
});

test("a member's own code is reported as their own", async () => {
  const { owner, code } = await createPair();
  await assert.rejects(scanCode(owner, code), { status: 400, message: /your own code/ });
});

test('an empty, unrelated or truncated code is reported as not a code', async () => {
  const { scanner, code } = await createPair();
  for (const text of ['', 'https://example.com/menu', '\0', code.slice(0, -4)]) {
    await assert.rejects(scanCode(scanner, text), { status: 400, message: /not a code for connecting/ });
  }
});

test("a blocker's code and a deleted member's code return the same 404", async () => {
  const expected = { status: 404, code: 'not_found', message: 'This person is no longer available' };
  const { owner, scanner, code } = await createPair();
  await owner.post('/blocks', { targetId: scanner.id, source: 'map' });
  await assert.rejects(scanCode(scanner, code), expected);
  await owner.delete('/me');
  await assert.rejects(scanCode(scanner, code), expected);
});
