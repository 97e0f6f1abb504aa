import { computeDistanceKm, computeRotation } from '@swellback/domain';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

const STEP_DEG = 1 / 12;
const RADIUS_KM = 32;
const MAX_POINT_COUNT = 100;
const ROW_OFFSETS = range(-3, 4);

// Columns converge towards the poles; 20 on each side span the radius up to 80° of latitude.
const COLUMN_OFFSETS = range(-20, 21);

/** Returns those of `points` within `radiusKm` of `center`, nearest first. */
export function selectNearbyPoints(points, center, radiusKm) {
    const nearbyPoints = points.filter((point) => computeDistanceKm(center, point) <= radiusKm);
    return sortBy(nearbyPoints, (point) => computeDistanceKm(center, point));
}

/** Returns `center` and the points around it at the wave model's spacing, nearest first. */
export function buildLattice(center) {
    const points = ROW_OFFSETS.flatMap((rowOffset) =>
        COLUMN_OFFSETS.map((columnOffset) => ({
            lat: center.lat + rowOffset * STEP_DEG,
            lon: computeRotation(0, center.lon + columnOffset * STEP_DEG),
        })),
    ).filter((point) => Math.abs(point.lat) <= 90);
    return selectNearbyPoints(points, center, RADIUS_KM).slice(0, MAX_POINT_COUNT);
}
