import { normaliseReference, REFERENCE_ALPHABET, REFERENCE_LENGTH } from './ticketReference.js';

/**
 * One ticket of the scanner's offline list. It is a tuple so that 100,000 of them fit a phone's storage.
 * @typedef {[codeHash: string, referenceHash: string, typeIndex: number, statusIndex: number, checkedInSeconds?: number]} DoorListRow
 */

/**
 * @typedef {object} DoorListTicket
 * @property {string} codeHash
 * @property {string} referenceHash
 * @property {number} typeIndex An index into the list's `typeNames`.
 * @property {'valid' | 'checked_in' | 'cancelled'} status
 * @property {Date} [checkedInAt]
 */

/** What a row's `statusIndex` indexes. */
export const LIST_STATUSES = ['valid', 'checked_in', 'cancelled'];

const REFERENCE_PATTERN = new RegExp(`^[${REFERENCE_ALPHABET}]{${REFERENCE_LENGTH}}$`);

/** A list hash is this many leading hex digits of the SHA-256 of `${eventId}:${value}`. */
export const DOOR_HASH_LENGTH = 14;

/** The result of a new scan of one of the event's tickets, by the ticket's status. */
export const SCAN_RESULTS = { valid: 'valid', checked_in: 'already_used', cancelled: 'cancelled' };

/** Returns `text` as a stored ticket reference, or undefined when it cannot be one. */
export function parseReference(text) {
  const reference = normaliseReference(text);
  return REFERENCE_PATTERN.test(reference) ? reference : undefined;
}

/** @type {(row: DoorListRow) => DoorListTicket} */
export const decodeListRow = ([codeHash, referenceHash, typeIndex, statusIndex, checkedInSeconds]) => ({
  codeHash,
  referenceHash,
  typeIndex,
  status: LIST_STATUSES[statusIndex],
  checkedInAt: checkedInSeconds && new Date(checkedInSeconds * 1000),
});
