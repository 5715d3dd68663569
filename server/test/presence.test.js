import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveBy, snapToCell } from '@pinfolk/common/geo';
import { getPresenceCell } from '@pinfolk/common/presence';
import { HOUR, MINUTE } from '@pinfolk/common/time';
import {
  DOWNTOWN,
  getNearbyIds,
  getNearbyPeople,
  signUpNearby,
  signUpNeighbours,
} from '../../test/support/presence.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const INSTAGRAM_LINK = { platform: 'instagram', url: '@ada', visible: true };
const OTHER_POSITION = moveBy(DOWNTOWN, 2.2, 1.3);

const getStoredColumns = (member, attributes) =>
  server.ctx.models.Presence.findByPk(member.id, { attributes, raw: true });
const getStoredCell = (member) => getStoredColumns(member, ['lat', 'lng']);
const advanceWithoutSweeps = (durationMs) => server.ctx.clock.advance(durationMs / 1000);

/** Advances the clock, with a heartbeat from both members 2 minutes before the end. */
async function advanceWithHeartbeat({ viewer, person, here }, durationMs) {
  await advanceWithoutSweeps(durationMs - 2 * MINUTE);
  await Promise.all([viewer, person].map((member) => member.put('/presence', here)));
  await advanceWithoutSweeps(2 * MINUTE);
}

test('a nearby person has an id, a handle, a cell and a distance band', async () => {
  const { viewer, person, here } = await signUpNeighbours(server);
  assert.deepEqual(await getNearbyPeople(viewer), [
    { id: person.id, handle: person.handle, ...snapToCell(here), distanceBand: 'under 1 km' },
  ]);
});

test('presence:update stores the cell of the position', async (t) => {
  const member = await signUpNearby(server);
  const socket = await member.connect();
  t.after(socket.close);
  assert.deepEqual(await socket.send('presence:update', OTHER_POSITION), {});
  assert.deepEqual(await getStoredCell(member), snapToCell(OTHER_POSITION));
});

test('an invalid position is rejected by field and not stored', async () => {
  const member = await server.signUp({ onMap: true });
  await assertInvalid(member.put('/presence', { lat: '41.8', lng: 0 }), 'lat');
  await assertInvalid(member.put('/presence', { lat: 0, lng: 181 }), 'lng');
  await assertInvalid(member.put('/presence'), 'lat');
  assert.equal(await getStoredCell(member), null);
});

test('the position of a hidden member is not stored', async () => {
  const member = await signUpNearby(server, { onMap: false });
  assert.equal(await getStoredCell(member), null);
});

test('a hidden member sees nobody', async () => {
  const { person } = await signUpNeighbours(server, { onMap: false });
  assert.deepEqual(await getNearbyIds(person), []);
});

test('a presence expires after 15 minutes without a sweep', async () => {
  const { viewer, person, here } = await signUpNeighbours(server);
  await advanceWithoutSweeps(14 * MINUTE);
  await viewer.put('/presence', here);
  assert.deepEqual(await getNearbyIds(viewer), [person.id]);

  await advanceWithoutSweeps(MINUTE);
  assert.deepEqual(await getNearbyIds(viewer), []);
  assert.deepEqual(await getNearbyIds(person), []);
});

test('timed visibility ends on time despite heartbeats', async () => {
  const neighbours = await signUpNeighbours(server, { onMapHours: 8 });
  const { viewer, person, here } = neighbours;
  await advanceWithHeartbeat(neighbours, 7 * HOUR);
  assert.deepEqual(await getNearbyIds(viewer), [person.id]);

  await advanceWithHeartbeat(neighbours, HOUR);
  await person.put('/presence', here);
  assert.deepEqual(await getNearbyIds(viewer), []);
});

test('a timed link broadcast ends on time despite heartbeats', async () => {
  const profile = { broadcastLinks: true, broadcastHours: 1, links: [INSTAGRAM_LINK] };
  const neighbours = await signUpNeighbours(server, profile);
  const getLinks = async () => (await getNearbyPeople(neighbours.viewer))[0].links;
  await advanceWithHeartbeat(neighbours, HOUR / 2);
  assert.equal((await getLinks()).length, 1);

  await advanceWithHeartbeat(neighbours, HOUR / 2);
  assert.equal(await getLinks(), undefined);
});

test('enabling rough position replaces the stored cell and geohash immediately', async () => {
  const member = await signUpNearby(server);
  const fineGeohash = await getStoredColumns(member, ['geohash']);
  await member.patch('/me', { roughPosition: true });
  assert.deepEqual(await getStoredCell(member), getPresenceCell(DOWNTOWN, true));
  assert.notDeepEqual(await getStoredColumns(member, ['geohash']), fineGeohash);
});

test('under rough position the first and later positions are stored as 1 km cells', async () => {
  const member = await signUpNearby(server, { roughPosition: true });
  assert.deepEqual(await getStoredCell(member), getPresenceCell(DOWNTOWN, true));
  await member.put('/presence', OTHER_POSITION);
  assert.deepEqual(await getStoredCell(member), getPresenceCell(OTHER_POSITION, true));
});

test('a first position that races with hiding leaves no presence', async () => {
  const member = await server.signUp();
  for (let attempt = 0; attempt < 15; attempt += 1) {
    await member.patch('/me', { onMap: true });
    await Promise.all([member.patch('/me', { onMap: false }), member.put('/presence', DOWNTOWN)]);
    assert.equal(await getStoredCell(member), null);
  }
});

test('concurrent moves each update their own row', async () => {
  const members = await Promise.all(Array.from({ length: 6 }, () => signUpNearby(server)));
  const positions = members.map((_, index) => moveBy(DOWNTOWN, index + 1, 0));
  await Promise.all(members.map((member, index) => member.put('/presence', positions[index])));

  const expectedCells = positions.map((position) => snapToCell(position));
  assert.deepEqual(await Promise.all(members.map(getStoredCell)), expectedCells);
});
