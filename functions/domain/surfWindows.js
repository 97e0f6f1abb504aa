import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import orderBy from 'lodash/orderBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import { MATCH_SCORE } from './matching.js';
import { computeSquaredDistance, convertDistanceToSimilarity } from './similarity.js';
import { isCompleteSnapshot } from './snapshots.js';
import { hasHourEnded } from './time.js';

/** A predicted rating below this is not worth a headline. */
const MIN_HEADLINE_RATING = 5.5;

// In order of preference. A window needs a peak of `minPeakValue`, and extends over the adjacent
// hours that reach `getMinValue(peakValue)`.
const WINDOW_KINDS = [
    {
        kind: 'match',
        getValue: (hour) => hour.score,
        minPeakValue: MATCH_SCORE,
        getMinValue: () => MATCH_SCORE,
    },
    {
        kind: 'predicted',
        getValue: (hour) => hour.prediction?.rating ?? null,
        minPeakValue: MIN_HEADLINE_RATING,
        getMinValue: (peakValue) => peakValue - 0.5,
    },
    {
        kind: 'closest',
        getValue: (hour) => hour.score,
        minPeakValue: 1,
        getMinValue: (peakValue) => peakValue * 0.85,
    },
];

function isUpcomingDaylightHour(hour, nowMs) {
    return hour.isDaylight && !hasHourEnded(hour, nowMs);
}

function findWindowOfKind(scoredHours, nowMs, { kind, getValue, minPeakValue, getMinValue }) {
    const isCandidate = (hour) => isUpcomingDaylightHour(hour, nowMs) && getValue(hour) !== null;
    const peakHour = maxBy(scoredHours.filter(isCandidate), getValue);
    if (!peakHour || getValue(peakHour) < minPeakValue) {
        return null;
    }
    const peakValue = getValue(peakHour);
    const peakIndex = scoredHours.indexOf(peakHour);
    const isInWindow = (hour) =>
        isCandidate(hour) &&
        hour.localDate === peakHour.localDate &&
        getValue(hour) >= getMinValue(peakValue);
    return {
        kind,
        peakValue,
        peakHour,
        firstHour: takeRightWhile(scoredHours.slice(0, peakIndex + 1), isInWindow)[0],
        lastHour: takeWhile(scoredHours.slice(peakIndex), isInWindow).at(-1),
    };
}

/** Returns the best of several windows, from one spot or many, or null for an empty array. */
export function selectBestWindow(surfWindows) {
    const getKindIndex = ({ kind }) => WINDOW_KINDS.findIndex((entry) => entry.kind === kind);
    const sortKeys = [getKindIndex, 'peakValue', 'peakHour.timeMs'];
    return orderBy(surfWindows, sortKeys, ['asc', 'desc', 'asc'])[0] ?? null;
}

/**
 * Returns the best run of daylight hours that has not ended, or null:
 * `{ kind, peakValue, peakHour, firstHour, lastHour }`. `kind` is 'match' (a score of 75 or more),
 * 'predicted' (`peakValue` is a confidently predicted rating) or 'closest' (the best lower score).
 */
export function findBestWindow(scoredHours, nowMs) {
    const surfWindows = WINDOW_KINDS.map((entry) => findWindowOfKind(scoredHours, nowMs, entry));
    return selectBestWindow(surfWindows.filter(Boolean));
}

/**
 * Returns `{ hour, similarity }` for the first upcoming daylight hour that matches
 * `sessionSnapshot`, else for the closest one, or null when no such hour is left.
 */
export function findNextSimilarHour(sessionSnapshot, scoredHours, nowMs) {
    const candidates = scoredHours
        .filter((hour) => isUpcomingDaylightHour(hour, nowMs) && isCompleteSnapshot(hour.snapshot))
        .map((hour) => {
            const squaredDistance = computeSquaredDistance(hour.snapshot, sessionSnapshot);
            return {
                hour,
                squaredDistance,
                similarity: convertDistanceToSimilarity(squaredDistance),
            };
        });
    const firstMatch = candidates.find(({ similarity }) => similarity >= MATCH_SCORE);
    return firstMatch ?? minBy(candidates, 'squaredDistance') ?? null;
}
