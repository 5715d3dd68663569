import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ROUGH_CELL_KM, snapToCell } from '@pinfolk/common/geo';
import { getBirthDate, signUpDater, startDating } from '../../test/support/dating.js';
import { uploadImage } from '../../test/support/images.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const getStatus = async (url) => (await fetch(url)).status;

test('a 17-year-old cannot create a profile', async () => {
  const minor = await server.signUp();
  await assert.rejects(startDating(minor, { birthDate: getBirthDate(17) }), {
    status: 400,
    fields: { birthDate: 'You must be 18 or over to use dating' },
  });
  await assert.rejects(minor.get('/dating/profile'), { status: 404 });
});

test('the deck, swipe and match routes return 403 without a profile', async () => {
  const [member, { profile }] = await Promise.all([server.signUp(), signUpDater(server)]);
  const expected = { status: 403, code: 'not_dating' };
  await assert.rejects(member.get('/dating/deck'), expected);
  await assert.rejects(member.post('/dating/swipes', { toId: profile.id, liked: true }), expected);
  await assert.rejects(member.delete(`/dating/swipes/${profile.id}`), expected);
  await assert.rejects(member.post(`/dating/matches/${randomUUID()}/seen`), expected);
  await assert.rejects(member.delete(`/dating/matches/${randomUUID()}`), expected);
});

const BORN_IN_UTC_MINUS_8 = { birthDate: '2009-03-10', lat: 34.05, lng: -118.24 };

for (const localTime of ['2027-03-09T12:00-08:00', '2027-03-09T23:59-08:00']) {
  test(`a member born on 2009-03-10 is rejected at ${localTime}`, async (context) => {
    const member = await server.signUp();
    context.mock.method(server.ctx.clock, 'now', () => new Date(localTime));
    await assertInvalid(startDating(member, BORN_IN_UTC_MINUS_8), 'birthDate');
  });
}

test('a member born on 2009-03-10 is accepted on 10 March 2027, and the date is stored unchanged', async (context) => {
  const member = await server.signUp();
  context.mock.method(server.ctx.clock, 'now', () => new Date('2027-03-10T12:00-08:00'));
  const { birthDate, age } = await startDating(member, BORN_IN_UTC_MINUS_8);
  assert.deepEqual({ birthDate, age }, { birthDate: '2009-03-10', age: 18 });
});

test('the birth date cannot be changed', async () => {
  const dater = await signUpDater(server);
  await assertInvalid(dater.put('/dating/profile', { birthDate: getBirthDate(25) }), 'birthDate');
});

test('a partial update keeps the omitted fields', async () => {
  const dater = await signUpDater(server, { ageMin: 25, maxKm: 5, placeName: 'Chicago', paused: true });
  const updated = await dater.put('/dating/profile', { bio: 'Long breakfasts' });
  assert.deepEqual(updated, { ...dater.profile, bio: 'Long breakfasts' });
});

test('the position is stored as a 1 km cell', async () => {
  const position = { lat: 51.501234, lng: -0.141234 };
  const { lat, lng } = (await signUpDater(server, position)).profile;
  assert.deepEqual({ lat, lng }, snapToCell(position, ROUGH_CELL_KM));
});

test('a new position clears the previous place name', async () => {
  const dater = await signUpDater(server, { placeName: 'Chicago' });
  assert.equal((await dater.put('/dating/profile', { lat: 51.5, lng: -0.14 })).placeName, null);
});

test('an invalid field returns 400 and stores nothing', async () => {
  const dater = await signUpDater(server, { ageMin: 25, ageMax: 40 });
  const invalidValues = [
    ['name', '  '],
    ['name', 'x'.repeat(31)],
    ['bio', 'a\0b'],
    ['birthDate', '1990-02-30'],
    ['gender', 'robot'],
    ['interestedIn', []],
    ['photoIds', []],
    ['photoIds', Array.from({ length: 7 }, () => randomUUID())],
    ['photoIds', [randomUUID()]],
    ['ageMin', 17],
    ['ageMin', ''],
    ['ageMax', 24],
    ['maxKm', 501],
    ['lat', 91],
  ];
  for (const [field, value] of invalidValues) {
    await assertInvalid(dater.put('/dating/profile', { [field]: value }), field);
  }
  assert.deepEqual(await dater.get('/dating/profile'), dater.profile);
});

test('photos are returned in the order of photoIds', async () => {
  const dater = await signUpDater(server);
  const added = await uploadImage(dater);
  const { photos } = await dater.put('/dating/profile', { photoIds: [added.id, ...dater.profile.photoIds] });
  assert.deepEqual(photos, [added.url, ...dater.profile.photos]);
});

test('a removed photo stops loading', async () => {
  const dater = await signUpDater(server);
  await dater.put('/dating/profile', { photoIds: [(await uploadImage(dater)).id] });
  assert.equal(await getStatus(dater.profile.photos[0]), 404);
});

test('the map photo cannot be reused as a dating photo', async () => {
  const member = await server.signUp();
  const { id: photoId } = await uploadImage(member);
  await member.patch('/me', { photoId });
  await assertInvalid(startDating(member, { photoIds: [photoId] }), 'photoIds');
});

test("another member's upload cannot be used", async () => {
  const [member, uploader] = await Promise.all([server.signUp(), server.signUp()]);
  await assertInvalid(startDating(member, { photoIds: [(await uploadImage(uploader)).id] }), 'photoIds');
});

test('pausing replaces the photo URLs', async () => {
  const dater = await signUpDater(server);
  const paused = await dater.put('/dating/profile', { paused: true });
  assert.equal(await getStatus(dater.profile.photos[0]), 404);
  assert.equal(await getStatus(paused.photos[0]), 200);
});

test('deleting the profile deletes its photos', async () => {
  const dater = await signUpDater(server);
  await dater.delete('/dating/profile');
  await assert.rejects(dater.get('/dating/profile'), { status: 404 });
  assert.equal(await getStatus(dater.profile.photos[0]), 404);
});

test('two concurrent first saves create one profile', async () => {
  const member = await server.signUp();
  const photoIds = [(await uploadImage(member)).id];
  const [first, second] = await Promise.all([startDating(member, { photoIds }), startDating(member, { photoIds })]);
  assert.equal(first.id, second.id);
});
