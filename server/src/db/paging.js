import { id } from '@pinfolk/common/schemas/fields';
import { Op } from 'sequelize';
import { z } from 'zod';
import { invalid } from '../errors.js';

export const PAGE_SIZE = 50;

/** The `[time, id]` in the cursor of a list sorted by time. PostgreSQL rejects year 0, hence the minimum. */
export const timeCursorSchema = z.tuple([z.iso.datetime().pipe(z.coerce.date().min(new Date(0))), id]);

const BEFORE_NEWEST_ROW = ['infinity', '00000000-0000-0000-0000-000000000000'];

/**
 * Returns one page of `fetchedRows`, which were fetched with a limit of `pageSize + 1`.
 * @param {(row: object) => unknown} getSortKey Returns the values that the list is sorted by, which `next` encodes.
 * @returns {{ rows: object[], next?: string }}
 */
export function cutPage(fetchedRows, getSortKey, pageSize = PAGE_SIZE) {
  if (fetchedRows.length <= pageSize) return { rows: fetchedRows };
  const rows = fetchedRows.slice(0, pageSize);
  return { rows, next: Buffer.from(JSON.stringify(getSortKey(rows.at(-1)))).toString('base64url') };
}

/** Returns the sort key in `cursor`, or undefined for the first page. Throws 400 unless it matches `schema`. */
export function readCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid({ cursor: 'This is not a page of this list' });
  }
}

/** Returns the bound values of the condition `(time, id) < ($time, $id)`, for SQL that is sorted newest first. */
export function bindTimeCursor(cursor) {
  const [time, lastId] = readCursor(cursor, timeCursorSchema) ?? BEFORE_NEWEST_ROW;
  return { time, id: lastId };
}

/**
 * Returns one page of the rows of `Model`, in descending order of `createdAt`.
 * @param {{ where: object, cursor?: string }} options
 */
export async function findNewestFirstPage(Model, { where, cursor }) {
  const [createdAt, lastId] = readCursor(cursor, timeCursorSchema) ?? [];
  const afterCursor = { [Op.or]: [{ createdAt: { [Op.lt]: createdAt } }, { createdAt, id: { [Op.lt]: lastId } }] };
  const rows = await Model.findAll({
    where: createdAt ? { [Op.and]: [where, afterCursor] } : where,
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: PAGE_SIZE + 1,
  });
  return cutPage(rows, (row) => [row.createdAt, row.id]);
}
