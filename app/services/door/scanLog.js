import { getShardKey, readShards, writeShards } from './shards';

/**
 * An admission that the saved list does not show yet.
 * @typedef {object} LoggedScan
 * @property {string} eventId
 * @property {string} scanId
 * @property {string} codeHash
 * @property {string} scannedAt
 * @property {string} [code] The scanned text. It is kept only while the scan waits to be synced.
 */

const STORAGE_NAME = 'scanLog';

export const isWaiting = (scan) => scan.code !== undefined;

const getHash = (scan) => scan.codeHash;

/** The scans of one account, in memory and in `storage`. A change rewrites only the shards that it affects. */
function createScanLog(storage) {
  const listeners = new Set();
  /** @type {LoggedScan[]} */
  let scans = [];

  function setScans(nextScans) {
    scans = nextScans;
    listeners.forEach((listener) => listener());
  }

  const loaded = readShards(storage, STORAGE_NAME).then(setScans);

  function saveScans(nextScans, changedScans) {
    setScans(nextScans);
    const shardKeys = changedScans.map(getHash).map(getShardKey);
    return writeShards(storage, STORAGE_NAME, nextScans, { getHash, shardKeys });
  }

  return {
    /** Returns 0 until the stored scans have been read. */
    countWaiting: () => scans.filter(isWaiting).length,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async readScans() {
      await loaded;
      return scans;
    },

    async addScan(scan) {
      await loaded;
      await saveScans([...scans, scan], [scan]);
    },

    async markSynced(syncedScans) {
      const scanIds = new Set(syncedScans.map((scan) => scan.scanId));
      const nextScans = scans.map((scan) => (scanIds.has(scan.scanId) ? { ...scan, code: undefined } : scan));
      await saveScans(nextScans, syncedScans);
    },

    async removeScans(removedScans) {
      const scanIds = new Set(removedScans.map((scan) => scan.scanId));
      const nextScans = scans.filter((scan) => !scanIds.has(scan.scanId));
      await saveScans(nextScans, removedScans);
    },
  };
}

const logsByStorage = new WeakMap();

/** Returns the one scan log of an account's `storage`. */
export function getScanLog(storage) {
  if (!logsByStorage.has(storage)) logsByStorage.set(storage, createScanLog(storage));
  return logsByStorage.get(storage);
}
