import { ageOn } from '@pinfolk/common/age';
import { DateTime } from 'luxon';

/** Today's date where a profile is, since a birthday starts at the member's midnight and not at the server's. */
export const todayFor = ({ clock }, { tz }) => DateTime.fromJSDate(clock.now(), { zone: tz }).toISODate();

export const ageOf = (ctx, profile) => ageOn(profile.birthDate, todayFor(ctx, profile));
