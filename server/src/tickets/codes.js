import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { REFERENCE_ALPHABET, REFERENCE_LENGTH } from '@pinfolk/common/ticketReference';

const PURPOSE = 'ticket-code';
const CODE = /^([\w-]{22})\.([\w-]{22})$/;

// Half of the hash is plenty, and keeps the QR coarse enough to scan from a cracked screen.
const shorten = (signature) => signature.subarray(0, 16).toString('base64url');

/** A new ticket's code, which is 128 random bits and their signature, and its short reference for typing. */
export function mintTicketCode(keys) {
  const random = randomBytes(16).toString('base64url');
  const letters = Array.from(
    { length: REFERENCE_LENGTH },
    () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)],
  );
  return { code: `${random}.${shorten(keys.sign(PURPOSE, random))}`, reference: letters.join('') };
}

/** Whether this text is a code that was signed under any of the listed keys. */
export function isSignedCode(keys, code) {
  const [, random, signature] = CODE.exec(code) ?? [];
  if (!random) return false;
  return keys
    .signatures(PURPOSE, random)
    .some((expected) => timingSafeEqual(Buffer.from(shorten(expected)), Buffer.from(signature)));
}
