import { z } from 'zod';

/** `code` is any text that a camera decoded. The operation classifies it, so that each kind gets its own message. */
export const scannedCodeSchema = z.object({ code: z.string('Scan a code').trim() });
