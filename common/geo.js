/** @typedef {{ lat: number, lng: number }} Position */

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;
export const RADII_KM = [0.5, 1, 5, 25];
export const FINE_CELL_KM = 0.1;
export const ROUGH_CELL_KM = 1;
export const BANDS_KM = [1, 2, 5, 10, 25];

const radians = (degrees) => (degrees * Math.PI) / 180;
const sixDecimals = (degrees) => Math.round(degrees * 1e6) / 1e6 + 0; // Adding 0 turns -0 into 0.

/** The haversine distance between two positions. */
export function distanceKm(a, b) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The words that stand in for a distance, since exact metres would help to locate someone. */
export function distanceBand(km) {
  const band = BANDS_KM.find((limit) => km < limit);
  return band ? `under ${band} km` : `over ${BANDS_KM.at(-1)} km`;
}

/**
 * The centre of the grid cell that holds a position. Rows have fewer cells towards the poles, so that a cell is about
 * `cellKm` wide at every latitude. Snapping a centre again leaves it where it is.
 * @param {Position} position
 * @returns {Position}
 */
export function snapToCell({ lat, lng }, cellKm = FINE_CELL_KM) {
  const rows = Math.round((180 * KM_PER_DEGREE) / cellKm);
  const row = Math.min(rows - 1, Math.floor(((lat + 90) / 180) * rows));
  const rowLat = ((row + 0.5) / rows) * 180 - 90;
  const columns = Math.round(2 * rows * Math.cos(radians(rowLat)));
  const column = Math.floor(((lng + 180) / 360) * columns) % columns;
  return { lat: sixDecimals(rowLat), lng: sixDecimals(((column + 0.5) / columns) * 360 - 180) };
}

/** The straight-line distance between two unit vectors that lie `km` apart on the ground. */
export const chordLength = (km) => 2 * Math.sin(km / (2 * EARTH_RADIUS_KM));

/** The position some kilometres east and north of another. It treats the ground as flat, which suits a town. */
export function moveBy({ lat, lng }, eastKm, northKm) {
  const movedLng = lng + eastKm / (KM_PER_DEGREE * Math.cos(radians(lat)));
  return { lat: lat + northKm / KM_PER_DEGREE, lng: movedLng - 360 * Math.round(movedLng / 360) };
}
