import { decodeListRow, SCAN_RESULTS } from '@pinfolk/common/doorList';
import { estimateServerTime } from './listStore';

/**
 * @typedef {object} Verdict
 * @property {'valid' | 'already_used' | 'wrong_event' | 'cancelled' | 'invalid' | 'not_listed'} result
 * @property {string | Date} [checkedInAt]
 * @property {string} [name]
 * @property {string} [typeName]
 * @property {boolean} [offline] Whether it came from the saved list.
 */

/** Returns the ticket in `list` whose code or reference has `hash`, or undefined. */
export function findListTicket(list, hash) {
  const row = list?.rows.find(([codeHash, referenceHash]) => codeHash === hash || referenceHash === hash);
  return row && decodeListRow(row);
}

/**
 * Judges a scan by `list` and by this phone's later admissions. A valid one is queued before the verdict is returned.
 * @returns {Promise<Verdict>}
 */
export async function scanOffline(list, scanLog, { code, hash, scanId }) {
  const ticket = findListTicket(list, hash);
  if (!ticket) return { result: 'not_listed', offline: true };

  const { codeHash, status, checkedInAt } = ticket;
  const details = { typeName: list.typeNames[ticket.typeIndex], offline: true };
  if (status !== 'valid') return { ...details, result: SCAN_RESULTS[status], checkedInAt };

  const admission = (await scanLog.readScans()).find((scan) => scan.codeHash === codeHash);
  if (admission) return { ...details, result: 'already_used', checkedInAt: admission.scannedAt };

  const scannedAt = estimateServerTime(list).toISOString();
  await scanLog.addScan({ eventId: list.eventId, scanId, code, codeHash, scannedAt });
  return { ...details, result: 'valid', checkedInAt: scannedAt };
}
