export const ADULT_AGE = 18;

/**
 * Whole years from one calendar date to another, both as `YYYY-MM-DD`. No `Date` is made, so no time zone can shift
 * either. Someone born on 29 February gains a year on 1 March when the year has no such day.
 */
export function ageOn(birthDate, today) {
  const years = today.slice(0, 4) - birthDate.slice(0, 4);
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
