/** @type {import('../features.js').Feature} */
export const payments = {};
