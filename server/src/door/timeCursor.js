import { timeCursorSchema } from '../db/newestFirst.js';
import { readCursor } from '../db/paging.js';

const FIRST_POSITION = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** Returns the bound values `{ time, id }` after which a page starts, in SQL sorted by both in descending order. */
export function readTimeCursor(cursor) {
  const [time, id] = readCursor(cursor, timeCursorSchema) ?? FIRST_POSITION;
  return { time, id };
}
