import { Op } from 'sequelize';
import { notBlockedSql } from '../blocks/blocks.js';
import { findConversationBetween } from '../chat/conversations.js';
import { findProfileOwnerId } from '../dating/faces.js';
import { findDatingProfile, requireDatingProfile } from '../dating/profile.js';
import { conflict, notFound } from '../errors.js';
import { lockPair } from '../requests/pairs.js';
import { createMatch } from './matches.js';

// Preferences are not rechecked: a like is valid even if they changed after the card was dealt.
const SELECT_SWIPEABLE_CARD = `
  select exists (select from swipes where from_id = card.id and to_id = $fromId and liked) as "hasLikedSender"
  from dating_profiles card join members on members.id = card.member_id
  where card.id = $toId and card.id <> $fromId and not card.paused and members.suspended_at is null
    and ${notBlockedSql('$memberId', 'card.member_id')}
    and not exists (select from swipes where from_id = $fromId and to_id = card.id and unmatched)`;

// A like replaces a pass, never the reverse. Returns a row only when it wrote one.
const UPSERT_SWIPE = `
  insert into swipes (from_id, to_id, liked, at) values ($fromId, $toId, $liked, $now)
  on conflict (from_id, to_id) do update set liked = true, at = excluded.at where excluded.liked and not swipes.liked
  returning to_id`;

const IS_OWN_PASS = 'from_id = $fromId and not liked and not unmatched';

const DELETE_LAST_PASS = `
  delete from swipes
  where ${IS_OWN_PASS} and to_id = $toId and at = (select max(at) from swipes where ${IS_OWN_PASS})
  returning to_id`;

/** The same 404 for a card that is unknown, paused, deleted, suspended, blocked or unmatched. */
const createCardNotFoundError = () => notFound('This profile is no longer available');

/**
 * Stores a like or a pass, idempotently.
 * @returns {Promise<{ matched: boolean, conversationId?: string }>}
 */
export const saveSwipe = (ctx, memberId, { toId, liked }) =>
  ctx.db.transaction(async (transaction) => {
    const memberIds = [memberId, await findProfileOwnerId(ctx, toId, transaction)];
    // With this lock, the later of two concurrent likes reads the earlier.
    await lockPair(ctx, memberIds, transaction);
    const { id: fromId, paused } = await requireDatingProfile(ctx, memberId, transaction);
    if (paused) throw conflict('dating_paused', 'Resume dating to like or pass');

    const [card] = await ctx.db.rows(SELECT_SWIPEABLE_CARD, { memberId, fromId, toId }, transaction);
    if (!card) throw createCardNotFoundError();
    const writtenRows = await ctx.db.rows(UPSERT_SWIPE, { fromId, toId, liked, now: ctx.clock.now() }, transaction);
    if (!liked || !card.hasLikedSender) return { matched: false };
    if (writtenRows.length > 0) {
      return { matched: true, conversationId: await createMatch(ctx, memberIds, transaction) };
    }

    // A resent like must not recreate a conversation that a moderator removed.
    const conversation = await findConversationBetween(ctx, { memberIds, source: 'dating' }, transaction);
    if (!conversation) throw createCardNotFoundError();
    return { matched: true, conversationId: conversation.id };
  });

/** Returns card `toId` to the deck. Throws 409 unless it is the member's most recent pass. */
export async function undoPass(ctx, memberId, toId) {
  const { id: fromId } = await requireDatingProfile(ctx, memberId);
  const deletedRows = await ctx.db.rows(DELETE_LAST_PASS, { fromId, toId });
  if (deletedRows.length === 0) throw conflict('cannot_undo', 'That pass can no longer be undone');
}

/** Exports only the member's own swipes: likes received and `unmatched` reveal other members' choices. */
export async function exportSwipes(ctx, memberId) {
  const profile = await findDatingProfile(ctx, memberId);
  if (!profile) return { swipes: [] };
  const swipes = await ctx.models.Swipe.findAll({
    where: { fromId: profile.id, liked: { [Op.not]: null } },
    attributes: ['toId', 'liked', 'at'],
    order: ['at'],
    raw: true,
  });
  return { swipes };
}
