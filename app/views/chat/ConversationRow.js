import { getFaceName } from '@pinfolk/common/faces';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { DatingTag } from './DatingTag';
import { formatActivityTime, formatPreview } from './formatting';
import { PeerAvatar } from './PeerAvatar';

function getPreview({ lastMessage, unread }, hasFailedMessage) {
  if (hasFailedMessage) return { text: 'Message not sent', tone: 'danger' };
  if (!lastMessage) return { text: 'New chat. Say hello.', tone: 'accentText' };
  return { text: formatPreview(lastMessage), tone: unread > 0 ? 'text' : 'faint' };
}

export const ConversationRow = memo(function ConversationRow({ conversation, hasFailedMessage }) {
  const navigation = useNavigation();
  const { id, source, peer, unread, activeAt } = conversation;
  const name = getFaceName(peer);
  const isDating = source === 'dating';
  const preview = getPreview(conversation, hasFailedMessage);
  const time = formatActivityTime(activeAt);
  const label = [name, isDating && 'Dating', unread > 0 && `${unread} unread`, preview.text, time].filter(Boolean);

  return (
    <Touchable label={label.join(', ')} onPress={() => navigation.navigate('Chat', { conversationId: id })}>
      <Card style={styles.card}>
        <PeerAvatar peer={peer} size={52} />
        <View style={styles.content}>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" tone="faint">
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            {isDating && <DatingTag />}
            <Text tone={preview.tone} numberOfLines={1} style={[styles.preview, unread > 0 && styles.unread]}>
              {preview.text}
            </Text>
            <Badge count={unread} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md, paddingLeft: space.md },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  preview: { flex: 1 },
  unread: { fontWeight: '600' },
});
