/** Returns the text of a fresh Connect by QR code of `owner`. */
export const createCode = async (owner) => (await owner.post('/introductions/code')).code;

/** Returns the map face that `scanner` receives for `code`. */
export const scanCode = (scanner, code) => scanner.post('/introductions', { code });
