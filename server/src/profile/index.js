import { exportProfile, switchOffLapsedTimers } from './profile.js';
import { reportablePerson } from './reportable.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const profile = {
  routes,
  sweeps: { switchOffLapsedTimers },
  reportable: { person: reportablePerson },
  exportData: exportProfile,
};
