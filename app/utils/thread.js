/**
 * The loaded part of a conversation.
 * @typedef {object} Thread
 * @property {object[]} messages In ascending order of `seq`. May have gaps until the next catch-up.
 * @property {string} [olderCursor] The cursor of the preceding page. Undefined once the first message is loaded.
 */

/** Merges `messages` into `thread` by `seq`. A receipt that is already cached is never lost. */
export function addMessages(thread, messages) {
  const messagesBySeq = new Map(thread.messages.map((message) => [message.seq, message]));
  for (const message of messages) messagesBySeq.set(message.seq, { ...messagesBySeq.get(message.seq), ...message });
  return { ...thread, messages: [...messagesBySeq.values()].sort((a, b) => a.seq - b.seq) };
}

/** Returns the messages that precede the first gap in sequence numbers. */
function getContiguousMessages({ messages, olderCursor }) {
  const firstSeq = olderCursor ? messages[0].seq : 1;
  return messages.filter((message, index) => message.seq === firstSeq + index);
}

export const hasGap = (thread) => getContiguousMessages(thread).length < thread.messages.length;

/** Returns the `since` that fetches every missed message, and the receipts of the member's last message. */
export function getCatchUpSeq(thread) {
  const messages = getContiguousMessages(thread);
  const lastOwnMessage = messages.findLast((message) => message.mine);
  if (lastOwnMessage && !lastOwnMessage.readAt) return lastOwnMessage.seq - 1;
  return messages.at(-1)?.seq ?? 0;
}

/** Returns the `seq` to report as read, or undefined. Stops at a gap, because the member has not seen what is missing. */
export function getLastUnreadSeq(thread) {
  const lastPeerMessage = getContiguousMessages(thread).findLast((message) => !message.mine);
  return lastPeerMessage?.readAt ? undefined : lastPeerMessage?.seq;
}

/**
 * Sets `field` to `timestamp` on the member's own messages up to `seq`.
 * @param {{ field: 'deliveredAt' | 'readAt', seq: number, timestamp: string }} receipt
 */
export function applyReceipt(thread, { field, seq, timestamp }) {
  const isAffected = (message) => message.mine && message.seq <= seq && !message[field];
  const messages = thread.messages.map((message) =>
    isAffected(message) ? { ...message, [field]: timestamp } : message,
  );
  return { ...thread, messages };
}
