import { discardUnusedImages, exportImages } from './images.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const images = { defineModels, routes, sweeps: { discardUnusedImages }, exportData: exportImages };
