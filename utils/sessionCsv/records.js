import { dsvFormat } from 'd3-dsv';

const LINE_BREAK_PATTERN = /\r\n?|\n/g;

/** Excel's column limit. Without a bound, megabytes of delimiters overflow the regex stack. */
const REPETITION = '{0,16384}';

const QUOTED_CELL = `"[^"]*(?:""[^"]*)${REPETITION}"`;

/** Matches one well-formed record (group 1), or else the rest of the line. */
function createRecordPattern(delimiter) {
    const cell = `(?: *${QUOTED_CELL} *|(?! *")[^${delimiter}\\r\\n]*)`;
    return new RegExp(
        `(?:(${cell}(?:[${delimiter}]${cell})${REPETITION})|[^\\r\\n]*)(?:\\r\\n?|\\n|$)`,
        'y',
    );
}

/**
 * Yields each record as `{ line, cells, isMalformed, isEmpty }`, with trimmed cells and the
 * physical line where it starts. d3-dsv gets one record at a time because it cannot pause or
 * report positions, and reads an unclosed quote as one cell that holds the following rows.
 */
export function* iterateRecords(text, delimiter) {
    const { parseRows } = dsvFormat(delimiter);
    const recordPattern = createRecordPattern(delimiter);
    // d3-dsv reads a quotation mark as one only directly after a delimiter.
    const paddedCellPattern = new RegExp(`(^|[${delimiter}]) *(${QUOTED_CELL}) *`, 'g');
    const parseCells = (recordText) =>
        parseRows(recordText.replace(paddedCellPattern, '$1$2'))[0].map((cell) => cell.trim());
    let line = 1;
    while (recordPattern.lastIndex < text.length) {
        const [matchedText, recordText] = recordPattern.exec(text);
        const isMalformed = recordText === undefined;
        const cells = recordText ? parseCells(recordText) : [];
        yield { line, cells, isMalformed, isEmpty: !isMalformed && !cells.some(Boolean) };
        line += matchedText.match(LINE_BREAK_PATTERN)?.length ?? 0;
    }
}
