import { getFaceName } from '@pinfolk/common/faces';
import { deleteConversation } from './conversations.js';
import { decryptText } from './encryption.js';
import { findPeerFace } from './peers.js';
import { findMessagesBefore } from './thread.js';

/** Returns the name of a reported face for a moderator. `face` is undefined for a deleted dating profile. */
export const getReportedName = (face) => (face ? getFaceName(face) : 'a deleted dating profile');

/** Returns the fields that the reported member revealed in this chat, which a report of their card cannot capture. */
async function captureRevealedFields({ models }, { memberId, reveal }, face) {
  const { photoId } = await models.Member.findByPk(memberId, { attributes: ['photoId'] });
  const links = (reveal.links && face.links) || [];
  return {
    lines: [
      { label: 'Shared bio', text: reveal.bio && face.bio },
      ...links.map(({ url }) => ({ label: 'Shared link', text: url })),
    ],
    imageIds: reveal.photo && photoId ? [photoId] : [],
  };
}

/** @type {import('../features.js').Reportable} */
export const reportableChat = {
  // Does not require an open conversation: a chat can be reported after a block or an unmatch.
  async capture(ctx, reporterId, conversationId) {
    const where = { conversationId, peerId: reporterId };
    const reported = await ctx.models.Participant.findOne({ where, include: 'conversation' });
    if (!reported) return null;

    const { memberId, conversation, reveal, note } = reported;
    const face = await findPeerFace(ctx, { peerId: memberId, source: conversation.source, peerReveal: reveal });
    const revealed = await captureRevealedFields(ctx, reported, face);
    const { rows: messages } = await findMessagesBefore(ctx, conversationId);
    const lines = [
      ...revealed.lines,
      { label: 'Request note', text: decryptText(ctx, note) },
      ...messages.map(({ senderId, body }) => ({
        label: senderId === reporterId ? 'Reporter' : 'Reported',
        text: decryptText(ctx, body),
      })),
    ];
    return {
      ownerId: memberId,
      title: `Chat with ${getReportedName(face)}`,
      lines,
      imageIds: revealed.imageIds,
    };
  },

  remove: (ctx, { targetId }, transaction) => deleteConversation(ctx, targetId, transaction),
};
