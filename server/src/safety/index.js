import { deleteReportData, exportSafetyData } from './memberData.js';
import { defineModels } from './models.js';
import { commands } from './moderators.js';
import { sendRemovalNotice, sendRestorationNotice, sendSuspensionNotice } from './notices.js';
import { routes } from './routes.js';
import { reattachSuspension } from './suspensions.js';

/** @type {import('../features.js').Feature} */
export const safety = {
  defineModels,
  routes,
  commands,
  jobs: { sendRemovalNotice, sendSuspensionNotice, sendRestorationNotice },
  exportData: exportSafetyData,
  onSignUp: reattachSuspension,
  onDelete: deleteReportData,
};
