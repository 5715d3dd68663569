import { SECOND } from '@pinfolk/common/time';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useApi } from '../components/contexts/SessionContext';
import { syncWaitingScans } from '../services/door/sync';
import { formatCount } from '../utils/format';
import { showToast } from '../utils/toast';
import { useRefresh } from './useRefresh';
import { useWaitingScans } from './useWaitingScans';

const RETRY_INTERVAL_MS = 5 * SECOND;

function reportProblems({ conflictCount, rejectedCount }) {
  if (rejectedCount > 0) {
    const detail = 'You are no longer door staff for that event.';
    showToast(`${formatCount(rejectedCount, 'scan')} could not be sent`, { icon: 'warning', detail });
  } else if (conflictCount > 0) {
    const detail = 'A used or cancelled ticket was let in while you were offline.';
    showToast(`Scans sent, with ${formatCount(conflictCount, 'conflict')}`, { icon: 'warning', detail });
  }
}

/** Sends waiting scans whenever there is a connection, whichever screen is open. */
export function useScanSync() {
  const api = useApi();
  const { storage } = useAccount();
  const refresh = useRefresh();

  useQuery({
    queryKey: ['scanSync'],
    enabled: useWaitingScans() > 0,
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
    async queryFn() {
      const totals = await syncWaitingScans(api, storage);
      reportProblems(totals);
      refresh('door', 'doorListRefresh');
      return totals;
    },
  });
}
