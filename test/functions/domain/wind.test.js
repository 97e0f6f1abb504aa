import { getWindType } from '@swellback/domain';
import fc from 'fast-check';
import { bearingArbitrary } from '../../support/arbitraries.js';

test.each([
    [270, 'onshore'],
    [329, 'onshore'],
    [330, 'cross'],
    [360, 'cross'],
    [30, 'cross'],
    [31, 'offshore'],
    [90, 'offshore'],
])('wind from %d° at a spot facing 270° is %s', (windDirDeg, expected) => {
    expect(getWindType(windDirDeg, 270)).toBe(expected);
});

test('the wind type depends only on the direction relative to the facing', () => {
    fc.assert(
        fc.property(bearingArbitrary, bearingArbitrary, (relativeDeg, facingDeg) => {
            const windDirDeg = (facingDeg + relativeDeg) % 360;
            expect(getWindType(windDirDeg, facingDeg)).toBe(getWindType(relativeDeg, 0));
        }),
    );
});
