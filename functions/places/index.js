import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import orderBy from 'lodash/orderBy.js';
import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import MiniSearch from 'minisearch';
import { readPlaces } from './placeData.js';
import { computeRelevance } from './ranking.js';
import { getIndexTerms, getSearchTerms } from './searchTerms.js';

const MAX_RESULT_COUNT = 8;
const MIN_TYPO_TERM_LENGTH = 3;

const loadSearchIndex = once(async () => {
    const places = await readPlaces();
    const searchIndex = new MiniSearch({
        fields: ['names', 'region'],
        tokenize: memoize(getIndexTerms),
    });
    searchIndex.addAll(
        places.map((place, id) => ({
            id,
            names: place.names.join(' '),
            region: `${place.region} ${place.regionKeywords}`,
        })),
    );
    return { places, searchIndex };
});

/** Swapped neighbours are one typo but two Levenshtein edits, so each swap is its own query. */
function buildTypoQuery(term) {
    if (term.length < MIN_TYPO_TERM_LENGTH) {
        return term;
    }
    const swappedTerms = times(
        term.length - 1,
        (index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
    );
    return { combineWith: 'OR', queries: [{ queries: [term], fuzzy: 1 }, ...swappedTerms] };
}

function findMatches(searchIndex, queryTerms) {
    // A single letter is the prefix of thousands of terms, so it is one only while being typed.
    const options = {
        combineWith: 'AND',
        prefix: (term) => term.length > 1 || term === queryTerms.at(-1),
    };
    const prefixMatches = searchIndex.search({ queries: queryTerms }, options);
    const hasExactMatch = prefixMatches.some(({ terms }) =>
        queryTerms.every((queryTerm) => terms.includes(queryTerm)),
    );
    return hasExactMatch
        ? prefixMatches
        : searchIndex.search({ queries: queryTerms.map(buildTypoQuery) }, options);
}

/** Returns up to 8 `{ name, region, lat, lon }`, best first. The first call builds the index. */
export async function searchPlaces(query) {
    const { places, searchIndex } = await loadSearchIndex();
    const queryTerms = uniq(getSearchTerms(query));
    const rankedMatches = orderBy(
        findMatches(searchIndex, queryTerms),
        ({ id, terms }) => computeRelevance(places[id], { queryTerms, matchedTerms: terms }),
        'desc',
    );
    return rankedMatches.slice(0, MAX_RESULT_COUNT).map(({ id }) => {
        const { names, region, lat, lon } = places[id];
        return { name: names[0], region, lat, lon };
    });
}
