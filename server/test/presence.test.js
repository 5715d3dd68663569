import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveBy, ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { HOUR, MINUTE } from '@pinfolk/common/time';
import {
  DOWNTOWN,
  createIsolatedPosition,
  getNearbyIds,
  getNearbyPeople,
  signUpNearby,
  signUpNeighbours,
} from '../../test/support/presence.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const INSTAGRAM = { platform: 'instagram', url: '@ada', visible: true };

const storedPin = (member) => server.ctx.models.Presence.findByPk(member.id, { raw: true });
const passWithoutSweeps = (ms) => server.ctx.clock.advance(ms / 1000);

test('a position is stored and shown as its cell, whether it comes by HTTP or by socket', async (t) => {
  const { viewer, person, here } = await signUpNeighbours(server);
  const card = { id: person.id, handle: person.handle, distanceBand: 'under 1 km' };
  assert.deepEqual(await getNearbyPeople(viewer), [{ ...card, ...snapToCell(here) }]);

  const socket = await person.connect();
  t.after(socket.close);
  const there = moveBy(here, 0.4, 0);
  assert.deepEqual(await socket.send('presence:update', there), {});
  assert.deepEqual(await getNearbyPeople(viewer), [{ ...card, ...snapToCell(there) }]);
  assert.ok((await socket.send('presence:update', { lat: 91, lng: 0 })).error.fields.lat);
});

test('a bad position or search names its field, and stores nothing', async () => {
  const member = await server.signUp({ onMap: true });
  await assertInvalid(member.put('/presence', { lat: '41.8', lng: 0 }), 'lat');
  await assertInvalid(member.put('/presence', { lat: 0, lng: 181 }), 'lng');
  await assertInvalid(member.put('/presence'), 'lat');
  await assertInvalid(getNearbyPeople(member, { radiusKm: 3 }), 'radiusKm');
  await assertInvalid(getNearbyPeople(member, { hereFor: 'dating' }), 'hereFor');
  assert.equal(await storedPin(member), null);
});

test('a hidden member stores no position and sees nobody', async () => {
  const here = createIsolatedPosition();
  const [visible, hidden] = [await signUpNearby(server, {}, here), await signUpNearby(server, { onMap: false }, here)];
  assert.equal(await storedPin(hidden), null);
  assert.deepEqual([await getNearbyIds(visible), await getNearbyIds(hidden)], [[], []]);
});

for (const [cause, leave] of Object.entries({
  hiding: (member) => member.patch('/me', { onMap: false }),
  withdrawing: (member) => member.delete('/presence'),
  'signing out': ({ refreshToken }) => server.guest.post('/auth/sign-out', { refreshToken }),
})) {
  test(`${cause} erases the pin`, async () => {
    const { viewer, person } = await signUpNeighbours(server);
    await leave(person);
    assert.deepEqual([await storedPin(person), await getNearbyIds(viewer)], [null, []]);
  });
}

test('a pin lapses after 15 minutes with no sweep, and the sweep erases it', async () => {
  const { viewer, person, here } = await signUpNeighbours(server);
  await passWithoutSweeps(14 * MINUTE);
  await viewer.put('/presence', here);
  assert.deepEqual(await getNearbyIds(viewer), [person.id]);

  await passWithoutSweeps(MINUTE);
  assert.deepEqual([await getNearbyIds(viewer), await getNearbyIds(person)], [[], []]);
  await server.advance(0);
  assert.equal(await storedPin(person), null);
});

test('timed links and timed visibility end on time, though the phone keeps sending', async () => {
  const timers = { onMapHours: 8, broadcastLinks: true, broadcastHours: 1, links: [INSTAGRAM] };
  const { viewer, person, here } = await signUpNeighbours(server, timers);
  async function linksShownAfter(ms) {
    await passWithoutSweeps(ms - 2 * MINUTE);
    await Promise.all([viewer, person].map((member) => member.put('/presence', here)));
    await passWithoutSweeps(2 * MINUTE);
    return (await getNearbyPeople(viewer)).map((seen) => 'links' in seen);
  }

  assert.deepEqual(await linksShownAfter(HOUR / 2), [true]);
  assert.deepEqual(await linksShownAfter(HOUR / 2), [false]);
  assert.deepEqual(await linksShownAfter(7 * HOUR), []);
  await person.put('/presence', here);
  assert.deepEqual([await getNearbyIds(viewer), await getNearbyIds(person)], [[], []]);
});

test('rough position coarsens the stored pin at once, and every position sent after it', async () => {
  const member = await signUpNearby(server);
  const storedCell = async () => {
    const { lat, lng } = await storedPin(member);
    return { lat, lng };
  };
  const { geohash } = await storedPin(member);

  await member.patch('/me', { roughPosition: true });
  assert.deepEqual(await storedCell(), snapToCell(snapToCell(DOWNTOWN), ROUGH_CELL_KM));
  assert.notEqual((await storedPin(member)).geohash, geohash);

  const there = moveBy(DOWNTOWN, 2.2, 1.3);
  await member.put('/presence', there);
  assert.deepEqual(await storedCell(), snapToCell(there, ROUGH_CELL_KM));
  await member.delete('/presence');
  await member.put('/presence', there);
  assert.deepEqual(await storedCell(), snapToCell(there, ROUGH_CELL_KM));
});

test('a first position that races with hiding never leaves a pin', async () => {
  const member = await server.signUp();
  for (let round = 0; round < 15; round += 1) {
    await member.patch('/me', { onMap: true });
    await Promise.all([member.patch('/me', { onMap: false }), member.put('/presence', DOWNTOWN)]);
    assert.equal(await storedPin(member), null);
  }
});

test('moves that arrive together each reach their own pin', async () => {
  const members = await Promise.all(Array.from({ length: 6 }, () => signUpNearby(server)));
  const targets = members.map((_, index) => moveBy(DOWNTOWN, index + 1, 0));
  await Promise.all(members.map((member, index) => member.put('/presence', targets[index])));

  const pins = await Promise.all(members.map(storedPin));
  assert.deepEqual(
    pins.map(({ lat, lng }) => ({ lat, lng })),
    targets.map((target) => snapToCell(target)),
  );
});
