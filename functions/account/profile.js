import { parseDocument } from '../database.js';
import {
    createAccountMissingError,
    getUserReference,
    runAccountTransaction,
} from './accountTransaction.js';
import { ignoreMissingAuthUser } from './authUsers.js';
import { deleteAccount } from './deleteAccount.js';
import { consumeQuota } from './quota.js';

/** Returns false when a concurrent call created the document first. */
function insertUser({ firestore, auth, clock }, uid, preferences) {
    const userReference = getUserReference(firestore, uid);
    return firestore.runTransaction(async (transaction) => {
        if ((await transaction.get(userReference)).exists) {
            return false;
        }
        // A deleted user's ID token stays valid for up to an hour.
        if (!(await auth.getUser(uid).catch(ignoreMissingAuthUser))) {
            throw createAccountMissingError(uid);
        }
        transaction.create(userReference, {
            uid,
            ...preferences,
            createdAt: new Date(clock.getNowMs()),
            plan: 'free',
            planExpiresAt: null,
            activeSpotIds: [],
            hasChosenActiveSpots: false,
            pushToken: null,
        });
        return true;
    });
}

/** Returns the caller's profile, which the first call creates from `preferences`. */
export async function createUserProfile(services, { uid }, preferences) {
    const storedUser = parseDocument(await getUserReference(services.firestore, uid).get());
    if (storedUser?.deletionStartedAt) {
        // Finishing the interrupted deletion lets the next sign-in start empty.
        await deleteAccount(services, { uid });
        throw createAccountMissingError(uid);
    }
    const isNewUser = !storedUser && (await insertUser(services, uid, preferences));
    return { user: await consumeQuota(services, uid, 'createUserProfile'), isNewUser };
}

/** A token identifies a device, so it is taken from any user who signed in there before. */
export async function setPushToken({ firestore }, { uid }, { pushToken }) {
    await runAccountTransaction(firestore, uid, async (transaction) => {
        if (pushToken !== null) {
            const holders = await transaction.get(
                firestore.collection('users').where('pushToken', '==', pushToken),
            );
            holders.docs
                .filter((holder) => holder.id !== uid)
                .forEach((holder) => transaction.update(holder.ref, { pushToken: null }));
        }
        transaction.update(getUserReference(firestore, uid), { pushToken });
    });
}
