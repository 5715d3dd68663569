import { DAY } from '@pinfolk/common/time';
import { IANAZone } from 'luxon';

const MAX_CACHED_DAYS = 20_000;

// An uncached offset costs an Intl call of about 10 µs, and a list of events needs 200 of them.
const offsetsByZoneAndDay = new Map();

function getOffsetAtDayStart(zone, dayNumber) {
  const cacheKey = `${zone.name} ${dayNumber}`;
  if (!offsetsByZoneAndDay.has(cacheKey)) {
    if (offsetsByZoneAndDay.size >= MAX_CACHED_DAYS) offsetsByZoneAndDay.clear();
    offsetsByZoneAndDay.set(cacheKey, zone.offset(dayNumber * DAY));
  }
  return offsetsByZoneAndDay.get(cacheKey);
}

/** Returns the UTC offset of `tz` at `instant`, in minutes. */
export function getOffsetMinutes(instant, tz) {
  const zone = IANAZone.create(tz);
  const dayNumber = Math.floor(instant.getTime() / DAY);
  const offsetAtDayStart = getOffsetAtDayStart(zone, dayNumber);
  const hasClockChange = offsetAtDayStart !== getOffsetAtDayStart(zone, dayNumber + 1);
  return hasClockChange ? zone.offset(instant.getTime()) : offsetAtDayStart;
}
