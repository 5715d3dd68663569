import { disconnectKeys } from './keys.js';
import { exportPayments } from './memberData.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const payments = { defineModels, routes, exportData: exportPayments, onDelete: disconnectKeys };
