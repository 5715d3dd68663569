import { findPersonForViewers } from './nearby.js';
import { getViewerIds, removeViewer } from './viewers.js';

const sendUpdate = ({ live }, viewerId, { gone = [], changed = [] }) =>
  live.send(viewerId, 'presence:update', { gone, changed });

function removeFromMap(ctx, personId, viewerId) {
  if (removeViewer(ctx, personId, viewerId)) sendUpdate(ctx, viewerId, { gone: [personId] });
}

/** Updates open maps between refreshes. Each process notifies the viewers whose searches it answered. */
export const signals = {
  presencesRemoved(ctx, personIds) {
    for (const personId of personIds) {
      for (const viewerId of getViewerIds(ctx, personId)) removeFromMap(ctx, personId, viewerId);
    }
  },

  mapFaceBlocked(ctx, [firstId, secondId]) {
    removeFromMap(ctx, firstId, secondId);
    removeFromMap(ctx, secondId, firstId);
  },

  async presenceChanged(ctx, personId) {
    const viewerIds = getViewerIds(ctx, personId);
    if (viewerIds.length === 0) return;
    for (const { viewerId, person } of await findPersonForViewers(ctx, personId, viewerIds)) {
      sendUpdate(ctx, viewerId, { changed: [person] });
    }
  },
};
