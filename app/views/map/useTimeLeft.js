import { HOUR, MINUTE, SECOND } from '@pinfolk/common/time';
import { useNow } from '../../hooks/useNow';

const TICK_INTERVAL_MS = 10 * SECOND;

function formatDuration(durationMs) {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE));
  return minutes < 100 ? `${minutes} min` : `${Math.round(durationMs / HOUR)} h`;
}

/** Returns the time until the ISO timestamp `endsAt`, such as "54 min" or "8 h", or null if `endsAt` is null. */
export function useTimeLeft(endsAt) {
  const now = useNow(TICK_INTERVAL_MS);
  return endsAt ? formatDuration(Date.parse(endsAt) - now) : null;
}
