import { countCharacters } from '@pinfolk/common/schemas/fields';
import { PLACE_LIMITS } from '@pinfolk/common/schemas/places';
import { parseDegrees, parseGeometry } from './coordinates.js';

/**
 * The unvalidated values of one CSV row or GeoJSON feature.
 * @typedef {object} VenueRecord
 * @property {string} location Where it is in the file, such as "row 12".
 * @property {unknown} [name]
 * @property {unknown} [address]
 * @property {unknown} [houseNumber]
 * @property {unknown} [town]
 * @property {unknown} [lat]
 * @property {unknown} [lng]
 * @property {unknown} [geometry] Takes precedence over `lat` and `lng`.
 * @property {boolean} [hasExtraCells] The row is wider than the header, so its values may be in the wrong columns.
 */

/** Returns `value` as one line of text that PostgreSQL can store, or '' unless it is a string or a number. */
function cleanText(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value)
    .toWellFormed()
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function formatAddress(record) {
  const street = cleanText(record.address);
  const houseNumber = cleanText(record.houseNumber);
  const town = cleanText(record.town);

  const needsHouseNumber = street && houseNumber && !street.split(/[ ,]/).includes(houseNumber);
  const firstLine = needsHouseNumber ? `${houseNumber} ${street}` : street;
  const includesTown = street.includes(',') && street.toLowerCase().includes(town.toLowerCase());
  const address = includesTown ? firstLine : [firstLine, town].filter(Boolean).join(', ');
  return address || null;
}

// Six decimals (11 cm) make a venue compare equal after a spreadsheet has shortened its coordinates.
const roundDegrees = (degrees) => Math.round(degrees * 1e6) / 1e6;

/**
 * Returns the `venue` that `record` describes, or else a `skipReason` that completes "3 rows with …".
 * @param {VenueRecord} record
 */
export function parseVenue(record) {
  if (record.hasExtraCells) return { skipReason: 'more cells than the header' };

  const name = cleanText(record.name);
  if (!name) return { skipReason: 'no name' };
  if (countCharacters(name) > PLACE_LIMITS.name) return { skipReason: `a name over ${PLACE_LIMITS.name} characters` };

  const address = formatAddress(record);
  if (address && countCharacters(address) > PLACE_LIMITS.address) {
    return { skipReason: `an address over ${PLACE_LIMITS.address} characters` };
  }

  if (!record.geometry && !(cleanText(record.lat) && cleanText(record.lng))) return { skipReason: 'no position' };
  const { lat, lng } = record.geometry
    ? parseGeometry(record.geometry)
    : { lat: parseDegrees(record.lat), lng: parseDegrees(record.lng) };
  if (Number.isNaN(lat) || Number.isNaN(lng)) return { skipReason: 'an unreadable position' };
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    return { skipReason: 'a position outside latitude ±90 and longitude ±180 degrees' };
  }
  if (lat === 0 && lng === 0) return { skipReason: 'the placeholder position 0, 0' };

  return { venue: { name, address, lat: roundDegrees(lat), lng: roundDegrees(lng) } };
}
