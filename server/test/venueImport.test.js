import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { after, beforeEach, test } from 'node:test';
import { LIMITS } from '@pinfolk/common/limits';
import { createScratchDatabase } from '../../test/support/scratchDatabase.js';
import { runEntry } from '../../test/support/serverProcess.js';
import { writeTemporaryFile } from '../../test/support/temporaryFile.js';
import { openDatabase } from '../src/db/database.js';
import { migrate } from '../src/db/migrate.js';
import { importVenuesCommand } from '../src/places/import/command.js';

const HEADER = 'name,lat,lng\n';
const TWO_VENUES = `${HEADER}Corn Exchange,52.2,0.12\nAda's Hall,52.3,0.13\n`;

const database = await createScratchDatabase();
const db = openDatabase(database.url);
await migrate(db, database.url);

beforeEach(() => db.rows('delete from venues'));

after(async () => {
  await db.close();
  await database.drop();
});

/** Runs the command on the file at `path`, and returns what it printed. */
async function importFile(path) {
  const lines = [];
  await importVenuesCommand.run({ db }, { args: [path], options: {}, print: (line) => lines.push(line) });
  return lines.join('\n');
}

const importCsv = async (content) => importFile(await writeTemporaryFile('venues.csv', content));

const listVenueNames = async () => (await db.rows('select name from venues order by lat')).map(({ name }) => name);

test('the admin entry point passes its flags to the import', async () => {
  const path = await writeTemporaryFile('halls.csv', 'Hall,North,East\nCorn Exchange,52.2,0.12\n');
  const args = ['import-venues', path, '--name', 'Hall', '--lat', 'North', '--lng', 'East'];
  const command = runEntry('server/admin.js', { DATABASE_URL: database.url }, args);

  assert.equal(await command.exitCode, 0, command.output);
  assert.deepEqual(await listVenueNames(), ['Corn Exchange']);
});

test('a second run adds nothing, whatever the case and apostrophes of the names', async () => {
  assert.equal(await importCsv(TWO_VENUES), 'Imported 2 venues.');
  assert.equal(await importCsv(TWO_VENUES.replace("Ada's", 'ADA’S')), 'Imported 0 venues.\nAlready stored: 2.');
  assert.deepEqual(await listVenueNames(), ['Corn Exchange', "Ada's Hall"]);
});

test('venues that share only a name or only a position are all stored', async () => {
  assert.equal(await importCsv(`${HEADER}Odeon,52.2,0.12\nOdeon,53.4,-2.2\nFoyer,52.2,0.12\n`), 'Imported 3 venues.');
});

test('the summary gives each skip reason with its count and rows', async () => {
  const output = await importCsv(`${TWO_VENUES},52.4,0.1\n\nBarn,,\n,52.5,0.1\n`);
  assert.equal(output, 'Imported 2 venues.\nSkipped 3:\n  2 with no name (row 4, row 7)\n  1 with no position (row 6)');
});

test('progress is printed for a long file', async () => {
  assert.match(await importCsv(TWO_VENUES + 'Barn,,\n'.repeat(25_000)), /^Read 25,000 rows…\nImported 2/);
});

test('a file with no usable row fails with the skip reasons', async () => {
  await assert.rejects(importCsv('name,x,y\nCorn Exchange,544900,258300\n'), /no usable venues.*\n.*outside latitude/);
});

test('a parse error after the first batch rolls back the whole import', async () => {
  const content = `${HEADER}${'Corn Exchange,52.2,0.12\n'.repeat(5001)}"Barn,52.3,0.13\n`;
  await assert.rejects(importCsv(content), /Nothing was imported. Row 5003 has an unbalanced quotation mark/);
  assert.deepEqual(await listVenueNames(), []);
});

test('a file over the size limit is rejected with the limit', async () => {
  const path = await writeTemporaryFile('huge.csv', TWO_VENUES);
  await truncate(path, LIMITS.venueFileBytes + 1);
  await assert.rejects(importFile(path), /larger than the limit of 100 MB/);
});

test('a missing file is rejected with its path', async () => {
  await assert.rejects(importFile('missing.csv'), /no readable file at .*missing\.csv/);
});
