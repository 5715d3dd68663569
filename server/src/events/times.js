import { DAY } from '@pinfolk/common/time';
import { zoneName } from '@pinfolk/common/timeZones';
import { DateTime, IANAZone } from 'luxon';

const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";
const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

const inZone = (moment, tz) => DateTime.fromJSDate(moment, { zone: tz, locale: 'en-GB' });

export const isZone = (tz) => /^[a-z]/i.test(tz) && IANAZone.isValidZone(tz);

/** What the clocks in a zone show at a moment, as `2027-03-20T19:00`. */
export const toWallClock = (moment, tz) => inZone(moment, tz).toFormat(WALL_CLOCK);

/**
 * The moments that a typed time can mean, earliest first: none when a clock change skips it, and two when a clock
 * change repeats it. A time with no offset is read in `tz`.
 * @returns {Date[]}
 */
export function momentsOf(typed, tz) {
  if (HAS_OFFSET.test(typed)) return [new Date(typed)];
  return DateTime.fromISO(typed, { zone: tz })
    .getPossibleOffsets()
    .map((time) => time.toJSDate())
    .filter((moment) => typed.startsWith(toWallClock(moment, tz)))
    .sort((a, b) => a - b);
}

/** `{ day: 'Friday 15 January 2027', hours: '20:00 to 23:00, Chicago time' }`, for readers whose zone is unknown. */
export function describeDayAndHours({ startAt, endAt, tz }) {
  const start = inZone(startAt, tz);
  const until = inZone(endAt, tz).toFormat(endAt - startAt < DAY ? 'HH:mm' : "HH:mm 'on' cccc d MMMM");
  return {
    day: start.toFormat('cccc d MMMM yyyy'),
    hours: `${start.toFormat('HH:mm')} to ${until}, ${zoneName(tz)}`,
  };
}

export function describeWhen(event) {
  const { day, hours } = describeDayAndHours(event);
  return `${day}, ${hours}`;
}
