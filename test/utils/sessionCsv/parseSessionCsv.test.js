import { jest } from '@jest/globals';
import fc from 'fast-check';
import times from 'lodash/times.js';
import {
    MAX_CSV_BYTES,
    MAX_CSV_ROWS,
    parseSessionCsv,
    parseSessionCsvInChunks,
} from '../../../utils/sessionCsv/index.js';
import { buildErrorMatcher, parseCells } from './csvBuilders.js';

const HEADER = 'spot,date,time,duration,rating,notes';
const buildLine = (spotName, notes = '') => `${spotName},2023-03-25,08:00,75,7,${notes}`;
const joinLines = (...lines) => lines.join('\n');
const buildLargeCsv = (rowCount) =>
    joinLines(HEADER, ...times(rowCount, (index) => buildLine(`Reef ${index}`)));
const PLAIN_CSV = joinLines(HEADER, buildLine('Reef', 'Glassy'), buildLine('Point'));

describe('file layout', () => {
    test('returns every field of a row', () => {
        expect(parseSessionCsv(PLAIN_CSV).rows[0]).toEqual({
            line: 2,
            spotName: 'Reef',
            date: '2023-03-25',
            startTime: '08:00',
            durationMin: 75,
            rating: 7,
            board: null,
            notes: 'Glassy',
        });
    });

    test.each([
        ['semicolons', PLAIN_CSV.replaceAll(',', ';')],
        ['tabs', PLAIN_CSV.replaceAll(',', '\t')],
        ['padded cells', PLAIN_CSV.replaceAll(',', ' , ')],
        ['padded quoted cells', PLAIN_CSV.replace(/Reef|Glassy/g, ' "$&" ')],
        ['CRLF', PLAIN_CSV.replaceAll('\n', '\r\n')],
        ['CR', PLAIN_CSV.replaceAll('\n', '\r')],
        ['a byte-order mark before a quote', `\uFEFF${PLAIN_CSV.replace('spot', '"spot"')}`],
        ['a sep= line', `sep=;\n${PLAIN_CSV.replaceAll(',', ';')}`],
        ['title and empty rows', `Diary by spot, date\n\n,,,\n${PLAIN_CSV}\n,,,\n\n`],
        ['a repeated header', PLAIN_CSV.replace('Point', `${HEADER.toUpperCase()}\nPoint`)],
        ['short and long rows', PLAIN_CSV.replace('Glassy', 'Glassy,,').slice(0, -1)],
        ['a numbered blank row', `${PLAIN_CSV.replace('notes', 'notes,id')}\n,,,,,,3`],
    ])('reads a file with %s', (description, text) => {
        expect(parseSessionCsv(text)).toMatchObject({
            rows: [
                { spotName: 'Reef', notes: 'Glassy' },
                { spotName: 'Point', rating: 7 },
            ],
            errors: [],
        });
    });

    test.each(['\n', '\r\n', '\r'])('counts physical lines after a quoted %j', (lineBreak) => {
        const text = joinLines(
            'Diary',
            HEADER,
            buildLine('Reef', '"One\n""two""\nthree"'),
            '',
            buildLine(''),
        );
        expect(parseSessionCsv(text.replaceAll('\n', lineBreak))).toMatchObject({
            rows: [{ line: 3, notes: ['One', '"two"', 'three'].join(lineBreak) }],
            errors: [buildErrorMatcher(7, 'Spot is missing')],
        });
    });
});

describe('row errors', () => {
    test.each([
        [buildLine('Reef', '"Unclosed'), 'quotation mark'],
        [buildLine('Reef', '"Big" sets'), 'quotation mark'],
        [buildLine('Reef', 'Clean, but small'), '“but small”'],
        [buildLine('Reef', 'x'.repeat(501)), '500 characters'],
        ['Total,,,150,,', '“Total” doesn’t look like a session'],
    ])('case %# is explained and the next row is kept', (line, expectedText) => {
        expect(parseSessionCsv(joinLines(HEADER, line, buildLine('Point', '"Fun"')))).toMatchObject(
            {
                rows: [{ line: 3, notes: 'Fun' }],
                errors: [buildErrorMatcher(2, expectedText)],
            },
        );
    });

    test('one error lists every problem of a row', () => {
        expect(parseCells({ Time: 'dawn', Rating: '12' }).errors).toEqual([
            { line: 2, message: expect.stringMatching(/“dawn”.*“12”/) },
        ]);
    });

    test('a second row with the same spot and start is a duplicate', () => {
        expect(parseCells({}, { Spot: ' harbour wall', Time: '8am', Rating: '9' })).toMatchObject({
            rows: [{ rating: 7 }],
            errors: [buildErrorMatcher(3, 'Duplicate of line 2')],
        });
    });
});

test('a spot keeps its first spelling', () => {
    const { rows } = parseCells({}, { Spot: 'HARBOUR WALL ', Time: '16:00' });
    expect(rows[1].spotName).toBe('Harbour Wall');
});

test('reads a file with letters in another encoding, with a notice', () => {
    const text = Buffer.from(`${PLAIN_CSV}Très bien`, 'latin1').toString();
    expect(parseSessionCsv(text)).toMatchObject({
        rows: [{ notes: 'Glassy' }, { notes: 'Tr\uFFFDs bien' }],
        notices: [{ kind: 'unreadable-letters', line: 3, rowCount: 1 }],
    });
});

test('reports a row between an unclosed quotation mark and a later inch mark', () => {
    const text = joinLines(HEADER, buildLine('Reef', '"Epic'), buildLine('Point', 'On the 5\'10"'));
    expect(parseSessionCsv(text).notices).toMatchObject([{ kind: 'rows-in-text', line: 2 }]);
});

describe('file errors', () => {
    test.each([
        ['empty', ' \n'],
        ['no sessions', HEADER],
        ['no header', joinLines(buildLine('Beach', 'Good start'), buildLine('Point'))],
        ['.xlsx', 'PK\x03\x04\x14\0\uFFFD'],
        ['not a CSV', '%PDF-1.7\n'],
        ['not saved as UTF-8', Buffer.from(PLAIN_CSV, 'utf16le').toString()],
        ['5 MB', 'é'.repeat(MAX_CSV_BYTES / 2 + 1)],
        ['10,000 rows', buildLargeCsv(MAX_CSV_ROWS + 1)],
    ])('names the cause %j', (expectedText, text) => {
        expect(parseSessionCsv(text)).toMatchObject({
            rows: [],
            errors: [buildErrorMatcher(null, expectedText)],
        });
    });

    test('accepts exactly MAX_CSV_ROWS rows', () => {
        expect(parseSessionCsv(buildLargeCsv(MAX_CSV_ROWS)).rows).toHaveLength(MAX_CSV_ROWS);
    });

    test('arbitrary text after valid rows never loses them', () => {
        const unit = fc.constantFrom(...'",;\n\r :/.-hT0127', '2023-03-25', 'mar', 'pm');
        fc.assert(
            fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
                const { rows } = parseSessionCsv(`${PLAIN_CSV}\n${text}`, {
                    dateOrder: 'day-first',
                });
                expect(rows.slice(0, 2)).toMatchObject([{ line: 2 }, { line: 3 }]);
            }),
        );
    });
});

describe('parseSessionCsvInChunks', () => {
    const text = joinLines(buildLargeCsv(450), buildLine('Reef 0'));

    test('gives the result of parseSessionCsv', async () => {
        expect(await parseSessionCsvInChunks(text)).toEqual(parseSessionCsv(text));
    });

    test('lets timers run before it finishes', async () => {
        const handleTimer = jest.fn();
        setTimeout(handleTimer, 0);
        await parseSessionCsvInChunks(text);
        expect(handleTimer).toHaveBeenCalled();
    });
});
