import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { REFERENCE_ALPHABET, REFERENCE_LENGTH } from '@pinfolk/common/ticketReference';

const KEY_PURPOSE = 'ticket-code';
const CODE_PATTERN = /^([\w-]{22})\.([\w-]{22})$/;

// 128 bits of the HMAC are sufficient, and a shorter code gives a QR with larger modules.
const truncateSignature = (signature) => signature.subarray(0, 16).toString('base64url');

/** Returns a new `code` (128 random bits and their signature) and a short `reference` for manual entry. */
export function mintTicketCode(keys) {
  const nonce = randomBytes(16).toString('base64url');
  const letters = Array.from(
    { length: REFERENCE_LENGTH },
    () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)],
  );
  return { code: `${nonce}.${truncateSignature(keys.sign(KEY_PURPOSE, nonce))}`, reference: letters.join('') };
}

/** Returns whether `code` has a valid signature under any key in `keys`. */
export function isSignedCode(keys, code) {
  const [, nonce, signature] = CODE_PATTERN.exec(code) ?? [];
  if (!nonce) return false;
  return keys
    .signatures(KEY_PURPOSE, nonce)
    .some((expected) => timingSafeEqual(Buffer.from(truncateSignature(expected)), Buffer.from(signature)));
}
