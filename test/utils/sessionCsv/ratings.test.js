import { buildErrorMatcher, parseCells } from './csvBuilders.js';

test.each([
    ['8', []],
    ['8.0', []],
    ['8/10', []],
    ['8 out of 10', []],
    ['7,5', ['rounded-rating']],
    ['8.4', ['rounded-rating']],
    ['4/5', ['converted-rating']],
    ['★★★★☆', ['converted-rating']],
])('reads the rating %j as 8 with the notices %j', (text, expectedKinds) => {
    const { rows, notices } = parseCells({ Rating: text });
    expect(rows).toMatchObject([{ rating: 8 }]);
    expect(notices.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each(['epic', '0', '0.5', '10.4', '11', '6/5', '7-8', '7/8'])(
    'rejects the rating %j by name',
    (text) => {
        expect(parseCells({ Rating: text }).errors).toEqual([
            buildErrorMatcher(2, `Rating “${text}”`),
        ]);
    },
);

test('keeps ratings that look like 5 stars, with a notice', () => {
    expect(parseCells({ Rating: '4' }, { Time: '16:00', Rating: '5' })).toMatchObject({
        rows: [{ rating: 4 }, { rating: 5 }],
        notices: [{ kind: 'five-star-scale', rowCount: 2 }],
    });
});

test('takes the scale from the header', () => {
    expect(parseCells({ Rating: null, 'Rating (1-5)': '4.5' }).rows).toMatchObject([{ rating: 9 }]);
});
