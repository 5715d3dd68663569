import { importVenuesCommand } from './import/command.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';
import { exportSavedPlaces } from './savedPlaces.js';

/** @type {import('../features.js').Feature} */
export const places = {
  defineModels,
  routes,
  commands: { 'import-venues': importVenuesCommand },
  exportData: exportSavedPlaces,
};
