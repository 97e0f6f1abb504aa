import { createOwnerQuery, deleteQueryResults } from '../database.js';
import { getUserReference } from './accountTransaction.js';
import { ignoreMissingAuthUser } from './authUsers.js';

/** Rules come first, so that an interrupted deletion leaves the schedule no work. */
const OWNED_COLLECTION_IDS = [
    'alertRules',
    'alertEvents',
    'sessionSummaries',
    'sessions',
    'spots',
    'quotas',
];

async function eraseUserDocuments({ firestore, clock }, uid) {
    const userReference = getUserReference(firestore, uid);
    const hasProfile = await firestore.runTransaction(async (transaction) => {
        const { exists } = await transaction.get(userReference);
        if (exists) {
            // The security rules and runAccountTransaction refuse every write from here on.
            transaction.update(userReference, { deletionStartedAt: new Date(clock.getNowMs()) });
        }
        return exists;
    });
    // The profile is deleted last, so a user without one has no other document.
    if (!hasProfile) {
        return;
    }
    for (const collectionId of OWNED_COLLECTION_IDS) {
        await deleteQueryResults(createOwnerQuery(firestore, collectionId, uid));
    }
    await userReference.delete();
}

/** Erases every document of the user, then the auth user. Repeatable after an interruption. */
export async function deleteAccount(services, { uid }) {
    await eraseUserDocuments(services, uid);
    await services.auth.deleteUser(uid).catch(ignoreMissingAuthUser);
    // Another device may have called createUserProfile between the two steps above.
    await eraseUserDocuments(services, uid);
}
