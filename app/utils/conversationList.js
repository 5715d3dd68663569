// Updates to the cached pages of `GET /conversations`. Unaffected items keep their identity, so their rows skip rendering.

export const findConversation = (list, id) => list?.pages.flatMap((page) => page.items).find((item) => item.id === id);

const mapPageItems = (list, update) => ({
  ...list,
  pages: list.pages.map((page, pageIndex) => ({ ...page, items: update(page.items, pageIndex) })),
});

/** Moves the conversation of `message` to the top. Ignores a message that `list` already reflects. */
export function applyNewMessage(list, message) {
  const conversation = findConversation(list, message.conversationId);
  if (!conversation || message.seq <= (conversation.lastMessage?.seq ?? 0)) return list;

  const unread = message.mine ? conversation.unread : conversation.unread + 1;
  const updated = { ...conversation, unread, lastMessage: message, activeAt: message.sentAt };
  return mapPageItems(list, (items, pageIndex) => {
    const otherItems = items.filter((item) => item !== conversation);
    return pageIndex === 0 ? [updated, ...otherItems] : otherItems;
  });
}

export function subtractUnread(list, { conversationId, messageCount }) {
  const updateItem = (item) =>
    item.id === conversationId ? { ...item, unread: Math.max(0, item.unread - messageCount) } : item;
  return mapPageItems(list, (items) => items.map(updateItem));
}
