const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_ALTERNATIVES = 20;
const MAX_TERMS = 8;

const UPDATE_VOCABULARY = `
  insert into place_words (word, place_count)
  select word, ndoc
  from ts_stat('select search_vector from towns union all select search_vector from venues', 'BD')
  where length(word) >= ${MIN_CORRECTED_LENGTH} and word !~ '[0-9]'
  on conflict (word) do update set place_count = excluded.place_count
  where place_words.place_count <> excluded.place_count`;

// Trigram similarity (%) only narrows the vocabulary by index, and edit distance decides. Transpositions are looked up
// directly because they share too few trigrams with a short word. LIKE finds compounds, such as "weihnachtsmarkt".
const FIND_TERMS = `
  with vocabulary as not materialized (
    select word, place_count from place_words
    union all
    select unnest(tsvector_to_array(search_vector)), null from saved_places where owner_id = $memberId
  )
  select term.word, compact_place_name($text) as "wholeName", array(
    select known.word from vocabulary known
    where length(term.word) >= ${MIN_CORRECTED_LENGTH} and not starts_with(known.word, term.word) and (
      known.word % term.word and levenshtein(left(known.word, 255), left(term.word, 255)) <= term.max_edits
      or known.word = any(term.transpositions)
      or known.word like '%' || term.word || '%'
    )
    order by known.place_count desc nulls first
    limit ${MAX_ALTERNATIVES}
  ) as alternatives
  from (
    select word,
      case when length(word) >= ${MIN_LENGTH_FOR_TWO_EDITS} then 2 else 1 end as max_edits,
      array(
        select overlay(word placing reverse(substr(word, index, 2)) from index)
        from generate_series(1, length(word) - 1) index
      ) as transpositions
    from unnest(to_tsvector('simple', normalize_place_text($text))) as lexeme (word, positions)
    order by positions
    limit ${MAX_TERMS}
  ) term`;

/**
 * One word of a search.
 * @typedef {object} SearchTerm
 * @property {string} word Normalised, so it contains no punctuation.
 * @property {string[]} alternatives Known words that `word` may be a misspelling or a part of.
 * @property {string} wholeName The whole search text as one lexeme. It is the same in every term.
 */

/** Adds the words of all towns and venues to `place_words`. */
export const updateVocabulary = (db, transaction) => db.rows(UPDATE_VOCABULARY, undefined, transaction);

/**
 * Splits `text` into terms. Alternatives come from the shared vocabulary and from the saved places of `memberId`.
 * @returns {Promise<SearchTerm[]>}
 */
export const findSearchTerms = ({ db }, memberId, text) => db.rows(FIND_TERMS, { memberId, text });
