// These texts appear on the lock screen, so none of them mentions dating.
const ACTIVITY_TYPES = {
  message: { setting: 'messages', title: 'New message', body: 'Tap to read it.' },
  request: { setting: 'requests', title: 'New chat request', body: 'Tap to see who is asking.' },
  acceptance: { setting: 'requests', title: 'Request accepted', body: 'Tap to open your new chat.' },
  match: { setting: 'matches', title: 'New connection', body: 'Tap to open your new chat.' },
};

/** @param {import('../services/activity').Activity} activity */
export const isActivityEnabled = (activity, settings) => settings[ACTIVITY_TYPES[activity.type].setting];

/**
 * @param {import('../services/activity').Activity} activity
 * @returns {import('../services/device/alerts').Alert}
 */
export function createActivityAlert({ type, conversationId }) {
  const { title, body } = ACTIVITY_TYPES[type];
  if (type === 'request') {
    return { id: 'requests', title, body, target: { screen: 'Chats', params: { section: 'requests' } } };
  }
  return { id: `chat-${conversationId}`, title, body, target: { screen: 'Chat', params: { conversationId } } };
}
