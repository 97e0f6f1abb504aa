import { AppError, ERROR_REASONS, hasPremium, HOUR_MS } from '@swellback/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { parseDocument } from '../database.js';
import { runAccountTransaction } from './accountTransaction.js';

/**
 * Per user and callable, so that a large import cannot block forecasts. An import needs one
 * getSnapshots call per spot and month: with unlimited spots, up to one for each of 10,000 rows.
 */
export const MAX_CALLS_PER_HOUR = { free: 1000, premium: 12_000 };

/**
 * Counts one call in the current UTC hour and returns the user document. The counter is read
 * outside the transaction, so that a user's parallel calls do not abort each other; calls in
 * flight can therefore exceed the limit.
 */
export async function consumeQuota({ firestore, clock }, uid, callableName) {
    const quotaReference = firestore.doc(`quotas/${uid}_${callableName}`);
    const quota = parseDocument(await quotaReference.get());
    const nowMs = clock.getNowMs();
    const hourIndex = Math.floor(nowMs / HOUR_MS);
    const isSameHour = quota?.hourIndex === hourIndex;
    return runAccountTransaction(firestore, uid, (transaction, user) => {
        const maxCallCount = MAX_CALLS_PER_HOUR[hasPremium(user, nowMs) ? 'premium' : 'free'];
        if (isSameHour && quota.callCount >= maxCallCount) {
            throw new AppError(
                ERROR_REASONS.rateLimited,
                `${callableName} allows ${maxCallCount} calls per user and hour`,
            );
        }
        const callCount = isSameHour ? FieldValue.increment(1) : 1;
        transaction.set(quotaReference, { uid, hourIndex, callCount }, { merge: true });
        return user;
    });
}
