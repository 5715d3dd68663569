/** @type {import('../features.js').Feature} */
export const blocks = {};
