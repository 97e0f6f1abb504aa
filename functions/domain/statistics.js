import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { computeAngleDifference, computeRotation, normalizeBearing } from './angles.js';

/** Returns the median of a non-empty array of numbers. */
export function computeMedian(values) {
    const sortedValues = [...values].sort((first, second) => first - second);
    const middleIndex = (sortedValues.length - 1) / 2;
    return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Returns the median of a non-empty array of bearings: 350° and 10° give 0°. */
export function computeCircularMedian(bearingsDeg) {
    // The circle is cut opposite the centre of the data, which a 10° grid locates well enough.
    const centerDeg = minBy(range(0, 360, 10), (candidateDeg) =>
        sumBy(bearingsDeg, (bearingDeg) => computeAngleDifference(candidateDeg, bearingDeg)),
    );
    const rotationsDeg = bearingsDeg.map((bearingDeg) => computeRotation(centerDeg, bearingDeg));
    return normalizeBearing(centerDeg + computeMedian(rotationsDeg));
}
