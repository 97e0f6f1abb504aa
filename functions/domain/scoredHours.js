import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { isDaylight } from './daylight.js';
import { FORECAST_DAY_COUNT } from './forecasts.js';
import { addDaysToDate, getLocalDateTime } from './localTime.js';
import { findBestMatch, getReferenceSessions } from './matching.js';
import { predictRating } from './ratingModel.js';

/**
 * Returns a scored hour for each forecast hour:
 * `{ snapshot, timeMs, localDate, localTime, isDaylight, score, matchedSession, prediction }`.
 * `score` and `matchedSession` are null with nothing to compare. `sessions` are all of the spot's.
 */
export function scoreForecastHours({ spot, forecast, sessions }) {
    const referenceSessions = getReferenceSessions(sessions);
    return forecast.hours.map((snapshot) => {
        const timeMs = Date.parse(snapshot.time);
        const { date, time } = getLocalDateTime(timeMs, spot.timezone);
        const match = findBestMatch(snapshot, referenceSessions);
        return {
            snapshot,
            timeMs,
            localDate: date,
            localTime: time,
            isDaylight: isDaylight(timeMs, spot),
            score: match?.score ?? null,
            matchedSession: match?.session ?? null,
            prediction: null,
        };
    });
}

/** Sets `prediction` on the hours that `ratingModel` predicts confidently; the model may be null. */
export function addRatingPredictions(scoredHours, ratingModel) {
    if (!ratingModel) {
        return scoredHours;
    }
    return scoredHours.map((hour) => {
        const prediction = predictRating(ratingModel, hour.snapshot);
        return prediction.isConfident ? { ...hour, prediction } : hour;
    });
}

/** Returns the highest-scoring daylight hour, the earliest on a tie, or null. */
export function findBestDaylightHour(scoredHours) {
    const daylightHours = scoredHours.filter((hour) => hour.isDaylight);
    return maxBy(daylightHours, 'score') ?? null;
}

/**
 * Returns `{ localDate, hours, bestHour }` for the seven days from `todayDate`. A day beyond the
 * end of an old forecast has no hours.
 */
export function groupHoursByDay(scoredHours, todayDate) {
    const hoursByDate = groupBy(scoredHours, 'localDate');
    return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
        const localDate = addDaysToDate(todayDate, dayIndex);
        const hours = hoursByDate[localDate] ?? [];
        return { localDate, hours, bestHour: findBestDaylightHour(hours) };
    });
}
