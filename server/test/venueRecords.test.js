import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDegrees, parseGeometry } from '../src/places/import/coordinates.js';
import { parseVenue } from '../src/places/import/venue.js';

const BARN = { name: 'Barn', lat: '52.5', lng: '13.25' };

for (const text of ['-52.51', ' -52,51 ', '−52.51', '-5.251E1', '52.51° S', 'W 52.51', `52°30'36"S`, '-52° 30.6′']) {
  test(`parseDegrees reads ${text}`, () => {
    assert.equal(parseDegrees(text), -52.51);
  });
}

for (const text of ['', 'n/a', '52.519.951', '1,234.5', '0x10', 'Infinity']) {
  test(`parseDegrees returns NaN for "${text}"`, () => {
    assert.equal(parseDegrees(text), NaN);
  });
}

test('parseDegrees reads any coordinate written with a decimal comma', () => {
  const degrees = fc.integer({ min: -180e7, max: 180e7 }).map((units) => units / 1e7);
  const isParsedExactly = (value) => parseDegrees(String(value).replace('.', ',')) === value;
  fc.assert(fc.property(degrees, isParsedExactly), { seed: 1 });
});

const geometries = {
  'a point with an altitude': '{"type": "Point", "coordinates": [11, 51, 300]}',
  'a line': '{"type": "LineString", "coordinates": [[10, 50], [10.1, 50], [12, 52]]}',
  'a polygon': '{"type": "Polygon", "coordinates": [[[10, 50], [12, 50], [12, 52], [10, 52], [10, 50]]]}',
  'a collection': '{"geometries": [{"coordinates": [10, 50]}, {"coordinates": [12, 52]}]}',
  'a WKT point': 'POINT (11 51)',
  'a WKT multipolygon': 'MULTIPOLYGON (((10 50, 12 50, 12 52, 10 52, 10 50)))',
  'a latitude and longitude pair': '(51, 11)',
};
for (const [description, geometry] of Object.entries(geometries)) {
  test(`parseGeometry returns the centre of ${description}`, () => {
    assert.deepEqual(parseGeometry(geometry), { lat: 51, lng: 11 });
  });
}

test('parseGeometry centres a shape that crosses longitude 180', () => {
  assert.deepEqual(parseGeometry('LINESTRING (179 -16, -178 -18)'), { lat: -17, lng: -179.5 });
});

const invalidFields = {
  'no name': { name: ' ' },
  'a name over 120 characters': { name: 'a'.repeat(121) },
  'an address over 300 characters': { address: 'a'.repeat(301) },
  'no position': { lng: '' },
  'an unreadable position': { lat: 'unknown' },
  'a position outside latitude ±90 and longitude ±180 degrees': { lat: '-123.1' },
  'the placeholder position 0, 0': { lat: 0, lng: 0 },
};
for (const [skipReason, fields] of Object.entries(invalidFields)) {
  test(`parseVenue skips a record with ${skipReason}`, () => {
    assert.deepEqual(parseVenue({ ...BARN, ...fields }), { skipReason });
  });
}

test('parseVenue accepts a venue on the prime meridian', () => {
  assert.equal(parseVenue({ ...BARN, lng: 0 }).venue.lng, 0);
});

test('parseVenue replaces characters that PostgreSQL cannot store', () => {
  assert.equal(parseVenue({ ...BARN, name: 'Old\0Barn\uD800' }).venue.name, 'Old Barn\uFFFD');
});
