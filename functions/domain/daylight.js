import { getPosition, getTimes } from 'suncalc';
import { convertLocalToUtc, getLocalDateTime } from './localTime.js';

const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

/** Returns whether the sun is above −6° at the point, for an ISO time or epoch milliseconds. */
export function isDaylight(instant, { lat, lon }) {
    return getPosition(new Date(instant), lat, lon).altitude > CIVIL_TWILIGHT_ALTITUDE_DEG;
}

/** Returns local `{ firstLight, lastLight }` times, or null on a day without both events. */
export function getDaylightRange(localDate, { lat, lon, timezone }) {
    const noon = new Date(convertLocalToUtc({ date: localDate, time: '12:00' }, timezone));
    const { dawn, dusk } = getTimes(noon, lat, lon);
    if (!dawn || !dusk) {
        return null;
    }
    return {
        firstLight: getLocalDateTime(dawn, timezone).time,
        lastLight: getLocalDateTime(dusk, timezone).time,
    };
}
