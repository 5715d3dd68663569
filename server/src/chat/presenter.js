import { mapFace } from '@pinfolk/common/mapFace';
import { revealSchema } from '@pinfolk/common/schemas/chat';
import { presentMe } from '../members/presenter.js';
import { decryptText } from './encryption.js';

/** Exposes `mine` instead of `senderId`, which would link a dating face to a map face. */
export function presentMessage(ctx, message, viewerId) {
  const mine = message.senderId === viewerId;
  return {
    id: message.messageId,
    conversationId: message.conversationId,
    seq: message.seq,
    clientId: mine ? message.clientId : undefined,
    body: decryptText(ctx, message.body),
    mine,
    sentAt: message.sentAt,
    deliveredAt: message.deliveredAt ?? undefined,
    readAt: message.readAt ?? undefined,
  };
}

/** Returns a member's map face plus the hidden fields flagged in `reveal`. `member` needs the `withProfile` scope. */
export function presentRevealedFace(ctx, member, reveal = {}) {
  const { visibility, broadcastLinks, links, ...profile } = presentMe(ctx, member);
  return mapFace({
    ...profile,
    visibility: {
      ...visibility,
      displayName: visibility.displayName || reveal.displayName,
      photo: visibility.photo || reveal.photo,
      bio: visibility.bio || reveal.bio,
    },
    broadcastLinks: broadcastLinks || reveal.links,
    links: links.map((link) => ({ ...link, visible: link.visible || reveal.links })),
  });
}

/** Returns every reveal flag, with false for those never set. */
export const presentReveal = (reveal) => revealSchema.parse(reveal);

/** Carries nothing of the peer's face, and no reason for the end. `row` includes the last message's columns. */
export const presentEndedConversation = (ctx, row, viewerId) => ({
  id: row.id,
  source: row.source,
  activeAt: row.activeAt,
  lastMessage: row.messageId ? presentMessage(ctx, row, viewerId) : undefined,
});

export const presentConversation = (ctx, row, viewerId) => ({
  ...presentEndedConversation(ctx, row, viewerId),
  peer: row.peer,
  unread: row.unread,
  myNote: decryptText(ctx, row.myNote),
  peerNote: decryptText(ctx, row.peerNote),
  reveal: row.source === 'map' ? presentReveal(row.myReveal) : undefined,
});
