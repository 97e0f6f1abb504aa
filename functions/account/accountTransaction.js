import { AppError, ERROR_REASONS } from '@swellback/domain';
import { parseDocument } from '../database.js';

export function getUserReference(firestore, uid) {
    return firestore.collection('users').doc(uid);
}

export function createAccountMissingError(uid) {
    return new AppError(ERROR_REASONS.accountMissing, `Account ${uid} is missing or being deleted`);
}

/**
 * Runs `update(transaction, user)` in a transaction that commits only while the account exists and
 * its deletion has not started. The server creates a user's documents only through this function,
 * so that none can appear after deleteAccount has erased its collection.
 */
export function runAccountTransaction(firestore, uid, update) {
    return firestore.runTransaction(async (transaction) => {
        const user = parseDocument(await transaction.get(getUserReference(firestore, uid)));
        if (!user || user.deletionStartedAt) {
            throw createAccountMissingError(uid);
        }
        return update(transaction, user);
    });
}
