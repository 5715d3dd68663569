import { notBlockedSql } from '../blocks/blocks.js';
import { CARD_DISTANCE_SQL, getCompatibilityParams, IS_COMPATIBLE_SQL } from './compatibility.js';
import { FACE_COLUMNS_SQL, presentCard } from './presenter.js';
import { requireDatingProfile } from './profile.js';

const PAGE_SIZE = 20;

// Only the viewer's own swipes are read, so neither the cards nor their order can reveal who liked the viewer.
// `not in` hashes those swipes once, where `not exists` is planned as an index lookup for each candidate.
const SELECT_CANDIDATES = `
  select card.id, card.member_id, ${CARD_DISTANCE_SQL} as distance
  from dating_profiles card
  where ${IS_COMPATIBLE_SQL} and card.id not in (select to_id from swipes where from_id = $viewerId)
  order by distance`;

// Blocks and suspension are checked after the sort, so only until the page is full.
const SELECT_CARDS = `
  select ${FACE_COLUMNS_SQL}, profile.lat, profile.lng
  from (
    select id, distance from (${SELECT_CANDIDATES}) candidate
    where ${notBlockedSql('$memberId', 'candidate.member_id')}
      and (select suspended_at from members where id = candidate.member_id) is null
    order by distance
    limit ${PAGE_SIZE}
  ) page
  join dating_profiles profile using (id)
  order by page.distance, profile.id`;

/** Returns the nearest compatible cards that the member has not swiped, or none while their profile is paused. */
export async function readDeck(ctx, memberId) {
  const viewer = await requireDatingProfile(ctx, memberId);
  if (viewer.paused) return { items: [] };
  const cards = await ctx.db.rows(SELECT_CARDS, { ...getCompatibilityParams(ctx, viewer), memberId });
  return { items: cards.map((card) => presentCard(ctx, card, viewer)) };
}
