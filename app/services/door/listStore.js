import { DAY } from '@pinfolk/common/time';
import { readShards, removeShards, writeShards } from './shards';

/**
 * The response of `GET /events/:id/door-list`, with the phone's clock error at the time.
 * @typedef {object} DoorList
 * @property {string} eventId
 * @property {string} title
 * @property {string} endAt
 * @property {string} generatedAt
 * @property {string[]} typeNames
 * @property {import('@pinfolk/common/doorList').DoorListRow[]} rows
 * @property {number} clockOffsetMs Server time minus phone time. `serverNow` loses it when the app restarts offline.
 */

// Holds every saved list without its rows, by event id.
const INDEX_NAME = 'doorLists';

const getRowsName = (eventId) => `doorList:${eventId}`;

const readIndex = async (storage) => JSON.parse(await storage.getItem(INDEX_NAME)) ?? {};

const writeIndex = (storage, index) => storage.setItem(INDEX_NAME, JSON.stringify(index));

/** Returns the server's current time, as estimated from `list`. */
export const estimateServerTime = (list) => new Date(Date.now() + list.clockOffsetMs);

/** @returns {Promise<DoorList | null>} */
export async function loadDoorList(storage, eventId) {
  const header = (await readIndex(storage))[eventId];
  return header ? { ...header, rows: await readShards(storage, getRowsName(eventId)) } : null;
}

/** The index is written last, so an interrupted save never looks newer or more complete than it is. */
export async function saveDoorList(storage, { rows, ...header }) {
  await writeShards(storage, getRowsName(header.eventId), rows, { getHash: ([codeHash]) => codeHash });
  await writeIndex(storage, { ...(await readIndex(storage)), [header.eventId]: header });
}

export async function removeDoorList(storage, eventId) {
  await writeIndex(storage, { ...(await readIndex(storage)), [eventId]: undefined });
  await removeShards(storage, getRowsName(eventId));
}

/** Removes the lists of events that ended more than a day before `now`, and returns their event ids. */
export async function removeEndedLists(storage, now) {
  const headers = Object.values(await readIndex(storage));
  const eventIds = headers.filter(({ endAt }) => now - Date.parse(endAt) > DAY).map(({ eventId }) => eventId);
  for (const eventId of eventIds) await removeDoorList(storage, eventId);
  return eventIds;
}
