import { detectColumns } from '../../../utils/sessionCsv/columns.js';
import { parseSessionCsv } from '../../../utils/sessionCsv/index.js';
import { buildCsv, buildErrorMatcher, parseCells } from './csvBuilders.js';

test.each([
    ['SURF SPOT', 'spotName'],
    ['Where did you surf?', 'spotName'],
    ['Session date', 'date'],
    ['Date/Time', 'date'],
    ['startTime', 'startTime'],
    ['Time in', 'startTime'],
    ['Start time (24 hrs)', 'startTime'],
    ['Time out', 'endTime'],
    ['Hour(s)', 'durationMin'],
    ['How was it?', 'rating'],
    ['Wave quality', 'rating'],
    ['Time in water', 'durationMin'],
    ['Duração', 'durationMin'],
    ['Score (1-10)', 'rating'],
    ['Surfboard', 'board'],
    ['Remarks', 'notes'],
])('detects the header %j as %s', (header, fieldKey) => {
    expect(detectColumns(['Id', header])[fieldKey]).toBe(1);
});

test.each([
    'Wind rating',
    'Time of high tide',
    'Time zone',
    'Board length',
    'Wave height (min)',
    'Water quality',
    'Avg heart rate',
    'Drive time (mins)',
    'Break type',
])('ignores the header %j', (header) => {
    expect(Object.values(detectColumns([header]))).not.toContain(0);
});

test('prefers the rating of the session to that of the waves', () => {
    expect(detectColumns(['Wave rating', 'Overall']).rating).toBe(1);
});

test('prefers a date column to the timestamp of a form', () => {
    expect(detectColumns(['Timestamp', 'Day', 'Date']).date).toBe(2);
});

test('names a missing required column and returns the headers to choose from', () => {
    expect(parseCells({ Rating: null, Vibes: '7' })).toMatchObject({
        rows: [],
        errors: [buildErrorMatcher(null, 'No Rating column')],
        headers: ['Spot', 'Date', 'Time', 'Duration', 'Vibes'],
        columns: { spotName: 0, rating: null },
    });
});

test('reads unknown headers through the columns option', () => {
    const text = 'Paikka;Päivä;Alku;Kesto;Arvosana\nYyteri;2023-03-25;08:00;75;7';
    const columns = { spotName: 0, date: 1, startTime: 2, durationMin: 3, rating: 4 };
    expect(parseSessionCsv(text, { columns }).rows).toMatchObject([
        { spotName: 'Yyteri', rating: 7 },
    ]);
});

test('a null in the columns option removes a detected column', () => {
    expect(
        parseSessionCsv(buildCsv({ Notes: 'Private' }), { columns: { notes: null } }),
    ).toMatchObject({
        rows: [{ notes: '' }],
        columns: { notes: null },
    });
});
