import { HOUR_MS, MINUTE_MS } from '@swellback/domain';
import { createOwnerQuery } from '../database.js';

/** With a run every 15 minutes, this gives an evaluation at least every 6 hours. */
export const EVALUATION_INTERVAL_MS = 5 * HOUR_MS + 45 * MINUTE_MS;

/** Short enough that a failure at the end of a 9-minute run is retried by the next run. */
export const RETRY_DELAY_MS = 5 * MINUTE_MS;

export function getRuleReference(firestore, spotId) {
    return firestore.collection('alertRules').doc(spotId);
}

export function createEnabledRulesQuery(firestore, uid) {
    return createOwnerQuery(firestore, 'alertRules', uid).where('enabled', '==', true);
}

/** Rejects when the rule has been deleted, and never recreates it. */
export async function scheduleEvaluation(firestore, spotId, timeMs) {
    await getRuleReference(firestore, spotId).update({ nextEvaluationAt: new Date(timeMs) });
}
