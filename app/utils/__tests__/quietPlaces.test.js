import { moveBy } from '@pinfolk/common/geo';
import { assert, integer, property, record } from 'fast-check';
import { findQuietPlace, snapToBlock } from '../quietPlaces';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 500 };

const createDegrees = (limit) => integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
const homes = record({ lat: createDegrees(80), lng: createDegrees(180) });
const angles = createDegrees(180).map((degrees) => (degrees * Math.PI) / 180);

function isQuietAt(home, distanceKm, angle) {
  const position = moveBy(home, distanceKm * Math.cos(angle), distanceKm * Math.sin(angle));
  return Boolean(findQuietPlace([snapToBlock(home)], position));
}

test('a quiet place covers at least 200 m around the marked position', () => {
  assert(
    property(homes, angles, (home, angle) => isQuietAt(home, 0.2, angle)),
    PROPERTY_OPTIONS,
  );
});

test('a quiet place ends within 1.7 km of the marked position', () => {
  assert(
    property(homes, angles, (home, angle) => !isQuietAt(home, 1.7, angle)),
    PROPERTY_OPTIONS,
  );
});
