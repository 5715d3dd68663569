import { listDeletionNotices, releaseMemberTickets } from './deletion.js';
import { defineModels } from './models.js';
import { sendTicketConfirmation } from './notices.js';
import { routes } from './routes.js';
import { exportTickets } from './tickets.js';

/** @type {import('../features.js').Feature} */
export const tickets = {
  defineModels,
  routes,
  jobs: { sendTicketConfirmation },
  exportData: exportTickets,
  deletionNotices: listDeletionNotices,
  onDelete: releaseMemberTickets,
};
