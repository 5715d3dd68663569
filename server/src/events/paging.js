import { id } from '@pinfolk/common/schemas/fields';
import { z } from 'zod';
import { cutPage, PAGE_SIZE, readCursor } from '../db/paging.js';
import { findListRows, LIST_COLUMNS, readListSeats } from './listRows.js';

const cursorSchema = z.object({ lastStartAt: z.iso.datetime().startsWith('20'), lastId: id });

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
  const lastRow = readCursor(cursor, cursorSchema);
  const cursorConditions = lastRow ? [`(start_at, id) ${comparison} ($lastStartAt::timestamptz, $lastId::uuid)`] : [];
  const sql = `
    select ${LIST_COLUMNS} from events
    where ${[...conditions, ...cursorConditions].join(' and ')}
    order by start_at ${direction}, id ${direction}
    limit ${PAGE_SIZE + 1}`;
  const fetchedRows = await findListRows(ctx, sql, { ...bind, ...lastRow });
  const { rows, next } = cutPage(fetchedRows, (row) => ({ lastStartAt: row.startAt, lastId: row.id }));
  return { rows, next, seats: await readListSeats(ctx, rows) };
}
