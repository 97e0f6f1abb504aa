import {
    addRatingPredictions,
    findAlertDays,
    fitRatingModel,
    getBestSessions,
    getEffectiveAlertRules,
    getQuietHoursEnd,
    hasPremium,
    scoreForecastHours,
} from '@swellback/domain';
import { parseDocuments } from '../database.js';
import { claimAlertDays, DELIVERY_STATES, recordDelivery } from './alertEvents.js';
import {
    createEnabledRulesQuery,
    EVALUATION_INTERVAL_MS,
    scheduleEvaluation,
} from './alertRules.js';
import { buildPushPayload } from './pushPayload.js';
import { loadSpotSessions } from './sessionSummaries.js';

async function isAllowedByPlan(firestore, { user, rule, nowMs }) {
    // Only the free plan's limit depends on the user's other rules.
    const alertRules = hasPremium(user, nowMs)
        ? [rule]
        : parseDocuments(await createEnabledRulesQuery(firestore, user.uid).get());
    return getEffectiveAlertRules({ user, alertRules, nowMs }).some(
        ({ spotId }) => spotId === rule.spotId,
    );
}

async function loadAlertDays(firestore, { user, spot, rule, loadForecast, nowMs }) {
    if (!(await isAllowedByPlan(firestore, { user, rule, nowMs }))) {
        return [];
    }
    const sessions = await loadSpotSessions(firestore, spot);
    if (getBestSessions(sessions).length === 0) {
        return [];
    }
    const scoredHours = scoreForecastHours({ spot, forecast: await loadForecast(), sessions });
    const ratingModel = rule.includesPredictedDays
        ? fitRatingModel({ sessions, facingDeg: spot.facingDeg })
        : null;
    return findAlertDays(addRatingPredictions(scoredHours, ratingModel), rule, nowMs);
}

/** Returns the delivery state. */
async function sendPush({ pushService, logger }, { uid, pushToken }, payload) {
    if (pushToken === null) {
        return DELIVERY_STATES.noToken;
    }
    try {
        return await pushService.send(uid, payload, { pushToken });
    } catch (error) {
        logger.error(`PushService.send failed for spotId ${payload.data.spotId}`, error);
        return DELIVERY_STATES.failed;
    }
}

async function announceAlertDays(services, { spot, alertDays, nowMs }) {
    const { firestore } = services;
    const { user, claimedDays } = await claimAlertDays(firestore, { spot, alertDays, nowMs });
    if (claimedDays.length > 0) {
        const payload = buildPushPayload({ user, spot, alertDays: claimedDays, nowMs });
        const deliveryState = await sendPush(services, user, payload);
        await recordDelivery(firestore, { spot, claimedDays, deliveryState, nowMs });
    }
}

/**
 * Evaluates an enabled rule, sends at most one push and sets the rule's `nextEvaluationAt`.
 * `loadForecast()` is called only when the rule can alert.
 */
export async function evaluateAlertRule(services, { user, spot, rule, loadForecast }) {
    const { firestore, clock } = services;
    const nowMs = clock.getNowMs();
    const nextEvaluationMs = nowMs + EVALUATION_INTERVAL_MS;
    const quietHoursEnd = getQuietHoursEnd(rule, nowMs, user.timezone);
    if (quietHoursEnd) {
        // The interval still applies, because the user may shorten the quiet hours meanwhile.
        const releaseMs = Math.min(Date.parse(quietHoursEnd), nextEvaluationMs);
        await scheduleEvaluation(firestore, spot.id, releaseMs);
        return;
    }
    const alertDays = await loadAlertDays(firestore, { user, spot, rule, loadForecast, nowMs });
    if (alertDays.length === 0) {
        await scheduleEvaluation(firestore, spot.id, nextEvaluationMs);
        return;
    }
    await announceAlertDays(services, { spot, alertDays, nowMs });
}
