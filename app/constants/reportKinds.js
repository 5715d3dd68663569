/** For each kind of report: its icon, its name, what its evidence contains, and the effect of removing the content. */
export const REPORT_KIND_LABELS = {
  person: {
    icon: 'person',
    name: 'Person',
    evidence: 'what their card shows',
    removalEffect: 'Their name, photo, bio and links are erased. The account stays.',
  },
  request: {
    icon: 'mail',
    name: 'Request',
    evidence: 'this request',
    removalEffect: 'The request and its note are erased.',
  },
  chat: {
    icon: 'chatbubbles',
    name: 'Chat',
    evidence: 'the latest messages in this chat, yours included',
    removalEffect: 'The chat is erased for both people.',
  },
  dating: {
    icon: 'heart',
    name: 'Dating card',
    evidence: 'this card and its photos',
    removalEffect: 'The dating profile is erased, with its photos and chats.',
  },
  promotion: {
    icon: 'storefront',
    name: 'Promotion',
    evidence: 'this promotion',
    removalEffect: 'The promotion is taken off the map.',
  },
  event: {
    icon: 'ticket',
    name: 'Event',
    evidence: 'this event',
    removalEffect: 'The event is cancelled and taken down, and every buyer is refunded.',
  },
};
