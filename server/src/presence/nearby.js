import { chordLength, RADII_KM } from '@pinfolk/common/geo';
import { LIMITS } from '@pinfolk/common/limits';
import { notBlockedSql } from '../blocks/blocks.js';
import { batched } from '../db/batched.js';
import { isLiveSql } from './columns.js';
import { PERSON_JSON } from './presenter.js';
import { addViewer } from './viewers.js';

const IS_VISIBLE_TO_VIEWER = `
  ${isLiveSql('person')}
  and person.member_id <> viewer.member_id
  and ${notBlockedSql('viewer.member_id', 'person.member_id')}`;

const PERSON_COLUMNS = `
  person.card, person.links, person.links_until, person.lat, person.lng, person.vector <-> viewer.vector as chord`;

// The radius applies after the limit. As an index condition it makes the planner read and sort every row in range, in
// place of the nearest-neighbour scan. Ties are ordered by id, because index order would reveal who moved last.
// The extra row shows whether the result is truncated.
const FIND_NEAREST = `
  select search.ordinal::int, result.*
  from unnest($viewerIds::uuid[], $maxChords::float8[]) with ordinality as search (viewer_id, max_chord, ordinal)
  join presences viewer on viewer.member_id = search.viewer_id and ${isLiveSql('viewer')}
  cross join lateral (
    select array_to_string((array_agg(${PERSON_JSON}))[:${LIMITS.pinsPerLayer}], ',') as "peopleJson",
      to_json((array_agg(member_id))[:${LIMITS.pinsPerLayer}]) as "personIds",
      count(*) > ${LIMITS.pinsPerLayer} as more
    from (
      select * from (
        select person.member_id, ${PERSON_COLUMNS}
        from presences person
        where ($hereFor::text is null or person.here_for = $hereFor) and ${IS_VISIBLE_TO_VIEWER}
        order by chord
        limit ${LIMITS.pinsPerLayer + 1}
      ) nearest
      where chord <= search.max_chord
      order by chord, member_id
    ) sorted
    having count(*) > 0
  ) result`;

const FIND_FOR_VIEWERS = `
  select "viewerId", ${PERSON_JSON}::json as person from (
    select viewer.member_id as "viewerId", ${PERSON_COLUMNS}
    from presences viewer, presences person
    where viewer.member_id = any($viewerIds::uuid[]) and ${isLiveSql('viewer')}
      and person.member_id = $personId and ${IS_VISIBLE_TO_VIEWER}
  ) visible
  where chord <= ${chordLength(RADII_KM.at(-1))}`;

const EMPTY_RESULT = { peopleJson: '', personIds: [], more: false };

// Several batches run at once, so that PostgreSQL searches while this process sends responses.
const findNearest = batched(
  async ({ db, clock }, searches) => {
    const rows = await db.rows(FIND_NEAREST, {
      viewerIds: searches.map(({ viewerId }) => viewerId),
      maxChords: searches.map(({ radiusKm }) => chordLength(radiusKm)),
      hereFor: searches[0].hereFor ?? null,
      now: clock.now(),
    });
    const rowsByOrdinal = new Map(rows.map((row) => [row.ordinal, row]));
    return searches.map((_, index) => rowsByOrdinal.get(index + 1) ?? EMPTY_RESULT);
  },
  { laneOf: ({ hereFor }) => hereFor, size: 16, concurrency: 3 },
);

/**
 * Lists the people nearest to the viewer's own presence. The list is empty if the viewer has none.
 * @returns {Promise<string>} `{ items, more }` as JSON text. Parsing the cards would double this process's CPU time.
 */
export async function listNearbyPeopleAsJson(ctx, viewerId, { radiusKm, hereFor }) {
  const { peopleJson, personIds, more } = await findNearest(ctx, { viewerId, radiusKm, hereFor });
  addViewer(ctx, viewerId, personIds);
  return `{"items":[${peopleJson}],"more":${more}}`;
}

/** Returns `{ viewerId, person }` for each of `viewerIds` that may see the presence of `personId`. */
export const findPersonForViewers = ({ db, clock }, personId, viewerIds) =>
  db.rows(FIND_FOR_VIEWERS, { personId, viewerIds, now: clock.now() });
