import { computeDistanceKm, isMajorMove } from '@swellback/domain';
import fc from 'fast-check';
import { createDecimalArbitrary } from '../../support/arbitraries.js';

test('computeDistanceKm takes the short way across the antimeridian', () => {
    expect(computeDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
        111.2,
        0,
    );
});

test('every point is 0 km from itself', () => {
    const pointArbitrary = fc.record({
        lat: createDecimalArbitrary(-90, 90),
        lon: createDecimalArbitrary(-180, 180),
    });
    fc.assert(
        fc.property(pointArbitrary, (point) => {
            expect(computeDistanceKm(point, point)).toBe(0);
        }),
    );
});

test.each([
    [1.9, false],
    [2.1, true],
])('isMajorMove for %d km is %s', (distanceKm, expected) => {
    expect(isMajorMove({ lat: 0, lon: 0 }, { lat: distanceKm / 111.2, lon: 0 })).toBe(expected);
});
