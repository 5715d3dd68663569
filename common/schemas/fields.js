import { z } from 'zod';
import { RADII_KM } from '../geo.js';
import { LIMITS } from '../limits.js';
import { httpsAddress } from '../webAddress.js';

export const countCharacters = (value) => [...value].length;

// PostgreSQL refuses NUL, and half of a surrogate pair cannot be stored as UTF-8.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/**
 * Trimmed text of at most `max` code points.
 * @param {number} max
 * @param {string} [whenEmpty] The message for empty text. Without it, empty text is allowed.
 */
export const text = (max, whenEmpty) =>
  z
    .string(whenEmpty ?? 'Enter this as text')
    .trim()
    .min(whenEmpty ? 1 : 0, whenEmpty)
    .refine((value) => countCharacters(value) <= max, `Use at most ${max.toLocaleString('en-GB')} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that cannot be saved');

/** Text that may be left out (undefined) or cleared (null). Empty text clears it. */
export const optionalText = (max) =>
  text(max)
    .transform((value) => value || null)
    .nullish();

export const id = z.uuid('This is not a valid id').toLowerCase();

export const flag = z.boolean('Choose on or off');

export function wholeNumber(min, max) {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en-GB')}`;
  return z.int(message).min(min, message).max(max, message);
}

// PostgreSQL raises an underflow error when it multiplies a coordinate as small as 1e-320.
const flushToZero = (degrees) => (Math.abs(degrees) < 1e-12 ? 0 : degrees);

function createDegreesSchema(name, limit) {
  const message = `Enter a ${name} from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message).overwrite(flushToZero);
}

export const latitude = createDegreesSchema('latitude', 90);
export const longitude = createDegreesSchema('longitude', 180);
export const radiusKm = z.literal(RADII_KM, `Choose a radius of ${RADII_KM.join(', ')} km`);

/** Reads a number from a query string. Unlike `z.coerce`, it does not take an empty value for 0. */
export const fromQuery = (number) =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), number);

/** Fails a zod transform, optionally on one field of its object. */
export function refuse(check, message, field) {
  check.addIssue({ code: 'custom', message, path: field ? [field] : [] });
  return z.NEVER;
}

/** A typed or pasted web address, as https. */
export const webAddress = text(LIMITS.url, 'Enter a web address').transform(
  (value, check) => httpsAddress(value) ?? refuse(check, 'Enter a web address, such as https://example.com'),
);
