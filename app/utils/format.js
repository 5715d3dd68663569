import { SECOND } from '@pinfolk/common/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { serverNow } from '../services/serverTime';

// With no locale named, each of these follows the phone's.
const clockTime = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const shortDay = new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short' });
const wholeNumber = new Intl.NumberFormat();

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "7:42 PM", in the phone's zone. */
export const formatTime = (moment) => clockTime.format(new Date(moment));

/** "Today", "Yesterday" or "Fri 15 Jan", in the phone's zone. */
export const formatDay = (moment) =>
  NEAR_DAYS[differenceInCalendarDays(moment, serverNow())] ?? shortDay.format(new Date(moment));

/** Returns `durationMs` as "1:59", rounded up to whole seconds. */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.ceil(durationMs / SECOND);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export const formatNumber = (number) => wholeNumber.format(number);

/** "1 ticket" or "2,000 tickets". */
export const formatCount = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;
