import { defineModels } from './models.js';

/** @type {import('../features.js').Feature} */
export const dating = { defineModels };
