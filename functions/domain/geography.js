import { getDistance } from 'geolib';

/** A spot needs a marine grid cell within this distance of its pin. */
export const MAX_OCEAN_DISTANCE_KM = 25;

/** A pin moved at most this far keeps its tide model and needs no warning. */
export const MAX_MINOR_MOVE_KM = 2;

/** Returns the great-circle distance between two `{ lat, lon }` points. */
export function computeDistanceKm(first, second) {
    const distanceM = getDistance(
        { latitude: first.lat, longitude: first.lon },
        { latitude: second.lat, longitude: second.lon },
    );
    return distanceM / 1000;
}

export function isMajorMove(oldPoint, newPoint) {
    return computeDistanceKm(oldPoint, newPoint) > MAX_MINOR_MOVE_KM;
}
