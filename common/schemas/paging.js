import { z } from 'zod';
import { text } from './fields.js';

/** The query of a paged list. `cursor` is the `next` of the page before. */
export const pageQuery = z.object({ cursor: text(500).optional() });
