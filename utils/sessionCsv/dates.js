import { addDaysToDate } from '@swellback/domain';
import { isExists } from 'date-fns/isExists';
import deburr from 'lodash/deburr.js';
import { findMonthNumber, isWeekdayName } from './calendarNames.js';
import { padTwoDigits, parseTimeOfDay } from './times.js';

export const DATE_ORDERS = { dayFirst: 'day-first', monthFirst: 'month-first' };

const MAX_DATE_CELL_LENGTH = 64;
const SPREADSHEET_EPOCH_DATE = '1899-12-30';
const SERIAL_DATE_PATTERN = /^[45]\d{4}$/;
const COMPACT_DATE_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
const FILLER_WORDS = new Set(['st', 'nd', 'rd', 'th', 'the', 'of', 'at', 'de', 'er', 'feira']);
const TRAILING_TIME_PATTERN =
    /^(.+?)[\sT](\d[\d:.h]*(?:\s?[ap]\.?m\.?)?)\s?(z|utc|gmt)?([+-]\d\d?(?::?\d\d)?)?$/i;

function buildDate(yearText, monthText, dayText) {
    const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
    const month = Number(monthText);
    const day = Number(dayText);
    return year >= 1000 && year <= 9999 && isExists(year, month - 1, day)
        ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`
        : null;
}

function splitDateTokens(text) {
    const separatedText = deburr(text).toLowerCase().replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
    const tokens = (separatedText.match(/\d+|[a-z]+/g) ?? []).filter(
        (token) => !FILLER_WORDS.has(token),
    );
    if (tokens.length !== 4) {
        return tokens;
    }
    // Only an extra outer token is a weekday: 'mar' abbreviates both March and 'mardi'.
    if (isWeekdayName(tokens[3])) {
        return tokens.slice(0, 3);
    }
    return isWeekdayName(tokens[0]) ? tokens.slice(1) : tokens;
}

function parseDateTokens([first, second, third]) {
    const middleMonth = findMonthNumber(second);
    if (/^\d{4}$/.test(first)) {
        return { date: buildDate(first, middleMonth ?? second, third) };
    }
    const leadingMonth = findMonthNumber(first);
    if (leadingMonth) {
        return { date: buildDate(third, leadingMonth, second) };
    }
    const isYearInferred = third.length === 2;
    if (middleMonth) {
        return { date: buildDate(third, middleMonth, first), isYearInferred };
    }
    return {
        dayFirstDate: buildDate(third, second, first),
        monthFirstDate: buildDate(third, first, second),
        isYearInferred,
    };
}

function parseDateText(text) {
    if (SERIAL_DATE_PATTERN.test(text)) {
        return { date: addDaysToDate(SPREADSHEET_EPOCH_DATE, Number(text)), isYearInferred: true };
    }
    // A colon marks a time: '9:10:24' is not a date.
    const tokens = text.includes(':') ? [] : splitDateTokens(text);
    const parsed = tokens.length === 3 ? parseDateTokens(tokens) : {};
    return parsed.date || parsed.dayFirstDate || parsed.monthFirstDate ? parsed : null;
}

/**
 * Parses a date with an optional time, or returns null. The result has either `date`, or
 * `dayFirstDate` and `monthFirstDate` (null where impossible) when the order matters; then
 * `isYearInferred`; and with a time, `timeText`, `isUtc` and `hasOffset`.
 */
export function parseDateCell(text) {
    if (text.length > MAX_DATE_CELL_LENGTH) {
        return null;
    }
    const dateOnly = parseDateText(text);
    if (dateOnly) {
        return dateOnly;
    }
    const [, dateText, timeText, utcName, offset] = TRAILING_TIME_PATTERN.exec(text) ?? [];
    const parsed = dateText && parseTimeOfDay(timeText) !== null ? parseDateText(dateText) : null;
    return (
        parsed && {
            ...parsed,
            timeText,
            isUtc: Boolean(utcName && !offset),
            hasOffset: Boolean(offset),
        }
    );
}

/** Returns the 'YYYY-MM-DD' date of a parseDateCell result, or null if `dateOrder` rules it out. */
export function resolveDate({ date, dayFirstDate, monthFirstDate }, dateOrder) {
    return date ?? (dateOrder === DATE_ORDERS.monthFirst ? monthFirstDate : dayFirstDate);
}

export function isAmbiguousDate({ dayFirstDate, monthFirstDate }) {
    return Boolean(dayFirstDate && monthFirstDate) && dayFirstDate !== monthFirstDate;
}
