import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { writeTemporaryFile } from '../../test/support/temporaryFile.js';
import { readRecords } from '../src/places/import/records.js';
import { parseVenue } from '../src/places/import/venue.js';

const MILL = { name: 'Alte Mühle', address: 'Uferweg 3', lat: 52.5, lng: 13.25 };

/** Returns each record of a file as its venue, or as its skip reason. */
async function readVenues(content, options = {}) {
  const results = [];
  for await (const record of readRecords(await writeTemporaryFile('download', content), options)) {
    const { venue, skipReason } = parseVenue(record);
    results.push(venue ?? skipReason);
  }
  return results;
}

describe('CSV', () => {
  const PLAIN = 'name,address,lat,lng\nAlte Mühle,Uferweg 3,52.5,13.25\n';
  const variants = {
    'a byte-order mark': `\uFEFF${PLAIN}`,
    'tabs as delimiters': PLAIN.replaceAll(',', '\t'),
    'pipes as delimiters': PLAIN.replaceAll(',', '|'),
    'semicolons and decimal commas': PLAIN.replaceAll(',', ';').replaceAll('.', ','),
    'CR line endings': PLAIN.replaceAll('\n', '\r'),
    'mixed line endings': PLAIN.replace('\n', '\r\n'),
    'a title that contains another delimiter': `Venues, halls, clubs, bars, 2026\n\n${PLAIN.replaceAll(',', ';')}`,
    'a title padded to the width of the table': `Venue,,,\n${PLAIN}`,
    'blank rows': PLAIN.replaceAll('\n', '\n\n,,,\n'),
    'a line break inside a cell': PLAIN.replace('Alte Mühle', '"Alte\r\nMühle"'),
    'padded cells': PLAIN.replaceAll(',', ' , '),
    'Overpass headers': '@lon\t@lat\taddr:street\tname\n13.25\t52.5\tUferweg 3\tAlte Mühle',
    'headers with units': PLAIN.replace('name,address,lat,lng', 'Venue Name,ADDRESS,Latitude (deg),LON_WGS84'),
    'German headers': PLAIN.replace('name,address,lat,lng', 'Bezeichnung,Straße,Breitengrad,Längengrad'),
  };
  for (const [variation, content] of Object.entries(variants)) {
    test(`reads a file with ${variation}`, async () => {
      assert.deepEqual(await readVenues(content), [MILL]);
    });
  }

  test('reads quoted multi-byte rows across chunk boundaries', async () => {
    const rowCount = 15_000;
    const venues = await readVenues(
      `name;address;lat;lng\r\n${'"Alte\r\nMühle";"Uferweg 3";"52,5";"13,25"\r\n'.repeat(rowCount)}`,
    );
    assert.deepEqual(venues, Array(rowCount).fill(MILL));
  });

  test('a flag overrides the usual spelling', async () => {
    const [venue] = await readVenues('name,HALL_TITLE,lat,lng\nJo Smith,Barn,52.5,13.25', { name: 'hall title' });
    assert.equal(venue.name, 'Barn');
  });

  test('--geometry reads the position from one column', async () => {
    const content = 'name;address;Shape\nAlte Mühle;Uferweg 3;"{""coordinates"": [13.25, 52.5]}"';
    assert.deepEqual(await readVenues(content, { geometry: 'Shape' }), [MILL]);
  });

  test('--encoding reads a file that is not UTF-8', async () => {
    assert.deepEqual(await readVenues(Buffer.from(PLAIN, 'latin1'), { encoding: 'windows-1252' }), [MILL]);
  });

  test('a row shifted by unquoted decimal commas is skipped', async () => {
    assert.deepEqual(await readVenues('name,lat,lng\nBarn,52,5,13,25'), ['more cells than the header']);
  });

  test('missing columns are named, with the columns found and the flags to use', async () => {
    const expected = /missing: name, latitude, longitude\.\nColumns found: "HALL", "ADDRESS", "Shape"\.\n.*\n.*--name/;
    await assert.rejects(readVenues('Our halls\nHALL;ADDRESS;Shape\nBarn;1 Lane, Ely;x'), expected);
  });

  test('a flag that matches no column is rejected', async () => {
    await assert.rejects(readVenues(PLAIN, { address: 'Street' }), /missing: "Street" \(--address\)/);
  });

  test('invalid UTF-8 is rejected with the flag to use', async () => {
    await assert.rejects(readVenues(Buffer.from(PLAIN, 'latin1')), /not UTF-8 text.*--encoding/);
  });

  test('an empty file is rejected', async () => {
    await assert.rejects(readVenues(''), /is empty/);
  });
});

describe('GeoJSON', () => {
  const POINT = { type: 'Point', coordinates: [13.25, 52.5] };
  const FEATURE = { type: 'Feature', properties: { name: MILL.name, address: MILL.address }, geometry: POINT };
  const createCollection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

  test('reads a collection with a byte-order mark', async () => {
    assert.deepEqual(await readVenues(`\uFEFF${createCollection(FEATURE)}`), [MILL]);
  });

  test("joins OpenStreetMap's address tags", async () => {
    const properties = { name: 'Barn', 'addr:street': 'Ely Road', 'addr:housenumber': '4', 'addr:city': 'Ely' };
    const [venue] = await readVenues(createCollection({ ...FEATURE, properties }));
    assert.equal(venue.address, '4 Ely Road, Ely');
  });

  test('a feature with no geometry uses its coordinate properties', async () => {
    assert.deepEqual(await readVenues(createCollection({ properties: MILL, geometry: null })), [MILL]);
  });

  test('incomplete features are skipped', async () => {
    const content = createCollection(null, { ...FEATURE, properties: null }, { ...FEATURE, geometry: null }, FEATURE);
    assert.deepEqual(await readVenues(content), ['no name', 'no name', 'no position', MILL]);
  });

  test('a collection with no name property is rejected with the properties found', async () => {
    const content = createCollection({ ...FEATURE, properties: { HALL: 'Barn' } });
    await assert.rejects(readVenues(content), /missing: name\.\nColumns found: "HALL"/);
  });

  test('a truncated file is rejected', async () => {
    await assert.rejects(readVenues(createCollection(FEATURE, FEATURE).slice(0, -20)), /not valid GeoJSON/);
  });

  test('JSON with no features is rejected', async () => {
    await assert.rejects(readVenues('{"elements": []}'), /not a GeoJSON FeatureCollection/);
  });
});
