import { AppError, ERROR_REASONS, FREE_SPOT_LIMIT, hasPremium } from '@swellback/domain';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import union from 'lodash/union.js';
import { getUserReference, runAccountTransaction } from '../account/accountTransaction.js';
import { createOwnerQuery } from '../database.js';
import { createSpotNotFoundError } from './ownership.js';

/** Returns the ids of the user's spots, oldest first. */
export async function readSpotIds(firestore, transaction, uid) {
    const query = createOwnerQuery(firestore, 'spots', uid).orderBy('createdAt').select();
    return (await transaction.get(query)).docs.map((spotSnapshot) => spotSnapshot.id);
}

/**
 * Returns the spots that stay active on the free plan, given all `spotIds`, oldest first. A free
 * slot goes to the oldest spot, unless the user has chosen and still has several candidates.
 */
function selectActiveSpotIds({ activeSpotIds, hasChosenActiveSpots }, spotIds) {
    const retainedIds = intersection(activeSpotIds, spotIds);
    if (hasChosenActiveSpots && spotIds.length > FREE_SPOT_LIMIT) {
        return retainedIds;
    }
    return union(retainedIds, spotIds).slice(0, FREE_SPOT_LIMIT);
}

/** Stores the choice in `user`, adjusted to the `spotIds` that exist once `transaction` commits. */
export function updateActiveSpots(firestore, transaction, { user, spotIds }) {
    transaction.update(getUserReference(firestore, user.uid), {
        activeSpotIds: selectActiveSpotIds(user, spotIds),
        hasChosenActiveSpots: user.hasChosenActiveSpots,
    });
}

/** Allows one choice per downgrade; a later call can only fill a free slot. */
export async function setActiveSpots({ firestore, clock }, { uid }, { spotIds: chosenIds }) {
    if (chosenIds.length > FREE_SPOT_LIMIT) {
        throw new AppError(
            ERROR_REASONS.spotLimit,
            `spotIds can hold at most ${FREE_SPOT_LIMIT} ids, received ${chosenIds.length}`,
        );
    }
    await runAccountTransaction(firestore, uid, async (transaction, user) => {
        const spotIds = await readSpotIds(firestore, transaction, uid);
        const [unknownId] = difference(chosenIds, spotIds);
        if (unknownId) {
            throw createSpotNotFoundError(unknownId);
        }
        if (user.hasChosenActiveSpots && difference(user.activeSpotIds, chosenIds).length > 0) {
            throw new AppError(
                ERROR_REASONS.activeSpotsAlreadyChosen,
                `spotIds must include the chosen spots ${user.activeSpotIds.join(', ')}`,
            );
        }
        const hasChosenActiveSpots = !hasPremium(user, clock.getNowMs());
        updateActiveSpots(firestore, transaction, {
            user: { uid, activeSpotIds: chosenIds, hasChosenActiveSpots },
            spotIds,
        });
    });
}
