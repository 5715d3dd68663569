import { BANDS_KM, chordLength, distanceBand } from '@pinfolk/common/geo';

const BAND_CASES = BANDS_KM.map(
  (limitKm, index) => `when chord < ${chordLength(limitKm)} then '${distanceBand(BANDS_KM[index - 1] ?? 0)}'`,
);

const DISTANCE_BAND = `case ${BAND_CASES.join(' ')} else '${distanceBand(Infinity)}' end`;

/**
 * An SQL expression for one person as JSON text: the stored card, reopened to append links, cell and distance band.
 * It reads the `presences` columns `card`, `links`, `links_until`, `lat` and `lng`, the `chord` to the viewer, and `$now`.
 * `links` is omitted from the moment that `links_until` passes, whether or not a sweep has run.
 */
export const PERSON_JSON = `concat(
  left(card::text, -1),
  case when links_until is null or links_until > $now then ',"links":' || links::text end,
  ',"lat":', lat, ',"lng":', lng, ',"distanceBand":"', ${DISTANCE_BAND}, '"}')`;

export const presentPosition = (person) => ({ lat: person.lat, lng: person.lng, distanceBand: person.distanceBand });
