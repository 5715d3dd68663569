import { notFound } from '../errors.js';
import { findPageBySeq } from './paging.js';
import { excludeModerator } from './moderators.js';
import { presentReport, presentReportSummary } from './presenter.js';

export const REPORT_NOT_FOUND = 'This report has already been dealt with';

/** Lists the open reports, oldest first. */
export async function listReports(ctx, moderatorId, { cursor }) {
  const where = { suspensionId: null, ownerId: excludeModerator(moderatorId) };
  const { rows, next } = await findPageBySeq(ctx.models.Report, { cursor, direction: 'ASC', where });
  return { items: rows.map((report) => presentReportSummary(ctx, report)), next };
}

export async function readReport(ctx, moderatorId, reportId) {
  const where = { id: reportId, ownerId: excludeModerator(moderatorId) };
  const report = await ctx.models.Report.unscoped().findOne({ where });
  if (!report) throw notFound(REPORT_NOT_FOUND);
  return presentReport(ctx, report);
}
