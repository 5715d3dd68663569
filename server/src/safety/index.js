/** @type {import('../features.js').Feature} */
export const safety = {};
