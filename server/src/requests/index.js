import { deleteExpiredQuotaUses } from './dailyQuota.js';
import { exportRequests } from './memberData.js';
import { defineModels } from './models.js';
import { reportableRequest } from './reportable.js';
import { routes } from './routes.js';
import { cancelMemberRequests, sweepRequests } from './settlement.js';

/** @type {import('../features.js').Feature} */
export const requests = {
  defineModels,
  routes,
  sweeps: { sweepRequests, deleteExpiredQuotaUses },
  reportable: { request: reportableRequest },
  exportData: exportRequests,
  onDelete: cancelMemberRequests,
  onSuspend: cancelMemberRequests,
};
