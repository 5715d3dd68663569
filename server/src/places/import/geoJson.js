import { compose } from 'node:stream';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { assertColumns, findColumns, pickFields } from './columns.js';

const NOT_A_COLLECTION = 'The file is not a GeoJSON FeatureCollection with at least one feature.';

/** Yields the elements of the top-level `features` array, holding only one in memory at a time. */
async function* readFeatures(file) {
  const elements = compose(
    file.readChunks(),
    new Parser({ streamValues: false }),
    new Pick({ filter: 'features' }),
    new StreamArray(),
  );
  try {
    for await (const { value } of elements) yield value;
  } catch (cause) {
    throw new Error(`The file is not valid GeoJSON. ${cause.message}`, { cause });
  }
}

/**
 * Yields a record for each feature. Throws on invalid JSON, and when no feature has a name property.
 * @param {import('./textFile.js').TextFile} file
 * @param {import('./columns.js').ColumnFlags} flags
 * @returns {AsyncGenerator<import('./venue.js').VenueRecord>}
 */
export async function* readGeoJsonRecords(file, flags) {
  const allPropertyNames = new Set();
  const hasPositionFlag = Boolean(flags.geometry || flags.lat || flags.lng);
  let featureCount = 0;

  for await (const feature of readFeatures(file)) {
    featureCount += 1;
    const properties = feature?.properties ?? {};
    // Features from OpenStreetMap each have their own set of properties.
    const propertyNames = Object.keys(properties);
    propertyNames.forEach((name) => allPropertyNames.add(name));

    const fields = pickFields(Object.values(properties), findColumns(propertyNames, flags));
    const geometry = hasPositionFlag ? fields.geometry : feature?.geometry;
    yield { ...fields, geometry, location: `feature ${featureCount}` };
  }

  if (featureCount === 0) throw new Error(NOT_A_COLLECTION);
  assertColumns([...allPropertyNames], flags, ['name']);
}
