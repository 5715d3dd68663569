import { audienceOf, leaveAudience } from './audiences.js';
import { findSightings } from './nearby.js';
import { presentPerson } from './presenter.js';

const tell = ({ live }, viewerId, { gone = [], changed = [] }) =>
  live.send(viewerId, 'presence:update', { gone, changed });

function takeOffMap(ctx, personId, viewerId) {
  if (leaveAudience(ctx, personId, viewerId)) tell(ctx, viewerId, { gone: [personId] });
}

/** Keeps open maps true between refreshes. Every process hears these, and tells those whom it showed the person to. */
export const signals = {
  pinsRemoved(ctx, personIds) {
    for (const personId of personIds) {
      for (const viewerId of audienceOf(ctx, personId)) takeOffMap(ctx, personId, viewerId);
    }
  },

  peopleParted(ctx, [aId, bId]) {
    takeOffMap(ctx, aId, bId);
    takeOffMap(ctx, bId, aId);
  },

  async pinChanged(ctx, personId) {
    const audience = audienceOf(ctx, personId);
    if (audience.size === 0) return;
    for (const { viewerId, from, ...pin } of await findSightings(ctx, personId, [...audience])) {
      tell(ctx, viewerId, { changed: [presentPerson(pin, from, ctx.clock.now())] });
    }
  },
};
