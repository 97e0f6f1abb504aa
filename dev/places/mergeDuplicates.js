import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getSearchTerms } from '../../functions/places/searchTerms.js';
import { createPointGrid } from './pointGrid.js';

const SAME_NAME_RADIUS_KM = 10;
const SAME_POSITION_RADIUS_KM = 0.1;

const getNameKey = (name) => getSearchTerms(name).join('');

function findDuplicate(grid, place) {
    const nameKey = getNameKey(place.names[0]);
    const namesake = grid
        .findPointsWithin(place, SAME_NAME_RADIUS_KM)
        .find((neighbor) => neighbor.names.some((name) => getNameKey(name) === nameKey));
    return namesake ?? grid.findPointsWithin(place, SAME_POSITION_RADIUS_KM)[0];
}

/**
 * Merges each place into an earlier one with the same position, or with the same name nearby.
 * The earlier place gains the other's names as aliases, and the larger population.
 */
export function mergeDuplicates(places) {
    const grid = createPointGrid();
    const mergedPlaces = [];
    for (const place of places) {
        const duplicate = findDuplicate(grid, place);
        if (duplicate) {
            duplicate.names = uniqBy([...duplicate.names, ...place.names], (name) =>
                getSearchTerms(name).join(' '),
            );
            duplicate.population = Math.max(duplicate.population, place.population);
        } else {
            const mergedPlace = { ...place };
            grid.addPoint(mergedPlace);
            mergedPlaces.push(mergedPlace);
        }
    }
    return mergedPlaces;
}

/** Keeps the most prominent of the places whose result rows would read the same. */
export function removeIdenticalLabels(places) {
    return uniqBy(
        orderBy(places, 'prominence', 'desc'),
        ({ names, region }) => `${getNameKey(names[0])}/${region}`,
    );
}
