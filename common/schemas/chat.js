import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { flag, fromQuery, id, optionalText, text, wholeNumber } from './fields.js';
import { pageQuery } from './paging.js';

/** The face that an id belongs to. */
const source = z.enum(['map', 'dating'], 'Choose map or dating').default('map');

export const sourceQuery = z.object({ source });

export const noteSchema = z.object({ note: optionalText(LIMITS.requestNote) });

export const requestSchema = noteSchema.extend({ toId: id, source });

export const requestsQuery = pageQuery.extend({
  direction: z.enum(['incoming', 'outgoing'], 'Choose incoming or outgoing').optional(),
});

export const blockSchema = z.object({ targetId: id, source });

/** A message's 1-based index in its conversation. 0 precedes the first message. */
export const sequenceNumber = wholeNumber(0, 2 ** 31 - 1);

export const messageBody = text(LIMITS.message, 'Write a message');

export const messageSchema = z.object({ conversationId: id, clientId: id, body: messageBody });

export const receiptSchema = z.object({ conversationId: id, seq: sequenceNumber });

export const messagesQuery = pageQuery.extend({ since: fromQuery(sequenceNumber).optional() });

const revealFlag = flag.default(false);

export const revealSchema = z.object({
  displayName: revealFlag,
  photo: revealFlag,
  bio: revealFlag,
  links: revealFlag,
});
