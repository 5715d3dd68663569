import { defineModels } from './models.js';

/**
 * Whether two members are blocked, which most features must ask. Making and lifting a block is in `blocking/`.
 * @type {import('../features.js').Feature}
 */
export const blocks = { defineModels };
