import { getFaceName } from '@pinfolk/common/faces';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BlockReportButtons } from '../../components/BlockReportButtons';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { RadioChips } from '../../components/RadioChips';
import { Sheet } from '../../components/Sheet';
import { space } from '../../constants/theme';
import { useRequests } from '../../hooks/useRequests';
import { openTab } from '../../utils/openTab';
import { PeerCard } from './PeerCard';
import { RequestCard } from './RequestCard';

const DIRECTION_OPTIONS = [
  { value: 'incoming', label: 'Incoming' },
  { value: 'outgoing', label: 'Outgoing' },
];

const EMPTY_STATES = {
  incoming: { icon: 'mail', title: 'No requests waiting', message: 'Nobody can message you until you accept.' },
  outgoing: { icon: 'paper-plane', title: 'No requests sent', message: 'A request waits here for up to 7 days.' },
};

function RequestSheet({ request, onClose }) {
  const { id, incoming, peer, source } = request;
  const faceKind = source === 'dating' ? 'dating' : 'person';
  // Without a note from the peer, their profile is the only content to report.
  const reportTarget =
    incoming && request.note ? { kind: 'request', targetId: id } : { kind: faceKind, targetId: peer.id };
  return (
    <Sheet label={getFaceName(peer)} onClose={onClose}>
      <PeerCard peer={peer} source={source} />
      <BlockReportButtons face={peer} source={source} reportTarget={reportTarget} onBlocked={onClose} />
    </Sheet>
  );
}

export function RequestList() {
  const navigation = useNavigation();
  const [direction, setDirection] = useState('incoming');
  const [selectedRequest, setSelectedRequest] = useState(null);
  const query = useRequests({ direction, enabled: useIsFocused() });
  const emptyAction = { label: 'See who is nearby', onPress: () => openTab(navigation, 'Map') };

  return (
    <>
      <RadioChips
        label="Requests"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={setDirection}
        style={styles.directions}
      />
      <QueryList
        query={query}
        renderItem={({ item }) => <RequestCard request={item} onOpenProfile={() => setSelectedRequest(item)} />}
        empty={<EmptyState {...EMPTY_STATES[direction]} action={emptyAction} />}
      />
      {selectedRequest && <RequestSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  directions: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
