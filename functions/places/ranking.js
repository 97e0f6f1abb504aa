import meanBy from 'lodash/meanBy.js';
import { getSearchTerms } from './searchTerms.js';

// On the scale of a place's `prominence`, where one point is a tenfold population.
const TERM_POINTS = { exact: 8, prefix: 5.5, typo: 2 };
const NAME_MATCH_POINTS = 1;
const NAME_COVERAGE_POINTS = 3;

function getTermPoints(queryTerm, matchedTerms) {
    if (matchedTerms.includes(queryTerm)) {
        return TERM_POINTS.exact;
    }
    const isPrefix = matchedTerms.some((term) => term.startsWith(queryTerm));
    return isPrefix ? TERM_POINTS.prefix : TERM_POINTS.typo;
}

function getNamePoints(name, matchedTerms) {
    const coverage = meanBy(getSearchTerms(name), (term) => Number(matchedTerms.includes(term)));
    return coverage > 0 ? NAME_MATCH_POINTS + NAME_COVERAGE_POINTS * coverage : 0;
}

/**
 * Scores a place whose indexed `matchedTerms` matched `queryTerms`. MiniSearch's own BM25 score
 * favours rare terms, which ranks a village one typo away above the town that was typed.
 */
export function computeRelevance(place, { queryTerms, matchedTerms }) {
    const termPoints = meanBy(queryTerms, (queryTerm) => getTermPoints(queryTerm, matchedTerms));
    const namePoints = Math.max(...place.names.map((name) => getNamePoints(name, matchedTerms)));
    return termPoints + namePoints + place.prominence;
}
