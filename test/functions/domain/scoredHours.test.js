import {
    addRatingPredictions,
    computeHourScore,
    findBestDaylightHour,
    fitRatingModel,
    groupHoursByDay,
    scoreForecastHours,
} from '@swellback/domain';
import fc from 'fast-check';
import { clusteredSnapshotArbitrary, createSessionsArbitrary } from '../../support/arbitraries.js';
import { buildForecast, buildSession, buildSnapshot, buildSpot } from '../../support/fixtures.js';
import { buildRatedSession, buildScoredHours } from './builders.js';

function scoreHours({ spot = buildSpot(), sessions = [buildSession()], ...forecastOptions } = {}) {
    const forecast = buildForecast({ spot, ...forecastOptions });
    return scoreForecastHours({ spot, forecast, sessions });
}

describe('scoreForecastHours', () => {
    test('gives an hour its local time, daylight, score and matched session', () => {
        const spot = buildSpot({ lat: 47.56, lon: -52.7, timezone: 'America/St_Johns' });
        const nowMs = Date.parse('2026-01-15T12:00Z');
        expect(scoreHours({ spot, nowMs })[8]).toEqual({
            snapshot: buildSnapshot({ time: '2026-01-15T12:00:00.000Z' }),
            timeMs: nowMs,
            localDate: '2026-01-15',
            localTime: '08:30',
            isDaylight: true,
            score: 100,
            matchedSession: buildSession(),
            prediction: null,
        });
    });

    test('leaves only the hour with a null wind unscored', () => {
        const getHourOverrides = (hourIndex) => (hourIndex === 1 ? { windSpeedMs: null } : {});
        const scores = scoreHours({ getHourOverrides }).map((hour) => hour.score);
        expect(scores.slice(0, 3)).toEqual([100, null, 100]);
    });

    test('agrees with computeHourScore', () => {
        const sessionsArbitrary = createSessionsArbitrary(clusteredSnapshotArbitrary, {
            maxLength: 10,
        });
        fc.assert(
            fc.property(
                fc.array(clusteredSnapshotArbitrary),
                sessionsArbitrary,
                (hours, sessions) => {
                    const scoredHours = scoreForecastHours({
                        spot: buildSpot(),
                        forecast: { hours },
                        sessions,
                    });
                    const expectedScores = hours.map((hour) => computeHourScore(hour, sessions));
                    expect(scoredHours.map((hour) => hour.score)).toEqual(expectedScores);
                },
            ),
        );
    });
});

describe('addRatingPredictions', () => {
    test('returns the same hours without a model', () => {
        const scoredHours = scoreHours();
        expect(addRatingPredictions(scoredHours, null)).toBe(scoredHours);
    });

    test('adds only confident predictions', () => {
        const sessions = Array(5).fill(buildRatedSession(9));
        const overrides = [{}, { waveHeightM: 0.2 }, { windSpeedMs: null }];
        const scoredHours = scoreHours({ getHourOverrides: (hourIndex) => overrides[hourIndex] });
        const hours = addRatingPredictions(
            scoredHours,
            fitRatingModel({ sessions, facingDeg: 270 }),
        );
        expect(hours.slice(0, 3)).toMatchObject([
            { prediction: { rating: 9 } },
            { prediction: null },
            { prediction: null },
        ]);
    });
});

describe('findBestDaylightHour', () => {
    test('returns the earliest of the highest-scoring daylight hours', () => {
        const hours = buildScoredHours({ 3: { score: 99 }, 9: { score: 80 }, 12: { score: 80 } });
        expect(findBestDaylightHour(hours)).toBe(hours[9]);
    });

    test('returns null when no hour has a score', () => {
        expect(findBestDaylightHour(scoreHours({ sessions: [] }))).toBeNull();
    });
});

describe('groupHoursByDay', () => {
    test.each([
        ['2025-10-26', 25],
        ['2025-03-30', 23],
    ])(
        'in Amsterdam, Sunday %s has %d hours and Monday starts at 00:00',
        (sundayDate, expectedCount) => {
            const spot = buildSpot({ lat: 52.49, lon: 4.58, timezone: 'Europe/Amsterdam' });
            const scoredHours = scoreHours({ spot, nowMs: Date.parse(`${sundayDate}T12:00Z`) });
            const [sunday, monday] = groupHoursByDay(scoredHours, sundayDate);
            expect(sunday.hours).toHaveLength(expectedCount);
            expect(monday.hours[0].localTime).toBe('00:00');
        },
    );

    test('drops the past days of an old forecast and leaves the days beyond it empty', () => {
        const days = groupHoursByDay(scoreHours(), '2026-01-18');
        expect(days.map((day) => day.hours.length)).toEqual([24, 24, 0, 0, 0, 0, 0]);
        expect(days[6]).toEqual({ localDate: '2026-01-24', hours: [], bestHour: null });
    });
});
