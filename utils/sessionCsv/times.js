export const MINUTES_PER_DAY = 24 * 60;

const NAMED_TIMES = new Map([
    ['noon', 12 * 60],
    ['midday', 12 * 60],
    ['midnight', 0],
]);

const TIME_PATTERN =
    /^(\d{1,2})(?:(?:[:.,u]|\s?h\s?)?([0-5]\d)(?:[:.][0-5]\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?(?:m\.?)?|h|hrs?|u|uur|uhr|o['’]clock)?$/;

/** Two bare numbers, such as '4-6', are excluded: they do not show the half of the day. */
const TIME_RANGE_PATTERN = /^(?=.*(?:[:.apmhu]|\d{4}))(.{1,12}?) ?(?:[-–—]| to ) ?(.{1,12})$/i;

/** Returns the minutes since midnight (up to 24:00), or null. Seconds are dropped. */
export function parseTimeOfDay(text) {
    const lowerCaseText = text.toLowerCase();
    const match = TIME_PATTERN.exec(lowerCaseText);
    if (!match) {
        return NAMED_TIMES.get(lowerCaseText) ?? null;
    }
    const hour = Number(match[1]);
    const minute = Number(match[2] ?? 0);
    const meridiem = match[3];
    if (meridiem) {
        const isValidHour = hour >= 1 && hour <= 12;
        return isValidHour ? ((hour % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minute : null;
    }
    const minuteOfDay = hour * 60 + minute;
    return minuteOfDay <= MINUTES_PER_DAY ? minuteOfDay : null;
}

/** Reads a time without a leading zero, am or pm, such as '1:30', as pm. Otherwise returns null. */
export function parseAfternoonTime(text) {
    return text.startsWith('0') ? null : parseTimeOfDay(`${text} pm`);
}

/** Returns `{ startText, endText }` for a range such as '7:00-9:00' or '4-6pm', or else null. */
export function splitTimeRange(text) {
    const [, startText = '', endText = ''] = TIME_RANGE_PATTERN.exec(text) ?? [];
    const endMinute = parseTimeOfDay(endText);
    if (parseTimeOfDay(startText) === null || endMinute === null) {
        return null;
    }
    // The pm of the end also applies to the start in '4-6pm', but not in '11-1pm'.
    const sharesMeridiem =
        /p/i.test(endText) && (parseAfternoonTime(startText) ?? Infinity) < endMinute;
    return { startText: sharesMeridiem ? `${startText} pm` : startText, endText };
}

/** True for a time such as '3:30', which a diary on the 12-hour clock means as the afternoon. */
export function isPossiblyAfternoon(text) {
    return /^[1-4]([:.,]\d\d)*$/.test(text);
}

/** Formats minutes since midnight as 'HH:mm'. */
export function formatTimeOfDay(minuteOfDay) {
    return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

export function padTwoDigits(number) {
    return String(number).padStart(2, '0');
}
