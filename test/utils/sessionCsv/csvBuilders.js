import { csvFormatRows } from 'd3-dsv';
import omitBy from 'lodash/omitBy.js';
import { parseSessionCsv } from '../../../utils/sessionCsv/index.js';

const DEFAULT_CELLS = {
    Spot: 'Harbour Wall',
    Date: '2023-03-25',
    Time: '08:00',
    Duration: '75',
    Rating: '7',
};

/** Each argument is one row's cells by header, over the defaults. A null removes the column. */
export function buildCsv(...rowOverrides) {
    const rows = rowOverrides.map((overrides) =>
        omitBy({ ...DEFAULT_CELLS, ...overrides }, (cell) => cell === null),
    );
    return csvFormatRows([Object.keys(rows[0]), ...rows.map(Object.values)]);
}

export function parseCells(...rowOverrides) {
    return parseSessionCsv(buildCsv(...rowOverrides));
}

export function buildErrorMatcher(line, expectedText) {
    return { line, message: expect.stringContaining(expectedText) };
}
