import {
    addRatingPredictions,
    FREE_SPOT_LIMIT,
    getEffectiveAlertRules,
    getLocalDateTime,
    hasPremium,
    HOUR_MS,
    isSpotActive,
    scoreForecastHours,
} from '@swellback/domain';
import { memoizeByIdentity } from '../utils/memoizeByIdentity.js';

const NO_SESSIONS = [];

export function selectSpotSessions(state, spotId) {
    return state.sessionsBySpotId[spotId] ?? NO_SESSIONS;
}

export function selectSpot(state, spotId) {
    return state.spots.find((spot) => spot.id === spotId) ?? null;
}

export function selectSession(state, sessionId) {
    return state.sessions.find((session) => session.id === sessionId) ?? null;
}

export function selectIsOffline(state) {
    return state.connectionStatus === 'offline';
}

/** Returns whether clocks in `timezone` currently show the same time as the device's. */
export function selectIsDeviceTime({ nowMs, locale }, timezone) {
    return getLocalDateTime(nowMs, timezone).time === getLocalDateTime(nowMs, locale.timezone).time;
}

export function selectHasPremium(state) {
    return hasPremium(state.user, state.nowMs);
}

export function selectIsSpotLocked({ user, spots, nowMs }, spotId) {
    // A new spot can arrive just before the user document that lists it as active.
    return spots.length > FREE_SPOT_LIMIT && !isSpotActive({ user, spotId, nowMs });
}

export function selectIsAlertOn(state, spotId) {
    return getEffectiveAlertRules(state).some((rule) => rule.spotId === spotId);
}

export function selectCanChooseActiveSpots(state) {
    return (
        !selectHasPremium(state) &&
        state.spots.length > FREE_SPOT_LIMIT &&
        !state.user.hasChosenActiveSpots
    );
}

/** Returns the spot's cached forecast, or null when there is none or its last hour has passed. */
export function selectForecast(state, spotId) {
    const forecast = state.forecastsBySpotId[spotId];
    const endMs = forecast ? Date.parse(forecast.hours.at(-1).time) + HOUR_MS : 0;
    return endMs > state.nowMs ? forecast : null;
}

/** Returns why a forecast is missing or outdated: 'offline', 'failed' or 'loading'. */
export function selectForecastRequestStatus(state, spotId) {
    if (selectIsOffline(state)) {
        return 'offline';
    }
    return state.hasForecastFailedBySpotId[spotId] ? 'failed' : 'loading';
}

// The store keeps the identity of a forecast and of a spot's sessions until their content
// changes, so all screens share one computation.
const getScoredHours = memoizeByIdentity((forecast, spot, sessions) =>
    scoreForecastHours({ spot, forecast, sessions }),
);

const getPredictedHours = memoizeByIdentity(addRatingPredictions);

/** Returns the spot's scored hours, with predictions once its model is fitted, or null. */
export function selectScoredHours(state, spot) {
    const forecast = selectForecast(state, spot.id);
    if (!forecast) {
        return null;
    }
    const scoredHours = getScoredHours(forecast, spot, selectSpotSessions(state, spot.id));
    return getPredictedHours(scoredHours, state.ratingModelsBySpotId[spot.id] ?? null);
}
