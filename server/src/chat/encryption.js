const KEY_PURPOSE = 'chat';

/** Encrypts a message body or a request note for storage. Returns null when `text` is empty. */
export const encryptText = ({ keys }, text) => (text ? keys.seal(KEY_PURPOSE, text) : null);

export const decryptText = ({ keys }, ciphertext) => (ciphertext ? keys.open(KEY_PURPOSE, ciphertext) : undefined);
