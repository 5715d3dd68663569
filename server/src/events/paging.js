import { cutPage, PAGE_SIZE, readCursor, timeCursorSchema } from '../db/paging.js';
import { findListRows, LIST_COLUMNS, readListSeats } from './listRows.js';

/**
 * Returns one page of event rows, ordered by start time, with their seat counts and the next cursor.
 * @param {object} search
 * @param {string[]} search.conditions SQL conditions over `events`, joined with `and`.
 * @param {object} search.bind The values that `conditions` name.
 * @param {string} [search.cursor]
 * @param {boolean} [search.descending]
 */
export async function findEventPage(ctx, { conditions, bind, cursor, descending }) {
  const [direction, comparison] = descending ? ['desc', '<'] : ['asc', '>'];
  const [lastStartAt, lastId] = readCursor(cursor, timeCursorSchema) ?? [];
  const cursorConditions = cursor ? [`(start_at, id) ${comparison} ($lastStartAt::timestamptz, $lastId::uuid)`] : [];
  const sql = `
    select ${LIST_COLUMNS} from events
    where ${[...conditions, ...cursorConditions].join(' and ')}
    order by start_at ${direction}, id ${direction}
    limit ${PAGE_SIZE + 1}`;
  const fetchedRows = await findListRows(ctx, sql, { ...bind, lastStartAt, lastId });
  const { rows, next } = cutPage(fetchedRows, (row) => [row.startAt, row.id]);
  return { rows, next, seats: await readListSeats(ctx, rows) };
}
