import {
    formatClockTime,
    formatLocalDate,
    formatPastDate,
    getCompassPoint,
    getLocalDateTime,
    normalizeBearing,
} from '@swellback/domain';

const NO_BREAK_SPACE = '\u00A0';

const MODEL_NAMES = {
    meteofrance_wave: 'Météo-France MFWAM',
    era5_ocean: 'Copernicus ERA5',
    ecmwf_ifs: 'ECMWF IFS',
};

const DIRECTION_NAMES = {
    N: 'north',
    NE: 'north-east',
    E: 'east',
    SE: 'south-east',
    S: 'south',
    SW: 'south-west',
    W: 'west',
    NW: 'north-west',
};

/** Formats a count with a regular noun: '1 session', '2,000 sessions'. */
export function formatCount(count, noun) {
    return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats minutes as '45 min', '2 h' or '1 h 45 min'. */
export function formatDuration(durationMin) {
    const hourCount = Math.floor(durationMin / 60);
    const minuteCount = durationMin % 60;
    return [hourCount && `${hourCount} h`, minuteCount && `${minuteCount} min`]
        .filter(Boolean)
        .join(' ');
}

/** Formats a bearing as 'WNW 301°'. */
export function formatBearing(bearingDeg) {
    return `${getCompassPoint(bearingDeg)} ${normalizeBearing(Math.round(bearingDeg))}°`;
}

/** Formats a bearing as the nearest of eight direction names, such as 'north-east'. */
export function formatDirectionName(bearingDeg) {
    return DIRECTION_NAMES[getCompassPoint(Math.round(bearingDeg / 45) * 45)];
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
    return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts into a screen-reader label. */
export function joinLabelParts(parts) {
    return parts.filter(Boolean).join(', ');
}

/** Formats a session as 'your 10/10 on 14 Oct'. */
export function formatSessionReference(session, { timezone, nowMs }) {
    const sessionDate = getLocalDateTime(session.startAt, timezone).date;
    const todayDate = getLocalDateTime(nowMs, timezone).date;
    const dateText = formatPastDate(sessionDate, todayDate).replaceAll(' ', NO_BREAK_SPACE);
    return `your ${session.rating}/10 on ${dateText}`;
}

/** Formats an instant as '06:00', or as 'Mon 12 Jan 06:00' when it is not today. */
export function formatRecentTime(instant, { timezone, nowMs, uses24HourClock }) {
    const { date, time } = getLocalDateTime(instant, timezone);
    const clockTime = formatClockTime(time, uses24HourClock);
    const isToday = date === getLocalDateTime(nowMs, timezone).date;
    return isToday ? clockTime : `${formatLocalDate(date, 'EEE d MMM')} ${clockTime}`;
}

export function formatSources({ marine, wind, tide }) {
    return joinDetails(
        `Waves: ${MODEL_NAMES[marine] ?? marine}`,
        `Wind: ${MODEL_NAMES[wind] ?? wind}`,
        `Tide: ${tide}`,
    );
}

export function describePendingSnapshot(isOffline) {
    return isOffline ? 'Waiting for a connection' : 'Getting the conditions…';
}
