import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { distanceKm, moveBy, RADII_KM, snapToCell } from '@pinfolk/common/geo';
import { LIMITS } from '@pinfolk/common/limits';
import { array, assert as assertProperty, asyncProperty, constantFrom, integer, oneof, record } from 'fast-check';
import {
  createIsolatedPosition,
  getNearbyIds,
  getNearbyPeople,
  signUpNearby,
  signUpNeighbours,
} from '../../test/support/presence.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';
import { publishPresence } from '../src/presence/publish.js';

const server = await serverForFile();

/** Inserts visible members without sessions, and returns their ids. */
async function insertMembers(count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  await server.ctx.models.Member.bulkCreate(
    ids.map((id) => ({ id, email: `${id}@example.com`, handle: id, onMap: true, createdAt: new Date() })),
  );
  return ids;
}

const publishAll = (people) => Promise.all(people.map(({ id, position }) => publishPresence(server.ctx, id, position)));

const MERIDIAN_CASES = {
  'longitude 180': [
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
  ],
  'longitude 0': [
    { lat: 51.478, lng: -0.001 },
    { lat: 51.478, lng: 0.001 },
  ],
};

for (const [meridian, positions] of Object.entries(MERIDIAN_CASES)) {
  test(`members on either side of ${meridian} see each other at 0.5 km`, async () => {
    const [first, second] = await Promise.all(positions.map((position) => signUpNearby(server, {}, position)));
    assert.deepEqual(await getNearbyIds(first, { radiusKm: 0.5 }), [second.id]);
    assert.deepEqual(await getNearbyIds(second, { radiusKm: 0.5 }), [first.id]);
  });
}

test('an invalid radius or filter is rejected by field', async () => {
  const member = await server.signUp();
  await assertInvalid(getNearbyPeople(member, { radiusKm: 3 }), 'radiusKm');
  await assertInvalid(getNearbyPeople(member, { hereFor: 'dating' }), 'hereFor');
});

test("a block excludes each member from the other's results", async () => {
  const { viewer, person } = await signUpNeighbours(server);
  await viewer.post('/blocks', { targetId: person.id, source: 'map' });
  assert.deepEqual(await getNearbyIds(viewer), []);
  assert.deepEqual(await getNearbyIds(person), []);
});

test('the hereFor filter matches only that visible value', async () => {
  const { viewer, person } = await signUpNeighbours(server, { hereFor: 'business', visibility: { hereFor: true } });
  assert.deepEqual(await getNearbyIds(viewer, { hereFor: 'business' }), [person.id]);
  assert.deepEqual(await getNearbyIds(viewer, { hereFor: 'friends' }), []);
});

test('concurrent searches each return their own results', async () => {
  const groups = await Promise.all(Array.from({ length: 4 }, () => signUpNeighbours(server)));
  await groups[1].viewer.delete('/presence');
  const results = await Promise.all(groups.map(({ viewer }) => getNearbyIds(viewer)));
  assert.deepEqual(results, [[groups[0].person.id], [], [groups[2].person.id], [groups[3].person.id]]);
});

test('people in one cell are ordered by id', async () => {
  const position = createIsolatedPosition();
  const viewer = await signUpNearby(server, {}, position);
  const ids = await insertMembers(8);
  await publishAll(ids.map((id) => ({ id, position })));
  assert.deepEqual(await getNearbyIds(viewer), ids.toSorted());
});

test('results match a brute-force haversine search anywhere on Earth', async () => {
  const viewer = await server.signUp({ onMap: true });
  const ids = await insertMembers(LIMITS.pinsPerLayer + 20);
  await server.ctx.models.Presence.truncate();

  const createNumberArbitrary = (limit) => integer({ min: -1e6, max: 1e6 }).map((value) => (value / 1e6) * limit);
  const scenarios = record({
    centre: record({
      lat: oneof(createNumberArbitrary(89), constantFrom(0, 70, 89.5, -89.5)),
      lng: oneof(createNumberArbitrary(180), constantFrom(0, 180, -179.999)),
    }),
    radiusKm: constantFrom(...RADII_KM),
    spreadFactor: constantFrom(0.5, 1.2, 2),
    offsets: array(record({ east: createNumberArbitrary(1), north: createNumberArbitrary(1) }), {
      minLength: ids.length,
      maxLength: ids.length,
    }),
  });

  async function checkScenario({ centre, radiusKm, spreadFactor, offsets }) {
    const spreadKm = radiusKm * spreadFactor;
    const people = offsets.map(({ east, north }, index) => ({
      id: ids[index],
      position: moveBy(centre, east * spreadKm, north * spreadKm),
    }));
    await publishAll([...people, { id: viewer.id, position: centre }]);
    const { items, more } = await viewer.get(`/nearby/people?radiusKm=${radiusKm}`);

    // Equidistant people are interchangeable at the limit, so the comparison is of each result's true distance.
    const distancesById = new Map(
      people.map(({ id, position }) => [id, distanceKm(snapToCell(centre), snapToCell(position))]),
    );
    const inRange = [...distancesById.values()].filter((km) => km <= radiusKm).sort((a, b) => a - b);
    assert.deepEqual(
      items.map(({ id }) => distancesById.get(id).toFixed(6)),
      inRange.slice(0, LIMITS.pinsPerLayer).map((km) => km.toFixed(6)),
    );
    assert.equal(more, inRange.length > LIMITS.pinsPerLayer);
  }

  await assertProperty(asyncProperty(scenarios, checkScenario), { seed: 11, numRuns: 40, endOnFailure: true });
});
