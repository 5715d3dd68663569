import { exportBlocks } from './blocking.js';
import { routes } from './routes.js';

/**
 * Creates and deletes blocks. Separate from `blocks/` because a block affects features that themselves check blocks.
 * @type {import('../features.js').Feature}
 */
export const blocking = { routes, exportData: exportBlocks };
