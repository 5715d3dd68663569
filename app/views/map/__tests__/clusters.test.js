import { moveBy, snapToCell } from '@pinfolk/common/geo';
import { getPointsPerKm } from '../../../components/map/camera';
import { clusterItems, getExpansionCamera } from '../clusters';

const CHICAGO = { lat: 41.8835, lng: -87.6285 };

const createItems = (positions) => positions.map((position, index) => ({ id: index, ...position }));

test.each([12, 12.5, 12.99])('at zoom %p, pins cluster at 40 points apart and not at 56', (zoom) => {
  const kmPerPoint = 1 / getPointsPerKm({ lat: CHICAGO.lat, zoom });
  const countClusters = (gapPoints) =>
    clusterItems(createItems([CHICAGO, moveBy(CHICAGO, gapPoints * kmPerPoint, 0)]), zoom).length;

  expect(countClusters(40)).toBe(1);
  expect(countClusters(56)).toBe(2);
});

test('a cluster holds all of its items in input order', () => {
  const items = createItems(Array(100).fill(CHICAGO));
  expect(clusterItems(items, 14)).toMatchObject([{ items }]);
});

test('a cluster in a single cell has no expansion camera', () => {
  const [cluster] = clusterItems(createItems([CHICAGO, CHICAGO]), 14);
  expect(getExpansionCamera(cluster, 200)).toBeNull();
});

test.each([0, 42, 70])('at latitude %p, the expansion camera separates adjacent cells', (lat) => {
  const cell = snapToCell({ lat, lng: 10 });
  const items = createItems([cell, snapToCell(moveBy(cell, 0.1, 0))]);
  const [cluster] = clusterItems(items, 12);

  expect(clusterItems(items, getExpansionCamera(cluster, 200).zoom)).toHaveLength(2);
});
