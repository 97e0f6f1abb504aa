import {
    AppError,
    canEnableAlert,
    ERROR_REASONS,
    FREE_ALERT_LIMIT,
    getBestSessions,
    getEffectiveAlertRules,
    isSpotActive,
    MIN_BEST_RATING,
} from '@swellback/domain';
import difference from 'lodash/difference.js';
import { runAccountTransaction } from '../account/accountTransaction.js';
import { parseDocuments } from '../database.js';
import { getSpotReference, parseOwnSpot, readOwnSpot } from '../spots/ownership.js';
import { createEnabledRulesQuery, getRuleReference } from './alertRules.js';
import { loadSpotSessions } from './sessionSummaries.js';

const DISABLED_FIELDS = { enabled: false, nextEvaluationAt: null };

function assertCanEnableAlert({ user, alertRules, spotId, sessions, nowMs }) {
    if (!isSpotActive({ user, spotId, nowMs })) {
        throw new AppError(ERROR_REASONS.spotLocked, `Spot ${spotId} is not in activeSpotIds`);
    }
    if (getBestSessions(sessions).length === 0) {
        throw new AppError(
            ERROR_REASONS.needsBestSession,
            `Spot ${spotId} has no ready session with a rating of at least ${MIN_BEST_RATING}`,
        );
    }
    if (!canEnableAlert({ user, alertRules, spotId, nowMs })) {
        throw new AppError(
            ERROR_REASONS.alertLimit,
            `The free plan allows ${FREE_ALERT_LIMIT} enabled alert rule`,
        );
    }
}

/** Switches a spot's alert. An enabled rule is due at once. */
export async function setAlertEnabled({ firestore, clock }, { uid }, { spotId, enabled }) {
    const sessions = enabled
        ? await loadSpotSessions(firestore, await readOwnSpot(firestore, uid, spotId))
        : [];
    await runAccountTransaction(firestore, uid, async (transaction, user) => {
        const nowMs = clock.getNowMs();
        parseOwnSpot(await transaction.get(getSpotReference(firestore, spotId)), uid);
        const alertRules = parseDocuments(
            await transaction.get(createEnabledRulesQuery(firestore, uid)),
        );
        if (enabled) {
            assertCanEnableAlert({ user, alertRules, spotId, sessions, nowMs });
        }
        // A rule that a downgrade suspended is displayed as off, and must not take a freed slot.
        difference(alertRules, getEffectiveAlertRules({ user, alertRules, nowMs }))
            .filter((rule) => rule.spotId !== spotId)
            .forEach((rule) =>
                transaction.update(getRuleReference(firestore, rule.spotId), DISABLED_FIELDS),
            );
        transaction.update(
            getRuleReference(firestore, spotId),
            enabled ? { enabled, nextEvaluationAt: new Date(nowMs) } : DISABLED_FIELDS,
        );
    });
}
