import { parseSessionCsv } from '../../../utils/sessionCsv/index.js';
import { buildCsv, buildErrorMatcher, parseCells } from './csvBuilders.js';

test.each([
    ['7am', '07:00'],
    ['7', '07:00'],
    ['7.30', '07:30'],
    ['0730', '07:30'],
    ['730', '07:30'],
    ['7h30', '07:30'],
    ['17h', '17:00'],
    ['7:30:59', '07:30'],
    ['7:30\u202FPM', '19:30'],
    ['7.30 p.m.', '19:30'],
    ['12:10 am', '00:10'],
    ['12 PM', '12:00'],
    ['Noon', '12:00'],
    ['７：３０', '07:30'],
])('reads the start time %j as %s', (text, startTime) => {
    expect(parseCells({ Time: text }).rows).toMatchObject([{ startTime }]);
});

test.each(['dawn', '7.5', '7:60', '24:00', '13 pm', '7-9'])(
    'rejects the start time %j by name',
    (text) => {
        expect(parseCells({ Time: text }).errors).toEqual([
            buildErrorMatcher(2, `Start time “${text}”`),
        ]);
    },
);

test.each([
    '2023-03-25 17:30',
    '2023-03-25T17:30:00.000',
    '3/25/2023, 5:30:00 PM',
    'Sat 25 Mar 2023 at 5.30pm',
    '25.03.2023 17h30',
])('reads the date and time in %j', (text) => {
    expect(parseCells({ Date: text, Time: null }).rows).toMatchObject([
        { date: '2023-03-25', startTime: '17:30' },
    ]);
});

test('prefers the time column to a time in the date cell', () => {
    expect(parseCells({ Date: '2023-03-25 21:14' }).rows).toMatchObject([{ startTime: '08:00' }]);
});

test('rejects a UTC time, which is not the local time at the spot', () => {
    expect(parseCells({ Date: '2023-03-25T17:30:00Z', Time: null }).errors).toEqual([
        buildErrorMatcher(2, 'UTC'),
    ]);
});

test('reads a time with an offset as written, with a notice', () => {
    expect(parseCells({ Date: '2023-03-25T17:30:00-07:00', Time: null })).toMatchObject({
        rows: [{ startTime: '17:30' }],
        notices: [{ kind: 'ignored-offset' }],
    });
});

test('reports a night start that may be an afternoon', () => {
    expect(parseCells({ Time: '3:30' }).notices).toMatchObject([{ kind: 'night-start' }]);
});

test.each(['2023-03-25', '2023-03-25 00:00:00'])(
    'asks for a start time when only %j is given',
    (text) => {
        expect(parseCells({ Date: text, Time: null })).toMatchObject({
            rows: [],
            errors: [buildErrorMatcher(null, 'no start time')],
            questions: [{ key: 'defaultStartTime' }],
        });
    },
);

test('applies defaultStartTime only to dates without a time', () => {
    const text = buildCsv({ Time: null }, { Date: '2023-03-26 17:30', Time: null });
    expect(parseSessionCsv(text, { defaultStartTime: '06:45' })).toMatchObject({
        rows: [{ startTime: '06:45' }, { startTime: '17:30' }],
        questions: [{ key: 'defaultStartTime' }],
    });
});

test('does not apply defaultStartTime to an empty cell of a time column', () => {
    const { errors } = parseSessionCsv(buildCsv({ Time: '' }), { defaultStartTime: '06:45' });
    expect(errors).toEqual([buildErrorMatcher(2, 'Start time is missing')]);
});
