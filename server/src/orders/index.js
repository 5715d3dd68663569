import { commands } from './commands.js';
import { anonymiseOrders, listDeletionNotices, releaseMemberHolds } from './deletion.js';
import { defineModels } from './models.js';
import { sendRefundNotice } from './notices.js';
import { exportOrders } from './orders.js';
import { routes } from './routes.js';
import { reconcileDueOrders } from './sweep.js';

/** @type {import('../features.js').Feature} */
export const orders = {
  defineModels,
  routes,
  jobs: { sendRefundNotice },
  sweeps: { reconcileDueOrders },
  commands,
  exportData: exportOrders,
  deletionNotices: listDeletionNotices,
  onDelete: anonymiseOrders,
  onSuspend: releaseMemberHolds,
};
