import { format } from 'date-fns/format';

/**
 * A date and time in no particular zone, as `2027-03-20T19:00`, or a date alone, as `2027-03-20`.
 * @typedef {string} WallClock
 */

/** Returns a Date whose UTC fields equal `wallClock`. UTC has no clock changes, so every value survives a round trip. */
export const parseWallClock = (wallClock) => new Date(wallClock.includes('T') ? `${wallClock}Z` : wallClock);

/** The inverse of `parseWallClock`. */
export function toWallClock(utcDate, { dateOnly } = {}) {
  const pattern = dateOnly ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm';
  return utcDate.toISOString().slice(0, pattern.length);
}

export const addToWallClock = (wallClock, durationMs) =>
  toWallClock(new Date(parseWallClock(wallClock).getTime() + durationMs));

/** Returns the wall-clock time of `instant` in the device's zone. */
export const getDeviceWallClock = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm");

export const getDeviceDate = (instant) => format(instant, 'yyyy-MM-dd');

/**
 * Returns a function that formats a WallClock in the device's locale.
 * @param {Intl.DateTimeFormatOptions} options
 */
export function createWallClockFormatter(options) {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (wallClock) => formatter.format(parseWallClock(wallClock));
}
