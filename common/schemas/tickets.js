import { z } from 'zod';
import { id } from './fields.js';
import { pageQuery } from './paging.js';

export const rsvpSchema = z.object({ ticketTypeId: id.nullish() });

export const ticketsQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past'], 'Choose upcoming or past').optional(),
  eventId: id.optional(),
});
