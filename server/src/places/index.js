import { defineModels } from './models.js';
import { routes } from './routes.js';
import { exportSavedPlaces } from './savedPlaces.js';

/** @type {import('../features.js').Feature} */
export const places = { defineModels, routes, exportData: exportSavedPlaces };
