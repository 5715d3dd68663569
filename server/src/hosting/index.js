import { exportHostedEvents } from './hostedEvents.js';
import { sendCancellationNotice, sendChangeNotice } from './notices.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const hosting = {
  routes,
  jobs: { sendChangeNotice, sendCancellationNotice },
  exportData: exportHostedEvents,
};
