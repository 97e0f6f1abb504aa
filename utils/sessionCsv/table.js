import orderBy from 'lodash/orderBy.js';
import { BYTE_ORDER_MARK } from './cellText.js';
import { CHUNK_SIZE } from './chunks.js';
import { detectColumns } from './columns.js';
import { parseDateCell } from './dates.js';
import {
    CSV_TOO_LARGE_MESSAGE,
    MAX_CSV_BYTES,
    MAX_CSV_ROWS,
    TOO_MANY_ROWS_MESSAGE,
} from './limits.js';
import { SAVE_AS_CSV_HINT } from './notices.js';
import { iterateRecords } from './records.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const HEADER_SEARCH_LENGTH = 16_384;
const MIN_HEADER_FIELD_COUNT = 2;
const MIN_TABLE_COLUMN_COUNT = 3;

/** Matches a PDF, or the control characters in the signature of .xlsx, .xls, images and others. */
const BINARY_SIGNATURE_PATTERN = /^(%PDF|[\s\S]{0,32}[\x01-\x08\x11\x1a])/;

/** UTF-16 that is decoded as UTF-8 has a null character in its first line. */
const UTF16_PATTERN = /^[^\n\0]*\0/;

const NO_HEADER_MESSAGE =
    'This file has no header row. Add a first row that names the columns, like Spot, Date, Time, Duration, Rating.';

function findTextError(text) {
    if (text.length > MAX_CSV_BYTES || new TextEncoder().encode(text).length > MAX_CSV_BYTES) {
        return CSV_TOO_LARGE_MESSAGE;
    }
    if (BINARY_SIGNATURE_PATTERN.test(text)) {
        return `This is an Excel workbook (.xlsx) or another kind of file, not a CSV. ${SAVE_AS_CSV_HINT}`;
    }
    if (UTF16_PATTERN.test(text)) {
        return `This file was not saved as UTF-8, so it can’t be read. ${SAVE_AS_CSV_HINT}`;
    }
    return text.trim() ? null : 'This file is empty.';
}

/** A row without known column names can be the header only above the first session. */
function findHeaderCandidates(text, delimiter) {
    const candidates = [];
    let isAboveSessions = true;
    for (const { line, cells } of iterateRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)) {
        if (line > MAX_HEADER_LINE) {
            break;
        }
        const filledCells = cells.filter(Boolean);
        const isTableRow = filledCells.length >= MIN_TABLE_COLUMN_COUNT;
        if (filledCells.some(parseDateCell)) {
            isAboveSessions &&= !isTableRow;
            continue;
        }
        const fieldCount = Object.values(detectColumns(filledCells)).filter(
            Number.isInteger,
        ).length;
        if (fieldCount >= MIN_HEADER_FIELD_COUNT || (isTableRow && isAboveSessions)) {
            candidates.push({ delimiter, line, cells, fieldCount, cellCount: filledCells.length });
        }
    }
    return candidates;
}

function findHeader(text) {
    const candidates = DELIMITERS.flatMap((delimiter) => findHeaderCandidates(text, delimiter));
    return orderBy(candidates, ['fieldCount', 'cellCount'], ['desc', 'desc'])[0];
}

function isDataRecord({ line, cells, isEmpty }, header) {
    const matchesHeader = (name, index) =>
        name.toLowerCase() === (cells[index] ?? '').toLowerCase();
    return line > header.line && !isEmpty && !header.cells.every(matchesHeader);
}

/** A task that returns `{ headers, records }`, or `{ fileError }` with a message for the surfer. */
export function* readTable(fileText) {
    const fileError = findTextError(fileText);
    if (fileError) {
        return { fileError };
    }
    const text = fileText.startsWith(BYTE_ORDER_MARK) ? fileText.slice(1) : fileText;
    const header = findHeader(text);
    if (!header) {
        return { fileError: NO_HEADER_MESSAGE };
    }
    const records = [];
    let recordCount = 0;
    for (const record of iterateRecords(text, header.delimiter)) {
        if (recordCount % CHUNK_SIZE === 0) {
            yield;
        }
        recordCount += 1;
        if (isDataRecord(record, header)) {
            records.push(record);
        }
        if (records.length > MAX_CSV_ROWS) {
            return { fileError: TOO_MANY_ROWS_MESSAGE };
        }
    }
    return { headers: header.cells, records };
}
