import { normalizeNumerals, quoteText } from './cellText.js';
import { parseDateCell } from './dates.js';
import { SESSION_CSV_FIELDS } from './fields.js';
import { parseRating } from './ratings.js';
import { parseTimeOfDay, splitTimeRange } from './times.js';

const FREE_TEXT_FIELDS = new Set(['spotName', 'board', 'notes']);

function findStructureError({ cells, isMalformed }, columnCount) {
    if (isMalformed) {
        return 'This row has a stray quotation mark ("). Remove it, or put one at each end of the cell.';
    }
    const extraCell = cells.slice(columnCount).find(Boolean);
    return extraCell
        ? `This row has more cells than the header, starting at ${quoteText(extraCell)}. Put quotation marks around text that contains a comma or semicolon.`
        : null;
}

/** Spreadsheets append 00:00 to a plain date, so that time is not a start time. */
function getDateCellTime(dateCell) {
    return dateCell?.timeText && parseTimeOfDay(dateCell.timeText) > 0 ? dateCell.timeText : '';
}

/**
 * Returns an entry: what a record says before the conventions of the whole file are known.
 * `texts` holds each field's text, which is empty where the column or the cell is missing.
 */
export function readEntry(record, { headers, columns }) {
    const structureError = findStructureError(record, headers.length);
    const cells = structureError ? [] : record.cells;
    const texts = {};
    for (const { key } of SESSION_CSV_FIELDS) {
        const text = cells[columns[key]] ?? '';
        texts[key] = FREE_TEXT_FIELDS.has(key) ? text : normalizeNumerals(text);
    }
    const timeRange = splitTimeRange(texts.startTime);
    if (timeRange) {
        texts.startTime = timeRange.startText;
        texts.endTime ||= timeRange.endText;
    }
    const dateCell = parseDateCell(texts.date);
    const startCell =
        parseTimeOfDay(texts.startTime) === null ? parseDateCell(texts.startTime) : null;
    texts.startTime = startCell
        ? getDateCellTime(startCell)
        : texts.startTime || getDateCellTime(dateCell);
    return {
        line: record.line,
        structureError,
        texts,
        dateCell,
        startCell,
        ratingCell: parseRating(texts.rating),
    };
}

/** False for a row that fills only unused columns, such as a numbered row of a blank template. */
export function hasEntryContent({ structureError, texts }) {
    return Boolean(structureError) || SESSION_CSV_FIELDS.some(({ key }) => texts[key]);
}
