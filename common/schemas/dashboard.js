import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { text } from './fields.js';
import { pageQuery } from './paging.js';

export const attendeesQuery = pageQuery.extend({
  q: text(100).optional(),
  status: z.enum(['valid', 'checked_in', 'cancelled'], 'Choose valid, checked_in or cancelled').optional(),
});

export const announcementSchema = z.object({ text: text(LIMITS.announcement, 'Write your announcement') });
