import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { space } from '../../constants/theme';
import { useOutboxActions } from '../../hooks/useOutbox';
import { useReadReceipt } from '../../hooks/useReceipts';
import { getLastUnreadSeq } from '../../utils/thread';
import { Composer } from './Composer';
import { AUTOSCROLL_THRESHOLD, MessageList } from './MessageList';

/** @param {{ conversation: object, thread: import('../../utils/thread').Thread }} props */
export function Thread({ conversation, thread }) {
  const listRef = useRef(null);
  const [isScrolledBack, setScrolledBack] = useState(false);
  const { sendMessage } = useOutboxActions();
  // A message that arrives out of view stays unread until the member scrolls to it.
  useReadReceipt(conversation.id, isScrolledBack ? undefined : getLastUnreadSeq(thread));

  const scrollToLatest = () => listRef.current.scrollToEnd({ animated: false });

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setScrolledBack(distanceToEnd > layoutMeasurement.height * AUTOSCROLL_THRESHOLD);
  }

  // The keyboard shrinks the list, which would otherwise keep its offset and hide the latest messages.
  function handleResize() {
    if (!isScrolledBack) listRef.current.getNativeScrollRef().scrollToEnd({ animated: false });
  }

  function handleSend(body) {
    scrollToLatest();
    sendMessage({ conversationId: conversation.id, body });
  }

  return (
    <>
      <View onLayout={handleResize} style={styles.messages}>
        <MessageList ref={listRef} conversation={conversation} thread={thread} onScroll={handleScroll} />
        {isScrolledBack && (
          <IconButton
            kind="floating"
            icon="chevron-down"
            label="Latest messages"
            onPress={scrollToLatest}
            style={styles.latestButton}
          />
        )}
      </View>
      <Composer conversationId={conversation.id} onSend={handleSend} />
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
  latestButton: { position: 'absolute', right: space.lg, bottom: space.md },
});
