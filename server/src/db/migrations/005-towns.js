import { readTowns } from '../../places/geoNames.js';
import { updateVocabulary } from '../../places/vocabulary.js';

const INSERT_TOWNS = `
  insert into towns (name, region, lat, lng, tz, population, search_vector)
  select name, region, lat, lng, tz, population,
    build_place_vector(name, region || ' ' || "regionCodes") || setweight(to_tsvector('simple', alternates.text), 'C')
  from json_to_recordset($towns) as town (
    name text, "alternateNames" text[], region text, "regionCodes" text, lat float8, lng float8, tz text, population int
  ),
  lateral (
    select coalesce(string_agg(distinct compact_place_name(alternate), ' '), '') as text
    from unnest("alternateNames") alternate
  ) alternates`;

/** Loads the world's towns. The indexes are built last, which is faster than updating them for each row. */
export async function up(db, transaction) {
  await db.rows(INSERT_TOWNS, { towns: JSON.stringify(await readTowns()) }, transaction);
  await updateVocabulary(db, transaction);
  await db.sequelize.query(
    `create index on towns using gin (search_vector);
     create index on towns using gist (point(lng, lat));
     create index place_words_trigram_index on place_words using gin (word gin_trgm_ops);
     create index on place_words (left(word, 2), length(word));
     create index on place_words (right(word, 2), length(word));
     analyze towns, place_words`,
    { transaction },
  );
}
