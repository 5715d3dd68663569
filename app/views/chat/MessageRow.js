import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/contexts/DialogContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useOutboxActions } from '../../hooks/useOutbox';
import { Bubble } from './Bubble';

const DELETE_CONFIRMATION = { title: 'Delete this unsent message?', confirmLabel: 'Delete', destructive: true };

function FailedStatus({ entry }) {
  const dialog = useDialog();
  const { sendMessage, discardMessage } = useOutboxActions();

  async function handleDelete() {
    if (await dialog.confirm(DELETE_CONFIRMATION)) await discardMessage(entry.clientId);
  }

  return (
    <View style={styles.status}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="control" tone="danger">
        Not sent
      </Text>
      <Button small kind="plain" label="Delete" onPress={handleDelete} />
      <Button small sends kind="soft" icon="refresh" label="Retry" onPress={() => sendMessage(entry)} />
    </View>
  );
}

function MessageStatus({ message, timeLabel, receiptLabel }) {
  if (message.outboxStatus === 'failed') return <FailedStatus entry={message} />;
  if (!timeLabel) return null;
  const labels = message.outboxStatus === 'sending' ? ['Sending…'] : [timeLabel, receiptLabel];
  const receiptIcon = receiptLabel === 'Sent' ? 'checkmark' : 'checkmark-done';
  return (
    <View style={styles.status}>
      <Text variant="caption" tone="faint">
        {labels.filter(Boolean).join(' · ')}
      </Text>
      {Boolean(receiptLabel) && <Icon name={receiptIcon} size={16} tone={message.readAt ? 'accentText' : 'faint'} />}
    </View>
  );
}

/** Renders a stored message or an outbox entry, with the labels from `getMessageLabels`. */
export const MessageRow = memo(function MessageRow({ message, peerName, dayLabel, timeLabel, receiptLabel }) {
  return (
    <View>
      {Boolean(dayLabel) && (
        <Text variant="control" tone="faint" centred style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <Bubble body={message.body} mine={message.mine} peerName={peerName}>
        <MessageStatus message={message} timeLabel={timeLabel} receiptLabel={receiptLabel} />
      </Bubble>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: space.sm, paddingBottom: space.md },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
