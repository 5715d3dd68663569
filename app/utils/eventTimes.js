import { DAY } from '@pinfolk/common/time';
import { formatZoneName } from '@pinfolk/common/timeZones';
import { serverNow } from '../services/serverTime';
import { SHORT_DAY_FORMAT, TIME_FORMAT } from './format';
import { addToWallClock, createWallClockFormatter, getDeviceWallClock } from './wallClock';

// The server converts zones and sends `startLocal` and `endLocal`. This module only formats those wall-clock times.

const LONG_DAY_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' };

/** Returns a formatter that adds the year to `options` only for a date outside the current year. */
function createDayFormatter(options) {
  const formatWithoutYear = createWallClockFormatter(options);
  const formatWithYear = createWallClockFormatter({ ...options, year: 'numeric' });
  return (wallClock) => {
    const isCurrentYear = wallClock.startsWith(String(serverNow().getFullYear()));
    return isCurrentYear ? formatWithoutYear(wallClock) : formatWithYear(wallClock);
  };
}

const formatLongDay = createDayFormatter(LONG_DAY_FORMAT);
const formatClockTime = createWallClockFormatter(TIME_FORMAT);
const formatWeekday = createWallClockFormatter({ weekday: 'short' });
const formatMonthDay = createWallClockFormatter({ day: 'numeric', month: 'short' });

/** Returns "Fri, Jan 15". */
export const formatShortDay = createDayFormatter(SHORT_DAY_FORMAT);

/** Returns "Fri, Jan 15 · 8:00 PM". */
export const formatDayAndTime = (wallClock) => `${formatShortDay(wallClock)} · ${formatClockTime(wallClock)}`;

/** Appends the name of the event's zone to `text` when the device's clock shows a different time at the start. */
export function appendZoneName(text, { startAt, startLocal, tz }) {
  return getDeviceWallClock(startAt) === startLocal ? text : `${text}, ${formatZoneName(tz)}`;
}

/** Returns "Fri, Jan 15 · 8:00 PM", with the zone named if it differs from the device's. */
export const formatEventStart = (event) => appendZoneName(formatDayAndTime(event.startLocal), event);

/** Returns "Friday, January 15". */
export const formatEventDay = (event) => formatLongDay(event.startLocal);

/** Returns "8:00 PM to 11:00 PM", with the end date if the event lasts a day or more, and the zone if it differs. */
export function formatEventHours(event) {
  const isMultiDay = Date.parse(event.endAt) - Date.parse(event.startAt) >= DAY;
  const end = isMultiDay ? formatDayAndTime(event.endLocal) : formatClockTime(event.endLocal);
  return appendZoneName(`${formatClockTime(event.startLocal)} to ${end}`, event);
}

/** Returns the shortest useful start for a map pin: "Now", "8:00 PM" today, "Sat" within six days, or "Feb 3". */
export function formatPinLabel({ startAt, startLocal }) {
  const delayMs = Date.parse(startAt) - serverNow();
  if (delayMs <= 0) return 'Now';
  const [todayAtVenue] = addToWallClock(startLocal, -delayMs).split('T');
  if (startLocal.startsWith(todayAtVenue)) return formatClockTime(startLocal);
  return delayMs < 6 * DAY ? formatWeekday(startLocal) : formatMonthDay(startLocal);
}
