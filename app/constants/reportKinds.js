/** How each kind of report is named, what its copy holds, and what removing it does. */
export const REPORT_KIND_WORDS = {
  person: {
    icon: 'person',
    noun: 'person',
    copy: 'what their card shows',
    removal: 'Their name, photo, bio and links are erased. The account stays.',
  },
  request: {
    icon: 'mail',
    noun: 'request',
    copy: 'this request',
    removal: 'The request and its note are erased.',
  },
  chat: {
    icon: 'chatbubbles',
    noun: 'chat',
    copy: 'the latest messages in this chat, yours included',
    removal: 'The chat ends for both people.',
  },
  dating: {
    icon: 'heart',
    noun: 'dating card',
    copy: 'this card and its photos',
    removal: 'The card is taken out of dating.',
  },
  promotion: {
    icon: 'storefront',
    noun: 'promotion',
    copy: 'this promotion',
    removal: 'The promotion is taken off the map.',
  },
  event: {
    icon: 'ticket',
    noun: 'event',
    copy: 'this event',
    removal: 'The event is cancelled and taken down, and every buyer is refunded.',
  },
};
