import { SECOND } from '@pinfolk/common/time';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useOnline } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { useWaitingScans } from '../../hooks/useWaitingScans';
import { formatCount } from '../../utils/format';
import { ConflictsRow } from './ConflictsRow';
import { formatListAge } from './formatDoorTimes';

const OFFLINE_STYLE = { icon: 'cloud-offline', mood: 'warning' };

function describeStatus({ list, listError, isOnline, waitingCount, onRetry }) {
  if (!list && !isOnline) {
    return { ...OFFLINE_STYLE, title: 'Offline, with no saved list', subtitle: 'Connect once to start scanning.' };
  }
  const subtitle = list ? `List saved ${formatListAge(list)}` : 'Scanning needs a signal for now.';
  const waitingScans = formatCount(waitingCount, 'scan');

  if (!isOnline) {
    const title = waitingCount > 0 ? `Offline · ${waitingScans} waiting` : 'Offline · still scanning';
    return { ...OFFLINE_STYLE, title, subtitle };
  }
  if (waitingCount > 0) return { icon: 'cloud-upload', title: `Sending ${waitingScans}`, subtitle };
  if (listError) {
    return { icon: 'refresh', mood: 'warning', title: 'Try saving the list again', subtitle, onPress: onRetry };
  }
  if (!list) return { icon: 'cloud-download', title: 'Saving the ticket list', subtitle };
  return { icon: 'cloud-done', mood: 'success', title: 'Works with no signal', subtitle };
}

/** The saved list's age, the number of waiting scans, and any conflicts. */
export function ScannerStatus({ eventId, list, listError, conflictCount, onRetry }) {
  const isOnline = useOnline();
  const waitingCount = useWaitingScans();
  // Renders again periodically, which updates the list's age.
  useNow(15 * SECOND);

  return (
    <RowsCard>
      <Row {...describeStatus({ list, listError, isOnline, waitingCount, onRetry })} />
      {conflictCount > 0 && <ConflictsRow eventId={eventId} conflictCount={conflictCount} />}
    </RowsCard>
  );
}
