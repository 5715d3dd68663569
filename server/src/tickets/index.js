import { giveUpTickets, warnOfLostTickets } from './deletion.js';
import { defineModels } from './models.js';
import { confirmTickets } from './notices.js';
import { routes } from './routes.js';
import { exportTickets } from './tickets.js';

/** @type {import('../features.js').Feature} */
export const tickets = {
  defineModels,
  routes,
  jobs: { confirmTickets },
  exportData: exportTickets,
  deletionNotices: warnOfLostTickets,
  onDelete: giveUpTickets,
};
