import { chordLength, EARTH_RADIUS_KM, KM_PER_DEGREE } from '@pinfolk/common/geo';
import { getAge, getLocalDate } from './age.js';

/** SQL for the chord length from the viewer to the profile aliased `card`. */
export const CARD_DISTANCE_SQL = 'card.vector <-> unit_vector($lat, $lng)';

/**
 * SQL condition: the profile aliased `card` is not paused, and it and the viewer each satisfy the other's preferences.
 * Bind it with `getCompatibilityParams`.
 */
export const IS_COMPATIBLE_SQL = `
  not card.paused and card.id <> $viewerId
  and card.gender = any($interestedIn) and $gender = any(card.interested_in)
  and card.birth_date <= ($today::date - make_interval(years => $ageMin))::date
  and card.birth_date > ($today::date - make_interval(years => $ageMax + 1))::date
  and $age between card.age_min and card.age_max
  and card.lat between $minLat and $maxLat
  and ${CARD_DISTANCE_SQL} <= least($maxChord, 2 * sin(card.max_km / ${2 * EARTH_RADIUS_KM}::float8))`;

export const getCompatibilityParams = (ctx, viewer) => ({
  viewerId: viewer.id,
  gender: viewer.gender,
  interestedIn: viewer.interestedIn,
  age: getAge(ctx, viewer),
  ageMin: viewer.ageMin,
  ageMax: viewer.ageMax,
  today: getLocalDate(ctx, viewer),
  lat: viewer.lat,
  lng: viewer.lng,
  minLat: viewer.lat - viewer.maxKm / KM_PER_DEGREE,
  maxLat: viewer.lat + viewer.maxKm / KM_PER_DEGREE,
  maxChord: chordLength(viewer.maxKm),
});
