import { defineModels } from './models.js';

/** @type {import('../features.js').Feature} */
export const introductions = { defineModels };
