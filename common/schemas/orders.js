import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { countSeats } from '../orderLines.js';
import { MINUTE } from '../time.js';
import { id, optionalText, wholeNumber } from './fields.js';

export const HOLD_DURATION_MS = 10 * MINUTE;

const EMPTY_ORDER_MESSAGE = 'Choose at least one ticket';
const OVERSIZED_ORDER_MESSAGE = `Choose at most ${LIMITS.ticketsPerOrder} tickets`;

/** Returns one line per ticket type, with the quantities of duplicate lines summed. */
function mergeLines(lines) {
  const quantities = new Map();
  for (const { ticketTypeId, qty } of lines) quantities.set(ticketTypeId, (quantities.get(ticketTypeId) ?? 0) + qty);
  return [...quantities].map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));
}

export const holderNameSchema = z.object({ holderName: optionalText(LIMITS.displayName) });

export const orderSchema = holderNameSchema.extend({
  eventId: id,
  lines: z
    .array(z.object({ ticketTypeId: id, qty: wholeNumber(1, LIMITS.ticketsPerOrder) }), EMPTY_ORDER_MESSAGE)
    .min(1, EMPTY_ORDER_MESSAGE)
    .transform(mergeLines)
    .refine((lines) => countSeats(lines) <= LIMITS.ticketsPerOrder, OVERSIZED_ORDER_MESSAGE),
});
