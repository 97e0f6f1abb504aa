import { convertLocalToUtc, getLocalDateTime } from './localTime.js';
import { formatIsoTime, HOUR_MS } from './time.js';

export const FORECAST_DAY_COUNT = 7;
export const FORECAST_HOUR_COUNT = FORECAST_DAY_COUNT * 24;
const FORECAST_MAX_AGE_MS = 3 * HOUR_MS;

/** Returns 168 consecutive ISO times from the first whole UTC hour of the local day. */
export function getForecastHourTimes(nowMs, timezone) {
    const { date } = getLocalDateTime(nowMs, timezone);
    const midnightMs = Date.parse(convertLocalToUtc({ date, time: '00:00' }, timezone));
    const firstHourMs = Math.ceil(midnightMs / HOUR_MS) * HOUR_MS;
    return Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) =>
        formatIsoTime(firstHourMs + index * HOUR_MS),
    );
}

export function isForecastFresh(forecast, nowMs) {
    return nowMs - Date.parse(forecast.fetchedAt) < FORECAST_MAX_AGE_MS;
}

/**
 * Returns the snapshot of the hour that contains `nowMs`, or null outside the forecast. The first
 * snapshot also covers the minutes before it, because in a zone with a fractional offset the
 * forecast starts after local midnight.
 */
export function findCurrentSnapshot(forecast, nowMs) {
    const index = Math.trunc((nowMs - Date.parse(forecast.hours[0].time)) / HOUR_MS);
    return forecast.hours[index] ?? null;
}

export function findNextTideEvent(forecast, nowMs) {
    return forecast.tideEvents.find((event) => Date.parse(event.time) > nowMs) ?? null;
}
