import { chordLength, EARTH_RADIUS_KM } from '@pinfolk/common/geo';
import { ageOf, todayFor } from './birthdays.js';

/** The straight-line distance from the viewer to the profile that a query calls `card`. */
export const CHORD_TO_CARD = 'card.spot <-> unit_vector($lat, $lng)';

/** Whether `card` is on show, and both its preferences and the viewer's fit. Bind it with `fitValues`. */
export const FITS = `
  not card.paused and card.id <> $id
  and card.gender = any($interestedIn) and $gender = any(card.interested_in)
  and card.birth_date <= ($today::date - make_interval(years => $ageMin))::date
  and card.birth_date > ($today::date - make_interval(years => $ageMax + 1))::date
  and $age between card.age_min and card.age_max
  and card.spot <@ cube_enlarge(unit_vector($lat, $lng), $reach, 3)
  and ${CHORD_TO_CARD} <= least($reach, 2 * sin(card.max_km / ${2 * EARTH_RADIUS_KM}::float8))
  and not exists (select from members where id = card.member_id and suspended_at is not null)`;

export function fitValues(ctx, viewer) {
  const { id, gender, interestedIn, ageMin, ageMax, maxKm, lat, lng } = viewer;
  const derived = { age: ageOf(ctx, viewer), today: todayFor(ctx, viewer), reach: chordLength(maxKm) };
  return { id, gender, interestedIn, ageMin, ageMax, lat, lng, ...derived };
}
