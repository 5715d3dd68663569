import { snapToCell } from '@pinfolk/common/geo';
import { presentPlace } from './presenter.js';
import { FIND_MATCHES, FIND_SUGGESTIONS } from './searchQueries.js';
import { findSearchTerms } from './vocabulary.js';

// A shorter prefix matches too much of the index, so it is allowed only for the word that is still being typed.
const MIN_PREFIX_LENGTH = 3;

/**
 * Returns one tsquery for each grade of match. `build_place_vector` defines the weights A to D.
 * @param {import('./vocabulary.js').SearchTerm[]} terms
 */
function buildTextQueries(terms) {
  const [{ wholeName }] = terms;

  function matchAsTyped(term, weights) {
    const isPrefix = !term.isCommon && (term === terms.at(-1) || term.word.length >= MIN_PREFIX_LENGTH);
    return `'${term.word}':${isPrefix ? '*' : ''}${weights}`;
  }

  function matchCorrected(term, weights) {
    const alternatives = term.alternatives.map((word) => `'${word}':${weights}`);
    return `(${[matchAsTyped(term, weights), ...alternatives].join(' | ')})`;
  }

  const matchAllTerms = (matchTerm, weights) => terms.map((term) => matchTerm(term, weights)).join(' & ');

  return {
    exactName: `'${wholeName}':AC`,
    namePrefix: `'${wholeName}':*A`,
    nameWords: matchAllTerms(matchAsTyped, 'B'),
    correctedName: matchAllTerms(matchCorrected, 'A'),
    correctedNameWords: matchAllTerms(matchCorrected, 'BC'),
    anyMatch: `'${wholeName}':* | ${matchAllTerms(matchCorrected, '')}`,
  };
}

async function findMatches(ctx, memberId, text, origin) {
  const terms = await findSearchTerms(ctx, memberId, text.normalize());
  if (terms.length === 0) return [];
  return ctx.db.rows(FIND_MATCHES, { memberId, ...origin, ...buildTextQueries(terms) });
}

/** Removes the parts of `text` that stored places often lack: a leading article, and everything after a comma. */
const simplifyText = (text) => text.split(',')[0].replace(/^the\s+/i, '');

async function findPlaces(ctx, memberId, text, origin) {
  if (text === '') return ctx.db.rows(FIND_SUGGESTIONS, { memberId, ...origin });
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
  const origin = lat === undefined ? { lat: null, lng: null } : snapToCell({ lat, lng });
  const places = await findPlaces(ctx, memberId, q, origin);
  return { items: places.map(presentPlace) };
}
