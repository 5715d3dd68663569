import { getFaceName } from '@pinfolk/common/faces';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Body, Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { TOUCH } from '../../constants/theme';
import { useConversation } from '../../hooks/useConversations';
import { useThread } from '../../hooks/useThread';
import { openTab } from '../../utils/openTab';
import { ChatMenu } from './ChatMenu';
import { SOURCE_LABELS } from './formatting';
import { PeerAvatar } from './PeerAvatar';
import { RevealBanner } from './RevealBanner';
import { Thread } from './Thread';

function EndedChat({ conversationId }) {
  const navigation = useNavigation();
  const openChats = () => openTab(navigation, 'Chats', { section: 'chats' });
  const openReport = () => navigation.navigate('Report', { kind: 'chat', targetId: conversationId });

  return (
    <Screen title="Chat">
      <Body>
        <EmptyState
          icon="chatbubbles"
          title="This chat is no longer available"
          action={{ label: 'Back to chats', onPress: openChats }}
        >
          <Button small kind="plain" icon="flag-outline" label="Report this chat" onPress={openReport} />
        </EmptyState>
      </Body>
    </Screen>
  );
}

function Chat({ conversationId }) {
  const conversationQuery = useConversation(conversationId);
  const threadQuery = useThread(conversationId);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const conversation = conversationQuery.data;

  const openMenu = () => setMenuOpen(true);

  const hasEnded = [conversationQuery, threadQuery].some((query) => query.error?.status === 404);
  if (hasEnded) return <EndedChat conversationId={conversationId} />;
  if (!conversation) {
    return (
      <Screen title="Chat">
        <Loaded query={conversationQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      title={getFaceName(conversation.peer)}
      subtitle={SOURCE_LABELS[conversation.source]}
      leading={
        <Touchable label="View profile" onPress={openMenu}>
          <PeerAvatar peer={conversation.peer} size={TOUCH} />
        </Touchable>
      }
      actions={<IconButton icon="ellipsis-horizontal" label="Chat options" onPress={openMenu} />}
    >
      {conversation.reveal && <RevealBanner conversation={conversation} />}
      <Loaded query={threadQuery}>{(thread) => <Thread conversation={conversation} thread={thread} />}</Loaded>
      {isMenuOpen && <ChatMenu conversation={conversation} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}

/** Params: `{ conversationId }`. An alert can replace them on the mounted screen, so the key resets its state. */
export function ChatScreen({ route }) {
  const { conversationId } = route.params;
  return <Chat key={conversationId} conversationId={conversationId} />;
}
