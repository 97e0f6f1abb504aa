import { computeBestConditions } from '@swellback/domain';
import { buildSession } from '../../support/fixtures.js';
import { buildRatedSession } from './builders.js';

test('best conditions are the medians of the sessions rated 8 or more', () => {
    const sessions = [
        buildRatedSession(8, { waveHeightM: 1, swellDirDeg: 350, windDirDeg: 340 }),
        buildRatedSession(10, { waveHeightM: 2, swellDirDeg: 10, windDirDeg: 40 }),
        buildRatedSession(7, { waveHeightM: 5 }),
    ];
    expect(computeBestConditions(sessions)).toEqual({
        sessionCount: 2,
        waveHeightM: 1.5,
        swellHeightM: 1.5,
        swellPeriodS: 12,
        swellDirDeg: 0,
        windSpeedMs: 2,
        windDirDeg: 10,
        tideHeightM: -0.5,
    });
});

test('there are no best conditions without a ready session rated 8 or more', () => {
    const pendingSession = buildSession({ snapshotState: 'pending', snapshot: null });
    expect(computeBestConditions([buildRatedSession(7), pendingSession])).toBeNull();
});
