import minBy from 'lodash/minBy.js';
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
    // The circle is cut opposite the centre of the data. Rounding bounds the candidates at 37.
    const candidatesDeg = new Set(
        bearingsDeg.map((bearingDeg) => Math.round(bearingDeg / 10) * 10),
    );
    const centerDeg = minBy([...candidatesDeg], (candidateDeg) =>
        sumBy(bearingsDeg, (bearingDeg) => computeAngleDifference(candidateDeg, bearingDeg)),
    );
    const rotationsDeg = bearingsDeg.map((bearingDeg) => computeRotation(centerDeg, bearingDeg));
    return normalizeBearing(centerDeg + computeMedian(rotationsDeg));
}
