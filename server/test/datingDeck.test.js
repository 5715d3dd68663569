import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveBy } from '@pinfolk/common/geo';
import { getBirthDate, getDeckNames, sendLike, sendPass, signUpDaters } from '../../test/support/dating.js';
import { sendReport, signUpModerator, suspendMember } from '../../test/support/moderation.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

const moveNorth = (dater, km) => dater.put('/dating/profile', moveBy(dater.profile, 0, km));

/** Returns a viewer whose deck is P, Q, R, and those three daters. */
async function createDeck() {
  const [viewer, p, q, r] = await signUpDaters(server, [{}, { name: 'P' }, { name: 'Q' }, { name: 'R' }]);
  await Promise.all([moveNorth(q, 3), moveNorth(r, 8)]);
  return { viewer, p, q, r };
}

test('cards are ordered by distance, each with its band', async () => {
  const { viewer } = await createDeck();
  const { items } = await viewer.get('/dating/deck');
  assert.deepEqual(
    items.map((card) => `${card.name} ${card.distanceBand}`),
    ['P under 1 km', 'Q under 5 km', 'R under 10 km'],
  );
});

test('a card has no preferences, birth date or position', async () => {
  const [viewer, { profile }] = await signUpDaters(server, [{}, { name: 'B', bio: 'Hello' }]);
  assert.deepEqual(await viewer.get('/dating/deck'), {
    items: [{ id: profile.id, name: 'B', age: 30, photos: profile.photos, bio: 'Hello', distanceBand: 'under 1 km' }],
  });
});

test('liked and passed cards are not dealt again', async () => {
  const { viewer, p, q } = await createDeck();
  await sendLike(viewer, p);
  await sendPass(viewer, q);
  assert.deepEqual(await getDeckNames(viewer), ['R']);
});

test('both age ranges must be satisfied', async () => {
  const [a, b] = await signUpDaters(server, [
    { name: 'A', birthDate: getBirthDate(52), ageMin: 30, ageMax: 55 },
    { name: 'B', birthDate: getBirthDate(34), ageMin: 28, ageMax: 40 },
  ]);
  assert.deepEqual([await getDeckNames(a), await getDeckNames(b)], [[], []]);

  await b.put('/dating/profile', { ageMax: 52 });
  assert.deepEqual([await getDeckNames(a), await getDeckNames(b)], [['B'], ['A']]);
});

test('both gender preferences must be satisfied', async () => {
  const [a, b] = await signUpDaters(server, [
    { name: 'A', gender: 'man', interestedIn: ['woman'] },
    { name: 'B', gender: 'woman', interestedIn: ['woman'] },
  ]);
  assert.deepEqual([await getDeckNames(a), await getDeckNames(b)], [[], []]);

  await b.put('/dating/profile', { interestedIn: ['woman', 'man'] });
  assert.deepEqual([await getDeckNames(a), await getDeckNames(b)], [['B'], ['A']]);
});

test('both distance limits must be satisfied', async () => {
  const [a, b] = await signUpDaters(server, [
    { name: 'A', maxKm: 50 },
    { name: 'B', maxKm: 10 },
  ]);
  await moveNorth(b, 12);
  assert.deepEqual([await getDeckNames(a), await getDeckNames(b)], [[], []]);

  await b.put('/dating/profile', { maxKm: 13 });
  assert.deepEqual([await getDeckNames(a), await getDeckNames(b)], [['B'], ['A']]);
});

test('cards are dealt across longitude 180', async () => {
  const [viewer] = await signUpDaters(server, [
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999, name: 'B' },
  ]);
  assert.deepEqual(await getDeckNames(viewer), ['B']);
});

test("other members' swipes change neither the cards nor their order", async () => {
  const { viewer, p, r } = await createDeck();
  const expected = await viewer.get('/dating/deck');
  await sendPass(p, viewer);
  await sendLike(r, viewer);
  assert.deepEqual(await viewer.get('/dating/deck'), expected);
});

test('a paused profile is not dealt and is dealt no cards', async () => {
  const [active, paused] = await signUpDaters(server, [{}, { paused: true }]);
  assert.deepEqual([await getDeckNames(active), await getDeckNames(paused)], [[], []]);
});

test("a block on the map face removes each card from the other's deck", async () => {
  const [blocker, blocked] = await signUpDaters(server);
  await blocker.post('/blocks', { targetId: blocked.id, source: 'map' });
  assert.deepEqual([await getDeckNames(blocker), await getDeckNames(blocked)], [[], []]);
});

test('a suspended member is not dealt', async () => {
  const [viewer, suspended] = await signUpDaters(server);
  await suspendMember(server, suspended);
  assert.deepEqual(await getDeckNames(viewer), []);
});

test('undoing the last pass returns its card', async () => {
  const { viewer, p, q } = await createDeck();
  await sendPass(viewer, p);
  await sendPass(viewer, q);
  await viewer.delete(`/dating/swipes/${q.profile.id}`);
  assert.deepEqual(await getDeckNames(viewer), ['Q', 'R']);
});

test('an earlier pass cannot be undone', async () => {
  const { viewer, p, q } = await createDeck();
  await sendPass(viewer, p);
  await sendPass(viewer, q);
  await assert.rejects(viewer.delete(`/dating/swipes/${p.profile.id}`), { status: 409, code: 'cannot_undo' });
});

test('a like cannot be undone', async () => {
  const [viewer, liked] = await signUpDaters(server);
  await sendLike(viewer, liked);
  await assert.rejects(viewer.delete(`/dating/swipes/${liked.profile.id}`), { status: 409, code: 'cannot_undo' });
});

test('a report keeps the card as it was when reported', async () => {
  const [reporter, reported] = await signUpDaters(server, [{}, { name: 'B', bio: 'Send me money' }]);
  const reportId = await sendReport(server, reporter, { kind: 'dating', targetId: reported.profile.id });
  await reported.delete('/dating/profile');

  const moderator = await signUpModerator(server);
  const report = await moderator.get(`/moderation/reports/${reportId}`);
  assert.equal(report.title, 'B, 30');
  assert.deepEqual(report.lines, [{ label: 'Bio', text: 'Send me money' }]);
});

test('a card that a moderator removes is not dealt', async () => {
  const [reporter, reported] = await signUpDaters(server);
  const reportId = await sendReport(server, reporter, { kind: 'dating', targetId: reported.profile.id });
  const moderator = await signUpModerator(server);
  await moderator.post(`/moderation/reports/${reportId}/remove`);
  assert.deepEqual(await getDeckNames(reporter), []);
});
