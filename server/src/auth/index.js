import { discardExpiredCodes } from './codes.js';
import { defineModels } from './models.js';
import { routes } from './routes.js';
import { disconnectMember, endIdleSessions, exportSessions } from './sessions.js';

/** @type {import('../features.js').Feature} */
export const auth = {
  defineModels,
  routes,
  sweeps: { discardExpiredCodes, endIdleSessions },
  exportData: exportSessions,
  onDelete: disconnectMember,
  onSuspend: disconnectMember,
};
