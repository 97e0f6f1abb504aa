// Decisions that apply to a whole file, and the questions that only the surfer can answer.
import { DURATION_MINUTES_RANGE } from '@swellback/domain';
import { parseDecimal, quoteText } from './cellText.js';
import { DATE_ORDERS, isAmbiguousDate } from './dates.js';
import { findHeaderUnit, isUnitlessDuration } from './durations.js';
import { findHeaderScale } from './ratings.js';

const MAX_STAR_COUNT = 5;

/** Returns `{ dateOrder }` when the file's dates prove one order, or else `{ question }`. */
function inferDateOrder(datedEntries) {
    const findEntry = (predicate) => datedEntries.find(({ dateCell }) => predicate(dateCell));
    const dayFirstEntry = findEntry((cell) => cell.dayFirstDate && !cell.monthFirstDate);
    const monthFirstEntry = findEntry((cell) => cell.monthFirstDate && !cell.dayFirstDate);
    if (Boolean(dayFirstEntry) !== Boolean(monthFirstEntry)) {
        return { dateOrder: dayFirstEntry ? DATE_ORDERS.dayFirst : DATE_ORDERS.monthFirst };
    }
    const example = (findEntry(isAmbiguousDate) ?? dayFirstEntry)?.texts.date;
    if (!example) {
        return {};
    }
    const reason = dayFirstEntry
        ? `This file has both ${quoteText(dayFirstEntry.texts.date)} and ${quoteText(monthFirstEntry.texts.date)}.`
        : `Dates like ${quoteText(example)} can be read two ways.`;
    const message = `${reason} Choose whether the day or the month comes first.`;
    return { question: { key: 'dateOrder', example, message } };
}

function findStartTimeQuestion(datedEntries, columns) {
    const entry = datedEntries.find(({ texts }) => !texts.startTime);
    if (columns.startTime !== null || !entry) {
        return null;
    }
    return {
        key: 'defaultStartTime',
        example: '08:00',
        message: `Sessions like the one on ${quoteText(entry.texts.date)} have no start time. Choose one to use for them.`,
    };
}

function findDurationQuestion(datedEntries, columns) {
    const entry = datedEntries.find(({ texts }) => !texts.endTime);
    if (columns.durationMin !== null || columns.endTime !== null || !entry) {
        return null;
    }
    return {
        key: 'defaultDurationMin',
        example: 90,
        message: `Sessions like the one on ${quoteText(entry.texts.date)} have no duration or end time. Choose a duration to use for them.`,
    };
}

function inferDurationUnit(entries) {
    const hasValueTooLargeForHours = entries.some(
        ({ texts }) =>
            isUnitlessDuration(texts.durationMin) &&
            parseDecimal(texts.durationMin) * 60 > DURATION_MINUTES_RANGE.max,
    );
    return hasValueTooLargeForHours ? 'minutes' : 'hours';
}

/** Returns the `questions` that this file needs, and the `conventions` for converting its rows. */
export function inferConventions(entries, { headers, columns }, options) {
    const datedEntries = entries.filter(({ dateCell }) => dateCell);
    const { dateOrder, question: dateOrderQuestion } = inferDateOrder(datedEntries);
    const headerUnit = findHeaderUnit(headers[columns.durationMin] ?? '');
    const durationQuestion = findDurationQuestion(datedEntries, columns);
    return {
        questions: [
            dateOrderQuestion,
            findStartTimeQuestion(datedEntries, columns),
            durationQuestion,
        ].filter(Boolean),
        conventions: {
            dateOrder: dateOrder ?? options.dateOrder,
            isDateOrderInferred: Boolean(dateOrder),
            defaultStartTime: columns.startTime === null ? options.defaultStartTime : undefined,
            defaultDurationMin: durationQuestion ? options.defaultDurationMin : undefined,
            durationUnit: headerUnit ?? inferDurationUnit(entries),
            isDurationUnitInferred: !headerUnit,
            ratingScale: findHeaderScale(headers[columns.rating] ?? ''),
            hasOnlyLowRatings: !entries.some(
                ({ ratingCell }) => ratingCell?.points > MAX_STAR_COUNT,
            ),
        },
    };
}
