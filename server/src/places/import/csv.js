import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { assertColumns, findColumns, pickFields } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 50;

const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

/**
 * Returns the row and delimiter that give the most known columns. Papa's own detection is not used, because a title
 * above the header misleads it. Ties go to the widest row, and then to the first.
 */
function findHeader(sample, flags) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data: rows } = Papa.parse(sample, { delimiter, newline: '\n', preview: MAX_HEADER_ROW });
    return rows.map((cells, index) => ({ delimiter, cells, rowNumber: index + 1, columns: findColumns(cells, flags) }));
  });
  const countColumns = ({ columns }) => Object.keys(columns).length;
  const countCells = ({ cells }) => cells.filter(Boolean).length;
  return candidates.sort((a, b) => countColumns(b) - countColumns(a) || countCells(b) - countCells(a))[0];
}

/** Returns a stream of Papa's results, one for each chunk. Papa's own duplex stream would drop the parse errors. */
function parseChunks(file, delimiter) {
  const input = Readable.from(file.readChunks());
  const output = new Readable({ objectMode: true, highWaterMark: 1, read: () => input.resume() });
  output.on('close', () => input.destroy());
  Papa.parse(input, {
    delimiter,
    newline: '\n',
    chunk(result) {
      if (!output.push(result)) input.pause();
    },
    complete: () => output.push(null),
    error: (error) => output.destroy(error),
  });
  return output;
}

/**
 * Yields a record for each non-blank row below the header. Throws on missing columns and on unbalanced quotes.
 * @param {import('./textFile.js').TextFile} file
 * @param {import('./columns.js').ColumnFlags} flags
 * @returns {AsyncGenerator<import('./venue.js').VenueRecord>}
 */
export async function* readCsvRecords(file, flags) {
  const header = findHeader(file.sample, flags);
  assertColumns(header.cells, flags, flags.geometry ? ['name'] : ['name', 'lat', 'lng']);

  let rowNumber = 0;
  for await (const { data: rows, errors } of parseChunks(file, header.delimiter)) {
    for (const [index, cells] of rows.entries()) {
      rowNumber += 1;
      // An unbalanced quote merges the following rows into one cell, so skipping this row would lose them too.
      if (errors[0]?.row === index) throw new Error(`Row ${rowNumber} has an unbalanced quotation mark (").`);
      if (rowNumber <= header.rowNumber || isBlank(cells)) continue;
      yield {
        ...pickFields(cells, header.columns),
        location: `row ${rowNumber}`,
        hasExtraCells: !isBlank(cells.slice(header.cells.length)),
      };
    }
  }
}
