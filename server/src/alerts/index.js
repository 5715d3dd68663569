import { exportAlertSettings } from './alertSettings.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';
import { queueUnreadEmails, sendUnreadEmail } from './unreadEmail.js';

/** @type {import('../features.js').Feature} */
export const alerts = {
  defineModels,
  routes,
  jobs: { sendUnreadEmail },
  sweeps: { queueUnreadEmails },
  exportData: exportAlertSettings,
};
