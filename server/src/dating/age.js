import { calculateAge } from '@pinfolk/common/age';
import { DateTime } from 'luxon';

/** Returns today as `YYYY-MM-DD` in the profile's `tz`, so that a birthday starts at the member's midnight. */
export const getLocalDate = ({ clock }, { tz }) => DateTime.fromJSDate(clock.now(), { zone: tz }).toISODate();

export const getAge = (ctx, profile) => calculateAge(profile.birthDate, getLocalDate(ctx, profile));
