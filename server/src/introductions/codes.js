import { after, MINUTE } from '@pinfolk/common/time';

const CODE_TTL_MS = 2 * MINUTE;
const KEY_PURPOSE = 'introduction';

// A code is a deep link, so that the system camera can open the app with it.
const LINK_PREFIX = 'pinfolk://connect/';

/** Returns an encrypted, unstored code, so that a photo of an expired one does not identify `memberId`. */
export function issueCode({ keys, clock }, memberId) {
  const expiresAt = after(clock.now(), CODE_TTL_MS);
  const ciphertext = keys.seal(KEY_PURPOSE, `${memberId} ${expiresAt.getTime()}`);
  return { code: LINK_PREFIX + ciphertext.toString('base64url'), expiresAt };
}

/**
 * Decrypts `code`, with or without its link prefix.
 * @returns {{ personId: string, expiresAt: Date } | null} Null for any text that `issueCode` did not return.
 */
export function parseCode({ keys }, code) {
  try {
    const ciphertext = Buffer.from(code.replace(LINK_PREFIX, ''), 'base64url');
    const [personId, expiresAtMs] = keys.open(KEY_PURPOSE, ciphertext).split(' ');
    return { personId, expiresAt: new Date(Number(expiresAtMs)) };
  } catch {
    return null;
  }
}
