import fc from 'fast-check';
import { buildLattice } from '../../../functions/forecast/lattice.js';

test('a lattice at the antimeridian has points on both sides', () => {
    const signs = buildLattice({ lat: -16.85, lon: 179.99 }).map(({ lon }) => Math.sign(lon));
    expect(new Set(signs)).toEqual(new Set([1, -1]));
});

test('every lattice has at most 100 points, all with valid coordinates', () => {
    const centerArbitrary = fc.record({
        lat: fc.integer({ min: -90, max: 90 }),
        lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
        fc.property(centerArbitrary, (center) => {
            const points = buildLattice(center);
            expect(points.length).toBeLessThanOrEqual(100);
            expect(
                points.filter(({ lat, lon }) => Math.abs(lat) > 90 || Math.abs(lon) > 180),
            ).toEqual([]);
        }),
    );
});
