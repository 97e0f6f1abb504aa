import { convertToRadians, normalizeBearing } from '@swellback/domain';
import sumBy from 'lodash/sumBy.js';

/** Returns the sum of `{ magnitude, bearingDeg }` vectors in the same form. */
export function sumVectors(vectors) {
    const [east, north] = [Math.sin, Math.cos].map((project) =>
        sumBy(
            vectors,
            ({ magnitude, bearingDeg }) => magnitude * project(convertToRadians(bearingDeg)),
        ),
    );
    return {
        magnitude: Math.hypot(east, north),
        bearingDeg: computeBearing(east, north),
    };
}

export function computeBearing(east, north) {
    return normalizeBearing((Math.atan2(east, north) * 180) / Math.PI);
}
