import { conflict } from '../errors.js';
import { readdressImage } from '../images/images.js';
import { lockMember } from '../members/members.js';
import { requireOpenConversation } from './access.js';
import { presentRevealedFace } from './presenter.js';

const MAP_CONVERSATION = { association: 'conversation', attributes: [], where: { source: 'map' } };

const findMapParticipant = ({ models }, { memberId, peerId }, transaction) =>
  models.Participant.findOne({ where: { memberId, peerId }, include: MAP_CONVERSATION, transaction });

function notifyUpdated({ db, live }, memberId, conversationId, transaction) {
  db.afterCommit(transaction, () => live.send(memberId, 'conversation:update', { conversationId }));
}

/** Invalidates the URL of a hidden photo, and notifies the peers who may still load it. */
async function rotatePhotoUrl(ctx, member, transaction) {
  if (!member.photoId || member.visibility.photo) return;
  await readdressImage(ctx, member.photoId, transaction);
  const where = { memberId: member.id, reveal: { photo: true } };
  for (const { peerId, conversationId } of await ctx.models.Participant.findAll({ where, transaction })) {
    notifyUpdated(ctx, peerId, conversationId, transaction);
  }
}

/** The caller must lock `member`, because a concurrent profile edit can hide or replace the photo. */
async function saveReveal(ctx, { member, peerId, reveal }, transaction) {
  const participant = await findMapParticipant(ctx, { memberId: member.id, peerId }, transaction);
  if (!participant) return;
  const isPhotoRevoked = participant.reveal.photo && !reveal.photo;
  await participant.update({ reveal }, { transaction });
  if (isPhotoRevoked) await rotatePhotoUrl(ctx, member, transaction);
}

/** Returns the flags of what `memberId` reveals to `peerId`, or undefined when they have no map chat. */
export async function findReveal(ctx, { memberId, peerId }) {
  return (await findMapParticipant(ctx, { memberId, peerId }))?.reveal;
}

/** Revokes everything that two members revealed to each other. */
export async function revokeReveals(ctx, memberIds, transaction) {
  // Locking in id order prevents deadlocks.
  for (const memberId of memberIds.toSorted()) {
    const member = await lockMember(ctx, memberId, transaction);
    await saveReveal(ctx, { member, peerId: memberIds.find((id) => id !== memberId), reveal: {} }, transaction);
  }
}

/** Returns the member's face as the peer now sees it, plus `reveal`. Throws 409 for a dating chat. */
export const setReveal = (ctx, memberId, conversationId, reveal) =>
  ctx.db.transaction(async (transaction) => {
    // Locked before the access check, so that a concurrent block either revokes this reveal or rejects it.
    const member = await lockMember(ctx, memberId, transaction);
    const { source, peerId } = await requireOpenConversation(ctx, memberId, conversationId, transaction);
    if (source !== 'map') throw conflict('dating_chat', 'A dating chat shows only your dating profile');

    await saveReveal(ctx, { member, peerId, reveal }, transaction);
    for (const id of [memberId, peerId]) notifyUpdated(ctx, id, conversationId, transaction);
    const profile = await ctx.models.Member.scope('withProfile').findByPk(memberId, { transaction });
    return { ...presentRevealedFace(ctx, profile, reveal), reveal };
  });
