import { getLocalDateTime, HOUR_MS } from '@swellback/domain';
import { buildSession, buildSnapshot } from '../../support/fixtures.js';

/** Midnight at the start of Tuesday 13 January 2026, in UTC and in Lisbon. */
export const MIDNIGHT_MS = Date.parse('2026-01-13T00:00:00Z');

export function buildRatedSession(rating, snapshotOverrides) {
    return buildSession({ rating, snapshot: buildSnapshot(snapshotOverrides) });
}

export function buildPrediction(rating) {
    return { rating, standardDeviation: 1, isConfident: true };
}

/** Returns 48 scored hours from MIDNIGHT_MS that score 0, with daylight from 08:00 to 18:00. */
export function buildScoredHours(overridesByHourIndex) {
    return Array.from({ length: 48 }, (_, hourIndex) => {
        const timeMs = MIDNIGHT_MS + hourIndex * HOUR_MS;
        const { date, time } = getLocalDateTime(timeMs, 'Europe/Lisbon');
        return {
            timeMs,
            localDate: date,
            localTime: time,
            isDaylight: time >= '08:00' && time <= '18:00',
            score: 0,
            matchedSession: buildSession(),
            prediction: null,
            ...overridesByHourIndex[hourIndex],
        };
    });
}
