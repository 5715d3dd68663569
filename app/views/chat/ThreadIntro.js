import { getFaceName } from '@pinfolk/common/faces';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { Bubble } from './Bubble';
import { PeerAvatar } from './PeerAvatar';

const VISIBILITY_NOTICES = {
  map: 'They see only the details that you show to everyone, or choose to share here.',
  dating: 'They see only your dating profile.',
};

function NoteBubble(props) {
  return (
    <Bubble {...props}>
      <Text variant="caption" tone="faint">
        Sent with the request
      </Text>
    </Bubble>
  );
}

/** The first row of a thread: the peer, what the peer can see, and the notes of the requests that opened the chat. */
export const ThreadIntro = memo(function ThreadIntro({ conversation }) {
  const { peer, source, myNote, peerNote } = conversation;
  return (
    <View>
      <View style={styles.summary}>
        <PeerAvatar peer={peer} size={72} />
        <Text variant="strong" centred>
          Your chat with {getFaceName(peer)}
        </Text>
        <Text tone="muted" centred>
          {VISIBILITY_NOTICES[source]}
        </Text>
        <View style={styles.encryption}>
          <Icon name="lock-closed" size={13} tone="faint" />
          <Text variant="caption" tone="faint" style={styles.encryptionText}>
            Encrypted in transit and on the server
          </Text>
        </View>
      </View>
      {Boolean(peerNote) && <NoteBubble body={peerNote} peerName={getFaceName(peer)} />}
      {Boolean(myNote) && <NoteBubble mine body={myNote} />}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.xl },
  encryption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  encryptionText: { flexShrink: 1 },
});
