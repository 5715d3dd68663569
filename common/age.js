export const MIN_DATING_AGE = 18;
export const MAX_DATING_AGE = 120;

/**
 * Returns the whole years from `birthDate` to `today`, both `YYYY-MM-DD`. No `Date` is constructed, so no time zone can
 * shift either. A 29 February birthday falls on 1 March in a common year.
 */
export function calculateAge(birthDate, today) {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

/** Returns the message for an `age` that may not use dating, or undefined for a valid one. */
export function getAgeError(age) {
  if (age < 0 || age > MAX_DATING_AGE) return 'Check the year of your date of birth';
  if (age < MIN_DATING_AGE) return `You must be ${MIN_DATING_AGE} or over to use dating`;
  return undefined;
}
