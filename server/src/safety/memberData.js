import { Op } from 'sequelize';
import { REMOVAL_LABELS } from './notices.js';
import { presentOwnReport, presentOwnSuspension } from './presenter.js';

const NOTIFIED_ACTIONS = {
  [Op.or]: [{ action: ['suspend', 'restore'] }, { action: 'remove', kind: Object.keys(REMOVAL_LABELS) }],
};

const findActions = ({ models }, where) =>
  models.ModerationAction.findAll({ where, attributes: ['action', 'reason', 'createdAt'], order: ['seq'], raw: true });

/** Omits reports about the member, and actions that sent them no notice: either could identify a reporter. */
export async function exportSafetyData(ctx, memberId) {
  const reports = await ctx.models.Report.findAll({ where: { reporterId: memberId }, order: ['seq'] });
  const suspension = await ctx.models.Suspension.findOne({ where: { memberId } });

  return {
    reportsMade: reports.map((report) => presentOwnReport(ctx, report)),
    suspension: suspension && presentOwnSuspension(suspension),
    moderationReceived: await findActions(ctx, { memberId, ...NOTIFIED_ACTIONS }),
    moderationPerformed: await findActions(ctx, { moderatorId: memberId }),
  };
}

/** Deletes the closed reports by or about the member. Open reports keep their evidence and lose their ids. */
export async function deleteReportData({ models }, memberId, transaction) {
  await models.Report.destroy({
    where: { suspensionId: { [Op.ne]: null }, [Op.or]: { ownerId: memberId, reporterId: memberId } },
    transaction,
  });
  await models.Report.update({ targetId: null }, { where: { ownerId: memberId }, transaction });
}
