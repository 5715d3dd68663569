import { DOOR_HASH_LENGTH, parseReference } from '@pinfolk/common/doorList';
import { onlineManager } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { unreachable } from '../apiError';
import { findListTicket, scanOffline } from './offlineScan';
import { getScanLog, isWaiting } from './scanLog';
import { syncWaitingScans } from './sync';

// How long the server has before the saved list decides. An unlisted code may be a ticket that was just bought, which
// only the server can admit, so it waits longer.
const LISTED_CODE_TIMEOUT_MS = 1500;
const UNLISTED_CODE_TIMEOUT_MS = 6000;

const isServerUnavailable = (error) => error.status === 0 || error.status >= 500;

/** Rejects as unreachable after `timeoutMs`. Unlike the HTTP client's timeout, it also covers a token refresh. */
function withTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unreachable()), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Checks one event's tickets: with the server when it responds in time, and otherwise against the saved list.
 * @param {object} options
 * @param {Pick<ReturnType<typeof import('../session').createSession>, 'api' | 'checkConnection'>} options.session
 * @param {() => import('./listStore').DoorList | null | undefined} options.getList
 */
export function createScanner({ session, storage, eventId, getList }) {
  const scanLog = getScanLog(storage);
  // The server may have recorded a scan whose response was lost, so a retry of that code reuses its scan id.
  const unconfirmedScanIds = new Map();

  async function identifyCode(text) {
    const code = parseReference(text) ?? text.trim();
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${eventId}:${code}`);
    const hash = digest.slice(0, DOOR_HASH_LENGTH);
    const listTicket = findListTicket(getList(), hash);
    const codeHash = listTicket?.codeHash ?? hash;
    const loggedScans = (await scanLog.readScans()).filter((scan) => scan.codeHash === codeHash);
    return { code, codeHash, loggedScans, isListed: Boolean(listTicket) };
  }

  async function scanOnline({ code, hash, scanId }, timeoutMs) {
    unconfirmedScanIds.set(hash, scanId);
    const request = session.api.post(`/events/${eventId}/check-ins`, { code, scanId });
    const verdict = await withTimeout(request, timeoutMs);
    unconfirmedScanIds.delete(hash);
    if (verdict.checkedInAt) await scanLog.addScan({ eventId, scanId, codeHash: hash, scannedAt: verdict.checkedInAt });
    return verdict;
  }

  return {
    /**
     * @param {string} text A QR code's text, or a typed reference.
     * @returns {Promise<import('./offlineScan').Verdict>} Rejects when there is neither a server nor a saved list.
     */
    async scanCode(text) {
      const { code, codeHash, loggedScans, isListed } = await identifyCode(text);
      const scan = { code, hash: codeHash, scanId: unconfirmedScanIds.get(codeHash) ?? randomUUID() };

      // The server does not know of a waiting scan, and would admit its ticket a second time.
      const shouldAskServer = !getList() || (onlineManager.isOnline() && !loggedScans.some(isWaiting));
      if (shouldAskServer) {
        try {
          return await scanOnline(scan, isListed ? LISTED_CODE_TIMEOUT_MS : UNLISTED_CODE_TIMEOUT_MS);
        } catch (error) {
          if (!getList() || !isServerUnavailable(error)) throw error;
          session.checkConnection();
        }
      }

      const verdict = await scanOffline(getList(), scanLog, scan);
      if (verdict.result === 'valid') unconfirmedScanIds.delete(codeHash);
      return verdict;
    },

    /** Offline, only a scan that is still waiting can be undone. */
    async undoCheckIn(text) {
      const { code, loggedScans } = await identifyCode(text);
      if (onlineManager.isOnline() || !loggedScans.some(isWaiting)) {
        await syncWaitingScans(session.api, storage);
        await session.api.post(`/events/${eventId}/check-ins/undo`, { code });
      }
      await scanLog.removeScans(loggedScans);
    },
  };
}
