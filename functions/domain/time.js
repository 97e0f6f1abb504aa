export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The first date with historical conditions. */
export const EARLIEST_SESSION_DATE = '2017-01-01';

const EARLIEST_SNAPSHOT_MS = Date.parse(EARLIEST_SESSION_DATE);

/** Formats epoch milliseconds in the one stored form, so that stored times compare as strings. */
export function formatIsoTime(timeMs) {
    return new Date(timeMs).toISOString();
}

/** Returns the ISO time of the UTC hour whose conditions a session keeps. */
export function getMidpointHour({ startAt, durationMin }) {
    const midpointMs = Date.parse(startAt) + (durationMin * MINUTE_MS) / 2;
    const hourMs = Math.round(midpointMs / HOUR_MS) * HOUR_MS;
    return formatIsoTime(Math.max(hourMs, EARLIEST_SNAPSHOT_MS));
}

/** `hour.timeMs` is the start of the hour, in epoch milliseconds. */
export function hasHourEnded(hour, nowMs) {
    return hour.timeMs + HOUR_MS <= nowMs;
}
