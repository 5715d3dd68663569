/** @type {import('../features.js').Feature} */
export const alerts = {};
