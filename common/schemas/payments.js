import { z } from 'zod';
import { text } from './fields.js';

const MAX_KEY_LENGTH = 200;

// PayPal's dashboard wraps long keys, so a pasted key can contain whitespace.
const createKeySchema = (emptyMessage) =>
  text(MAX_KEY_LENGTH, emptyMessage)
    .transform((key) => key.replace(/\s/g, ''))
    .refine((key) => /^[\w-]*$/.test(key), 'Copy the whole key from PayPal, with nothing else');

export const payPalKeysSchema = z.object({
  clientId: createKeySchema('Enter the client ID'),
  clientSecret: createKeySchema('Enter the secret key'),
});
