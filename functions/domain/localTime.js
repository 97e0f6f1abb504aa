// The only module that converts between UTC and a time zone. A local date is 'YYYY-MM-DD' and a
// local time is 'HH:mm'. Neither passes through a device-local Date, which cannot represent the
// hour that the device's own zone skips.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import memoize from 'lodash/memoize.js';
import { DAY_MS, formatIsoTime } from './time.js';

const WEEK_MS = 7 * DAY_MS;

function lookUpOffsetMs(timeMs, timezone) {
    return getTimezoneOffset(formatInTimeZone(timeMs, timezone, 'xxx'));
}

const getWeekStartOffsetMs = memoize(
    (weekIndex, timezone) => lookUpOffsetMs(weekIndex * WEEK_MS, timezone),
    (weekIndex, timezone) => `${timezone}/${weekIndex}`,
);

/** Intl calls are slow on Hermes, so only a week with a clock change is looked up per instant. */
function getOffsetMs(timeMs, timezone) {
    const weekIndex = Math.floor(timeMs / WEEK_MS);
    const offsetMs = getWeekStartOffsetMs(weekIndex, timezone);
    const isConstant = offsetMs === getWeekStartOffsetMs(weekIndex + 1, timezone);
    return isConstant ? offsetMs : lookUpOffsetMs(timeMs, timezone);
}

/** Returns `{ date, time }` in `timezone` for an ISO time or epoch milliseconds. */
export function getLocalDateTime(instant, timezone) {
    const timeMs = new Date(instant).getTime();
    const localIsoTime = formatIsoTime(timeMs + getOffsetMs(timeMs, timezone));
    return { date: localIsoTime.slice(0, 10), time: localIsoTime.slice(11, 16) };
}

/**
 * Returns the ISO time of a local `{ date, time }`. A repeated local time resolves to its first
 * occurrence, and a skipped one moves forward by the length of the gap.
 */
export function convertLocalToUtc({ date, time }, timezone) {
    const localMs = Date.parse(`${date}T${time}:00Z`);
    const candidatesMs = [-DAY_MS, DAY_MS].map(
        (shiftMs) => localMs - getOffsetMs(localMs + shiftMs, timezone),
    );
    const exactMs = candidatesMs.find(
        (candidateMs) => candidateMs + getOffsetMs(candidateMs, timezone) === localMs,
    );
    return formatIsoTime(exactMs ?? candidatesMs[0]);
}

export function addDaysToDate(localDate, dayCount) {
    return formatIsoTime(Date.parse(localDate) + dayCount * DAY_MS).slice(0, 10);
}
