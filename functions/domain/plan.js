import sortBy from 'lodash/sortBy.js';

export const FREE_SPOT_LIMIT = 2;
export const FREE_ALERT_LIMIT = 1;

/** Premium counts only until `user.planExpiresAt`. */
export function hasPremium(user, nowMs) {
    return user.plan === 'premium' && Date.parse(user.planExpiresAt) > nowMs;
}

export function canAddSpot({ user, spotCount, nowMs }) {
    return hasPremium(user, nowMs) || spotCount < FREE_SPOT_LIMIT;
}

/**
 * Returns whether the spot accepts new sessions and alerts. The server keeps `user.activeSpotIds`
 * current on every plan, so a downgrade takes effect at expiry without a write.
 */
export function isSpotActive({ user, spotId, nowMs }) {
    return hasPremium(user, nowMs) || user.activeSpotIds.includes(spotId);
}

/** Returns the enabled rules that the plan allows: on the free plan, the oldest at an active spot. */
export function getEffectiveAlertRules({ user, alertRules, nowMs }) {
    const enabledRules = alertRules.filter(
        (rule) => rule.enabled && isSpotActive({ user, spotId: rule.spotId, nowMs }),
    );
    if (hasPremium(user, nowMs)) {
        return enabledRules;
    }
    return sortBy(enabledRules, ['createdAt', 'spotId']).slice(0, FREE_ALERT_LIMIT);
}

/** Returns whether the plan has room for an alert at `spotId`, given all of the user's rules. */
export function canEnableAlert({ user, alertRules, spotId, nowMs }) {
    const otherRules = getEffectiveAlertRules({ user, alertRules, nowMs }).filter(
        (rule) => rule.spotId !== spotId,
    );
    return hasPremium(user, nowMs) || otherRules.length < FREE_ALERT_LIMIT;
}
