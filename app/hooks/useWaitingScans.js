import { useSyncExternalStore } from 'react';
import { useAccount } from '../components/contexts/SessionContext';
import { getScanLog } from '../services/door/scanLog';

/** Returns the number of offline scans on this phone that the server has not recorded yet. */
export function useWaitingScans() {
  const scanLog = getScanLog(useAccount().storage);
  return useSyncExternalStore(scanLog.subscribe, scanLog.countWaiting);
}
