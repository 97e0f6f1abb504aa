import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';

const POINTS_PER_BIN = 6;
const MAX_BIN_COUNT = 5;

/** Mean ratings that differ by less than this are not presented as a pattern. */
const MIN_RATING_CONTRAST = 1;

/**
 * Splits `points` (`{ value, rating }`) into bins of equal count along `value`. Returns the bins
 * and `bestBin`, which is null when the ratings hardly depend on the value.
 */
export function computeRatingTrend(points) {
    const binCount = clamp(Math.floor(points.length / POINTS_PER_BIN), 2, MAX_BIN_COUNT);
    const sortedPoints = sortBy(points, 'value');
    // Equal values share the rank of the first, so they always fall into one bin.
    const getBinIndex = (point) =>
        Math.floor((sortedIndexBy(sortedPoints, point, 'value') * binCount) / points.length);
    const bins = Object.values(groupBy(sortedPoints, getBinIndex)).map((binPoints) => ({
        minValue: binPoints[0].value,
        maxValue: binPoints.at(-1).value,
        value: meanBy(binPoints, 'value'),
        rating: meanBy(binPoints, 'rating'),
    }));
    const bestBin = maxBy(bins, 'rating');
    const hasPattern = bestBin.rating - minBy(bins, 'rating').rating >= MIN_RATING_CONTRAST;
    return { bins, bestBin: hasPattern ? bestBin : null };
}
