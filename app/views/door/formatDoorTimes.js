import { DAY, HOUR, MINUTE } from '@pinfolk/common/time';
import { isSameDay } from 'date-fns/isSameDay';
import { estimateServerTime } from '../../services/door/listStore';
import { serverNow } from '../../services/serverTime';
import { formatCount, formatDay, formatTime } from '../../utils/format';

/** Returns "7:42 PM" for a time today, and otherwise "7:42 PM, Fri 15 Jan". */
export const formatTimeAndDay = (time) =>
  isSameDay(time, serverNow()) ? formatTime(time) : `${formatTime(time)}, ${formatDay(time)}`;

/** Returns "just now", "5 minutes ago" and so on. */
export function formatListAge(list) {
  const ageMs = estimateServerTime(list) - Date.parse(list.generatedAt);
  if (ageMs < MINUTE) return 'just now';
  if (ageMs < HOUR) return `${formatCount(Math.floor(ageMs / MINUTE), 'minute')} ago`;
  if (ageMs < DAY) return `${formatCount(Math.floor(ageMs / HOUR), 'hour')} ago`;
  return `${formatCount(Math.floor(ageMs / DAY), 'day')} ago`;
}
