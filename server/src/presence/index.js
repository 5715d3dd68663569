import { defineModels } from './models.js';
import { exportPresence, removeExpiredPresences, removePresence } from './presence.js';
import { routes, socketEvents } from './routes.js';
import { signals } from './signals.js';

/** @type {import('../features.js').Feature} */
export const presence = {
  defineModels,
  routes,
  socketEvents,
  signals,
  sweeps: { removeExpiredPresences },
  exportData: exportPresence,
  onDelete: removePresence,
  onSuspend: removePresence,
};
