import { notBlockedSql } from '../blocks/blocks.js';
import { CARD_DISTANCE_SQL, getCompatibilityParams, IS_COMPATIBLE_SQL } from './compatibility.js';
import { FACE_COLUMNS_SQL, presentCard } from './presenter.js';
import { requireDatingProfile } from './profile.js';

const PAGE_SIZE = 20;

// Only the viewer's own swipes are read, so neither the cards nor their order can reveal who liked the viewer.
const SELECT_CARDS = `
  select ${FACE_COLUMNS_SQL}, profile.lat, profile.lng
  from (
    select card.id, ${CARD_DISTANCE_SQL} as distance
    from dating_profiles card
    where ${IS_COMPATIBLE_SQL}
      and not exists (select from swipes where from_id = $viewerId and to_id = card.id)
      and ${notBlockedSql('$memberId', 'card.member_id')}
    order by distance
    limit ${PAGE_SIZE}
  ) nearest
  join dating_profiles profile using (id)
  order by nearest.distance, profile.id`;

/** Returns the nearest compatible cards that the member has not swiped, or none while their profile is paused. */
export async function readDeck(ctx, memberId) {
  const viewer = await requireDatingProfile(ctx, memberId);
  if (viewer.paused) return { items: [] };
  const cards = await ctx.db.rows(SELECT_CARDS, { ...getCompatibilityParams(ctx, viewer), memberId });
  return { items: cards.map((card) => presentCard(ctx, card, viewer)) };
}
