import { EARTH_RADIUS_KM, snapToCell, unitVector } from '@pinfolk/common/geo';
import { presentPlace } from './presenter.js';
import { findSearchTerms } from './vocabulary.js';

const MAX_RESULTS = 20;
const MAX_SUGGESTED_TOWNS = 3;
const MAX_SUGGESTED_VENUE_KM = 25;
const MAX_VENUE_CANDIDATES = 2000;

// Venues and saved places have no population, so they rank as towns of these sizes would.
const VENUE_POPULATION = 1000;
const SAVED_PLACE_POPULATION = 10_000_000;

const TOWN_COLUMNS = `'town' as kind, id, name, region as address, lat, lng, tz, population, spot, search_vector`;
const VENUE_COLUMNS = `'venue', id, name, address, lat, lng, null, ${VENUE_POPULATION}, spot, search_vector`;
const SAVED_COLUMNS = `'saved', id, name, null, lat, lng, null, ${SAVED_PLACE_POPULATION}, spot, search_vector`;

// The distance on the unit sphere. It is null when `$origin` is.
const CHORD = '(spot <-> cube($origin::float8[]))';
const HAS_ORIGIN = '$origin::float8[] is not null';

// A word such as "cafe" matches too many venues to rank. The candidates are the matches among the nearest venues,
// which covers common words, and a bounded number from anywhere, which covers rare ones.
// The score is logarithmic: one point is worth ten times the population, or a tenth of the distance.
const FIND_MATCHES = `
  with nearest_matches as (
    select * from (select * from venues where ${HAS_ORIGIN} order by ${CHORD} limit ${MAX_VENUE_CANDIDATES}) nearest
    where search_vector @@ $anyMatch::tsquery
  ),
  all_matches as materialized (select * from venues where search_vector @@ $anyMatch::tsquery),
  candidates as (
    select ${TOWN_COLUMNS} from towns where search_vector @@ $anyMatch::tsquery
    union all
    select ${SAVED_COLUMNS} from saved_places where owner_id = $memberId and search_vector @@ $anyMatch::tsquery
    union all
    select ${VENUE_COLUMNS} from nearest_matches
    union all
    (select ${VENUE_COLUMNS} from all_matches where id not in (select id from nearest_matches) limit ${MAX_VENUE_CANDIDATES})
  )
  select kind, id, name, address, lat, lng, tz from candidates
  order by
    case
      when search_vector @@ $exactName::tsquery then 5
      when search_vector @@ $namePrefix::tsquery then 4
      when search_vector @@ $nameWords::tsquery then 3.7
      when search_vector @@ $correctedName::tsquery then 2.5
      when search_vector @@ $correctedNameWords::tsquery then 1.5
      else 0
    end
    + log(greatest(population, ${VENUE_POPULATION}))
    - log(2 + coalesce(${CHORD}, 0) * ${EARTH_RADIUS_KM}) desc,
    name, id
  limit ${MAX_RESULTS}`;

const FIND_SUGGESTIONS = `
  select kind, id, name, address, lat, lng, tz from (
    (select ${TOWN_COLUMNS} from towns where ${HAS_ORIGIN} order by ${CHORD} limit ${MAX_SUGGESTED_TOWNS})
    union all
    (select ${VENUE_COLUMNS} from venues where ${HAS_ORIGIN} order by ${CHORD} limit ${MAX_RESULTS})
    union all
    select ${SAVED_COLUMNS} from saved_places where owner_id = $memberId
  ) suggestions
  where kind <> 'venue' or ${CHORD} * ${EARTH_RADIUS_KM} < ${MAX_SUGGESTED_VENUE_KM}
  order by kind, ${CHORD}, name`;

/**
 * Returns one tsquery for each grade of match. `build_place_vector` defines the weights A to D.
 * @param {import('./vocabulary.js').SearchTerm[]} terms
 */
function buildTextQueries(terms) {
  const [{ wholeName }] = terms;
  const matchPrefix = ({ word }, weights) => `'${word}':*${weights}`;
  const matchCorrected = (term, weights) => {
    const alternatives = term.alternatives.map((word) => `'${word}':${weights}`);
    return `(${[matchPrefix(term, weights), ...alternatives].join(' | ')})`;
  };
  const matchAllTerms = (matchTerm, weights) => terms.map((term) => matchTerm(term, weights)).join(' & ');

  return {
    exactName: `'${wholeName}':AC`,
    namePrefix: `'${wholeName}':*A`,
    nameWords: matchAllTerms(matchPrefix, 'B'),
    correctedName: matchAllTerms(matchCorrected, 'A'),
    correctedNameWords: matchAllTerms(matchCorrected, 'BC'),
    anyMatch: `'${wholeName}':* | ${matchAllTerms(matchCorrected, '')}`,
  };
}

async function findMatches(ctx, memberId, text, origin) {
  const terms = await findSearchTerms(ctx, memberId, text.normalize());
  if (terms.length === 0) return [];
  return ctx.db.rows(FIND_MATCHES, { memberId, origin, ...buildTextQueries(terms) });
}

/** Removes the parts of `text` that stored places often lack: a leading article, and everything after a comma. */
const simplifyText = (text) => text.split(',')[0].replace(/^the\s+/i, '');

async function findPlaces(ctx, memberId, text, origin) {
  if (text === '') return ctx.db.rows(FIND_SUGGESTIONS, { memberId, origin });
  const matches = await findMatches(ctx, memberId, text, origin);
  const simplifiedText = simplifyText(text);
  if (matches.length > 0 || simplifiedText === text) return matches;
  return findMatches(ctx, memberId, simplifiedText, origin);
}

/**
 * Returns the towns, venues and saved places of `memberId` that match `q`, with near and large places first.
 * An empty `q` returns the saved places, then the towns and venues nearest to `lat` and `lng`.
 */
export async function searchPlaces(ctx, memberId, { q, lat, lng }) {
  const origin = lat === undefined ? null : unitVector(snapToCell({ lat, lng }));
  const places = await findPlaces(ctx, memberId, q, origin);
  return { items: places.map(presentPlace) };
}
