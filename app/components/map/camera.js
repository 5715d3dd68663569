import { KM_PER_DEGREE } from '@pinfolk/common/geo';

/**
 * What a map looks at. As in Google Maps, the world is 256 points wide at zoom 0, and each step doubles it.
 * @typedef {{ lat: number, lng: number, zoom: number }} Camera
 */

export const WORLD_POINTS = 256;
export const ZOOM = { min: 3, street: 16, max: 19 };

// Web Mercator's square ends here.
const MAX_LATITUDE = 85.051;
const RADIANS = Math.PI / 180;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const wrap = (lng) => lng - 360 * Math.round(lng / 360);
const pointsPerDegree = (zoom) => (WORLD_POINTS * 2 ** zoom) / 360;
const stretch = (lat) => Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) / RADIANS;
const unstretch = (y) => clamp(Math.atan(Math.sinh(y * RADIANS)) / RADIANS, -MAX_LATITUDE, MAX_LATITUDE);

export const clampZoom = (zoom) => clamp(zoom, ZOOM.min, ZOOM.max);

/** How many points a position lies to the right of and below a camera's centre, the short way round the world. */
export const offsetOf = (camera, { lat, lng }) => ({
  x: wrap(lng - camera.lng) * pointsPerDegree(camera.zoom),
  y: (stretch(camera.lat) - stretch(lat)) * pointsPerDegree(camera.zoom),
});

/** The inverse of `offsetOf`. */
export const positionAt = (camera, { x, y }) => ({
  lat: unstretch(stretch(camera.lat) - y / pointsPerDegree(camera.zoom)),
  lng: wrap(camera.lng + x / pointsPerDegree(camera.zoom)),
});

export const pointsPerKm = ({ lat, zoom }) => pointsPerDegree(zoom) / (KM_PER_DEGREE * Math.cos(lat * RADIANS));

/** The camera that draws a circle on the ground `diameter` points across. */
export const cameraAround = ({ lat, lng }, radiusKm, diameter) => ({
  lat,
  lng,
  zoom: clampZoom(Math.log2(diameter / (2 * radiusKm * pointsPerKm({ lat, zoom: 0 })))),
});
