import { AppError, ERROR_REASONS } from '@swellback/domain';
import { parseDocument } from '../database.js';

export function getSpotReference(firestore, spotId) {
    return firestore.collection('spots').doc(spotId);
}

export function createSpotNotFoundError(spotId) {
    return new AppError(ERROR_REASONS.spotNotFound, `The caller has no spot with id ${spotId}`);
}

/** Returns the spot, or null when it is missing. Throws when another user owns it. */
export function parseOptionalOwnSpot(spotSnapshot, uid) {
    const spot = parseDocument(spotSnapshot);
    if (spot && spot.uid !== uid) {
        throw createSpotNotFoundError(spotSnapshot.id);
    }
    return spot;
}

/** Returns the spot. Throws when it is missing or another user owns it. */
export function parseOwnSpot(spotSnapshot, uid) {
    if (!spotSnapshot.exists) {
        throw createSpotNotFoundError(spotSnapshot.id);
    }
    return parseOptionalOwnSpot(spotSnapshot, uid);
}

export async function readOwnSpot(firestore, uid, spotId) {
    return parseOwnSpot(await getSpotReference(firestore, spotId).get(), uid);
}
