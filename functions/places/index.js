import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';
import MiniSearch from 'minisearch';
import { readPlaces } from './placeData.js';
import { computeRelevance } from './ranking.js';
import { getIndexTerms, getSearchTerms } from './searchTerms.js';

const MAX_RESULT_COUNT = 8;
const MIN_FUZZY_TERM_LENGTH = 4;

const loadSearchIndex = once(async () => {
    const places = await readPlaces();
    const searchIndex = new MiniSearch({
        fields: ['names', 'region'],
        tokenize: memoize(getIndexTerms),
        searchOptions: {
            tokenize: getSearchTerms,
            combineWith: 'AND',
            prefix: (term, index, terms) => term.length > 1 || index === terms.length - 1,
        },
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

function findMatches(searchIndex, queryTerms) {
    const searchWithin = (editDistance) =>
        searchIndex.search(queryTerms.join(' '), {
            fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && editDistance,
        });
    const prefixMatches = searchWithin(0);
    const hasExactMatch = prefixMatches.some(({ terms }) =>
        queryTerms.every((queryTerm) => terms.includes(queryTerm)),
    );
    if (hasExactMatch) {
        return prefixMatches;
    }
    const typoMatches = searchWithin(1);
    // Two swapped letters are one typo but two Levenshtein edits.
    return typoMatches.length > 0 ? typoMatches : searchWithin(2);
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
