import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { invalid, notFound } from '../errors.js';
import { copyImages, sealEvidence } from './evidence.js';

/** @returns {import('../features.js').Reportable} */
export const getReportable = ({ features }, kind) =>
  features.find((feature) => feature.reportable?.[kind]).reportable[kind];

/** Stores a report with a sealed copy of what the reporter could see. An identical report is stored once. */
export async function createReport(ctx, reporterId, input) {
  const { kind, targetId } = input;
  const evidence = await getReportable(ctx, kind).capture(ctx, reporterId, targetId);
  if (!evidence) throw notFound('This is no longer there to report');
  const { ownerId, title, lines, imageIds } = evidence;
  if (ownerId === reporterId) throw invalid({ targetId: 'You cannot report what is your own' });

  // The `reason` column is not sealed, so a free-text reason moves into the sealed details.
  const isListedReason = Object.hasOwn(REPORT_REASONS, input.reason);
  const details = isListedReason ? input.details : [input.reason, input.details].filter(Boolean).join('\n');

  const report = {
    kind,
    reason: isListedReason ? input.reason : 'other',
    targetId,
    ownerId,
    reporterId,
    fingerprint: ctx.keys.sign('report', JSON.stringify([reporterId, input, evidence])),
    sealedEvidence: sealEvidence(ctx, { title, lines: lines.filter((line) => line.text), details }),
    sealedImages: sealEvidence(ctx, await copyImages(ctx, imageIds)),
    createdAt: ctx.clock.now(),
  };
  await ctx.models.Report.bulkCreate([report], { ignoreDuplicates: true, returning: false });
}
