import {
    formatHeight,
    formatHeightValue,
    formatPeriod,
    formatSpeed,
    getDefaultUnits,
} from '@swellback/domain';
import fc from 'fast-check';
import { createDecimalArbitrary } from '../../support/arbitraries.js';
import { METRIC_UNITS } from '../../support/fixtures.js';

test.each([
    ['mph', '5 mph'],
    ['kmh', '8 km/h'],
    ['kn', '4 kn'],
])('2.235 m/s in %s reads "%s"', (speed, expected) => {
    expect(formatSpeed(2.235, { speed })).toBe(expected);
});

test.each([
    ['m', '1.5 m'],
    ['ft', '5.0 ft'],
])('1.524 m in %s reads "%s"', (height, expected) => {
    expect(formatHeight(1.524, { height })).toBe(expected);
});

test('a period is rounded to whole seconds', () => {
    expect(formatPeriod(11.5)).toBe('12 s');
});

test('a small negative height has no minus sign', () => {
    expect(formatHeight(-0.04, METRIC_UNITS)).toBe('0.0 m');
});

test.each([null, undefined, NaN])('a speed of %s is a dash, not calm', (speedMs) => {
    expect(formatSpeed(speedMs, METRIC_UNITS)).toBe('–');
});

test('a height in feet converts back to within its rounding', () => {
    fc.assert(
        fc.property(createDecimalArbitrary(-5, 20), (heightM) => {
            const heightFt = Number(formatHeightValue(heightM, { height: 'ft' }));
            expect(Math.abs(heightFt * 0.3048 - heightM)).toBeLessThan(0.016);
        }),
    );
});

test.each([
    ['US', 'ft', 'mph'],
    ['AU', 'ft', 'kmh'],
    ['PT', 'm', 'kmh'],
    [null, 'm', 'kmh'],
])('region %s defaults to %s and %s', (regionCode, height, speed) => {
    expect(getDefaultUnits(regionCode)).toEqual({ height, speed });
});
