import { importVenues } from './importVenues.js';
import { readRecords } from './records.js';

const USAGE =
  'import-venues FILE [--name COLUMN] [--address COLUMN] [--lat COLUMN] [--lng COLUMN] [--geometry COLUMN] [--encoding NAME]';

const formatNumber = (count) => count.toLocaleString('en-GB');

/** Returns one line for each reason, such as `  5 with no name (feature 1, feature 3, …)`. */
const formatSkipReasons = (skipReasons) =>
  [...skipReasons].map(([reason, { count, locations }]) => {
    const examples = count > locations.length ? [...locations, '…'] : locations;
    return `  ${formatNumber(count)} with ${reason} (${examples.join(', ')})`;
  });

function formatSummary({ importedCount, duplicateCount, skippedCount, skipReasons }) {
  const lines = [`Imported ${formatNumber(importedCount)} ${importedCount === 1 ? 'venue' : 'venues'}.`];
  if (duplicateCount > 0) lines.push(`Already stored: ${formatNumber(duplicateCount)}.`);
  if (skippedCount > 0) lines.push(`Skipped ${formatNumber(skippedCount)}:`, ...formatSkipReasons(skipReasons));
  return lines.join('\n');
}

/** @type {import('../../features.js').Command} */
export const importVenuesCommand = {
  usage: USAGE,
  summary: 'Adds the venues in a CSV or GeoJSON file to place search.',
  options: {
    name: { type: 'string' },
    address: { type: 'string' },
    lat: { type: 'string' },
    lng: { type: 'string' },
    geometry: { type: 'string' },
    encoding: { type: 'string' },
  },

  async run(ctx, { args, options, print }) {
    if (args.length !== 1) throw new Error(`Usage: npm run admin -- ${USAGE}`);
    const onProgress = (rowCount) => print(`Read ${formatNumber(rowCount)} rows…`);

    const result = await importVenues(ctx, readRecords(args[0], options), onProgress).catch((cause) => {
      throw new Error(`Nothing was imported. ${cause.message}`, { cause });
    });
    if (result.importedCount + result.duplicateCount === 0) {
      const lines = ['Nothing was imported. The file has no usable venues.', ...formatSkipReasons(result.skipReasons)];
      throw new Error(lines.join('\n'));
    }
    print(formatSummary(result));
  },
};
