import { exportGuestLists } from './membership.js';
import { defineModels } from './models.js';
import { deleteExpiredGuests } from './retention.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const guests = { defineModels, routes, sweeps: { deleteExpiredGuests }, exportData: exportGuestLists };
