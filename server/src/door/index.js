import { exportDoorData } from './memberData.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';
import { deleteExpiredInvitations } from './staff.js';

/** @type {import('../features.js').Feature} */
export const door = {
  defineModels,
  routes,
  sweeps: { deleteExpiredInvitations },
  exportData: exportDoorData,
};
