import { AppError, ERROR_REASONS } from '@swellback/domain';
import defaults from 'lodash/defaults.js';
import isNil from 'lodash/isNil.js';
import { mapInChunks, runTask, runTaskInChunks } from './chunks.js';
import { detectColumns } from './columns.js';
import { inferConventions } from './conventions.js';
import { DATE_ORDERS, parseDateCell } from './dates.js';
import { hasEntryContent, readEntry } from './entries.js';
import { SESSION_CSV_FIELDS } from './fields.js';
import { summarizeInterpretations } from './notices.js';
import { createEntryConverter } from './rows.js';
import { readTable } from './table.js';

const SAMPLE_RECORD_COUNT = 20;

function assertDateOrder(dateOrder) {
    if (!isNil(dateOrder) && !Object.values(DATE_ORDERS).includes(dateOrder)) {
        throw new AppError(
            ERROR_REASONS.invalidArgument,
            `dateOrder must be 'day-first' or 'month-first', received ${dateOrder}`,
        );
    }
}

/** A start column that holds dates, such as '2024-09-13 07:30', stands in for a date column. */
function selectColumns({ headers, records }, columnOverrides) {
    const columns = detectColumns(headers);
    const hasDatedStart = records
        .slice(0, SAMPLE_RECORD_COUNT)
        .some(({ cells }) => parseDateCell(cells[columns.startTime] ?? ''));
    if (hasDatedStart) {
        columns.date ??= columns.startTime;
    }
    return defaults({}, columnOverrides, columns);
}

function findLayoutErrors(records, columns) {
    if (records.length === 0) {
        return ['This file has no sessions under its header row.'];
    }
    return SESSION_CSV_FIELDS.filter(
        ({ key, isRequired }) => isRequired && columns[key] === null,
    ).map(
        ({ label }) =>
            `No ${label} column was found. Choose which column holds it, or add one to the file.`,
    );
}

function rejectFile(messages, details) {
    return {
        rows: [],
        errors: messages.map((message) => ({ line: null, message })),
        notices: [],
        headers: [],
        columns: detectColumns([]),
        questions: [],
        ...details,
    };
}

function* createParseTask(text, options) {
    assertDateOrder(options.dateOrder);
    const table = yield* readTable(text);
    if (table.fileError) {
        return rejectFile([table.fileError]);
    }

    const layout = { headers: table.headers, columns: selectColumns(table, options.columns) };
    const layoutErrors = findLayoutErrors(table.records, layout.columns);
    if (layoutErrors.length > 0) {
        return rejectFile(layoutErrors, layout);
    }

    const entries = yield* mapInChunks(table.records, (record) => readEntry(record, layout));
    const { questions, conventions } = inferConventions(entries, layout, options);
    const openQuestions = questions.filter(({ key }) => isNil(options[key]));
    if (openQuestions.length > 0) {
        const messages = openQuestions.map(({ message }) => message);
        return rejectFile(messages, { ...layout, questions });
    }

    const results = yield* mapInChunks(
        entries.filter(hasEntryContent),
        createEntryConverter(conventions),
    );
    return {
        rows: results.map(({ row }) => row).filter(Boolean),
        errors: results.map(({ error }) => error).filter(Boolean),
        notices: summarizeInterpretations(
            results.flatMap(({ interpretations = [] }) => interpretations),
        ),
        ...layout,
        questions,
    };
}

/**
 * Reads a surf diary. Returns `{ rows, errors, notices, headers, columns, questions }`; `options`
 * are `{ columns, dateOrder, defaultStartTime, defaultDurationMin }`. See docs/import-export.md.
 */
export function parseSessionCsv(text, options = {}) {
    return runTask(createParseTask(text, options));
}

/** Resolves to the result of parseSessionCsv, and yields to the event loop between chunks. */
export function parseSessionCsvInChunks(text, options = {}) {
    return runTaskInChunks(createParseTask(text, options));
}
