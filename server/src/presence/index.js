import { defineModels } from './models.js';
import { signals } from './openMaps.js';
import { exportPresence, removeLapsedPins, removePresence } from './presence.js';
import { routes, socketEvents } from './routes.js';

/** @type {import('../features.js').Feature} */
export const presence = {
  defineModels,
  routes,
  socketEvents,
  signals,
  sweeps: { removeLapsedPins },
  exportData: exportPresence,
  onDelete: removePresence,
  onSuspend: removePresence,
};
