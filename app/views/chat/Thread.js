import { useRef } from 'react';
import { useOutboxActions } from '../../hooks/useOutbox';
import { useReadReceipt } from '../../hooks/useReceipts';
import { getLastUnreadSeq } from '../../utils/thread';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** @param {{ conversation: object, thread: import('../../utils/thread').Thread }} props */
export function Thread({ conversation, thread }) {
  const listRef = useRef(null);
  const { sendMessage } = useOutboxActions();
  useReadReceipt(conversation.id, getLastUnreadSeq(thread));

  function handleSend(body) {
    listRef.current.scrollToEnd({ animated: false });
    sendMessage({ conversationId: conversation.id, body });
  }

  return (
    <>
      <MessageList ref={listRef} conversation={conversation} thread={thread} />
      <Composer conversationId={conversation.id} onSend={handleSend} />
    </>
  );
}
