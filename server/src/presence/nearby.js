import { chordLength, RADII_KM } from '@pinfolk/common/geo';
import { LIMITS } from '@pinfolk/common/limits';
import { notBlockedSql } from '../blocks/blocks.js';
import { batched } from '../db/batched.js';
import { isLiveSql } from './columns.js';
import { presentPerson } from './presenter.js';
import { addViewer } from './viewers.js';

const IS_VISIBLE_TO_VIEWER = `
  ${isLiveSql('person')}
  and person.member_id <> viewer.member_id
  and ${notBlockedSql('viewer.member_id', 'person.member_id')}`;

const PRESENCE_COLUMNS = 'person.card, person.lat, person.lng, person.links_until as "linksUntil"';

// The radius applies after the limit. As an index condition it makes the planner read and sort every row in range, in
// place of the nearest-neighbour scan. Ties are ordered by id, because index order would reveal who moved last.
// The extra row shows whether the result is truncated.
const FIND_NEAREST = `
  select search.ordinal::int, viewer.lat, viewer.lng, (
    select coalesce(json_agg(sorted), '[]') from (
      select card, lat, lng, "linksUntil" from (
        select person.member_id, person.vector <-> viewer.vector as chord, ${PRESENCE_COLUMNS}
        from presences person
        where ($hereFor::text is null or person.here_for = $hereFor) and ${IS_VISIBLE_TO_VIEWER}
        order by chord
        limit ${LIMITS.pinsPerLayer + 1}
      ) nearest
      where chord <= search.max_chord
      order by chord, member_id
    ) sorted
  ) as presences
  from unnest($viewerIds::uuid[], $maxChords::float8[]) with ordinality as search (viewer_id, max_chord, ordinal)
  join presences viewer on viewer.member_id = search.viewer_id and ${isLiveSql('viewer')}`;

const FIND_FOR_VIEWERS = `
  select viewer.member_id as "viewerId", json_build_object('lat', viewer.lat, 'lng', viewer.lng) as "viewerCell",
    ${PRESENCE_COLUMNS}
  from presences viewer, presences person
  where viewer.member_id = any($viewerIds::uuid[]) and ${isLiveSql('viewer')}
    and person.member_id = $personId and ${IS_VISIBLE_TO_VIEWER}
    and person.vector <-> viewer.vector <= ${chordLength(RADII_KM.at(-1))}`;

/** Resolves to the viewer's `lat` and `lng` and the nearest `presences`, or to undefined if the viewer has no presence. */
const findNearest = batched(
  async ({ db, clock }, searches) => {
    const rows = await db.rows(FIND_NEAREST, {
      viewerIds: searches.map(({ viewerId }) => viewerId),
      maxChords: searches.map(({ radiusKm }) => chordLength(radiusKm)),
      hereFor: searches[0].hereFor ?? null,
      now: clock.now(),
    });
    const rowsByOrdinal = new Map(rows.map((row) => [row.ordinal, row]));
    return searches.map((_, index) => rowsByOrdinal.get(index + 1));
  },
  { laneOf: ({ hereFor }) => hereFor, size: 32 },
);

/** Lists the people nearest to the viewer's own presence. The list is empty if the viewer has none. */
export async function listNearbyPeople(ctx, viewerId, { radiusKm, hereFor }) {
  const { presences = [], ...viewerCell } = (await findNearest(ctx, { viewerId, radiusKm, hereFor })) ?? {};
  const now = ctx.clock.now();
  const items = presences.slice(0, LIMITS.pinsPerLayer).map((presence) => presentPerson(presence, viewerCell, now));
  addViewer(ctx, viewerId, items);
  return { items, more: presences.length > items.length };
}

/** Returns the presence of `personId` once for each of `viewerIds` that may see it, with `viewerId` and `viewerCell`. */
export const findPresenceForViewers = ({ db, clock }, personId, viewerIds) =>
  db.rows(FIND_FOR_VIEWERS, { personId, viewerIds, now: clock.now() });
