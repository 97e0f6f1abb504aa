import {
    computeSquaredDistance,
    convertDistanceToSimilarity,
    exceedsSquaredDistance,
    explainSimilarity,
} from '@swellback/domain';
import fc from 'fast-check';
import { bearingArbitrary, snapshotArbitrary } from '../../support/arbitraries.js';
import { buildSnapshot } from '../../support/fixtures.js';
import { computeSpecDistance } from '../../support/specScore.js';

const computeSimilarity = (first, second) =>
    convertDistanceToSimilarity(computeSquaredDistance(first, second));

test.each([
    [{ waveHeightM: 2.2 }, 47],
    [{ swellPeriodS: 15 }, 61],
    [{ swellDirDeg: 330 }, 61],
    [{ windSpeedMs: 6 }, 61],
    [{ windDirDeg: 135 }, 61],
    [{ tideHeightM: 0 }, 69],
])('a difference of one scale, %j, gives a similarity of %d', (overrides, expected) => {
    expect(computeSimilarity(buildSnapshot(overrides), buildSnapshot())).toBe(expected);
});

test('a snapshot has a similarity of 100 to itself', () => {
    fc.assert(
        fc.property(snapshotArbitrary, (snapshot) => {
            expect(computeSimilarity(snapshot, snapshot)).toBe(100);
        }),
    );
});

test('the distance equals the transcribed formula for any facing', () => {
    fc.assert(
        fc.property(
            snapshotArbitrary,
            snapshotArbitrary,
            bearingArbitrary,
            (first, second, facingDeg) => {
                const expected = computeSpecDistance(first, second, facingDeg) ** 2;
                expect(computeSquaredDistance(first, second)).toBeCloseTo(expected, 9);
            },
        ),
    );
});

test('exceedsSquaredDistance never rejects a snapshot within the limit', () => {
    fc.assert(
        fc.property(snapshotArbitrary, snapshotArbitrary, (first, second) => {
            const maxSquaredDistance = computeSquaredDistance(first, second) + 1e-9;
            expect(exceedsSquaredDistance(first, second, maxSquaredDistance)).toBe(false);
        }),
    );
});

describe('an estimated swell', () => {
    const estimated = buildSnapshot({ isSwellEstimated: true, swellPeriodS: 10, swellDirDeg: 295 });

    test('is compared with the total sea of the other snapshot', () => {
        expect(computeSimilarity(buildSnapshot(), estimated)).toBe(100);
    });

    test('is compared with the swell of a snapshot that lacks the total sea', () => {
        const snapshot = buildSnapshot({ wavePeriodS: null, waveDirDeg: null });
        expect(computeSimilarity(snapshot, estimated)).toBe(79);
    });
});

test('explainSimilarity gives the difference from the session and the similarity of each term', () => {
    const forecastSnapshot = buildSnapshot({ swellPeriodS: 9, tideHeightM: 0 });
    expect(explainSimilarity(forecastSnapshot, buildSnapshot())).toEqual([
        { term: 'waveHeight', difference: 0, similarity: 100 },
        { term: 'swellPeriod', difference: -3, similarity: 61 },
        { term: 'swellDirection', difference: 0, similarity: 100 },
        { term: 'windSpeed', difference: 0, similarity: 100 },
        { term: 'windDirection', difference: 0, similarity: 100 },
        { term: 'tideHeight', difference: 0.5, similarity: 69 },
    ]);
});
