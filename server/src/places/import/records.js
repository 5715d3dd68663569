import { readCsvRecords } from './csv.js';
import { readGeoJsonRecords } from './geoJson.js';
import { openTextFile } from './textFile.js';

/**
 * Yields the records of the CSV or GeoJSON file at `path`. Throws when any part of the file is unreadable.
 * @param {import('./columns.js').ColumnFlags & { encoding?: string }} options
 * @returns {AsyncGenerator<import('./venue.js').VenueRecord>}
 */
export async function* readRecords(path, { encoding, ...columnFlags }) {
  const file = await openTextFile(path, encoding);
  const isJson = /\.(geo)?json$/i.test(path) || file.sample.trimStart().startsWith('{');
  yield* isJson ? readGeoJsonRecords(file, columnFlags) : readCsvRecords(file, columnFlags);
}
