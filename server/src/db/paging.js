import { invalid } from '../errors.js';

export const PAGE_SIZE = 50;

/**
 * Cuts one page from rows that were fetched with a limit of `size + 1`.
 * @param {(row: object) => unknown} positionOf The values that the list is sorted by, for the next page to start after.
 * @returns {{ rows: object[], next?: string }}
 */
export function cutPage(fetched, positionOf, size = PAGE_SIZE) {
  if (fetched.length <= size) return { rows: fetched };
  const rows = fetched.slice(0, size);
  return { rows, next: Buffer.from(JSON.stringify(positionOf(rows.at(-1)))).toString('base64url') };
}

/** The position inside a cursor, checked against a zod schema. The first page has none. */
export function readCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid({ cursor: 'This is not a page of this list' });
  }
}
