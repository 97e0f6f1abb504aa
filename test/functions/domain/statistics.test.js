import { computeCircularMedian, computeMedian } from '@swellback/domain';
import fc from 'fast-check';
import { bearingArbitrary } from '../../support/arbitraries.js';

test('computeMedian orders values numerically', () => {
    expect(computeMedian([10, 9, 100])).toBe(10);
});

test('computeMedian averages the middle pair of an even count', () => {
    expect(computeMedian([4, 1, 2, 9])).toBe(3);
});

test.each([
    [[350, 10], 0],
    [[360], 0],
    [[340, 350, 20], 350],
    [[355, 0, 5, 10, 170], 5],
])('the circular median of %j is %d', (bearingsDeg, expected) => {
    expect(computeCircularMedian(bearingsDeg)).toBe(expected);
});

test('within a half circle, the circular median equals the linear median', () => {
    const offsetsArbitrary = fc.array(fc.nat(170), { minLength: 1 });
    fc.assert(
        fc.property(bearingArbitrary, offsetsArbitrary, (startDeg, offsetsDeg) => {
            const bearingsDeg = offsetsDeg.map((offsetDeg) => (startDeg + offsetDeg) % 360);
            const expectedDeg = (startDeg + computeMedian(offsetsDeg)) % 360;
            expect(computeCircularMedian(bearingsDeg)).toBe(expectedDeg);
        }),
    );
});

test('the circular median of opposite bearings does not depend on their order', () => {
    expect(computeCircularMedian([90, 270])).toBe(computeCircularMedian([270, 90]));
});
