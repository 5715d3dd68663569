import { getPointsPerDegree } from '@pinfolk/app/components/map/camera';

// The limit of the Web Mercator projection.
const MAX_LATITUDE = 85.051;
const RADIANS_PER_DEGREE = Math.PI / 180;

const clampLatitude = (lat) => Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);
const toMercatorY = (lat) => Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
const toLatitude = (y) => clampLatitude(Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE);

/** Returns the offset of a position from the centre of `camera`, in points. */
export const projectPosition = (camera, { lat, lng }) => ({
  x: wrapLongitude(lng - camera.lng) * getPointsPerDegree(camera.zoom),
  y: (toMercatorY(camera.lat) - toMercatorY(lat)) * getPointsPerDegree(camera.zoom),
});

/** The inverse of `projectPosition`. */
export const unprojectOffset = (camera, { x, y }) => ({
  lat: toLatitude(toMercatorY(camera.lat) - y / getPointsPerDegree(camera.zoom)),
  lng: wrapLongitude(camera.lng + x / getPointsPerDegree(camera.zoom)),
});
