import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { addDaysToDate, convertLocalToUtc, getLocalDateTime } from './localTime.js';
import { applyRatingWeight, getBestSessions, MATCH_SCORE, MIN_BEST_RATING } from './matching.js';
import { GOOD_PREDICTED_RATING } from './ratingModel.js';

export const DEFAULT_ALERT_PREFERENCES = {
    minScore: MATCH_SCORE,
    quietStart: '22:00',
    quietEnd: '06:00',
    includesPredictedDays: false,
};

function findAlertHour(dayHours, { minScore, includesPredictedDays }) {
    const matchedHour = maxBy(dayHours, 'score');
    if (matchedHour.score >= minScore) {
        return { kind: 'match', hour: matchedHour };
    }
    const predictedHour = maxBy(dayHours, 'prediction.rating');
    if (includesPredictedDays && predictedHour?.prediction.rating >= GOOD_PREDICTED_RATING) {
        return { kind: 'predicted', hour: predictedHour };
    }
    return null;
}

/**
 * Returns `{ kind, hour }` for each local day with a future daylight hour that satisfies `rule`,
 * in date order. `hour` is that day's best, and `kind` is 'match' or 'predicted'. Both kinds need
 * a session rated 8 or more, so an hour scored against a fallback session never alerts.
 */
export function findAlertDays(scoredHours, rule, nowMs) {
    const eligibleHours = scoredHours.filter(
        (hour) =>
            hour.isDaylight &&
            hour.timeMs >= nowMs &&
            hour.matchedSession?.rating >= MIN_BEST_RATING,
    );
    return Object.values(groupBy(eligibleHours, 'localDate'))
        .map((dayHours) => findAlertHour(dayHours, rule))
        .filter(Boolean);
}

/** Returns the highest score that a spot's best sessions can give, or null with none. */
export function getMaxAlertScore(sessions) {
    const topSession = maxBy(getBestSessions(sessions), 'rating');
    return topSession ? applyRatingWeight(100, topSession.rating) : null;
}

/** Returns the ISO time at which the current quiet hours end, or null outside quiet hours. */
export function getQuietHoursEnd({ quietStart, quietEnd }, nowMs, timezone) {
    const { date, time } = getLocalDateTime(nowMs, timezone);
    const isQuiet =
        quietStart <= quietEnd
            ? time >= quietStart && time < quietEnd
            : time >= quietStart || time < quietEnd;
    if (!isQuiet) {
        return null;
    }
    const endDate = time < quietEnd ? date : addDaysToDate(date, 1);
    const endTime = convertLocalToUtc({ date: endDate, time: quietEnd }, timezone);
    // Quiet hours that have ended do not resume when daylight saving repeats their last hour.
    return Date.parse(endTime) > nowMs ? endTime : null;
}
