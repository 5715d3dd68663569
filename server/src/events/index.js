import { defineModels } from './models.js';
import { routes } from './routes.js';
import { endPastEvents } from './status.js';

/** @type {import('../features.js').Feature} */
export const events = { defineModels, routes, sweeps: { endPastEvents } };
