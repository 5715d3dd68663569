import { chordLength, RADII_KM } from '@pinfolk/common/geo';
import { LIMITS } from '@pinfolk/common/limits';
import { notBlockedSql } from '../blocks/blocks.js';
import { batched } from '../db/batched.js';
import { noteShown } from './audiences.js';
import { isLiveSql } from './pins.js';
import { presentPerson } from './presenter.js';

const MAY_SEE = `
  ${isLiveSql('pin')} and pin.member_id <> viewer.member_id and ${notBlockedSql('viewer.member_id', 'pin.member_id')}`;

const PIN_COLUMNS = 'pin.card, pin.lat, pin.lng, pin.links_until as "linksUntil"';

// The box stops the index scan at the radius where few people are about. People who share a cell come in order of id,
// since the index's own order would show who moved last. One pin more than the limit tells whether there are more.
const FIND_NEAREST = `
  select search.place::int, viewer.lat, viewer.lng, (
    select coalesce(json_agg(found), '[]') from (
      select card, lat, lng, "linksUntil" from (
        select pin.member_id, pin.spot <-> viewer.spot as chord, ${PIN_COLUMNS}
        from presences pin
        where pin.spot <@ cube_enlarge(viewer.spot, search.reach, 3)
          and ($hereFor::text is null or pin.here_for = $hereFor)
          and ${MAY_SEE}
        order by chord
        limit ${LIMITS.pinsPerLayer + 1}
      ) nearest
      where chord <= search.reach
      order by chord, member_id
    ) found
  ) as pins
  from unnest($viewerIds::uuid[], $reaches::float8[]) with ordinality as search (viewer_id, reach, place)
  join presences viewer on viewer.member_id = search.viewer_id and ${isLiveSql('viewer')}`;

const FIND_SIGHTINGS = `
  select viewer.member_id as "viewerId", json_build_object('lat', viewer.lat, 'lng', viewer.lng) as "from", ${PIN_COLUMNS}
  from presences viewer, presences pin
  where viewer.member_id = any($viewerIds::uuid[]) and ${isLiveSql('viewer')}
    and pin.member_id = $personId and ${MAY_SEE}
    and pin.spot <-> viewer.spot <= ${chordLength(RADII_KM.at(-1))}`;

const findNearest = batched(
  async ({ db, clock }, searches) => {
    const rows = await db.rows(FIND_NEAREST, {
      viewerIds: searches.map(({ viewerId }) => viewerId),
      reaches: searches.map(({ radiusKm }) => chordLength(radiusKm)),
      hereFor: searches[0].hereFor ?? null,
      now: clock.now(),
    });
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return searches.map((_, index) => byPlace.get(index + 1));
  },
  { laneOf: ({ hereFor }) => hereFor, size: 32 },
);

/** The people nearest to a member's own pin. With no pin of their own, they see nobody. */
export async function listNearbyPeople(ctx, viewerId, { radiusKm, hereFor }) {
  const { pins = [], ...from } = (await findNearest(ctx, { viewerId, radiusKm, hereFor })) ?? {};
  const now = ctx.clock.now();
  const items = pins.slice(0, LIMITS.pinsPerLayer).map((pin) => presentPerson(pin, from, now));
  noteShown(ctx, viewerId, items);
  return { items, more: pins.length > items.length };
}

/** One person's pin, once for each of these members who may see it now, with their `viewerId` and cell, `from`. */
export const findSightings = ({ db, clock }, personId, viewerIds) =>
  db.rows(FIND_SIGHTINGS, { personId, viewerIds, now: clock.now() });
