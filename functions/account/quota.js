import { AppError, ERROR_REASONS, HOUR_MS } from '@swellback/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { parseDocument } from '../database.js';
import { runAccountTransaction } from './accountTransaction.js';

/** Per user and callable, so that a large import cannot block forecasts. */
export const MAX_CALLS_PER_HOUR = 1000;

/**
 * Counts one call in the current UTC hour and returns the user document. The counter is read
 * outside the transaction, so that a user's parallel calls do not abort each other; calls in
 * flight can therefore exceed the limit.
 */
export async function consumeQuota({ firestore, clock }, uid, callableName) {
    const quotaReference = firestore.doc(`quotas/${uid}_${callableName}`);
    const quota = parseDocument(await quotaReference.get());
    const hourIndex = Math.floor(clock.getNowMs() / HOUR_MS);
    const isSameHour = quota?.hourIndex === hourIndex;
    if (isSameHour && quota.callCount >= MAX_CALLS_PER_HOUR) {
        throw new AppError(
            ERROR_REASONS.rateLimited,
            `${callableName} allows ${MAX_CALLS_PER_HOUR} calls per user and hour`,
        );
    }
    return runAccountTransaction(firestore, uid, (transaction, user) => {
        const callCount = isSameHour ? FieldValue.increment(1) : 1;
        transaction.set(quotaReference, { uid, hourIndex, callCount }, { merge: true });
        return user;
    });
}
