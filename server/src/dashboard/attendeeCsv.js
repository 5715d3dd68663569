import { pipeline } from 'node:stream/promises';
import { toDecimal } from '@pinfolk/common/money';
import { formatReference } from '@pinfolk/common/ticketReference';
import Papa from 'papaparse';
import { findOwnEvent } from '../events/events.js';
import { readAttendeePage } from './attendees.js';

const ROWS_PER_CHUNK = 1000;

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern misses a formula that spans several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NUMBER_OR_DATE_PATTERN = /^\d[\d\s.,:/%e-]*$/i;

const STATUS_LABELS = { valid: 'Not checked in', checked_in: 'Checked in', cancelled: 'Cancelled' };
const REFUND_LABELS = { pending: 'Refund on its way', refused: 'Refund owed', refunded: 'Refunded' };

// Spreadsheets can also split on a semicolon or a tab, which would start a new cell at the formula in `a;=1+1`.
const hasOtherDelimiter = (value) => /[;\t]/.test(value);

const formatRows = (rows) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes: hasOtherDelimiter })}\r\n`;

/** Prefixes an apostrophe to text that a spreadsheet would convert, such as `007` to 7 or `1-2` to a date. */
const markAsText = (text) => (NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text);

/** Returns the export's columns, each as its heading and a function from an attendee row to its cell. */
function defineColumns({ tz, currency }) {
  // The Swedish locale writes `2027-03-20 19:00`, which spreadsheets in every locale read as a time.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: tz, dateStyle: 'short', timeStyle: 'short' });
  const getPriceMinor = ({ lines, ticketTypeId }) =>
    lines?.find((line) => line.ticketTypeId === ticketTypeId).priceMinor ?? 0;

  return {
    Name: (row) => markAsText(row.name),
    'Ticket type': (row) => markAsText(row.typeName),
    Reference: (row) => formatReference(row.reference),
    Status: (row) => REFUND_LABELS[row.refundState] ?? STATUS_LABELS[row.status],
    [`Price (${currency})`]: (row) => toDecimal(getPriceMinor(row), currency),
    [`Booked (${tz})`]: (row) => timeFormat.format(row.bookedAt),
    [`Checked in (${tz})`]: (row) => row.checkedInAt && timeFormat.format(row.checkedInAt),
    Order: (row) => row.orderId,
  };
}

/** Yields the CSV one page at a time, holding no database connection between pages. */
async function* generateCsv(ctx, event) {
  const columns = defineColumns(event);
  const cellGetters = Object.values(columns);
  yield BYTE_ORDER_MARK + formatRows([Object.keys(columns)]);

  let cursor;
  do {
    const { rows, next } = await readAttendeePage(ctx, event.id, { cursor, pageSize: ROWS_PER_CHUNK });
    if (rows.length > 0) yield formatRows(rows.map((row) => cellGetters.map((getCell) => getCell(row))));
    cursor = next;
  } while (cursor);
}

/** Streams every ticket of the event to `response`. Throws 403 unless `organiserId` organises it. */
export async function sendAttendeeCsv(ctx, organiserId, eventId, response) {
  const event = await findOwnEvent(ctx, organiserId, eventId);
  response.attachment('attendees.csv');
  try {
    await pipeline(generateCsv(ctx, event), response);
  } catch (error) {
    // A client that abandons the download is not a server failure.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
