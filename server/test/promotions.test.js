import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { moveBy } from '@pinfolk/common/geo';
import { DAY, MINUTE, SECOND } from '@pinfolk/common/time';
import { uploadImage } from '../../test/support/images.js';
import { createIsolatedPosition } from '../../test/support/presence.js';
import { BAKERY, listPromotions, savePromotion, seedPromotions } from '../../test/support/promotions.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const FIND_BLOCKED_QUERIES = `
  select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

const server = await serverForFile();
const viewer = await server.signUp();

const listNames = async (position, radiusKm) =>
  (await listPromotions(viewer, position, radiusKm)).map(({ name }) => name);

const getStatus = async (url) => (await fetch(url)).status;

/** Returns a new member, and their promotion with an image, at a position that no other test uses. */
async function signUpPromoter(overrides) {
  const owner = await server.signUp();
  const image = await uploadImage(owner);
  const promotion = await savePromotion(owner, { ...createIsolatedPosition(), imageId: image.id, ...overrides });
  return { owner, promotion };
}

describe('saving', () => {
  test('a second save replaces the content and keeps the id', async () => {
    const { owner, promotion } = await signUpPromoter({ link: 'crumb.example' });
    await savePromotion(owner, { name: 'Crust' });
    const { id, name, link } = await owner.get('/me/promotion');
    assert.deepEqual({ id, name, link }, { id: promotion.id, name: 'Crust', link: undefined });
  });

  test('concurrent saves leave one promotion', async () => {
    const owner = await server.signUp();
    const position = createIsolatedPosition();
    const { db } = server.ctx;

    // The table lock blocks writes until both saves are in progress.
    const saves = await db.transaction(async (transaction) => {
      await db.rows('lock table promotions in share mode', undefined, transaction);
      const pendingSaves = ['First', 'Second'].map((name) => savePromotion(owner, { ...position, name }));
      await waitUntil(async () => (await db.rows(FIND_BLOCKED_QUERIES)).length >= pendingSaves.length);
      return pendingSaves;
    });
    await Promise.all(saves);
    assert.equal((await listNames(position)).length, 1);
  });

  test('an edit without `days` keeps `expiresAt`', async () => {
    const { owner, promotion } = await signUpPromoter();
    const edited = await savePromotion(owner, { days: undefined });
    assert.equal(edited.expiresAt, promotion.expiresAt);
  });

  test('an edit with the same `imageId` keeps the image', async () => {
    const { owner, promotion } = await signUpPromoter();
    await savePromotion(owner, { imageId: promotion.imageId });
    assert.equal(await getStatus(promotion.imageUrl), 200);
  });

  test('a replaced image stops loading', async () => {
    const { owner, promotion } = await signUpPromoter();
    const edited = await savePromotion(owner, { imageId: (await uploadImage(owner)).id });
    assert.deepEqual([await getStatus(promotion.imageUrl), await getStatus(edited.imageUrl)], [404, 200]);
  });

  const invalidValues = [
    ['name', ' '],
    ['category', 'weapons'],
    ['link', 'javascript:alert(1)'],
    ['imageId', '0b8f6f0e-6c1f-4f55-9d0a-3f5f1c2a7b11'],
    ['lat', undefined],
    ['days', 31],
    ['days', 0],
    ['days', undefined],
  ];
  for (const [field, value] of invalidValues) {
    test(`\`${field}\` of ${JSON.stringify(value)} is rejected and stores nothing`, async () => {
      await assertInvalid(savePromotion(viewer, { [field]: value }), field);
      await assert.rejects(viewer.get('/me/promotion'), { status: 404 });
    });
  }
});

describe('ending', () => {
  test('DELETE removes the promotion and its image', async () => {
    const { owner, promotion } = await signUpPromoter();
    await owner.delete('/me/promotion');
    assert.deepEqual(await listNames(promotion), []);
    assert.equal(await getStatus(promotion.imageUrl), 404);
  });

  test('a promotion is listed until `expiresAt`, with no sweep', async () => {
    const { promotion } = await signUpPromoter({ days: 1 });
    await server.ctx.clock.advance((DAY - 5 * MINUTE) / SECOND);
    assert.deepEqual(await listNames(promotion), [BAKERY.name]);
    await server.ctx.clock.advance((5 * MINUTE) / SECOND);
    assert.deepEqual(await listNames(promotion), []);
  });

  test('a save after expiry creates a promotion with a new id', async () => {
    const { owner, promotion } = await signUpPromoter({ days: 1 });
    await server.ctx.clock.advance(DAY / SECOND);
    assert.notEqual((await savePromotion(owner)).id, promotion.id);
  });

  test("the sweep deletes an expired promotion's image", async () => {
    const { promotion } = await signUpPromoter({ days: 1 });
    await server.advance(DAY);
    assert.equal(await getStatus(promotion.imageUrl), 404);
  });
});

describe('nearby', () => {
  test('lists the promotions within the radius, nearest first', async () => {
    const origin = createIsolatedPosition();
    await seedPromotions(server, [
      { name: 'Far', ...moveBy(origin, 3, 0) },
      { name: 'Outside', ...moveBy(origin, 4, 4) },
      { name: 'Near', ...moveBy(origin, 0, 0.3) },
    ]);
    assert.deepEqual(await listNames(origin, 5), ['Near', 'Far']);
  });

  test('finds a promotion across longitude 180', async () => {
    await seedPromotions(server, [{ lat: -16.8, lng: 179.999 }]);
    assert.deepEqual(await listNames({ lat: -16.8, lng: -179.999 }, 0.5), [BAKERY.name]);
  });

  test('returns at most 100, and sets `more`', async () => {
    const { lat, lng } = createIsolatedPosition();
    await seedPromotions(server, Array(101).fill({ lat, lng }));
    const { items, more } = await viewer.get(`/nearby/promotions?lat=${lat}&lng=${lng}`);
    assert.deepEqual([items.length, more], [100, true]);
  });
});

describe('hidden businesses', () => {
  const hideBusiness = (member, promotion) => member.post('/me/hidden-businesses', { promotionId: promotion.id });

  test('hiding affects only the member who hid', async () => {
    const { promotion } = await signUpPromoter();
    await hideBusiness(viewer, promotion);
    assert.deepEqual(await listNames(promotion), []);
    assert.equal((await listPromotions(await server.signUp(), promotion)).length, 1);
  });

  test('a business stays hidden when it posts again', async () => {
    const { owner, promotion } = await signUpPromoter();
    await hideBusiness(viewer, promotion);
    await owner.delete('/me/promotion');
    const reposted = await savePromotion(owner, createIsolatedPosition());
    assert.deepEqual(await listNames(reposted), []);
  });

  test('hiding twice at once returns one entry', async () => {
    const { promotion } = await signUpPromoter();
    const [first, second] = await Promise.all([hideBusiness(viewer, promotion), hideBusiness(viewer, promotion)]);
    assert.equal(first.id, second.id);
  });

  test('only the member who hid can unhide', async () => {
    const { owner, promotion } = await signUpPromoter();
    const entry = await hideBusiness(viewer, promotion);
    await assert.rejects(owner.delete(`/me/hidden-businesses/${entry.id}`), { status: 404 });
    await viewer.delete(`/me/hidden-businesses/${entry.id}`);
    assert.deepEqual(await listNames(promotion), [BAKERY.name]);
  });

  test('the pages of the list hold each entry once', async () => {
    const member = await server.signUp();
    const promotions = await seedPromotions(server, Array(51).fill(createIsolatedPosition()));
    const entries = await Promise.all(promotions.map((promotion) => hideBusiness(member, promotion)));

    const firstPage = await member.get('/me/hidden-businesses');
    const secondPage = await member.get(`/me/hidden-businesses?cursor=${firstPage.next}`);
    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    assert.deepEqual(listedIds.sort(), entries.map(({ id }) => id).sort());
  });
});
