import { MINUTE_MS } from '@swellback/domain';
import max from 'lodash/max.js';
import { runAccountTransaction } from '../account/accountTransaction.js';
import { parseDocument } from '../database.js';
import { EVALUATION_INTERVAL_MS, getRuleReference, RETRY_DELAY_MS } from './alertRules.js';

export const DELIVERY_STATES = {
    sending: 'sending',
    sent: 'sent',
    failed: 'failed',
    noToken: 'no-token',
    unavailable: 'unavailable',
};

export const MAX_DELIVERY_ATTEMPTS = 8;

/** Longer than any function's timeout, so an older `sending` event belongs to a crashed one. */
const SENDING_TIMEOUT_MS = 10 * MINUTE_MS;

function getEventReference(firestore, spotId, { hour }) {
    return firestore.doc(`alertEvents/${spotId}_${hour.localDate}`);
}

function needsDelivery(event, { pushToken, nowMs }) {
    if (!event) {
        return true;
    }
    if (event.attemptCount >= MAX_DELIVERY_ATTEMPTS) {
        return false;
    }
    switch (event.deliveryState) {
        case DELIVERY_STATES.failed:
            return true;
        case DELIVERY_STATES.sending:
            return nowMs - Date.parse(event.sentAt) >= SENDING_TIMEOUT_MS;
        case DELIVERY_STATES.noToken:
            return pushToken !== null;
        default:
            return false;
    }
}

function buildEventFields({ kind, hour }) {
    return {
        kind,
        forecastHour: new Date(hour.timeMs),
        score: hour.score,
        predictedRating: kind === 'predicted' ? hour.prediction.rating : null,
    };
}

/**
 * Records as `sending` the `alertDays` that need a push, and reschedules the rule. Returns
 * `{ user, claimedDays }`. Of several concurrent evaluations, only one claims a given day.
 */
export function claimAlertDays(firestore, { spot, alertDays, nowMs }) {
    const ruleReference = getRuleReference(firestore, spot.id);
    const eventReferences = alertDays.map((day) => getEventReference(firestore, spot.id, day));
    return runAccountTransaction(firestore, spot.uid, async (transaction, user) => {
        const snapshots = await transaction.getAll(ruleReference, ...eventReferences);
        const [rule, ...events] = snapshots.map(parseDocument);
        const claimedDays = [];
        if (!rule?.enabled) {
            return { user, claimedDays };
        }
        alertDays.forEach((alertDay, index) => {
            if (needsDelivery(events[index], { pushToken: user.pushToken, nowMs })) {
                claimedDays.push(alertDay);
                transaction.set(eventReferences[index], {
                    id: eventReferences[index].id,
                    uid: spot.uid,
                    spotId: spot.id,
                    ...buildEventFields(alertDay),
                    sentAt: new Date(nowMs),
                    deliveryState: DELIVERY_STATES.sending,
                    attemptCount: (events[index]?.attemptCount ?? 0) + 1,
                });
            }
        });
        const isSending =
            claimedDays.length > 0 ||
            events.some(
                (event) =>
                    event.deliveryState === DELIVERY_STATES.sending &&
                    event.attemptCount < MAX_DELIVERY_ATTEMPTS,
            );
        const claimedDates = claimedDays.map(({ hour }) => hour.localDate);
        transaction.update(ruleReference, {
            lastSentFor: max([rule.lastSentFor, ...claimedDates]) ?? null,
            // recordDelivery replaces the short delay, unless the sender crashes first.
            nextEvaluationAt: new Date(
                nowMs + (isSending ? SENDING_TIMEOUT_MS : EVALUATION_INTERVAL_MS),
            ),
        });
        return { user, claimedDays };
    });
}

/** Stores the outcome of a push. It only updates, so a deleted document is never recreated. */
export async function recordDelivery(firestore, { spot, claimedDays, deliveryState, nowMs }) {
    const batch = firestore.batch();
    claimedDays.forEach((alertDay) =>
        batch.update(getEventReference(firestore, spot.id, alertDay), { deliveryState }),
    );
    const hasFailed = deliveryState === DELIVERY_STATES.failed;
    batch.update(getRuleReference(firestore, spot.id), {
        nextEvaluationAt: new Date(nowMs + (hasFailed ? RETRY_DELAY_MS : EVALUATION_INTERVAL_MS)),
    });
    await batch.commit();
}
