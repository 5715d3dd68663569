import { decryptText } from './encryption.js';
import { presentMessage, presentReveal } from './presenter.js';

const DELETION_NOTICE = {
  code: 'chats',
  message: 'Your chats will be erased, for you and for the people you wrote to.',
};

/** Omits the peers' faces: they are not this member's data, and a peer may have blocked this member. */
export async function exportChats(ctx, memberId) {
  const { Message, Participant } = ctx.models;
  const participants = await Participant.findAll({ where: { memberId }, include: 'conversation' });
  const messages = await Message.findAll({
    where: { conversationId: participants.map((participant) => participant.conversationId) },
    order: ['conversationId', 'seq'],
    raw: true,
  });
  return {
    conversations: participants.map(({ conversation, note, reveal }) => ({
      id: conversation.id,
      source: conversation.source,
      myNote: decryptText(ctx, note),
      reveal: presentReveal(reveal),
    })),
    messages: messages.map((message) => presentMessage(ctx, message, memberId)),
  };
}

export async function listDeletionNotices({ models }, memberId, transaction) {
  const conversationCount = await models.Participant.count({ where: { memberId }, transaction });
  return conversationCount > 0 ? [DELETION_NOTICE] : [];
}
