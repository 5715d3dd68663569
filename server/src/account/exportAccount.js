/** Merges every feature's `exportData`. They run in sequence, so that an export does not exhaust the connection pool. */
export async function exportAccount(ctx, memberId) {
  const sections = { exportedAt: ctx.clock.now() };
  for (const feature of ctx.features) Object.assign(sections, await feature.exportData?.(ctx, memberId));
  return sections;
}
