import { deleteOwnPromotion, exportPromotionData, listDeletionNotices } from './memberData.js';
import { defineModels } from './models.js';
import { deleteExpiredPromotions } from './promotions.js';
import { reportablePromotion } from './reportable.js';
import { routes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const promotions = {
  defineModels,
  routes,
  sweeps: { deleteExpiredPromotions },
  reportable: { promotion: reportablePromotion },
  exportData: exportPromotionData,
  deletionNotices: listDeletionNotices,
  onSuspend: deleteOwnPromotion,
};
