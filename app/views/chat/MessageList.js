import { getFaceName } from '@pinfolk/common/faces';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { TOUCH } from '../../constants/theme';
import { useUnsentMessages } from '../../hooks/useOutbox';
import { useLoadOlderMessages } from '../../hooks/useThread';
import { getMessageLabels } from './messageLabels';
import { MessageRow } from './MessageRow';
import { ThreadIntro } from './ThreadIntro';

// An item and not the list header, because FlashList aligns only items to the bottom of a short thread.
const INTRO_ITEM = { id: 'intro' };

/** The list follows new messages while it is within this many viewport heights of its end. */
export const AUTOSCROLL_THRESHOLD = 0.5;

const ANCHOR_TO_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};

// `clientId` keeps a row mounted when its outbox entry is replaced by the stored message.
const getItemKey = (item) => item.clientId ?? item.id;
const getItemType = (item) => (item === INTRO_ITEM ? 'intro' : 'message');

/** Has a fixed height, so that the list does not shift when the loading state changes. */
function OlderMessagesStatus({ mutation, onRetry }) {
  return (
    <View style={styles.olderStatus}>
      {mutation.isPending && <Spinner />}
      {mutation.isError && <Button small sends kind="soft" label="Load earlier messages" onPress={onRetry} />}
    </View>
  );
}

/**
 * Takes FlashList's props too.
 * @param {{ conversation: object, thread: import('../../utils/thread').Thread }} props
 */
export function MessageList({ conversation, thread, ...listProps }) {
  const unsentMessages = useUnsentMessages(conversation.id, thread.messages);
  const olderMessages = useLoadOlderMessages(conversation.id);
  const items = [...(thread.olderCursor ? [] : [INTRO_ITEM]), ...thread.messages, ...unsentMessages];
  const lastOwnMessage = thread.messages.findLast((message) => message.mine);
  const peerName = getFaceName(conversation.peer);

  function loadOlderMessages() {
    if (thread.olderCursor && !olderMessages.isPending) olderMessages.mutate(thread.olderCursor);
  }

  function renderItem({ item, index }) {
    if (item === INTRO_ITEM) return <ThreadIntro conversation={conversation} />;
    const previous = items[index - 1] === INTRO_ITEM ? undefined : items[index - 1];
    const labels = getMessageLabels(item, {
      previous,
      next: items[index + 1],
      isLastOwnMessage: item === lastOwnMessage,
    });
    return <MessageRow message={item} peerName={peerName} {...labels} />;
  }

  return (
    <FlashList
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={<OlderMessagesStatus mutation={olderMessages} onRetry={loadOlderMessages} />}
      maintainVisibleContentPosition={ANCHOR_TO_BOTTOM}
      onStartReached={loadOlderMessages}
      onStartReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  olderStatus: { height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
