/** @type {import('../features.js').Feature} */
export const chat = {};
