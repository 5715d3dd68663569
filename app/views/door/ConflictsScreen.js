import { formatReference } from '@pinfolk/common/ticketReference';
import { RowsCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConflicts } from '../../hooks/useDoor';
import { useMe } from '../../hooks/useMe';
import { closeScreen } from '../../utils/closeScreen';
import { formatTimeAndDay } from './formatDoorTimes';

function ConflictCard({ conflict }) {
  const { handle } = useMe();
  const { name, reference, reason, scans } = conflict;
  const getScannerName = ({ scannedBy }) => (scannedBy === handle ? 'you' : (scannedBy ?? 'a former member'));

  return (
    <RowsCard>
      <Row
        icon="warning"
        mood="danger"
        title={reason === 'cancelled' ? 'Entry on a cancelled ticket' : `${scans.length} entries on one ticket`}
        subtitle={`${formatReference(reference)} · ${name}`}
      />
      {scans.map((scan) => (
        <Row
          key={scan.scanId}
          icon={scan.offline ? 'cloud-offline' : 'scan'}
          mood="neutral"
          title={formatTimeAndDay(scan.scannedAt)}
          subtitle={`Scanned ${scan.offline ? 'offline' : 'online'} by ${getScannerName(scan)}`}
        />
      ))}
    </RowsCard>
  );
}

/** Opened with `{ eventId }`. */
export function ConflictsScreen({ navigation, route }) {
  const query = useConflicts(route.params.eventId);

  return (
    <Screen title="Conflicts">
      <QueryList
        query={query}
        header={
          <Notice>
            With no signal, a phone cannot see scans at other doors or new cancellations. The earliest scan counts as
            the check-in.
          </Notice>
        }
        renderItem={({ item }) => <ConflictCard conflict={item} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="No conflicts"
            message="No ticket has been let in twice, or after it was cancelled."
            action={{ label: 'Go back', onPress: () => closeScreen(navigation) }}
          />
        }
      />
    </Screen>
  );
}
