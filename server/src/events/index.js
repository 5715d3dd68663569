import { defineModels } from './models.js';
import { endPastEvents } from './status.js';

/** @type {import('../features.js').Feature} */
export const events = { defineModels, sweeps: { endPastEvents } };
