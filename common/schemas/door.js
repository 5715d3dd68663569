import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, text } from './fields.js';

export const MIN_GUEST_QUERY_LENGTH = 2;

// Any text is a legitimate scan: an empty code or an unrelated QR gets the result `invalid`, never a 400.
const scannedText = z.string('Enter the code as text').trim();

const TIME_MESSAGE = 'Enter a time with its offset, such as 2027-03-20T19:00:00Z';

const scanTime = z.iso
  .datetime({ offset: true, error: TIME_MESSAGE })
  .transform((value) => new Date(value))
  .refine((date) => date.getTime() > 0, TIME_MESSAGE);

export const scanSchema = z.object({ code: scannedText, scanId: id });

export const syncSchema = z.object({
  scans: z
    .array(scanSchema.extend({ scannedAt: scanTime }), 'Send a list of scans')
    .max(LIMITS.scansPerSync, `Send at most ${LIMITS.scansPerSync} scans at a time`),
});

export const undoSchema = z.object({ code: scannedText });

export const manualEntrySchema = z.object({ code: text(100, 'Enter the reference under the QR code') });

export const guestSearchQuery = z.object({
  q: text(100, 'Enter a name, handle or reference').min(
    MIN_GUEST_QUERY_LENGTH,
    `Enter at least ${MIN_GUEST_QUERY_LENGTH} characters`,
  ),
});
