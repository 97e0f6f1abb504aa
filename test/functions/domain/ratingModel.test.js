import {
    DAY_MS,
    fitRatingModel,
    formatIsoTime,
    getRatingRange,
    predictRating,
    REQUIRED_SNAPSHOT_FIELDS,
} from '@swellback/domain';
import fc from 'fast-check';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import {
    bearingArbitrary,
    createSessionsArbitrary,
    snapshotArbitrary,
} from '../../support/arbitraries.js';
import { buildSession, buildSnapshot, NOW_MS } from '../../support/fixtures.js';
import { buildRatedSession } from './builders.js';

const sessionsArbitrary = createSessionsArbitrary(snapshotArbitrary, {
    minLength: 5,
    maxLength: 30,
});

function predictFromSessions(sessions, snapshotOverrides, facingDeg = 270) {
    return predictRating(fitRatingModel({ sessions, facingDeg }), buildSnapshot(snapshotOverrides));
}

function buildRepeatedSessions(sessionCount, rating, snapshotOverrides) {
    return range(sessionCount).map(() => buildRatedSession(rating, snapshotOverrides));
}

describe('fitRatingModel', () => {
    test('returns null with four ready sessions and a pending one', () => {
        const pendingSession = buildSession({ snapshotState: 'pending', snapshot: null });
        const sessions = [...buildRepeatedSessions(4, 8), pendingSession];
        expect(fitRatingModel({ sessions, facingDeg: 270 })).toBeNull();
    });

    test('needs only the rating and the required snapshot fields of a session', () => {
        const sessions = range(1, 6).map((value) =>
            buildRatedSession(value, { waveHeightM: value }),
        );
        const minimalSessions = sessions.map(({ rating, snapshotState, snapshot }) => ({
            rating,
            snapshotState,
            snapshot: pick(snapshot, REQUIRED_SNAPSHOT_FIELDS),
        }));
        expect(predictFromSessions(minimalSessions)).toEqual(predictFromSessions(sessions));
    });

    test('treats an estimated swell as the total sea', () => {
        const predictWithSwell = (swell) =>
            predictFromSessions([
                ...buildRepeatedSessions(3, 9, swell),
                ...buildRepeatedSessions(3, 3, { waveHeightM: 0.8 }),
            ]);
        const estimatedSwell = { isSwellEstimated: true, swellPeriodS: 10, swellDirDeg: 295 };
        expect(predictWithSwell(estimatedSwell)).toEqual(predictWithSwell({}));
    });
});

describe('the predicted rating', () => {
    test('equals the closed-form posterior for two uncorrelated groups of sessions', () => {
        const sessions = [
            ...buildRepeatedSessions(4, 9),
            ...buildRepeatedSessions(4, 3, { windSpeedMs: 60 }),
        ];
        const shrinkage = (4 * 2.5) / (4 * 2.5 + 1);
        expect(predictFromSessions(sessions).rating).toBeCloseTo(6 + 3 * shrinkage, 9);
    });

    test.each([
        ['wave height', { waveHeightM: 2 }, { waveHeightM: 0.8 }],
        ['a short period', { swellPeriodS: 7 }, { swellPeriodS: 4 }],
        ['a long period', { swellPeriodS: 16 }, { swellPeriodS: 10 }],
        ['swell direction', { swellDirDeg: 230 }, { swellDirDeg: 320 }],
        ['wind direction', { windSpeedMs: 6 }, { windSpeedMs: 6, windDirDeg: 270 }],
        ['tide', { tideHeightM: -1 }, { tideHeightM: 1 }],
    ])('follows a preference in %s', (_, goodConditions, poorConditions) => {
        const sessions = [
            ...buildRepeatedSessions(5, 9, goodConditions),
            ...buildRepeatedSessions(5, 3, poorConditions),
        ];
        expect(predictFromSessions(sessions, goodConditions).rating).toBeGreaterThan(8);
        expect(predictFromSessions(sessions, poorConditions).rating).toBeLessThan(4);
    });

    test('ignores the direction of a calm wind', () => {
        fc.assert(
            fc.property(sessionsArbitrary, bearingArbitrary, (sessions, windDirDeg) => {
                const expected = predictFromSessions(sessions, { windSpeedMs: 0 });
                expect(predictFromSessions(sessions, { windSpeedMs: 0, windDirDeg })).toEqual(
                    expected,
                );
            }),
        );
    });

    test('stays within 1 to 10', () => {
        fc.assert(
            fc.property(
                sessionsArbitrary,
                snapshotArbitrary,
                bearingArbitrary,
                (sessions, hour, facingDeg) => {
                    const { rating } = predictFromSessions(sessions, hour, facingDeg);
                    expect(rating).toBeGreaterThanOrEqual(1);
                    expect(rating).toBeLessThanOrEqual(10);
                },
            ),
        );
    });

    test('stops at 10 where a trend would extrapolate beyond it', () => {
        const sessions = [
            ...buildRepeatedSessions(20, 5, { waveHeightM: 1.2 }),
            ...buildRepeatedSessions(20, 10),
        ];
        expect(predictFromSessions(sessions, { waveHeightM: 2.2 }).rating).toBe(10);
    });

    test('does not depend on the order of the sessions', () => {
        fc.assert(
            fc.property(sessionsArbitrary, snapshotArbitrary, (sessions, hour) => {
                const expected = predictFromSessions(sessions, hour);
                expect(predictFromSessions([...sessions].reverse(), hour)).toEqual(expected);
            }),
        );
    });

    test('is the mean rating, without confidence, for an incomplete hour', () => {
        const prediction = predictFromSessions(buildRepeatedSessions(5, 8), { windSpeedMs: null });
        expect(prediction).toMatchObject({ rating: 8, isConfident: false });
    });
});

describe.each([5, 30, 300])('a surfer who logged %d sessions, all rated 9', (sessionCount) => {
    const sessions = range(sessionCount).map((index) =>
        buildRatedSession(9, {
            time: formatIsoTime(NOW_MS - index * DAY_MS),
            waveHeightM: 1.2 + 0.3 * (index % 5),
            swellPeriodS: 10 + (index % 4),
            windSpeedMs: index % 7,
            windDirDeg: 50 + 10 * (index % 11),
            tideHeightM: 0.6 * ((index % 3) - 1),
        }),
    );

    test('gets a confident 9 for an ordinary hour among them', () => {
        expect(predictFromSessions(sessions)).toMatchObject({ rating: 9, isConfident: true });
    });

    test.each([
        ['a flat day', { waveHeightM: 0.4 }],
        ['a sea without waves', { waveHeightM: 0, swellPeriodS: 0 }],
        ['an offshore gale', { windSpeedMs: 17.2 }],
        ['a strong onshore wind', { windSpeedMs: 11, windDirDeg: 270 }],
        ['a storm swell', { waveHeightM: 6 }],
        ['a wind sea', { swellPeriodS: 5 }],
    ])('gets no confident prediction for %s', (_, conditions) => {
        expect(predictFromSessions(sessions, conditions).isConfident).toBe(false);
    });
});

describe('the standard deviation', () => {
    const consistentSessions = buildRepeatedSessions(20, 6);
    const { standardDeviation } = predictFromSessions(consistentSessions);

    test('grows away from the logged sessions', () => {
        const prediction = predictFromSessions(consistentSessions, { waveHeightM: 4 });
        expect(prediction.standardDeviation).toBeGreaterThan(standardDeviation);
    });

    test('follows the scatter of the ratings given to equal conditions', () => {
        const sessions = [...buildRepeatedSessions(40, 4), ...buildRepeatedSessions(40, 8)];
        expect(predictFromSessions(sessions).standardDeviation).toBeCloseTo(2, 1);
    });

    test('stays above 0.7 when every rating is equal', () => {
        expect(standardDeviation).toBeGreaterThan(0.7);
    });
});

test.each([
    [8, 7, 9],
    [9.8, 9, 10],
    [1.2, 1, 2],
])('a rating of %d ± 1.1 is displayed as %d–%d', (rating, low, high) => {
    expect(getRatingRange({ rating, standardDeviation: 1.1 })).toEqual({ low, high });
});
