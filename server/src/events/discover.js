import { chordLength, KM_PER_DEGREE, RADII_KM, snapToCell } from '@pinfolk/common/geo';
import { buildContainsPattern } from '../db/textSearch.js';
import { findEventPage } from './paging.js';
import { presentListedEvent } from './presenter.js';

const RADIUS_KM = RADII_KM.at(-1);
const RADIUS_DEGREES = RADIUS_KM / KM_PER_DEGREE;

// The bounding box is redundant, but the indexes can test it without reading rows, and the planner has statistics for it.
const WITHIN_RADIUS = `
  lat between $south and $north and lng between $west and $east
  and point <-> unit_vector($lat, $lng) <= ${chordLength(RADIUS_KM)}`;

/** Returns a box that contains the search radius. It spans every longitude near a pole or longitude 180. */
function getBoundingBox({ lat, lng }) {
  const polewardLat = Math.min(90, Math.abs(lat) + RADIUS_DEGREES);
  const lngRadius = RADIUS_DEGREES / Math.cos((polewardLat * Math.PI) / 180);
  const [west, east] = Math.abs(lng) + lngRadius > 180 ? [-180, 180] : [lng - lngRadius, lng + lngRadius];
  return { south: lat - RADIUS_DEGREES, north: lat + RADIUS_DEGREES, west, east };
}

const buildTermCondition = (bindName) => `words like ${buildContainsPattern(`$${bindName}`)}`;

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
  const bind = { now: ctx.clock.now(), from, to, ...origin, ...(origin && getBoundingBox(origin)), ...terms };

  const { rows, seats, next } = await findEventPage(ctx, { conditions, bind, cursor });
  return { items: rows.map((row) => presentListedEvent(ctx, row, { seats, origin })), next };
}
