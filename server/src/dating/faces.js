import { FITS, fitValues } from './fit.js';
import { faceColumns, presentDatingFace } from './presenter.js';

/** @returns {Promise<Map<string, import('./presenter.js').DatingFace>>} By member id, for those who have one. */
export async function readDatingFaces(ctx, memberIds, transaction) {
  const profiles = await ctx.db.rows(
    `select member_id as "memberId", ${faceColumns('profile')}
     from dating_profiles profile where member_id = any($memberIds)`,
    { memberIds },
    transaction,
  );
  return new Map(profiles.map((profile) => [profile.memberId, presentDatingFace(ctx, profile)]));
}

/** The id of the member behind a dating face, paused or not, or null. It must never reach another member. */
export async function ownerOfDatingFace({ models }, faceId, transaction) {
  const profile = await models.DatingProfile.findByPk(faceId, { attributes: ['memberId'], transaction });
  return profile?.memberId ?? null;
}

/**
 * Whether the two fit each other, are both on show, and never unmatched. Blocks are the caller's to check.
 * Likes and passes play no part, or a refusal would give them away.
 */
export async function mayAskOnDating(ctx, fromMemberId, toMemberId, transaction) {
  const where = { memberId: fromMemberId, paused: false };
  const asker = await ctx.models.DatingProfile.findOne({ where, transaction });
  if (!asker) return false;
  const cards = await ctx.db.rows(
    `select card.id from dating_profiles card
     where card.member_id = $toMemberId and ${FITS}
       and not exists (select from swipes where from_id = $id and to_id = card.id and parted)`,
    { ...fitValues(ctx, asker), toMemberId },
    transaction,
  );
  return cards.length > 0;
}
