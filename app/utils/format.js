import { SECOND } from '@pinfolk/common/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getCalendars } from 'expo-localization';
import { serverNow } from '../services/serverTime';

/** Returns the hour cycle of the device's 24-hour switch, which Intl does not read, or undefined if it has none. */
function getDeviceHourCycle() {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

export const HOUR_FORMAT = { hour: 'numeric', hourCycle: getDeviceHourCycle() };
export const TIME_FORMAT = { ...HOUR_FORMAT, minute: '2-digit' };
export const SHORT_DAY_FORMAT = { weekday: 'short', day: 'numeric', month: 'short' };

// An undefined locale selects the device's.
const timeFormatter = new Intl.DateTimeFormat(undefined, TIME_FORMAT);
const dayFormatter = new Intl.DateTimeFormat(undefined, SHORT_DAY_FORMAT);
const numberFormatter = new Intl.NumberFormat();

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "7:42 PM", in the phone's zone. */
export const formatTime = (moment) => timeFormatter.format(new Date(moment));

/** "Today", "Yesterday" or "Fri 15 Jan", in the phone's zone. */
export const formatDay = (moment) =>
  NEAR_DAYS[differenceInCalendarDays(moment, serverNow())] ?? dayFormatter.format(new Date(moment));

/** Returns "Today, 7:42 PM", in the device's zone. */
export const formatTimestamp = (timestamp) => `${formatDay(timestamp)}, ${formatTime(timestamp)}`;

/** Returns `durationMs` as "1:59", rounded up to whole seconds. */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.ceil(durationMs / SECOND);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export const formatNumber = (number) => numberFormatter.format(number);

/** "1 ticket" or "2,000 tickets". */
export const formatCount = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;

/** Returns "name, photo and bio". Hermes has no `Intl.ListFormat`. */
export function formatList(words) {
  if (words.length <= 2) return words.join(' and ');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}
