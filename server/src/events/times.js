import lookUpTimeZone from '@photostructure/tz-lookup';
import { after, DAY, MINUTE } from '@pinfolk/common/time';
import { formatZoneName } from '@pinfolk/common/timeZones';
import { DateTime, IANAZone } from 'luxon';
import { getOffsetMinutes } from './zoneOffsets.js';

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;
const TITLE_CASE = /^[A-Z][a-z]+([/_][A-Z][a-z]+)+$/;

// Intl accepts these, but reads `BST` as Bangladesh, and `EST` as having no summer time.
const AMBIGUOUS_ABBREVIATION = /^(?!UTC|GMT)[a-z]{3}$/i;

const toZonedTime = (instant, tz) => DateTime.fromJSDate(instant, { zone: tz, locale: 'en-GB' });

/** Returns whether `tz` names an IANA zone. A bare offset such as `+01:00` has no clock changes, so it does not count. */
export const isTimeZone = (tz) => /^[a-z]/i.test(tz) && !AMBIGUOUS_ABBREVIATION.test(tz) && IANAZone.isValidZone(tz);

/**
 * Returns the zone `tz` in standard letter case. Intl accepts any case, and Luxon caches each spelling permanently.
 * A name in title case is kept, because Intl replaces some current names with old ones (Asia/Kolkata, Asia/Calcutta).
 */
export const normalizeTimeZone = (tz) =>
  TITLE_CASE.test(tz) ? tz : new Intl.DateTimeFormat('en', { timeZone: tz }).resolvedOptions().timeZone;

export const findTimeZone = ({ lat, lng }) => lookUpTimeZone(lat, lng);

/** Returns the wall-clock time of `instant` in `tz`, such as `2027-03-20T19:00`. */
export function toWallClock(instant, tz) {
  const shiftedTime = after(instant, getOffsetMinutes(instant, tz) * MINUTE);
  return shiftedTime.toISOString().slice(0, WALL_CLOCK_LENGTH);
}

/**
 * Parses an ISO `time`, in `tz` unless it has an offset. A wall-clock time that a clock change repeats resolves to its
 * first occurrence, as in RFC 5545.
 * @returns {Date | undefined} Undefined when a clock change skips `time`.
 */
export function parseEventTime(time, tz) {
  if (OFFSET_SUFFIX.test(time)) return new Date(time);
  const instant = DateTime.min(...DateTime.fromISO(time, { zone: tz }).getPossibleOffsets()).toJSDate();
  // Luxon moves a skipped time forward, so it fails to round-trip.
  return time.startsWith(toWallClock(instant, tz)) ? instant : undefined;
}

/** Returns the start date in the event's zone, such as "Friday 15 January 2027". */
export const formatEventDay = ({ startAt, tz }) => toZonedTime(startAt, tz).toFormat('cccc d MMMM yyyy');

/** Returns the hours with the zone named, such as "20:00 to 23:00, Chicago time". */
export function formatEventHours({ startAt, endAt, tz }) {
  const start = toZonedTime(startAt, tz).toFormat('HH:mm');
  const end = toZonedTime(endAt, tz).toFormat(endAt - startAt < DAY ? 'HH:mm' : "HH:mm 'on' cccc d MMMM");
  return `${start} to ${end}, ${formatZoneName(tz)}`;
}

export const formatEventTime = (event) => `${formatEventDay(event)}, ${formatEventHours(event)}`;
