import { KM_PER_DEGREE } from '@pinfolk/common/geo';

/**
 * The centre and scale of a map. As in Google Maps, the world is `TILE_SIZE * 2 ** zoom` points wide.
 * @typedef {{ lat: number, lng: number, zoom: number }} Camera
 */

export const TILE_SIZE = 256;
export const ZOOM = { min: 3, district: 14, street: 16, max: 19 };

export const clampZoom = (zoom) => Math.min(ZOOM.max, Math.max(ZOOM.min, zoom));

export const getPointsPerDegree = (zoom) => (TILE_SIZE * 2 ** zoom) / 360;

/** Returns the Web Mercator scale at latitude `lat`. */
export const getPointsPerKm = ({ lat, zoom }) =>
  getPointsPerDegree(zoom) / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180));

/**
 * Returns the camera at which a circle of `radiusKm` around the position is `diameterPoints` wide.
 * @returns {Camera}
 */
export function fitCameraToCircle({ lat, lng }, radiusKm, diameterPoints) {
  const diameterAtZoomZero = 2 * radiusKm * getPointsPerKm({ lat, zoom: 0 });
  return { lat, lng, zoom: clampZoom(Math.log2(diameterPoints / diameterAtZoomZero)) };
}
