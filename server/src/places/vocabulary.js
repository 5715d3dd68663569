const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_COMMON_PLACE_COUNT = 2000;
const MAX_ALTERNATIVES = 20;
const MAX_TERMS = 8;

const UPDATE_VOCABULARY = `
  insert into place_words (word, place_count)
  select word, ndoc
  from ts_stat('select search_vector from towns union all select search_vector from venues', 'BD')
  where length(word) >= ${MIN_CORRECTED_LENGTH} and word !~ '[0-9]'
  on conflict (word) do update set place_count = excluded.place_count
  where place_words.place_count <> excluded.place_count`;

// One edit cannot change both ends of a word of four letters or more, so two indexes find the candidates.
const IS_WITHIN_EDIT_DISTANCE = `
  (left(known.word, 2) = left(term.word, 2) or right(known.word, 2) = right(term.word, 2))
  and length(known.word) between length(term.word) - term.max_edits and length(term.word) + term.max_edits
  and levenshtein_less_equal(left(known.word, 255), left(term.word, 255), term.max_edits) <= term.max_edits`;

const SPLIT_TEXT = `
  select word,
    coalesce(place_count, 0) >= ${MIN_COMMON_PLACE_COUNT} as is_common,
    case when length(word) >= ${MIN_LENGTH_FOR_TWO_EDITS} then 2 else 1 end as max_edits,
    array(
      select overlay(word placing reverse(substr(word, index, 2)) from index)
      from generate_series(1, length(word) - 1) index
    ) as transpositions
  from unnest(to_tsvector('simple', normalize_place_text($text))) as lexeme (word, positions)
  left join place_words using (word)
  order by positions
  limit ${MAX_TERMS}`;

// Transpositions are listed because Levenshtein counts each as two edits. LIKE finds compounds, such as "flohmarkt".
const FIND_TERMS = `
  with vocabulary as not materialized (
    select word, place_count from place_words
    union all
    select unnest(tsvector_to_array(search_vector)), null from saved_places where owner_id = $memberId
  )
  select term.word, term.is_common as "isCommon", compact_place_name($text) as "wholeName", array(
    select known.word from vocabulary known
    where length(term.word) >= ${MIN_CORRECTED_LENGTH}
      and (term.is_common or not starts_with(known.word, term.word))
      and (
        (${IS_WITHIN_EDIT_DISTANCE}) or known.word = any(term.transpositions) or known.word like '%' || term.word || '%'
      )
    order by known.place_count desc nulls first
    limit ${MAX_ALTERNATIVES}
  ) as alternatives
  from (${SPLIT_TEXT}) term`;

/**
 * One word of a search.
 * @typedef {object} SearchTerm
 * @property {string} word Normalised, so it contains no punctuation.
 * @property {boolean} isCommon Too many places have `word` for a fast prefix match, so `alternatives` includes its most
 *   frequent completions.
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
