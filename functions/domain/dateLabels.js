import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a 'YYYY-MM-DD' date with a date-fns `pattern`, such as 'EEE d MMM'. */
export function formatLocalDate(localDate, pattern) {
    return format(parseISO(`${localDate}T12:00`), pattern);
}

/** Formats an 'HH:mm' time as '08:00' or '8:00 am'. */
export function formatClockTime(localTime, uses24HourClock) {
    if (uses24HourClock) {
        return localTime;
    }
    const hour = Number(localTime.slice(0, 2));
    return `${hour % 12 || 12}:${localTime.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns 'Today' or the abbreviated weekday of `localDate`. */
export function formatDayName(localDate, todayDate) {
    return localDate === todayDate ? 'Today' : formatLocalDate(localDate, 'EEE');
}

/** Returns '14 Oct' in the month of `todayDate` and the 10 before it, otherwise '14 Oct 2023'. */
export function formatPastDate(localDate, todayDate) {
    const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
    const isRecent = getMonthIndex(todayDate) - getMonthIndex(localDate) < 11;
    return formatLocalDate(localDate, isRecent ? 'd MMM' : 'd MMM yyyy');
}
