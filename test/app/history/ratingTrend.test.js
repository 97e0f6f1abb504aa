import { computeRatingTrend } from '../../../app/history/ratingTrend.js';

const buildPoints = (ratings) => ratings.map((rating, value) => ({ value, rating }));

test('the best bin is the range with the highest mean rating', () => {
    expect(computeRatingTrend(buildPoints([3, 4, 5, 8, 9, 10])).bestBin).toEqual({
        minValue: 3,
        maxValue: 5,
        value: 4,
        rating: 9,
    });
});

test('mean ratings less than one point apart are no pattern', () => {
    expect(computeRatingTrend(buildPoints([7, 7, 7, 7, 8, 8])).bestBin).toBeNull();
});

test('equal values share one bin', () => {
    expect(
        computeRatingTrend([2, 2, 9, 9, 9].map((rating) => ({ value: 1.5, rating }))).bins,
    ).toHaveLength(1);
});

test('there are at most five bins', () => {
    expect(computeRatingTrend(buildPoints(Array(150).fill(5))).bins).toHaveLength(5);
});
