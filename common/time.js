export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The moment `ms` after `date`. */
export const after = (date, ms) => new Date(date.getTime() + ms);

/** The moment `ms` before `date`. */
export const before = (date, ms) => after(date, -ms);
