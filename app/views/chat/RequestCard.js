import { getFaceName } from '@pinfolk/common/faces';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { RequestNote } from '../../components/RequestNote';
import { Row } from '../../components/Row';
import { space } from '../../constants/theme';
import { useRespondToRequest } from '../../hooks/useRequests';
import { DatingTag } from './DatingTag';
import { formatExpiry } from './formatting';
import { PeerAvatar } from './PeerAvatar';

function RequestActions({ request }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const respondToRequest = useRespondToRequest();

  async function handleAccept() {
    const { conversationId } = await respondToRequest(request.id, 'accept');
    navigation.navigate('Chat', { conversationId });
    // Going back from the new chat then shows it in the list.
    navigation.setParams({ section: 'chats' });
  }

  async function handleDecline() {
    const isConfirmed = await dialog.confirm({
      title: 'Decline this request?',
      message: `${getFaceName(request.peer)} cannot ask again for 7 days.`,
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (isConfirmed) await respondToRequest(request.id, 'decline');
  }

  const handleCancel = () => respondToRequest(request.id, 'cancel');

  if (!request.incoming) return <Button small sends kind="soft" label="Cancel request" onPress={handleCancel} />;
  return (
    <View style={styles.actions}>
      <Button small sends kind="soft" label="Decline" onPress={handleDecline} style={styles.action} />
      <Button small sends label="Accept" onPress={handleAccept} style={styles.action} />
    </View>
  );
}

export function RequestCard({ request, onOpenProfile }) {
  return (
    <Card>
      <Row
        leading={<PeerAvatar peer={request.peer} size={52} />}
        title={getFaceName(request.peer)}
        subtitle={formatExpiry(request.expiresAt)}
        trailing={request.source === 'dating' ? <DatingTag /> : undefined}
        lines={2}
        onPress={onOpenProfile}
        style={styles.peer}
      />
      <RequestNote note={request.note} />
      {/* FlashList recycles cards, so the key resets the busy state of the buttons. */}
      <RequestActions key={request.id} request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  peer: { minHeight: 52, paddingVertical: 0 },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
});
