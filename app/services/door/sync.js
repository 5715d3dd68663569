import { LIMITS } from '@pinfolk/common/limits';
import { serverNow } from '../serverTime';
import { removeDoorList, removeEndedLists, saveDoorList } from './listStore';
import { getScanLog, isWaiting } from './scanLog';

/** Returns whether `error` means that this account can no longer scan the event. */
export const isAccessLost = (error) => ['not_door_staff', 'not_found'].includes(error?.code);

async function readNextBatch(scanLog) {
  const waitingScans = (await scanLog.readScans()).filter(isWaiting);
  return waitingScans.filter((scan) => scan.eventId === waitingScans[0].eventId).slice(0, LIMITS.scansPerSync);
}

/**
 * Sends every waiting scan. On a failure it rejects and the rest stay queued, unless access to their event is lost:
 * those can never be sent, so they are removed and counted in `rejectedCount`.
 * @returns {Promise<{ syncedCount: number, conflictCount: number, rejectedCount: number }>}
 */
export async function syncWaitingScans(api, storage) {
  const scanLog = getScanLog(storage);
  const totals = { syncedCount: 0, conflictCount: 0, rejectedCount: 0 };

  for (let batch = await readNextBatch(scanLog); batch.length > 0; batch = await readNextBatch(scanLog)) {
    const scans = batch.map(({ code, scanId, scannedAt }) => ({ code, scanId, scannedAt }));
    try {
      const { items } = await api.post(`/events/${batch[0].eventId}/check-ins/sync`, { scans });
      await scanLog.markSynced(batch);
      totals.syncedCount += batch.length;
      totals.conflictCount += items.filter((item) => item.conflict).length;
    } catch (error) {
      if (!isAccessLost(error)) throw error;
      await scanLog.removeScans(batch);
      totals.rejectedCount += batch.length;
    }
  }
  return totals;
}

async function downloadDoorList(api, storage, eventId, signal) {
  try {
    const list = await api.get(`/events/${eventId}/door-list`, undefined, { signal });
    return { ...list, clockOffsetMs: serverNow() - Date.now() };
  } catch (error) {
    if (isAccessLost(error)) await removeDoorList(storage, eventId);
    throw error;
  }
}

/**
 * Downloads and saves an event's list, then removes the logged scans that it supersedes.
 * @param {object} options
 * @param {AbortSignal} [options.signal] Stops an outdated download from overwriting a newer list.
 * @param {(list: import('./listStore').DoorList) => void} options.onDownload Gets the list before it is saved, so that
 *   the scanner never pairs the old list with the shortened log, and still has a list when storage is full.
 */
export async function refreshDoorList(api, storage, eventId, { signal, onDownload }) {
  const scanLog = getScanLog(storage);
  // Read first: a scan that is synced during the download may be missing from the list.
  const syncedScans = (await scanLog.readScans()).filter((scan) => !isWaiting(scan));
  const list = await downloadDoorList(api, storage, eventId, signal);
  onDownload(list);

  const supersededEventIds = [eventId, ...(await removeEndedLists(storage, serverNow()))];
  await saveDoorList(storage, list);
  await scanLog.removeScans(syncedScans.filter((scan) => supersededEventIds.includes(scan.eventId)));
}
