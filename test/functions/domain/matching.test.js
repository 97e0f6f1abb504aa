import {
    computeHourScore,
    computeSquaredDistance,
    DAY_MS,
    findBestMatch,
    findClosestSessions,
    formatIsoTime,
    getBestSessions,
    getReferenceSessions,
} from '@swellback/domain';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import {
    bearingArbitrary,
    clusteredSnapshotArbitrary,
    createSessionsArbitrary,
    snapshotArbitrary,
} from '../../support/arbitraries.js';
import { buildSession, buildSnapshot, NOW_MS } from '../../support/fixtures.js';
import { computeSpecScore, selectSpecSessions } from '../../support/specScore.js';
import { buildRatedSession } from './builders.js';

const SNAPSHOT_ARBITRARIES = [
    ['clustered', clusteredSnapshotArbitrary],
    ['arbitrary', snapshotArbitrary],
];

describe('computeHourScore', () => {
    test.each([
        [10, 100],
        [9, 93],
        [8, 87],
        [7, 80],
        [1, 80],
    ])('an hour identical to a session rated %d scores %d', (rating, expected) => {
        expect(computeHourScore(buildSnapshot(), [buildRatedSession(rating)])).toBe(expected);
    });

    test('is null without sessions', () => {
        expect(computeHourScore(buildSnapshot(), [])).toBeNull();
    });

    test.each(['pending', 'failed'])('ignores a %s session', (snapshotState) => {
        const session = buildSession({ snapshotState, snapshot: null });
        expect(computeHourScore(buildSnapshot(), [session, buildRatedSession(8)])).toBe(87);
    });

    test('does not read a null wind as calm', () => {
        const calmSession = buildRatedSession(10, { windSpeedMs: 0 });
        expect(computeHourScore(buildSnapshot({ windSpeedMs: null }), [calmSession])).toBeNull();
    });

    test('ignores sessions rated below 8 once a best session exists', () => {
        const sessions = [buildRatedSession(7), buildRatedSession(8, { waveHeightM: 6 })];
        expect(computeHourScore(buildSnapshot(), sessions)).toBe(0);
    });

    test.each(SNAPSHOT_ARBITRARIES)(
        'equals the transcribed formula for %s conditions',
        (_, arbitrary) => {
            const sessionsArbitrary = createSessionsArbitrary(arbitrary, { maxLength: 30 });
            fc.assert(
                fc.property(
                    arbitrary,
                    sessionsArbitrary,
                    bearingArbitrary,
                    (hour, sessions, facingDeg) => {
                        const expected = computeSpecScore(
                            hour,
                            selectSpecSessions(sessions),
                            facingDeg,
                        );
                        expect(computeHourScore(hour, sessions)).toBe(expected);
                    },
                ),
                { numRuns: 1000 },
            );
        },
    );

    test('never falls when another best session is logged', () => {
        const sessionsArbitrary = createSessionsArbitrary(clusteredSnapshotArbitrary, {
            maxLength: 20,
        });
        fc.assert(
            fc.property(clusteredSnapshotArbitrary, sessionsArbitrary, (hour, sessions) => {
                const bestSessions = getBestSessions(sessions);
                fc.pre(bestSessions.length > 1);
                const previousScore = computeHourScore(hour, bestSessions.slice(1));
                expect(computeHourScore(hour, bestSessions)).toBeGreaterThanOrEqual(previousScore);
            }),
        );
    });
});

describe('getReferenceSessions', () => {
    test('falls back to the three top-rated sessions, the newer on a tie', () => {
        const sessions = [5, 7, 5, 6, 2].map((rating, index) =>
            buildSession({ rating, startAt: formatIsoTime(NOW_MS + index * DAY_MS) }),
        );
        expect(getReferenceSessions(sessions)).toEqual([sessions[1], sessions[3], sessions[2]]);
    });

    test('orders fallback sessions of equal rating and start by id', () => {
        const sessions = ['d', 'b', 'c', 'a'].map((id) => buildSession({ id, rating: 5 }));
        expect(getReferenceSessions(sessions).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
    });
});

describe('findBestMatch', () => {
    test('prefers a more distant session whose rating gives a higher score', () => {
        const sessions = [buildRatedSession(8), buildRatedSession(10, { waveHeightM: 1.8 })];
        expect(findBestMatch(buildSnapshot(), sessions)).toEqual({
            score: 97,
            session: sessions[1],
        });
    });

    test('prefers the closest session among equal scores', () => {
        const sessions = [7, 5, 6].map((waveHeightM) => buildRatedSession(10, { waveHeightM }));
        expect(findBestMatch(buildSnapshot(), sessions)).toEqual({
            score: 0,
            session: sessions[1],
        });
    });
});

describe('findClosestSessions', () => {
    test('returns ready sessions of any rating with their unweighted similarity', () => {
        const session = buildRatedSession(2);
        const sessions = [buildSession({ snapshotState: 'pending', snapshot: null }), session];
        expect(findClosestSessions(buildSnapshot(), sessions)).toEqual([
            { session, similarity: 100 },
        ]);
    });

    test('returns nothing for an incomplete hour', () => {
        expect(findClosestSessions(buildSnapshot({ windDirDeg: null }), [buildSession()])).toEqual(
            [],
        );
    });

    test.each(SNAPSHOT_ARBITRARIES)('equals a full sort for %s conditions', (_, arbitrary) => {
        const sessionsArbitrary = createSessionsArbitrary(arbitrary, { maxLength: 30 });
        fc.assert(
            fc.property(arbitrary, sessionsArbitrary, (hour, sessions) => {
                const getDistance = (session) => computeSquaredDistance(hour, session.snapshot);
                const closest = findClosestSessions(hour, sessions).map(({ session }) => session);
                expect(closest).toEqual(sortBy(sessions, getDistance).slice(0, 3));
            }),
        );
    });
});
