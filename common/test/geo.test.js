import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assert as holds, integer, property, record } from 'fast-check';
import { chordLength, distanceBand, distanceKm, moveBy, ROUGH_CELL_KM, snapToCell } from '../geo.js';

const degrees = (limit) => integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anywhere = record({ lat: degrees(90), lng: degrees(180) });
const inhabited = record({ lat: degrees(80), lng: degrees(180) });
const always = (...args) => holds(property(...args), { seed: 7, numRuns: 2000 });

test('haversine gives known distances, across longitude 180 too', () => {
  assert.equal(Math.round(distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })), 344);
  assert.equal(distanceKm({ lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.999 }).toFixed(2), '0.21');
});

test('a band starts at the limit of the one before', () => {
  assert.deepEqual([0, 1, 4.9, 5, 24.9, 25].map(distanceBand), [
    'under 1 km',
    'under 2 km',
    'under 5 km',
    'under 10 km',
    'under 25 km',
    'over 25 km',
  ]);
});

test('a cell is near its position, and snapping it again changes nothing', () => {
  always(anywhere, (position) => {
    for (const size of [0.1, ROUGH_CELL_KM]) {
      const cell = snapToCell(position, size);
      assert.ok(distanceKm(position, cell) < size * 0.9);
      assert.deepEqual(snapToCell(cell, size), cell);
    }
  });
});

test('a cell is about 100 m in both directions at every latitude', () => {
  always(inhabited, (position) => {
    const cell = snapToCell(position);
    for (const [east, north] of [
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ]) {
      assert.deepEqual(snapToCell(moveBy(cell, east * 0.045, north * 0.045)), cell);
      assert.notDeepEqual(snapToCell(moveBy(cell, east * 0.055, north * 0.055)), cell);
    }
  });
});

test('the chord from the equator to a pole is the square root of 2', () => {
  const chord = chordLength(distanceKm({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }));

  assert.ok(Math.abs(chord - Math.SQRT2) < 1e-9);
});
