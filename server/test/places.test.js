import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { moveBy } from '@pinfolk/common/geo';
import { PLACE_LIMITS } from '@pinfolk/common/schemas/places';
import { assertAbsent, dumpDatabase } from '../../test/support/privacy.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';
import { importVenues } from '../src/places/import/importVenues.js';

const CHICAGO = { lat: 41.8835, lng: -87.6285 };
const BOSTON = { lat: 42.36, lng: -71.06 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const GARDEN = { name: 'Grandma’s Allotment', lat: 41.9, lng: -87.65 };

const server = await serverForFile();
const member = await server.signUp();

await importVenues(server.ctx, [
  { name: 'Marlowe Playhouse', address: '88 Theatre Square', ...moveBy(CHICAGO, 0.2, 0) },
  { name: 'Marlowe Playhouse', address: '3 Harbour Road', ...BOSTON },
  { name: "O'Malley's Taproom", ...moveBy(CHICAGO, 0.4, 0) },
  { name: 'Flohmarkt an der Großen Mühle', ...BERLIN },
]);

async function searchPlaces(searcher, q, position) {
  const { items } = await searcher.get(`/places?${new URLSearchParams({ q, ...position })}`);
  return items;
}

describe('matching', () => {
  const cases = [
    ['letter case', 'cHICAGO', 'Chicago'],
    ['missing accents', 'sao paulo', 'São Paulo'],
    ['decomposed accents', 'Zürich'.normalize('NFD'), 'Zürich'],
    ['a letter with no decomposition', 'lodz', 'Łódź'],
    ['a prefix', 'milwau', 'Milwaukee'],
    ['a missing letter', 'berln', 'Berlin'],
    ['a wrong letter', 'san fransisco', 'San Francisco'],
    ['a wrong letter in a four-letter word', 'ozlo', 'Oslo'],
    ['transposed letters', 'lodnon', 'London'],
    ['two typos in a long word', 'Albequerqe', 'Albuquerque'],
    ['a local name', 'München', 'Munich'],
    ['another script', '東京', 'Tokyo'],
    ['a missing space', 'newyork', 'New York City'],
    ['missing apostrophes', 'omalleys', "O'Malley's Taproom"],
    ['curly apostrophes', 'O’Malley’s', "O'Malley's Taproom"],
    ['another word order', 'playhouse marlowe', 'Marlowe Playhouse'],
    ['a leading article', 'the omalleys taproom', "O'Malley's Taproom"],
    ['an unknown region', 'Toronto, Ontario', 'Toronto'],
    ['part of a compound word', 'markt grossen muehle', 'Flohmarkt an der Großen Mühle'],
  ];
  for (const [variation, q, expectedName] of cases) {
    test(`tolerates ${variation}`, async () => {
      const [first] = await searchPlaces(member, q, CHICAGO);
      assert.equal(first?.name, expectedName);
    });
  }

  test('a region selects among towns of the same name', async () => {
    const [first] = await searchPlaces(member, 'Paris, Texas');
    assert.equal(first.address, 'Texas, United States');
  });

  test('an address selects among venues of the same name', async () => {
    const [first] = await searchPlaces(member, 'marlowe harbour', CHICAGO);
    assert.equal(first.address, '3 Harbour Road');
  });

  test('query syntax is treated as text', async () => {
    for (const q of ["zzqx' | !a:* --", '%_\\', '😀', 'zzqx＇＼']) assert.deepEqual(await searchPlaces(member, q), []);
  });
});

describe('ranking', () => {
  test('without a position, the largest town is first', async () => {
    const [first] = await searchPlaces(member, 'paris');
    assert.equal(first.address, 'France');
  });

  test('among similar towns, the nearest is first', async () => {
    const [fromChicago] = await searchPlaces(member, 'springfield', CHICAGO);
    const [fromBoston] = await searchPlaces(member, 'springfield', BOSTON);
    assert.equal(fromChicago.address, 'Illinois, United States');
    assert.equal(fromBoston.address, 'Massachusetts, United States');
  });

  test('the nearest venue is first when thousands match', async () => {
    const branches = Array.from({ length: 2100 }, (_, index) => ({
      name: 'Quickbrew',
      ...moveBy(BERLIN, index / 100, 9),
    }));
    await importVenues(server.ctx, [...branches, { name: 'Quickbrew', address: 'Boston branch', ...BOSTON }]);

    const [first] = await searchPlaces(member, 'quickbrew', BOSTON);
    assert.equal(first.address, 'Boston branch');
  });

  test('a word that thousands of places share still matches as a prefix', async () => {
    await importVenues(server.ctx, [{ name: 'Old Statesman Inn', ...BERLIN }]);
    const [first] = await searchPlaces(member, 'inn states', BERLIN);
    assert.equal(first.name, 'Old Statesman Inn');
  });

  test('an empty query suggests the venues within 25 km, nearest first', async () => {
    const places = await searchPlaces(member, '', CHICAGO);
    const venueNames = places.filter(({ kind }) => kind === 'venue').map(({ name }) => name);
    assert.deepEqual(venueNames, ['Marlowe Playhouse', "O'Malley's Taproom"]);
  });
});

test("a venue's time zone is derived from its position", async () => {
  const [{ tz }] = await searchPlaces(member, 'flohmarkt');
  assert.equal(tz, 'Europe/Berlin');
});

test('an invalid query parameter is named in the error', async () => {
  await assertInvalid(searchPlaces(member, 'a'.repeat(PLACE_LIMITS.search + 1)), 'q');
  await assertInvalid(searchPlaces(member, 'a\0'), 'q');
  await assertInvalid(searchPlaces(member, 'paris', { lat: 91, lng: 0 }), 'lat');
  await assertInvalid(searchPlaces(member, 'paris', { lat: 48 }), 'lng');
});

describe('saved places', () => {
  test('the owner finds a saved place despite a typo', async () => {
    const owner = await server.signUp();
    const saved = await owner.post('/places', GARDEN);
    assert.deepEqual(await searchPlaces(owner, 'grandmas alotment'), [saved]);
  });

  test('another member finds it neither by search nor in suggestions', async () => {
    const [owner, stranger] = [await server.signUp(), await server.signUp()];
    const saved = await owner.post('/places', GARDEN);

    for (const q of [GARDEN.name, 'alotment', '']) await searchPlaces(stranger, q, CHICAGO);
    assertAbsent(stranger.seen, [saved.id, 'Allotment']);
  });

  test('saving the same place twice at once stores one', async () => {
    const owner = await server.signUp();
    await Promise.all([owner.post('/places', GARDEN), owner.post('/places', GARDEN)]);
    assert.equal((await searchPlaces(owner, '')).length, 1);
  });

  test('only the owner can delete a saved place', async () => {
    const owner = await server.signUp();
    const { id } = await owner.post('/places', GARDEN);

    await assert.rejects(member.delete(`/places/${id}`), { status: 404 });
    await owner.delete(`/places/${id}`);
    assert.deepEqual(await searchPlaces(owner, ''), []);
  });

  test('a place past the limit is rejected with 409', async () => {
    const owner = await server.signUp();
    const fields = { ...GARDEN, ownerId: owner.id, savedAt: new Date() };
    const rows = Array.from({ length: PLACE_LIMITS.savedPlaces }, (_, index) => ({ ...fields, name: `Pin ${index}` }));
    await server.ctx.models.SavedPlace.bulkCreate(rows);

    await assert.rejects(owner.post('/places', GARDEN), { status: 409, code: 'too_many_places' });
  });

  test("the owner's export lists their saved places", async () => {
    const owner = await server.signUp();
    await owner.post('/places', GARDEN);
    const { savedPlaces } = await owner.get('/me/export');
    assert.deepEqual(savedPlaces, [{ ...GARDEN, savedAt: savedPlaces[0].savedAt }]);
  });

  test('deleting the account leaves no word of a saved place, even after an import', async () => {
    const owner = await server.signUp();
    await owner.post('/places', { ...GARDEN, name: 'zyxcottage' });
    await importVenues(server.ctx, [{ name: 'Lindenhof', ...BERLIN }]);

    await owner.delete('/me');
    assertAbsent(await dumpDatabase(server), ['zyxcottage']);
  });
});
