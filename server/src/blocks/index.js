import { defineModels } from './models.js';

/**
 * The block check, which most features depend on. Creating and deleting blocks is in `blocking/`.
 * @type {import('../features.js').Feature}
 */
export const blocks = { defineModels };
