import {
    addDaysToDate,
    convertLocalToUtc,
    formatIsoTime,
    getLocalDateTime,
    getMidpointHour,
    isDaylight,
    MINUTE_MS,
} from '@swellback/domain';
import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import { addRatings } from './ratings.js';

export const HISTORY_DAY_COUNT = 360;

const SESSION_COUNT = 80;

// The lengths share no factor, so the combinations do not repeat.
const SPOT_INDEX_CYCLE = [0, 1, 0, 2, 0, 1, 0, 2, 1, 0, 0];
const START_TIME_CYCLE = ['08:00', '07:00', '16:00', '09:15', '18:30', '07:45', '12:30'];
const DURATION_CYCLE_MIN = [90, 120, 75, 105, 60];

function getEndMs({ startAt, durationMin }) {
    return Date.parse(startAt) + durationMin * MINUTE_MS;
}

/** Session 0 is yesterday's, and the gaps between sessions grow towards the past. */
function scheduleSession(sessionIndex, spot, nowMs) {
    const restDayCount = HISTORY_DAY_COUNT - SESSION_COUNT;
    const ageDays =
        1 + sessionIndex + Math.round(restDayCount * (sessionIndex / SESSION_COUNT) ** 1.7);
    const date = addDaysToDate(getLocalDateTime(nowMs, spot.timezone).date, -ageDays);
    const durationMin = DURATION_CYCLE_MIN[sessionIndex % DURATION_CYCLE_MIN.length];
    return range(sessionIndex, sessionIndex + START_TIME_CYCLE.length)
        .map((cycleIndex) => START_TIME_CYCLE[cycleIndex % START_TIME_CYCLE.length])
        .map((time) => ({ startAt: convertLocalToUtc({ date, time }, spot.timezone), durationMin }))
        .find((timing) => isDaylight(timing.startAt, spot) && isDaylight(getEndMs(timing), spot));
}

async function buildUnratedSessions(forecastService, spot, timings) {
    const snapshots = await forecastService.getSnapshots(spot, timings.map(getMidpointHour));
    // A replayed series may have gaps.
    return timings
        .map((timing, index) => ({
            ...timing,
            spotId: spot.id,
            snapshot: snapshots[index],
            snapshotState: 'ready',
            createdAt: formatIsoTime(getEndMs(timing)),
        }))
        .filter((session) => session.snapshot);
}

/** Returns a year of daylight sessions for three `{ spot, idealConditions }`, without ids. */
export async function generateSessions({ forecastService, clock }, spotProfiles) {
    const sessionsBySpot = spotProfiles.map(async ({ spot, idealConditions }, spotIndex) => {
        const timings = range(SESSION_COUNT)
            .filter((index) => SPOT_INDEX_CYCLE[index % SPOT_INDEX_CYCLE.length] === spotIndex)
            .map((index) => scheduleSession(index, spot, clock.getNowMs()));
        // One getSnapshots call covers at most a month.
        const timingsByMonth = groupBy(timings, ({ startAt }) => startAt.slice(0, 7));
        const sessionsByMonth = await Promise.all(
            Object.values(timingsByMonth).map((monthTimings) =>
                buildUnratedSessions(forecastService, spot, monthTimings),
            ),
        );
        return addRatings(sessionsByMonth.flat(), { facingDeg: spot.facingDeg, idealConditions });
    });
    return (await Promise.all(sessionsBySpot)).flat();
}
