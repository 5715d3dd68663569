import { IS_OPEN_SQL, requireOpenConversation } from '../chat/access.js';
import { endConversation } from '../chat/conversations.js';
import { readDatingFaces } from '../dating/faces.js';
import { requireDatingProfile } from '../dating/profile.js';
import { conflict } from '../errors.js';
import { lockPair } from '../requests/pairs.js';
import { connectPair } from '../requests/settlement.js';

const UNSEEN_PAGE_SIZE = 20;

const SELECT_UNSEEN_MATCHES = `
  select conversations.id as "conversationId", participants.peer_id as "peerId"
  from unseen_matches
  join participants using (conversation_id, member_id)
  join conversations on conversations.id = unseen_matches.conversation_id
  where unseen_matches.member_id = $memberId and ${IS_OPEN_SQL}
  order by conversations.active_at
  limit ${UNSEEN_PAGE_SIZE}`;

const MARK_UNMATCHED = `
  insert into swipes (from_id, to_id, unmatched, at)
  select sender.id, target.id, true, $now from dating_profiles sender, dating_profiles target
  where sender.member_id = any($memberIds) and target.member_id = any($memberIds) and sender.id <> target.id
  on conflict (from_id, to_id) do update set unmatched = true`;

/** Opens the pair's dating conversation and returns its id. Both get an unseen match, and `match:new` on commit. */
export async function createMatch(ctx, memberIds, transaction) {
  const conversationId = await connectPair(ctx, { memberIds, source: 'dating' }, transaction);
  const unseenRows = memberIds.map((memberId) => ({ memberId, conversationId }));
  await ctx.models.UnseenMatch.bulkCreate(unseenRows, { transaction });

  const faces = await readDatingFaces(ctx, memberIds, transaction);
  const [firstId, secondId] = memberIds;
  ctx.db.afterCommit(transaction, () => {
    ctx.live.send(firstId, 'match:new', { conversationId, peer: faces.get(secondId) });
    ctx.live.send(secondId, 'match:new', { conversationId, peer: faces.get(firstId) });
  });
  return conversationId;
}

export async function listUnseenMatches(ctx, memberId) {
  const rows = await ctx.db.rows(SELECT_UNSEEN_MATCHES, { memberId });
  const peerIds = rows.map((row) => row.peerId);
  const faces = await readDatingFaces(ctx, peerIds);
  const matches = rows.map(({ conversationId, peerId }) => ({ conversationId, peer: faces.get(peerId) }));
  // A peer can delete their profile between the two queries.
  return { items: matches.filter((match) => match.peer) };
}

export async function markMatchSeen(ctx, memberId, conversationId) {
  await requireDatingProfile(ctx, memberId);
  await ctx.models.UnseenMatch.destroy({ where: { memberId, conversationId } });
}

/** Ends a dating conversation permanently: neither profile can be dealt to, like or request the other again. */
export const unmatchPair = (ctx, memberId, conversationId) =>
  ctx.db.transaction(async (transaction) => {
    await requireDatingProfile(ctx, memberId, transaction);
    const { source, peerId } = await requireOpenConversation(ctx, memberId, conversationId, transaction);
    if (source !== 'dating') throw conflict('not_a_match', 'Only a dating chat can be unmatched');

    const memberIds = [memberId, peerId];
    await lockPair(ctx, memberIds, transaction);
    await ctx.db.rows(MARK_UNMATCHED, { memberIds, now: ctx.clock.now() }, transaction);
    await endConversation(ctx, conversationId, transaction);
  });
