import { distanceKm } from '@pinfolk/common/geo';
import Supercluster from 'supercluster';
import { fitCameraToCircle, TILE_SIZE } from '../../components/map/camera';

/** @typedef {{ lat: number, lng: number, items: import('./layers').MapItem[] }} Cluster */

const CLUSTER_RADIUS_POINTS = 46;
const MAX_SMALL_CLUSTER_SIZE = 4;
const WORLD_BOUNDS = [-180, -90, 180, 90];

// At this zoom, adjacent 100 m cells are further apart than the cluster radius at every latitude.
const MAX_EXPANSION_ZOOM = 17;

/**
 * Groups the `items` whose pins would overlap at `zoom`. An isolated item is a cluster of one.
 * @returns {Cluster[]} Each cluster keeps its items in input order.
 */
export function clusterItems(items, zoom) {
  const points = items.map(({ lat, lng }, index) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { index },
  }));
  // Supercluster has integer levels only. One level, with a scaled `extent`, gives the result for a fractional zoom.
  const options = { minZoom: 0, maxZoom: 0, radius: CLUSTER_RADIUS_POINTS, extent: TILE_SIZE * 2 ** zoom };
  const supercluster = new Supercluster(options).load(points);

  return supercluster.getClusters(WORLD_BOUNDS, 0).map((feature) => {
    const [lng, lat] = feature.geometry.coordinates;
    const leaves = feature.properties.cluster ? supercluster.getLeaves(feature.id, Infinity) : [feature];
    const indexes = leaves.map((leaf) => leaf.properties.index).sort((a, b) => a - b);
    return { lat, lng, items: indexes.map((index) => items[index]) };
  });
}

/** A small cluster is drawn as the pin of one of its items, and opens the picker without zooming. */
export const isSmallCluster = ({ items }) => items.length <= MAX_SMALL_CLUSTER_SIZE;

/**
 * Returns the camera that spreads `cluster` over `diameterPoints`, or null if zooming in would not split it.
 * @param {Cluster} cluster
 */
export function getExpansionCamera(cluster, diameterPoints) {
  const radiusKm = Math.max(...cluster.items.map((item) => distanceKm(cluster, item)));
  const camera = fitCameraToCircle(cluster, radiusKm, diameterPoints);
  const zoom = Math.min(camera.zoom, MAX_EXPANSION_ZOOM);
  return clusterItems(cluster.items, zoom).length > 1 ? { ...camera, zoom } : null;
}
