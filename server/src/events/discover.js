import { chordLength, KM_PER_DEGREE, RADII_KM, snapToCell } from '@pinfolk/common/geo';
import { findEventPage } from './paging.js';
import { presentListedEvent } from './presenter.js';

const RADIUS_KM = RADII_KM.at(-1);
const RADIUS_DEGREES = RADIUS_KM / KM_PER_DEGREE;

// The latitude range is redundant, but the planner has statistics for it and none for a cube. With it, a busy city is
// read in start order and a quiet area through the latitude index.
const WITHIN_RADIUS = `
  lat between $lat::float8 - ${RADIUS_DEGREES} and $lat::float8 + ${RADIUS_DEGREES}
  and point <-> unit_vector($lat, $lng) <= ${chordLength(RADIUS_KM)}`;

// Wildcards are escaped after `searchable`, which can turn a full-width character into one.
const buildTermCondition = (bindName) =>
  `words like '%' || regexp_replace(searchable($${bindName}), '[%_\\\\]', '\\\\\\&', 'g') || '%'`;

/**
 * Returns a page of the published events that have not ended, soonest first.
 * @param {object} query
 * @param {'nearby' | 'online'} query.where `nearby` is within 25 km of `lat` and `lng`. Hybrid events match both.
 * @param {string} query.q Every term must occur in the title, the venue name or the description.
 * @param {Date} [query.from] With `to`, a period that the event must overlap.
 */
export async function discoverEvents(ctx, { where, lat, lng, q, from, to, cursor }) {
  const origin = where === 'nearby' ? snapToCell({ lat, lng }) : undefined;
  const terms = Object.fromEntries((q.match(/\S+/g) ?? []).map((term, index) => [`term${index}`, term]));
  const conditions = [
    `status = 'published' and end_at > $now`,
    origin ? WITHIN_RADIUS : `mode <> 'in_person'`,
    from && 'end_at > $from',
    to && 'start_at < $to',
    ...Object.keys(terms).map(buildTermCondition),
  ].filter(Boolean);
  const bind = { now: ctx.clock.now(), from, to, ...origin, ...terms };

  const { rows, seats, next } = await findEventPage(ctx, { conditions, bind, cursor });
  return { items: rows.map((row) => presentListedEvent(ctx, row, { seats, origin })), next };
}
