import { openEvidence } from './evidence.js';

// Moderators are members too, so no presenter here includes the id or contact of a report's owner or reporter.

/** Returns the short reference, such as `1A2B-3C4D`, that a member quotes in an appeal. */
const formatReference = (suspensionId) => `${suspensionId.slice(0, 4)}-${suspensionId.slice(4, 8)}`.toUpperCase();

export function presentReportSummary(ctx, { id, kind, reason, sealedEvidence, createdAt }) {
  return { id, kind, reason, title: openEvidence(ctx, sealedEvidence).title, createdAt };
}

export function presentReport(ctx, report) {
  const { lines, details } = openEvidence(ctx, report.sealedEvidence);
  return {
    ...presentReportSummary(ctx, report),
    details: details ?? undefined,
    lines,
    images: openEvidence(ctx, report.sealedImages),
    open: !report.suspensionId,
    accountDeleted: !report.ownerId,
  };
}

/** Presents a report in its reporter's export: their own input, without the evidence. */
export function presentOwnReport(ctx, { kind, reason, sealedEvidence, createdAt }) {
  return { kind, reason, details: openEvidence(ctx, sealedEvidence).details, createdAt };
}

export const presentOwnSuspension = ({ id, reason, createdAt }) => ({
  reference: formatReference(id),
  reason,
  createdAt,
});

export const presentSuspension = (ctx, suspension) => ({
  id: suspension.id,
  ...presentOwnSuspension(suspension),
  accountDeleted: !suspension.memberId,
  reports: suspension.reports.map((report) => presentReportSummary(ctx, report)),
});

export const presentAction = ({ id, action, kind, reason, suspensionId, moderator, createdAt }) => ({
  id,
  action,
  kind: kind ?? undefined,
  reason,
  reference: suspensionId ? formatReference(suspensionId) : undefined,
  moderatorHandle: moderator?.handle,
  createdAt,
});
