import { deleteExpiredIntroductions, exportIntroductions } from './introductions.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const introductions = {
  defineModels,
  routes,
  sweeps: { deleteExpiredIntroductions },
  exportData: exportIntroductions,
};
