import without from 'lodash/without.js';
import { runAccountTransaction } from '../account/accountTransaction.js';
import { getRuleReference } from '../alerts/alertRules.js';
import { getSummaryReference } from '../alerts/sessionSummaries.js';
import { createOwnerQuery, deleteQueryResults } from '../database.js';
import { readSpotIds, updateActiveSpots } from './activeSpots.js';
import { getSpotReference, parseOptionalOwnSpot } from './ownership.js';

async function deleteSessionsAndEvents(firestore, uid, spotId) {
    for (const collectionId of ['sessions', 'alertEvents']) {
        await deleteQueryResults(
            createOwnerQuery(firestore, collectionId, uid).where('spotId', '==', spotId),
        );
    }
}

/** Deletes a spot with everything at it. A repeated call finishes an interrupted one. */
export async function deleteSpot({ firestore }, { uid }, { spotId }) {
    const spotReference = getSpotReference(firestore, spotId);
    if (parseOptionalOwnSpot(await spotReference.get(), uid)) {
        // The long step runs while the spot is listed, so the user can retry after a failure.
        await deleteSessionsAndEvents(firestore, uid, spotId);
    }
    await runAccountTransaction(firestore, uid, async (transaction, user) => {
        const spotIds = await readSpotIds(firestore, transaction, uid);
        if (spotIds.includes(spotId)) {
            transaction.delete(spotReference);
            transaction.delete(getRuleReference(firestore, spotId));
            transaction.delete(getSummaryReference(firestore, spotId));
            updateActiveSpots(firestore, transaction, { user, spotIds: without(spotIds, spotId) });
        }
    });
    // Until the transaction above, a device could add a session and an evaluation an event.
    await deleteSessionsAndEvents(firestore, uid, spotId);
}
