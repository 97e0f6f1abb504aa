import { parseSessionCsv } from '../../../utils/sessionCsv/index.js';
import { buildCsv, buildErrorMatcher, parseCells } from './csvBuilders.js';

test.each([
    '2023-03-25',
    '2023/3/25',
    '20230325',
    '2023-Mar-25',
    '2023年3月25日',
    '25/3/2023',
    '25.03.23',
    '3/25/23',
    '25-Mar-23',
    '25 March 2023',
    'March 25th, 2023',
    'Sat 25/03/2023',
    '25/03/2023 (Sat)',
    'Saturday, the 25th of March 2023',
    '25 de março de 2023',
    '25. März 2023',
    '2023-03-25 00:00:00',
    '45010',
])('reads the date %j', (text) => {
    expect(parseCells({ Date: text }).rows).toMatchObject([{ date: '2023-03-25' }]);
});

test.each([
    '2023-02-29',
    '31/04/2023',
    '25 March',
    'March 2023',
    '25 jui 2023',
    '25/3/202',
    '9:10:24',
    'yesterday',
])('rejects the date %j by name', (text) => {
    expect(parseCells({ Date: text }).errors).toEqual([buildErrorMatcher(2, `Date “${text}”`)]);
});

test('rejects a date before 2017', () => {
    expect(parseCells({ Date: '2016-12-31' }).errors).toEqual([
        buildErrorMatcher(2, '1 January 2017'),
    ]);
});

test('reports how a two-digit year was read', () => {
    expect(parseCells({ Date: '23-03-25' }).notices).toMatchObject([
        { kind: 'inferred-year', message: expect.stringContaining('23 March 2025') },
    ]);
});

describe('date order', () => {
    const ambiguousCsv = buildCsv({ Date: '2023-01-20' }, { Date: '02/07/2023' });

    test.each([
        ['25/03/2023', '2023-07-02'],
        ['03/25/2023', '2023-02-07'],
    ])('follows %j for the whole file', (text, expectedDate) => {
        const { rows, questions, notices } = parseCells({ Date: '02/07/2023' }, { Date: text });
        expect(rows[0].date).toBe(expectedDate);
        expect(questions).toEqual([]);
        expect(notices).toMatchObject([{ kind: 'date-order', line: 2, rowCount: 1 }]);
    });

    test('gives no rows while the question is open', () => {
        expect(parseSessionCsv(ambiguousCsv)).toMatchObject({
            rows: [],
            errors: [buildErrorMatcher(null, '02/07/2023')],
            questions: [{ key: 'dateOrder', example: '02/07/2023' }],
        });
    });

    test.each([
        ['day-first', '2023-07-02'],
        ['month-first', '2023-02-07'],
    ])('applies the answer %j and still lists the question', (dateOrder, date) => {
        expect(parseSessionCsv(ambiguousCsv, { dateOrder })).toMatchObject({
            rows: [{ date: '2023-01-20' }, { date }],
            errors: [],
            questions: [{ key: 'dateOrder' }],
        });
    });

    test('does not ask when both orders give the same date', () => {
        expect(parseCells({ Date: '04/04/2023' }).rows).toMatchObject([{ date: '2023-04-04' }]);
    });

    test('asks about a file with both orders, and rejects the rows of the other order', () => {
        const text = buildCsv({ Date: '25/03/2023' }, { Date: '03/26/2023' });
        expect(parseSessionCsv(text, { dateOrder: 'day-first' })).toMatchObject({
            rows: [{ date: '2023-03-25' }],
            errors: [buildErrorMatcher(3, 'day-first')],
            questions: [{ key: 'dateOrder' }],
        });
    });

    test('throws for an unknown dateOrder', () => {
        expect(() => parseSessionCsv(ambiguousCsv, { dateOrder: 'dmy' })).toThrow('received dmy');
    });
});
