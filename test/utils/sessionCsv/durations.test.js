import { parseSessionCsv } from '../../../utils/sessionCsv/index.js';
import { buildCsv, buildErrorMatcher, parseCells } from './csvBuilders.js';

test.each([
    '90',
    '90.0',
    '9.0E+01',
    '90 mins',
    "90'",
    '1:30',
    '01:30:00',
    '1h30',
    '1h 30m',
    '1.5 hours',
    '1,5 h',
    '1 hour and 30 minutes',
    'PT1H30M',
])('reads the duration %j as 90 minutes', (text) => {
    expect(parseCells({ Duration: text })).toMatchObject({
        rows: [{ durationMin: 90 }],
        notices: [],
    });
});

test.each(['ages', '1 30', '1.30 h', '1-2 hours', '-60', '14', '601'])(
    'rejects the duration %j by name',
    (text) => {
        expect(parseCells({ Duration: text }).errors).toEqual([
            buildErrorMatcher(2, `Duration “${text}”`),
        ]);
    },
);

test.each([
    ['Hours', '2'],
    ['Duration (h)', '2'],
    ['Time in water (mins)', '120'],
    ['Today’s duration', '120'],
    ['duration_seconds', '7200'],
])('takes the unit from the header %j', (header, text) => {
    expect(parseCells({ Duration: null, [header]: text })).toMatchObject({
        rows: [{ durationMin: 120 }],
        notices: [],
    });
});

test('reads a column of small numbers as hours, with a notice', () => {
    expect(parseCells({ Duration: '1.5' }, { Time: '16:00', Duration: '2' })).toMatchObject({
        rows: [{ durationMin: 90 }, { durationMin: 120 }],
        notices: [{ kind: 'duration-in-hours', rowCount: 2 }],
    });
});

test('rejects a small number in a column of minutes', () => {
    expect(parseCells({}, { Duration: '2' }).errors).toEqual([
        buildErrorMatcher(3, 'Duration “2”'),
    ]);
});

test('computes the duration from an end time', () => {
    expect(parseCells({ Duration: null, End: '9.40am' }).rows).toMatchObject([
        { durationMin: 100 },
    ]);
});

test('reads an end time past midnight, with a notice', () => {
    expect(parseCells({ Time: '23:15', Duration: null, End: '00:45' })).toMatchObject({
        rows: [{ durationMin: 90 }],
        notices: [{ kind: 'past-midnight' }],
    });
});

test('reads an end time on the 12-hour clock as the afternoon, with a notice', () => {
    expect(parseCells({ Time: '11:30', Duration: null, End: '1:00' })).toMatchObject({
        rows: [{ durationMin: 90 }],
        notices: [{ kind: 'afternoon-end' }],
    });
});

test.each([
    ['7:00-9:00', '07:00', 120],
    ['7.30-10', '07:30', 150],
    ['6:30am – 8am', '06:30', 90],
    ['4-6pm', '16:00', 120],
    ['11 to 1 pm', '11:00', 120],
    ['12-1:30pm', '12:00', 90],
])('reads the start and duration in the range %j', (text, startTime, durationMin) => {
    expect(parseCells({ Time: text, Duration: null }).rows).toMatchObject([
        { startTime, durationMin },
    ]);
});

test('names both times when they give an invalid duration', () => {
    expect(parseCells({ Duration: null, End: '07:00' }).errors).toEqual([
        buildErrorMatcher(2, '“08:00 to 07:00”'),
    ]);
});

test('reads start and end columns that hold dates', () => {
    const cells = {
        Date: null,
        Time: null,
        Duration: null,
        Start: '2023-06-21 23:00',
        End: '2023-06-22 01:00',
    };
    expect(parseCells(cells).rows).toMatchObject([
        { date: '2023-06-21', startTime: '23:00', durationMin: 120 },
    ]);
});

test('asks for a duration when no column gives one', () => {
    expect(parseCells({ Duration: null })).toMatchObject({
        rows: [],
        errors: [buildErrorMatcher(null, 'no duration')],
        questions: [{ key: 'defaultDurationMin' }],
    });
});

test('applies defaultDurationMin', () => {
    const { rows } = parseSessionCsv(buildCsv({ Duration: null }), { defaultDurationMin: 45 });
    expect(rows).toMatchObject([{ durationMin: 45 }]);
});
