import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ID_BYTES = 4;
const NONCE_END = ID_BYTES + 12;
const TAG_BYTES = 16;
const TAG_END = NONCE_END + TAG_BYTES;

/** Gives the keys that derive from one secret: one for each purpose, so that no key does two jobs. */
function keysOf(secret) {
  const derived = new Map();
  return (purpose) => {
    if (!derived.has(purpose)) derived.set(purpose, Buffer.from(hkdfSync('sha256', secret, 'pinfolk', purpose, 32)));
    return derived.get(purpose);
  };
}

const idOf = (keyFor) => keyFor('key-id').subarray(0, ID_BYTES);
const hmac = (key, data) => createHmac('sha256', key).update(data).digest();

/**
 * Seals and signs with the newest secret. Opens and verifies with any of them, so that secrets can rotate.
 * @param {Buffer[]} secrets Newest first.
 */
export function createKeyring(secrets) {
  const ring = secrets.map(keysOf);
  const [newest] = ring;

  return {
    /** AES-256-GCM. The result is the key id, nonce, tag and ciphertext, in that order. */
    seal(purpose, text) {
      const nonce = randomBytes(NONCE_END - ID_BYTES);
      const cipher = createCipheriv('aes-256-gcm', newest(purpose), nonce);
      const ciphertext = [cipher.update(text), cipher.final()];
      return Buffer.concat([idOf(newest), nonce, cipher.getAuthTag(), ...ciphertext]);
    },

    open(purpose, sealed) {
      const keyFor = ring.find((keys) => idOf(keys).equals(sealed.subarray(0, ID_BYTES)));
      if (!keyFor) throw Object.assign(new Error('Sealed with a key that SECRET_KEYS lacks'), { code: 'KEY_MISSING' });
      const nonce = sealed.subarray(ID_BYTES, NONCE_END);
      // `sealed` can be a member's input, and without `authTagLength` Node accepts a tag as short as 4 bytes.
      const decipher = createDecipheriv('aes-256-gcm', keyFor(purpose), nonce, { authTagLength: TAG_BYTES });
      decipher.setAuthTag(sealed.subarray(NONCE_END, TAG_END));
      return Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]).toString();
    },

    /** The keyed hash (HMAC-SHA-256) to store or to issue. */
    sign: (purpose, data) => hmac(newest(purpose), data),

    /** The keyed hash under each listed secret: what a stored or issued one may be. */
    signatures: (purpose, data) => ring.map((keyFor) => hmac(keyFor(purpose), data)),
  };
}
