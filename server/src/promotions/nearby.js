import { chordLength, snapToCell } from '@pinfolk/common/geo';
import { LIMITS } from '@pinfolk/common/limits';
import { presentNearbyPromotion } from './presenter.js';

// The radius applies after the limit, so that the planner keeps the nearest-neighbour index scan. One row past the
// limit shows whether there are more.
const FIND_NEAREST = `
  select nearest.*, (select address from images where id = nearest.image_id) as "imageAddress"
  from (
    select id, name, category, text, image_id, link, lat, lng, owner_id = $viewerId as mine,
      spot <-> unit_vector($lat, $lng) as chord
    from promotions
    where expires_at > $now
      and owner_id not in (select owner_id from hidden_businesses where member_id = $viewerId)
    order by chord
    limit ${LIMITS.pinsPerLayer + 1}
  ) nearest
  where chord <= $maxChord
  order by chord, id`;

/** Returns the active promotions within `radiusKm`, nearest first, except those that `viewerId` has hidden. */
export async function listNearbyPromotions(ctx, viewerId, { lat, lng, radiusKm }) {
  const origin = snapToCell({ lat, lng });
  const bind = { viewerId, ...origin, maxChord: chordLength(radiusKm), now: ctx.clock.now() };
  const rows = await ctx.db.rows(FIND_NEAREST, bind);
  const items = rows.slice(0, LIMITS.pinsPerLayer).map((row) => presentNearbyPromotion(ctx, row, origin));
  return { items, more: rows.length > items.length };
}
