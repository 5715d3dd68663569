// Each function here returns NaN for a coordinate that it cannot read.

const UNREADABLE = { lat: NaN, lng: NaN };

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const DEGREES_MINUTES_SECONDS =
  /^([-NSEW]?) ?([\d.]+) ?(?:[°º] ?(?:([\d.]+) ?['′’] ?(?:([\d.]+) ?["″”])?)?)? ?([NSEW]?)$/i;
const WKT = /^(SRID=\d+;)?(MULTI)?(POINT|LINESTRING|POLYGON)[ ZM]*\(/i;
const MAX_COORDINATE_LENGTH = 40;

/** Parses one coordinate: `52.5`, `52,5`, `−0.12`, `0.12° W` or `52°30'17"N`. */
export function parseDegrees(value) {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string') return NaN;
  const text = value.trim().replace(',', '.').replace(/^[−–]/, '-');
  if (text.length > MAX_COORDINATE_LENGTH) return NaN;
  if (DECIMAL.test(text)) return Number(text);

  const match = DEGREES_MINUTES_SECONDS.exec(text);
  if (!match) return NaN;
  const [, prefix, degrees, minutes = 0, seconds = 0, suffix] = match;
  const sign = /[-SW]/i.test(prefix + suffix) ? -1 : 1;
  return sign * (Number(degrees) + minutes / 60 + seconds / 3600);
}

function getMidpoint(values) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return (min + max) / 2;
}

/** Returns the centre of the bounding box of `points`, each `[lng, lat]`, as OpenStreetMap's Overpass does. */
function getCentre(points) {
  if (points.length === 0) return UNREADABLE;
  const latitudes = points.map((point) => parseDegrees(point[1]));
  const longitudes = points.map((point) => parseDegrees(point[0]));
  const lat = getMidpoint(latitudes);

  const crossesAntimeridian = longitudes.some((lng) => lng > 90) && longitudes.some((lng) => lng < -90);
  if (!crossesAntimeridian) return { lat, lng: getMidpoint(longitudes) };
  const eastwardLng = getMidpoint(longitudes.map((lng) => (lng < 0 ? lng + 360 : lng)));
  return { lat, lng: eastwardLng > 180 ? eastwardLng - 360 : eastwardLng };
}

function flattenCoordinates(coordinates) {
  if (!Array.isArray(coordinates)) return [];
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(flattenCoordinates) : [coordinates];
}

function listGeoJsonPoints(geometry) {
  if (Array.isArray(geometry?.geometries)) return geometry.geometries.flatMap(listGeoJsonPoints);
  return flattenCoordinates(geometry?.coordinates);
}

function listWktPoints(text) {
  const points = text.replace(WKT, '').replace(/[()]/g, '').split(',');
  return points.map((point) => point.trim().split(/\s+/));
}

/** Parses `52.5, 13.4`, `(52.5, 13.4)` or `52,5; 13,4`, with the latitude first. */
function parsePair(text) {
  const parts = text.replace(/[()]/g, '').split(text.includes(';') ? ';' : ',');
  return parts.length === 2 ? { lat: parseDegrees(parts[0]), lng: parseDegrees(parts[1]) } : UNREADABLE;
}

/**
 * Returns the centre of `geometry`: a GeoJSON geometry object, or text holding GeoJSON, WKT or "latitude, longitude".
 * @returns {import('@pinfolk/common/geo').Position}
 */
export function parseGeometry(geometry) {
  if (typeof geometry !== 'string') return getCentre(listGeoJsonPoints(geometry));
  const text = geometry.trim();
  if (WKT.test(text)) return getCentre(listWktPoints(text));
  if (!text.startsWith('{')) return parsePair(text);
  try {
    return getCentre(listGeoJsonPoints(JSON.parse(text)));
  } catch {
    return UNREADABLE;
  }
}
