import { conflict, notFound } from '../errors.js';
import { addJob } from '../jobs/addJobs.js';
import { lockMember } from '../members/members.js';
import { lockMemberEvents } from '../seats/memberEvents.js';
import { recordAction } from './auditLog.js';
import { excludeModerator } from './moderators.js';
import { REPORT_NOT_FOUND } from './queue.js';
import { getReportable } from './reports.js';
import { suspendMember } from './suspensions.js';

/** Locks the owner's events, the owner and then the open report. Account deletion locks them in the same order. */
async function lockReport(ctx, moderatorId, reportId, transaction) {
  const { Report } = ctx.models;
  const where = { id: reportId, suspensionId: null, ownerId: excludeModerator(moderatorId) };
  const unlockedReport = await Report.findOne({ where, attributes: ['ownerId'], transaction });
  const ownerId = unlockedReport?.ownerId ?? null;
  await lockMemberEvents(ctx, ownerId, transaction);
  const owner = await lockMember(ctx, ownerId, transaction);
  const report = await Report.findOne({ where, lock: true, transaction });
  if (!report) throw notFound(REPORT_NOT_FOUND);
  return { report, owner };
}

async function removeContent(ctx, { kind, reason, targetId, ownerId }, transaction) {
  await getReportable(ctx, kind).remove(ctx, { targetId, ownerId }, transaction);
  await addJob(ctx, 'sendRemovalNotice', { memberId: ownerId, kind, reason }, transaction);
}

/**
 * Applies `actions` to an open report, records each, and closes the report.
 * @param {('dismiss' | 'remove' | 'suspend')[]} actions
 */
export function decideReport(ctx, moderatorId, reportId, actions) {
  return ctx.db.transaction(async (transaction) => {
    const { report, owner } = await lockReport(ctx, moderatorId, reportId, transaction);
    const { kind, reason, ownerId, reporterId } = report;
    if (!owner && !actions.includes('dismiss')) throw conflict('account_deleted', 'They have deleted their account');

    if (actions.includes('remove')) await removeContent(ctx, report, transaction);
    const suspensionId = actions.includes('suspend') ? await suspendMember(ctx, owner, reason, transaction) : null;

    for (const action of actions) {
      await recordAction(ctx, { action, kind, reason, suspensionId, moderatorId, memberId: ownerId }, transaction);
    }

    // Evidence is retained for an appeal, unless the reporter, whose text it contains, has deleted their account.
    if (suspensionId && reporterId) await report.update({ suspensionId }, { transaction });
    else await report.destroy({ transaction });
  });
}
