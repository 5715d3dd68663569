import { useIsFocused, useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useConversations } from '../../hooks/useConversations';
import { useOutbox } from '../../hooks/useOutbox';
import { openTab } from '../../utils/openTab';
import { ConversationRow } from './ConversationRow';

export function ConversationList() {
  const navigation = useNavigation();
  const query = useConversations({ enabled: useIsFocused() });
  const failedEntries = useOutbox().filter((entry) => entry.outboxStatus === 'failed');
  const hasFailedMessage = ({ id }) => failedEntries.some((entry) => entry.conversationId === id);

  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <ConversationRow conversation={item} hasFailedMessage={hasFailedMessage(item)} />}
      empty={
        <EmptyState
          icon="chatbubbles"
          title="No chats yet"
          message="A chat opens when a request is accepted, or when you match."
          action={{ label: 'See who is nearby', onPress: () => openTab(navigation, 'Map') }}
        />
      }
    />
  );
}
