import { defineModels } from './models.js';
import { reportableCard } from './reportable.js';
import { routes } from './routes.js';
import { exportSwipes } from './swipes.js';

/** @type {import('../features.js').Feature} */
export const matches = { defineModels, routes, reportable: { dating: reportableCard }, exportData: exportSwipes };
