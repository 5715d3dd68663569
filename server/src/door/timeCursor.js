import { id } from '@pinfolk/common/schemas/fields';
import { z } from 'zod';
import { readCursor } from '../db/paging.js';

const positionSchema = z.object({ time: z.iso.datetime().refine((time) => Date.parse(time) > 0), id });

const FIRST_POSITION = { time: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

/** Returns the `{ time, id }` after which a page starts, in a list sorted by both in descending order. */
export const readTimeCursor = (cursor) => readCursor(cursor, positionSchema) ?? FIRST_POSITION;
