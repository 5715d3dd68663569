import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadImage } from '../../test/support/images.js';
import { sendReport, signUpModerator, suspendMember } from '../../test/support/moderation.js';
import { createIsolatedPosition } from '../../test/support/presence.js';
import { assertAbsent, dumpDatabase, marker } from '../../test/support/privacy.js';
import { listPromotions, savePromotion } from '../../test/support/promotions.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();

/** Returns an `owner` with a fully visible profile and a `promotion`, and a `viewer`, all at one position. */
async function createScenario() {
  const position = createIsolatedPosition();
  const [owner, viewer] = [await server.signUp(), await server.signUp({ onMap: true })];
  const profile = await owner.patch('/me', {
    displayName: marker('name'),
    bio: marker('bio'),
    photoId: (await uploadImage(owner)).id,
    visibility: { displayName: true, bio: true, photo: true },
    onMap: true,
  });
  const promotion = await savePromotion(owner, {
    ...position,
    name: marker('business'),
    link: 'crumb.example',
    placeName: marker('home'),
    imageId: (await uploadImage(owner)).id,
  });
  await Promise.all([owner.put('/presence', position), viewer.put('/presence', position)]);
  return { owner, viewer, profile, promotion };
}

test('another member receives exactly the public fields', async () => {
  const { viewer, promotion } = await createScenario();
  const { id, name, category, text, imageUrl, link, lat, lng } = promotion;
  const expected = { id, name, category, text, imageUrl, link, lat, lng, distanceBand: 'under 1 km' };
  assert.deepEqual(await listPromotions(viewer, promotion), [expected]);
});

test('listing, reporting, hiding and exporting disclose nothing of the owner', async () => {
  const { owner, viewer, profile, promotion } = await createScenario();
  await listPromotions(viewer, promotion);
  await sendReport(server, viewer, { kind: 'promotion', targetId: promotion.id });
  await viewer.post('/me/hidden-businesses', { promotionId: promotion.id });
  await viewer.get('/me/hidden-businesses');
  await viewer.get('/me/export');

  const { displayName, bio, photoId, photoUrl } = profile;
  assertAbsent(viewer.seen, [owner.id, owner.handle, owner.email, displayName, bio, photoId, photoUrl]);
});

test("the owner's map face discloses nothing of the promotion", async () => {
  const { owner, viewer, promotion } = await createScenario();
  await viewer.get('/nearby/people');
  await viewer.get(`/people/${owner.id}`);
  assertAbsent(viewer.seen, [promotion.id, promotion.name, promotion.imageUrl]);
});

test("a promotion's id does not resolve to a person", async () => {
  const { viewer, promotion } = await createScenario();
  await assert.rejects(viewer.get(`/people/${promotion.id}`), { status: 404 });
  await assert.rejects(viewer.post('/requests', { toId: promotion.id, source: 'map' }), { status: 404 });
});

test("the profile photo is rejected as a promotion's image", async () => {
  const { owner, profile } = await createScenario();
  await assertInvalid(savePromotion(owner, { imageId: profile.photoId }), 'imageId');
});

test('blocking the owner leaves the promotion visible', async () => {
  const { owner, viewer, promotion } = await createScenario();
  await viewer.post('/blocks', { targetId: owner.id, source: 'map' });
  assert.equal((await listPromotions(viewer, promotion)).length, 1);
});

test("hiding the business leaves the owner's pin visible", async () => {
  const { owner, viewer, promotion } = await createScenario();
  await viewer.post('/me/hidden-businesses', { promotionId: promotion.id });
  const { items } = await viewer.get('/nearby/people');
  assert.equal(items[0].id, owner.id);
});

test("the owner's export does not disclose who hid the business", async () => {
  const { owner, viewer, promotion } = await createScenario();
  const entry = await viewer.post('/me/hidden-businesses', { promotionId: promotion.id });
  const exported = await owner.get('/me/export');
  assert.deepEqual(exported.promotion, promotion);
  assertAbsent(owner.seen, [viewer.id, entry.id]);
});

test('a moderator can remove a reported promotion', async () => {
  const { viewer, promotion } = await createScenario();
  const reportId = await sendReport(server, viewer, { kind: 'promotion', targetId: promotion.id });
  const moderator = await signUpModerator(server);
  await moderator.post(`/moderation/reports/${reportId}/remove`);
  assert.deepEqual(await listPromotions(viewer, promotion), []);
});

test('suspending the owner ends the promotion', async () => {
  const { owner, viewer, promotion } = await createScenario();
  await suspendMember(server, owner);
  assert.deepEqual(await listPromotions(viewer, promotion), []);
});

test("deleting the owner's account erases the promotion, from hidden lists too", async () => {
  const { owner, viewer, promotion } = await createScenario();
  await viewer.post('/me/hidden-businesses', { promotionId: promotion.id });
  await owner.delete('/me');
  assertAbsent(await dumpDatabase(server), [promotion.name, promotion.placeName, promotion.imageId]);
});
