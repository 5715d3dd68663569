import mapLimit from 'async/mapLimit.js';

// Well below the size of the connection pool, so that an export does not delay other requests.
const MAX_CONCURRENT_EXPORTERS = 4;

/** Returns the merged results of every feature's `exportData`, in feature order. */
export async function exportAccount(ctx, memberId) {
  const exporters = ctx.features.flatMap((feature) => feature.exportData ?? []);
  const sections = await mapLimit(exporters, MAX_CONCURRENT_EXPORTERS, async (exportData) => exportData(ctx, memberId));
  return Object.assign({ exportedAt: ctx.clock.now() }, ...sections);
}
