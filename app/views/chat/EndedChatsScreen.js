import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useEndedConversations } from '../../hooks/useConversations';
import { closeScreen } from '../../utils/closeScreen';
import { formatDay } from '../../utils/format';
import { formatPreview, SOURCE_LABELS } from './formatting';

function EndedChatRow({ conversation, onReport }) {
  const { source, activeAt, lastMessage } = conversation;
  return (
    <RowsCard>
      <Row
        title={lastMessage ? formatPreview(lastMessage) : 'No messages'}
        subtitle={`${SOURCE_LABELS[source]} · ${formatDay(activeAt)}`}
        lines={2}
        trailing={<Button small kind="soft" icon="flag-outline" label="Report" onPress={onReport} />}
      />
    </RowsCard>
  );
}

/** Lists closed conversations, so that blocking or unmatching first cannot prevent a report. */
export function EndedChatsScreen({ navigation }) {
  const query = useEndedConversations();
  const openReport = ({ id }) => navigation.navigate('Report', { kind: 'chat', targetId: id });

  return (
    <Screen title="Ended chats">
      <QueryList
        query={query}
        header={<Notice icon="shield-checkmark">You can still report a chat after it ends, whoever ended it.</Notice>}
        renderItem={({ item }) => <EndedChatRow conversation={item} onReport={() => openReport(item)} />}
        empty={
          <EmptyState
            icon="archive"
            title="No ended chats"
            action={{ label: 'Back to chats', onPress: () => closeScreen(navigation) }}
          />
        }
      />
    </Screen>
  );
}
