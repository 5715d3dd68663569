// Both statements take `$memberId`, and the searcher's cell as `$lat` and `$lng`, which are null if it is unknown.
import { EARTH_RADIUS_KM } from '@pinfolk/common/geo';

const MAX_RESULTS = 20;
const NEAR_VENUE_COUNT = 1000;
const MAX_FAR_MATCHES = 1000;
const SUGGESTION_CANDIDATE_COUNT = 100;
const MAX_SUGGESTED_TOWNS = 3;
const MAX_SUGGESTED_VENUE_KM = 25;

// Venues and saved places have no population, so they rank as towns of these sizes would.
const VENUE_POPULATION = 3000;
const SAVED_PLACE_POPULATION = 10_000_000;

const TOWN_COLUMNS = `'town' as kind, id, name, region as address, lat, lng, tz, population, spot, search_vector`;
const VENUE_COLUMNS = `'venue', id, name, address, lat, lng, null, ${VENUE_POPULATION}, spot, search_vector`;
const SAVED_COLUMNS = `'saved', id, name, null, lat, lng, null, ${SAVED_PLACE_POPULATION}, spot, search_vector`;

const HAS_ORIGIN = '$lat::float8 is not null';
const DISTANCE_KM = `case when ${HAS_ORIGIN} then (spot <-> unit_vector($lat, $lng)) * ${EARTH_RADIUS_KM} else 0 end`;

/** Selects candidates by distance in degrees, which is indexed but only approximates DISTANCE_KM. */
const selectNearest = (table, count) =>
  `select * from ${table} where ${HAS_ORIGIN} order by point(lng, lat) <-> point($lng::float8, $lat) limit ${count}`;

// Logarithmic: one point is worth ten times the population, or a tenth of the distance.
const SCORE = `
  case
    when search_vector @@ $exactName::tsquery then 5
    when search_vector @@ $namePrefix::tsquery then 4
    when search_vector @@ $nameWords::tsquery then 3.7
    when search_vector @@ $correctedName::tsquery then 2.5
    when search_vector @@ $correctedNameWords::tsquery then 1.5
    else 0
  end
  + log(greatest(population, ${VENUE_POPULATION}))
  - log(2 + ${DISTANCE_KM})`;

/**
 * Also takes the queries from `buildTextQueries`. A word such as "cafe" matches too many venues to rank, so the nearest
 * venues are searched first. The text index is read only if their names do not fill the results.
 */
export const FIND_MATCHES = `
  with near_matches as (
    select * from (${selectNearest('venues', NEAR_VENUE_COUNT)}) nearest where search_vector @@ $anyMatch::tsquery
  ),
  -- MATERIALIZED hides the limit below from the planner, which would otherwise prefer a sequential scan.
  all_matches as materialized (select * from venues where search_vector @@ $anyMatch::tsquery),
  far_matches as (
    select * from all_matches
    where (select count(*) from near_matches where search_vector @@ $nameWords::tsquery) < ${MAX_RESULTS}
      and id not in (select id from near_matches)
    limit ${MAX_FAR_MATCHES}
  )
  select kind, id, name, address, lat, lng, tz from (
    select ${TOWN_COLUMNS} from towns where search_vector @@ $anyMatch::tsquery
    union all
    select ${SAVED_COLUMNS} from saved_places where owner_id = $memberId and search_vector @@ $anyMatch::tsquery
    union all
    select ${VENUE_COLUMNS} from near_matches
    union all
    select ${VENUE_COLUMNS} from far_matches
  ) candidates
  order by ${SCORE} desc, name, id
  limit ${MAX_RESULTS}`;

export const FIND_SUGGESTIONS = `
  select kind, id, name, address, lat, lng, tz from (
    (
      select ${TOWN_COLUMNS} from (${selectNearest('towns', SUGGESTION_CANDIDATE_COUNT)}) nearest
      order by ${DISTANCE_KM}
      limit ${MAX_SUGGESTED_TOWNS}
    )
    union all
    select ${SAVED_COLUMNS} from saved_places where owner_id = $memberId
    union all
    (
      select ${VENUE_COLUMNS} from (${selectNearest('venues', SUGGESTION_CANDIDATE_COUNT)}) nearest
      where ${DISTANCE_KM} < ${MAX_SUGGESTED_VENUE_KM}
      order by ${DISTANCE_KM}
      limit ${MAX_RESULTS}
    )
  ) suggestions
  order by kind, ${DISTANCE_KM}, name`;
