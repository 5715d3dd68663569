import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RADII_KM, snapToCell } from '@pinfolk/common/geo';
import { HERE_FOR } from '@pinfolk/common/mapFace';
import { uploadImage } from '../../test/support/images.js';
import { getNearbyIds, getNearbyPeople, signUpNearby, signUpNeighbours } from '../../test/support/presence.js';
import { assertAbsent, dumpDatabase, marker } from '../../test/support/privacy.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const toMarkers = ({ lat, lng }) => [String(lat), String(lng)];

/** Makes `viewer` receive every response and socket frame that the map has about `person`. */
async function exerciseMap(viewer, person) {
  const socket = await viewer.connect();
  try {
    for (const radiusKm of RADII_KM) await getNearbyPeople(viewer, { radiusKm });
    await viewer.get(`/people/${person.id}`);
    await person.patch('/me', { bio: 'A public bio', visibility: { bio: true } });
    await socket.next('presence:update', ({ changed }) => changed.length > 0);
    await person.patch('/me', { onMap: false });
    await socket.next('presence:update', ({ gone }) => gone.length > 0);
  } finally {
    socket.close();
  }
}

test('hidden fields and the contact reach neither another member nor the log', async () => {
  const [contact, displayName, bio, linkName] = ['contact', 'name', 'bio', 'link'].map(marker);
  const { viewer, person } = await signUpNeighbours(server, {
    email: `${contact}@example.com`,
    displayName,
    bio,
    hereFor: 'curious',
    broadcastLinks: true,
    links: [{ platform: 'instagram', url: linkName, visible: false }],
  });
  const { photoId, photoUrl } = await person.patch('/me', { photoId: (await uploadImage(person)).id });
  await exerciseMap(viewer, person);
  assertAbsent([...viewer.seen, ...server.logs], [contact, displayName, bio, linkName, photoId, photoUrl, 'curious']);
});

test('a visible link reaches nobody while the broadcast is off', async () => {
  const linkName = marker('link');
  const links = [{ platform: 'instagram', url: linkName, visible: true }];
  const { viewer, person } = await signUpNeighbours(server, { links });
  await exerciseMap(viewer, person);
  assertAbsent(viewer.seen, [linkName]);
});

test('timers, flags and activity timestamps reach nobody', async () => {
  const profile = { onMapHours: 8, broadcastLinks: true, broadcastHours: 1, roughPosition: true };
  const { viewer, person } = await signUpNeighbours(server, profile);
  await exerciseMap(viewer, person);
  const responses = viewer.seen.filter((response) => response.includes(person.id));
  assert.doesNotMatch(responses.join(), /\d{4}-\d\d-\d\dT|until|rough|geohash|earlyUser|visibility/i);
});

test('a hidden hereFor matches no filter', async () => {
  const { viewer } = await signUpNeighbours(server, { hereFor: 'business' });
  for (const hereFor of Object.keys(HERE_FOR)) assert.deepEqual(await getNearbyIds(viewer, { hereFor }), []);
});

test('a raw fix is neither stored nor returned', async () => {
  const fix = { lat: 48.8583701, lng: 2.2944813 };
  const viewer = await signUpNearby(server, {}, fix);
  const person = await signUpNearby(server, {}, fix);
  const dump = await dumpDatabase(server);
  await exerciseMap(viewer, person);
  assertAbsent([...viewer.seen, ...dump], toMarkers(fix));
});

test('under rough position the 100 m cell is neither stored nor returned', async () => {
  const fix = { lat: 35.6585805, lng: 139.7454329 };
  const viewer = await signUpNearby(server, { roughPosition: true }, fix);
  const person = await signUpNearby(server, {}, fix);
  await person.patch('/me', { roughPosition: true });
  const dump = await dumpDatabase(server);
  await exerciseMap(viewer, person);
  assertAbsent([...viewer.seen, ...dump], toMarkers(snapToCell(fix)));
});

test('a previous cell remains in neither the database nor the log', async () => {
  const previousCell = snapToCell({ lat: -33.8567844, lng: 151.2152967 });
  const member = await signUpNearby(server, {}, previousCell);
  await member.put('/presence', { lat: -33.9, lng: 151.1 });
  assertAbsent([...(await dumpDatabase(server)), ...server.logs], toMarkers(previousCell));
});
