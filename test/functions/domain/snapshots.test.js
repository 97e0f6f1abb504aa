import { formatKeyConditions, getTotalSeaAsSwell, isCompleteSnapshot } from '@swellback/domain';
import { buildSnapshot, METRIC_UNITS } from '../../support/fixtures.js';

test('a snapshot with a calm wind and a flat sea is complete', () => {
    expect(isCompleteSnapshot(buildSnapshot({ windSpeedMs: 0, waveHeightM: 0 }))).toBe(true);
});

test.each([
    'waveHeightM',
    'swellHeightM',
    'swellPeriodS',
    'swellDirDeg',
    'windSpeedMs',
    'windDirDeg',
    'tideHeightM',
])('a snapshot with a null %s is incomplete', (field) => {
    expect(isCompleteSnapshot(buildSnapshot({ [field]: null }))).toBe(false);
});

test('getTotalSeaAsSwell returns the period and direction of the total sea', () => {
    expect(getTotalSeaAsSwell(buildSnapshot())).toEqual({ swellPeriodS: 10, swellDirDeg: 295 });
});

test('getTotalSeaAsSwell uses the swell where the total sea is missing', () => {
    const snapshot = buildSnapshot({ wavePeriodS: null, waveDirDeg: undefined });
    expect(getTotalSeaAsSwell(snapshot)).toEqual({ swellPeriodS: 12, swellDirDeg: 300 });
});

test('formatKeyConditions names the height, period and wind', () => {
    expect(formatKeyConditions(buildSnapshot(), 270, METRIC_UNITS)).toBe(
        '1.7 m · 12 s · 7 km/h offshore',
    );
});
