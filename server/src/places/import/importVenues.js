import { Readable } from 'node:stream';
import { updateVocabulary } from '../vocabulary.js';
import { parseVenue } from './venue.js';

const BATCH_SIZE = 5000;
const PROGRESS_INTERVAL_ROWS = 25_000;
const MAX_EXAMPLES_PER_REASON = 5;

const INSERT_VENUES = `
  with inserted as (
    insert into venues (name, address, lat, lng)
    select * from json_to_recordset($venues) as venue (name text, address text, lat float8, lng float8)
    on conflict do nothing
    returning 1
  )
  select count(*)::int as "insertedCount" from inserted`;

// Until a GIN index's pending list is merged, every search scans that list in full.
const PREPARE_FOR_SEARCH = `
  select gin_clean_pending_list('venues_search_index'), gin_clean_pending_list('place_words_trigram_index');
  analyze venues, place_words`;

/**
 * @typedef {object} ImportResult
 * @property {number} importedCount
 * @property {number} duplicateCount Records whose name and position were already stored.
 * @property {number} skippedCount
 * @property {Map<string, { count: number, locations: string[] }>} skipReasons With the first few locations of each.
 */

function recordSkip(result, reason, location) {
  const entry = result.skipReasons.get(reason) ?? { count: 0, locations: [] };
  entry.count += 1;
  if (entry.locations.length < MAX_EXAMPLES_PER_REASON) entry.locations.push(location);
  result.skipReasons.set(reason, entry);
  result.skippedCount += 1;
}

/** Yields the valid `records` as arrays of venues, and counts the invalid ones in `result`. */
async function* batchVenues(records, result, onProgress) {
  let batch = [];
  let rowCount = 0;
  for await (const record of records) {
    const { venue, skipReason } = parseVenue(record);
    if (venue) batch.push(venue);
    else recordSkip(result, skipReason, record.location);

    rowCount += 1;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) onProgress?.(rowCount);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/**
 * Stores the valid `records` in one transaction, so that nothing is stored if reading them throws.
 * @param {AsyncIterable<import('./venue.js').VenueRecord> | import('./venue.js').VenueRecord[]} records
 * @param {(rowCount: number) => void} [onProgress]
 * @returns {Promise<ImportResult>}
 */
export async function importVenues({ db }, records, onProgress) {
  const result = { importedCount: 0, duplicateCount: 0, skippedCount: 0, skipReasons: new Map() };

  // `db.transaction` may run its callback twice, and `records` can be read only once.
  await db.sequelize.transaction(async (transaction) => {
    await db.lock('venue import', transaction);
    // The stream reads ahead, so the next batch is parsed while PostgreSQL inserts this one.
    const batches = Readable.from(batchVenues(records, result, onProgress));
    for await (const venues of batches) {
      const [{ insertedCount }] = await db.rows(INSERT_VENUES, { venues: JSON.stringify(venues) }, transaction);
      result.importedCount += insertedCount;
      result.duplicateCount += venues.length - insertedCount;
    }
    if (result.importedCount === 0) return;
    await updateVocabulary(db, transaction);
    await db.sequelize.query(PREPARE_FOR_SEARCH, { transaction });
  });
  return result;
}
