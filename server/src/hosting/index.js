import { cancelUpcomingEvents } from './cancellation.js';
import { eraseHostedEvents, listDeletionNotices } from './deletion.js';
import { exportHostedEvents } from './hostedEvents.js';
import { sendCancellationNotice, sendChangeNotice } from './notices.js';
import { reportableEvent } from './reportable.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const hosting = {
  routes,
  jobs: { sendChangeNotice, sendCancellationNotice },
  reportable: { event: reportableEvent },
  exportData: exportHostedEvents,
  deletionNotices: listDeletionNotices,
  onDelete: eraseHostedEvents,
  onSuspend: (ctx, organiserId, transaction) => cancelUpcomingEvents(ctx, { organiserId }, transaction),
};
