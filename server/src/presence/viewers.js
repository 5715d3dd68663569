import { MINUTE } from '@pinfolk/common/time';

// An open map refreshes every 30 s, so a viewer with no search in a whole generation has closed it.
const GENERATION_MS = MINUTE;

const indexesByDatabase = new WeakMap();

/**
 * Returns this process's index of recent search results: a Map of person id to viewer ids for the `current` generation,
 * and one for the `previous`. It is in memory, so a search writes nothing to the database and leaves no history.
 */
function getViewerIndex({ db }) {
  const generation = Math.floor(Date.now() / GENERATION_MS);
  const index = indexesByDatabase.get(db);
  if (index?.generation === generation) return index;

  const previous = index?.generation === generation - 1 ? index.current : new Map();
  const nextIndex = { generation, current: new Map(), previous };
  indexesByDatabase.set(db, nextIndex);
  return nextIndex;
}

/** Records that `personIds` were returned to `viewerId`. */
export function addViewer(ctx, viewerId, personIds) {
  const { current } = getViewerIndex(ctx);
  for (const personId of personIds) {
    const viewerIds = current.get(personId);
    if (viewerIds) viewerIds.add(viewerId);
    else current.set(personId, new Set([viewerId]));
  }
}

/** @returns {string[]} */
export function getViewerIds(ctx, personId) {
  const { current, previous } = getViewerIndex(ctx);
  return [...new Set([...(current.get(personId) ?? []), ...(previous.get(personId) ?? [])])];
}

/** Returns whether `viewerId` was a viewer of `personId`. */
export function removeViewer(ctx, personId, viewerId) {
  const { current, previous } = getViewerIndex(ctx);
  const wasCurrent = current.get(personId)?.delete(viewerId);
  const wasPrevious = previous.get(personId)?.delete(viewerId);
  return Boolean(wasCurrent || wasPrevious);
}
