import { getCompatibilityParams, IS_COMPATIBLE_SQL } from './compatibility.js';
import { FACE_COLUMNS_SQL, presentDatingFace } from './presenter.js';

const SELECT_FACES = `
  select member_id as "memberId", ${FACE_COLUMNS_SQL} from dating_profiles profile where member_id = any($memberIds)`;

const SELECT_REQUESTABLE_CARD = `
  select card.id from dating_profiles card
  where card.member_id = $toMemberId and ${IS_COMPATIBLE_SQL}
    and not exists (select from swipes where from_id = $viewerId and to_id = card.id and unmatched)`;

/** @returns {Promise<Map<string, import('./presenter.js').DatingFace>>} By member id, for members with a profile. */
export async function readDatingFaces(ctx, memberIds, transaction) {
  const profiles = await ctx.db.rows(SELECT_FACES, { memberIds }, transaction);
  return new Map(profiles.map((profile) => [profile.memberId, presentDatingFace(ctx, profile)]));
}

/** Returns the id of the member who owns `profileId`, or null. It must never be sent to another member. */
export async function findProfileOwnerId({ models }, profileId, transaction) {
  const profile = await models.DatingProfile.findByPk(profileId, { attributes: ['memberId'], transaction });
  return profile?.memberId ?? null;
}

/**
 * Returns whether both profiles are unpaused, compatible and not unmatched. The caller checks blocks and suspension.
 * Likes and passes are ignored, because a rejection would reveal them.
 */
export async function canRequestDatingChat(ctx, fromMemberId, toMemberId, transaction) {
  const where = { memberId: fromMemberId, paused: false };
  const sender = await ctx.models.DatingProfile.findOne({ where, transaction });
  if (!sender) return false;
  const params = { ...getCompatibilityParams(ctx, sender), toMemberId };
  const cards = await ctx.db.rows(SELECT_REQUESTABLE_CARD, params, transaction);
  return cards.length > 0;
}
