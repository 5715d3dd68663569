import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useInboxCounts } from '../../hooks/useChatBadge';
import { ConversationList } from './ConversationList';
import { RequestList } from './RequestList';

/** The Chats tab. `route.params.section` is 'chats' (the default) or 'requests'. */
export function ChatsScreen({ navigation, route }) {
  const section = route.params?.section ?? 'chats';
  const { unreadMessages, incomingRequests } = useInboxCounts();
  const options = [
    { value: 'chats', label: 'Chats', badge: unreadMessages },
    { value: 'requests', label: 'Requests', badge: incomingRequests },
  ];
  const selectSection = (value) => navigation.setParams({ section: value });

  return (
    <Screen
      title="Chats"
      actions={
        <IconButton icon="archive-outline" label="Ended chats" onPress={() => navigation.navigate('EndedChats')} />
      }
      below={<Segmented label="Inbox" options={options} value={section} onChange={selectSection} />}
    >
      {section === 'requests' ? <RequestList /> : <ConversationList />}
    </Screen>
  );
}
