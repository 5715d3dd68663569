import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CodeCamera } from '../../components/CodeCamera';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Body, Footer, Screen } from '../../components/Screen';
import { space } from '../../constants/theme';
import { useOnline } from '../../hooks/useConnection';
import { useDoorCounts } from '../../hooks/useDoor';
import { useScanner } from '../../hooks/useScanner';
import { isAccessLost } from '../../services/door/sync';
import { closeScreen } from '../../utils/closeScreen';
import { formatNumber } from '../../utils/format';
import { showToast } from '../../utils/toast';
import { ManualEntryFooter } from './ManualEntryFooter';
import { ScannerStatus } from './ScannerStatus';
import { useScanFlow } from './useScanFlow';
import { VerdictView } from './VerdictView';

const formatProgress = ({ checkedIn, sold }) => `${formatNumber(checkedIn)} of ${formatNumber(sold)} checked in`;

function getCameraHint({ isChecking, isRepeatInView }) {
  if (isChecking) return 'Checking…';
  return isRepeatInView ? 'Just scanned. Show the next ticket.' : 'Point at a ticket’s QR code';
}

function ActionsFooter({ isChecking, onEnterCode, onFindGuest }) {
  const sharedProps = { kind: 'soft', disabled: isChecking, style: styles.action };
  return (
    <Footer style={styles.footer}>
      <Button {...sharedProps} icon="keypad" label="Enter code" busy={isChecking} onPress={onEnterCode} />
      <Button {...sharedProps} icon="search" label="Find guest" onPress={onFindGuest} />
    </Footer>
  );
}

function Scanner({ navigation, eventId, scanner }) {
  const { list, listError, retryList } = scanner;
  const flow = useScanFlow(scanner.scanCode);
  const counts = useDoorCounts(eventId).data;
  const [isTyping, setIsTyping] = useState(false);
  // The counts come from the server, so they would miss offline scans.
  const progress = useOnline() && counts ? formatProgress(counts) : undefined;
  // Deactivating rejects when Android has already destroyed the activity.
  useKeepAwake('scanner', { suppressDeactivateWarnings: true });

  async function handleUndo() {
    await scanner.undoCheckIn(flow.verdict.text);
    flow.dismissVerdict();
    showToast('Check-in undone');
  }

  return (
    <Screen>
      <View aria-hidden={Boolean(flow.verdict)} collapsable={false} style={styles.scanner}>
        <Header title={list?.title ?? 'Scanner'} subtitle={progress} />
        <View style={styles.body}>
          <CodeCamera
            hint={getCameraHint(flow)}
            purpose="The camera reads tickets, and records nothing. You can also enter a code or find a guest."
            onCode={(text) => !isTyping && flow.handleCameraCode(text)}
          />
          {!isTyping && (
            <ScannerStatus
              eventId={eventId}
              list={list}
              listError={listError}
              conflictCount={counts?.conflictCount}
              onRetry={retryList}
            />
          )}
        </View>
        {isTyping ? (
          <ManualEntryFooter onSubmit={flow.submitCode} onClose={() => setIsTyping(false)} />
        ) : (
          <ActionsFooter
            isChecking={flow.isChecking}
            onEnterCode={() => setIsTyping(true)}
            onFindGuest={() => navigation.navigate('FindGuest', { eventId })}
          />
        )}
      </View>
      {flow.verdict && (
        <VerdictView
          verdict={flow.verdict}
          list={list}
          progress={progress}
          onDismiss={flow.dismissVerdict}
          onUndo={handleUndo}
        />
      )}
    </Screen>
  );
}

/** Opened with `{ eventId }`, by the organiser or their door staff. */
export function ScannerScreen({ navigation, route }) {
  const { eventId } = route.params;
  const scanner = useScanner(eventId);

  if (!isAccessLost(scanner.listError)) return <Scanner navigation={navigation} eventId={eventId} scanner={scanner} />;
  return (
    <Screen title="Scanner">
      <Body>
        <EmptyState
          icon="key"
          title="You cannot scan this event"
          message="Ask the organiser for a new invitation."
          action={{ label: 'Go back', onPress: () => closeScreen(navigation) }}
        />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1 },
  body: { flex: 1, gap: space.md, padding: space.lg },
  footer: { flexDirection: 'row' },
  action: { flex: 1, paddingHorizontal: space.sm },
});
