import { defineModels } from './models.js';
import { exportDatingProfile, listDeletionNotices } from './profile.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const dating = {
  defineModels,
  routes,
  exportData: exportDatingProfile,
  deletionNotices: listDeletionNotices,
};
