import { DAY_MS, formatIsoTime } from '@swellback/domain';
import fc from 'fast-check';
import { selectTrainingSessions } from '../../../functions/domain/trainingSessions.js';
import { createSessionsArbitrary, snapshotArbitrary } from '../../support/arbitraries.js';
import { NOW_MS } from '../../support/fixtures.js';
import { buildRatedSession } from './builders.js';

/** Returns one session a day with each of `ratings`, newest first. */
function buildDailySessions(ratings) {
    return ratings.map((rating, index) =>
        buildRatedSession(rating, { time: formatIsoTime(NOW_MS - index * DAY_MS) }),
    );
}

test.each([
    [0, 0],
    [85, 85],
    [100, 100],
    [2000, 100],
])('of %d sessions, %d are selected once each', (sessionCount, expectedCount) => {
    const selected = selectTrainingSessions(buildDailySessions(Array(sessionCount).fill(6)));
    expect(selected).toHaveLength(expectedCount);
    expect(new Set(selected).size).toBe(expectedCount);
});

test('among equal ratings, the newest sessions are selected', () => {
    const sessions = buildDailySessions(Array(300).fill(6));
    expect(selectTrainingSessions([...sessions].reverse())).toEqual(sessions.slice(0, 100));
});

test('the highest and lowest ratings are selected however old they are', () => {
    const sessions = buildDailySessions([...Array(300).fill(6), 10, 1]);
    expect(selectTrainingSessions(sessions)).toEqual(expect.arrayContaining(sessions.slice(-2)));
});

test('the selection does not depend on the order of the input', () => {
    const sessionsArbitrary = createSessionsArbitrary(snapshotArbitrary, { maxLength: 160 });
    const selectIds = (sessions) => selectTrainingSessions(sessions).map(({ id }) => id);
    fc.assert(
        fc.property(sessionsArbitrary, (sessions) => {
            expect(selectIds([...sessions].reverse())).toEqual(selectIds(sessions));
        }),
    );
});
