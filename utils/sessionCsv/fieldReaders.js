// A reader takes an entry and the file's conventions. It returns `{ error }`, or `{ value }` with
// the `noticeKinds` of the interpretations that it made.
import { RATING_RANGE } from '@swellback/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { quoteText, unescapeFormula } from './cellText.js';
import { isAmbiguousDate, parseDateCell, resolveDate } from './dates.js';
import { isUnitlessDuration, parseDuration } from './durations.js';
import { getFieldLabel, SESSION_CSV_FIELDS } from './fields.js';
import {
    formatTimeOfDay,
    isPossiblyAfternoon,
    MINUTES_PER_DAY,
    parseAfternoonTime,
    parseTimeOfDay,
} from './times.js';

const REQUIRED_FIELD_COUNT = SESSION_CSV_FIELDS.filter(({ isRequired }) => isRequired).length;

const TIME_HINT = 'Write it like 07:30 or 7:30 am.';
const FIELD_HINTS = {
    spotName: 'Add the name of the spot.',
    date: 'Write a day, month and year, like 2024-09-13 or 13 Sep 2024.',
    startTime: TIME_HINT,
    endTime: TIME_HINT,
    durationMin: 'Write it like 90 min, 1:30 or 1.5 hours.',
    rating: 'Write a number from 1 to 10.',
};

function rejectField(fieldKey, texts) {
    const problem = texts[fieldKey] ? `${quoteText(texts[fieldKey])} isn’t clear` : 'is missing';
    return { error: `${getFieldLabel(fieldKey)} ${problem}. ${FIELD_HINTS[fieldKey]}` };
}

function resemblesSessionRow(line) {
    const cells = line.split(/[,;\t|]/);
    return cells.length >= REQUIRED_FIELD_COUNT && cells.some((cell) => parseDateCell(cell.trim()));
}

function readText(text) {
    const noticeKinds = [
        // A decoder's replacement character can also be in a note that was pasted, then exported.
        text.includes('\uFFFD') && 'unreadable-letters',
        // An inch mark in a later row, as in 5'10", closes a quotation mark that was left open.
        text
            .split(/[\r\n]/)
            .slice(1)
            .some(resemblesSessionRow) && 'rows-in-text',
    ];
    return { value: unescapeFormula(text).trim(), noticeKinds };
}

function readSpotName({ texts }) {
    const spotName = readText(texts.spotName);
    return spotName.value ? spotName : rejectField('spotName', texts);
}

function readDate({ texts, dateCell }, { dateOrder, isDateOrderInferred }) {
    if (!dateCell) {
        return rejectField('date', texts);
    }
    const value = resolveDate(dateCell, dateOrder);
    if (!value) {
        return {
            error: `Date ${quoteText(texts.date)} isn’t a ${dateOrder} date. ${FIELD_HINTS.date}`,
        };
    }
    const noticeKinds = [
        isDateOrderInferred && isAmbiguousDate(dateCell) && 'date-order',
        dateCell.isYearInferred && 'inferred-year',
    ];
    return { value, noticeKinds };
}

function readStartTime({ texts, dateCell, startCell }, { defaultStartTime }) {
    if (!texts.startTime && defaultStartTime) {
        return { value: defaultStartTime };
    }
    const minuteOfDay = parseTimeOfDay(texts.startTime);
    if (minuteOfDay === null || minuteOfDay === MINUTES_PER_DAY) {
        return rejectField('startTime', texts);
    }
    const sourceCell = [startCell, dateCell].find((cell) => cell?.timeText === texts.startTime);
    if (sourceCell?.isUtc) {
        return {
            error: `Start time ${quoteText(texts.startTime)} is marked as UTC. Write the local time at the spot, without a time zone.`,
        };
    }
    const noticeKinds = [
        isPossiblyAfternoon(texts.startTime) && 'night-start',
        sourceCell?.hasOffset && 'ignored-offset',
    ];
    return { value: formatTimeOfDay(minuteOfDay), noticeKinds };
}

/** Returns no value when `start` is incomplete, since the start's own error explains the row. */
function readDurationFromEnd({ texts }, { dateOrder }, start) {
    const endCell = parseDateCell(texts.endTime);
    const endMinute = parseTimeOfDay(endCell?.timeText ?? texts.endTime);
    const endDate = endCell && resolveDate(endCell, dateOrder);
    if (endMinute === null || (endCell && !endDate)) {
        return rejectField('endTime', texts);
    }
    if (!start.date || !start.time) {
        return {};
    }
    const startMinute = parseTimeOfDay(start.time);
    const sourceText = `${start.time} to ${texts.endTime}`;
    const afternoonEndMinute = parseAfternoonTime(texts.endTime);
    if (endMinute < startMinute && afternoonEndMinute > startMinute) {
        return {
            value: afternoonEndMinute - startMinute,
            sourceText,
            noticeKinds: ['afternoon-end'],
        };
    }
    const isPastMidnight = !endDate && endMinute < startMinute;
    const dayCount = endDate
        ? differenceInCalendarDays(parseISO(endDate), parseISO(start.date))
        : Number(isPastMidnight);
    return {
        value: dayCount * MINUTES_PER_DAY + endMinute - startMinute,
        sourceText,
        noticeKinds: [isPastMidnight && 'past-midnight'],
    };
}

function readDuration(entry, conventions, start) {
    const { texts } = entry;
    const { defaultDurationMin, durationUnit, isDurationUnitInferred } = conventions;
    if (!texts.durationMin && texts.endTime) {
        return readDurationFromEnd(entry, conventions, start);
    }
    const value = texts.durationMin
        ? parseDuration(texts.durationMin, durationUnit)
        : defaultDurationMin;
    if (!Number.isFinite(value)) {
        return rejectField('durationMin', texts);
    }
    const isInferredAsHours =
        isDurationUnitInferred && durationUnit === 'hours' && isUnitlessDuration(texts.durationMin);
    return { value, noticeKinds: [isInferredAsHours && 'duration-in-hours'] };
}

function readRating({ texts, ratingCell }, { ratingScale, hasOnlyLowRatings }) {
    if (!ratingCell) {
        return rejectField('rating', texts);
    }
    const statedScale = ratingCell.scale ?? ratingScale;
    const rating = (ratingCell.points * RATING_RANGE.max) / (statedScale ?? RATING_RANGE.max);
    // A rating outside the range stays unrounded, so that validation rejects 0.5 and 10.4.
    const isInRange = rating >= RATING_RANGE.min && rating <= RATING_RANGE.max;
    const noticeKinds = [
        !Number.isInteger(rating) && 'rounded-rating',
        statedScale && statedScale !== RATING_RANGE.max && 'converted-rating',
        !statedScale && hasOnlyLowRatings && 'five-star-scale',
    ];
    return { value: isInRange ? Math.round(rating) : rating, noticeKinds };
}

/** Returns the result of each row field's reader, by field key. */
export function readFields(entry, conventions) {
    const date = readDate(entry, conventions);
    const startTime = readStartTime(entry, conventions);
    return {
        spotName: readSpotName(entry),
        date,
        startTime,
        durationMin: readDuration(entry, conventions, { date: date.value, time: startTime.value }),
        rating: readRating(entry, conventions),
        board: readText(entry.texts.board),
        notes: readText(entry.texts.notes),
    };
}
