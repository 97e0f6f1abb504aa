import { getBestSessions } from './matching.js';
import { computeCircularMedian, computeMedian } from './statistics.js';

/** Returns the median conditions of one spot's sessions rated 8 or more, or null with none. */
export function computeBestConditions(sessions) {
    const bestSessions = getBestSessions(sessions);
    if (bestSessions.length === 0) {
        return null;
    }
    const getValues = (field) => bestSessions.map((session) => session.snapshot[field]);
    return {
        sessionCount: bestSessions.length,
        waveHeightM: computeMedian(getValues('waveHeightM')),
        swellHeightM: computeMedian(getValues('swellHeightM')),
        swellPeriodS: computeMedian(getValues('swellPeriodS')),
        swellDirDeg: computeCircularMedian(getValues('swellDirDeg')),
        windSpeedMs: computeMedian(getValues('windSpeedMs')),
        windDirDeg: computeCircularMedian(getValues('windDirDeg')),
        tideHeightM: computeMedian(getValues('tideHeightM')),
    };
}
