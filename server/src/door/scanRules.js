import { SCAN_RESULTS } from '@pinfolk/common/doorList';

/** @typedef {{ result: string, admitted: boolean, conflict: boolean }} ScanOutcome */

/**
 * Returns the outcome of a scan of one of the event's tickets. The result `valid` checks it in at `scannedAt`.
 * @param {{ status: string, checkedInAt: Date | null }} ticket
 * @param {{ scannedAt: Date, offline: boolean }} scan An offline scan has already admitted its guest.
 * @returns {ScanOutcome}
 */
export function evaluateScan({ status, checkedInAt }, { scannedAt, offline }) {
  if (!offline) return { result: SCAN_RESULTS[status], admitted: status === 'valid', conflict: false };
  const isEarliest = status === 'checked_in' && scannedAt < checkedInAt;
  return { result: isEarliest ? 'valid' : SCAN_RESULTS[status], admitted: true, conflict: status !== 'valid' };
}

/**
 * Returns whether `scan` only repeats `storedScan`, which has the same id. It does not when the server refused the
 * scan, the reply was lost, and the phone then admitted the guest from its saved list.
 */
export function isReplay(scan, storedScan) {
  const wasRefusedOnline = !storedScan.offline && storedScan.result !== 'valid';
  return !(scan.offline && wasRefusedOnline);
}
