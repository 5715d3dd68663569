import { deliverAnnouncement, exportAnnouncements } from './announcements.js';
import { pushStats } from './liveStats.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const dashboard = {
  defineModels,
  routes,
  signals: { eventChanged: pushStats },
  jobs: { deliverAnnouncement },
  exportData: exportAnnouncements,
};
