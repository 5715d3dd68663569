import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { Bubble } from './Bubble';

function NoteBubble(props) {
  return (
    <Bubble {...props}>
      <Text variant="caption" tone="faint">
        Sent with the request
      </Text>
    </Bubble>
  );
}

/** The first row of a thread: the encryption notice, and the notes of the requests that opened the chat. */
export function ThreadIntro({ myNote, peerNote, peerName }) {
  return (
    <View>
      <View style={styles.notice}>
        <Icon name="lock-closed" size={13} tone="faint" />
        <Text variant="caption" tone="faint" style={styles.noticeText}>
          Encrypted in transit and on the server
        </Text>
      </View>
      {Boolean(peerNote) && <NoteBubble body={peerNote} peerName={peerName} />}
      {Boolean(myNote) && <NoteBubble mine body={myNote} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.lg },
  noticeText: { flexShrink: 1 },
});
