import { computeAngleDifference, computeMedian, getWindType } from '@swellback/domain';
import meanBy from 'lodash/meanBy.js';
import { fetchBody, WIND_REQUEST } from './requests.js';

const AUTUMN = { start_hour: '2025-09-01T00:00', end_hour: '2025-11-30T23:00' };

test('swells range from small to large around a surfable median', async () => {
    const heightsM = (await fetchBody(AUTUMN)).hourly.wave_height;
    expect(Math.min(...heightsM)).toBeLessThan(0.9);
    expect(computeMedian(heightsM)).toBeCloseTo(1.4, 0);
    expect(Math.max(...heightsM)).toBeGreaterThan(2.2);
});

test('the swell height changes gradually', async () => {
    const { hourly } = await fetchBody({ ...AUTUMN, hourly: 'swell_wave_height' });
    const heightsM = hourly.swell_wave_height;
    const changesM = heightsM.slice(1).map((heightM, index) => Math.abs(heightM - heightsM[index]));
    expect(Math.max(...changesM)).toBeLessThan(0.2);
});

test.each([
    ['Supertubos', 39.3355, -9.3782, 280],
    ['Cocoa Beach', 28.32, -80.6, 90],
    ['Uluwatu', -8.82, 115.08, 200],
    ['Mundaka', 43.41, -2.69, 350],
])('the swell at %s comes from the sea', async (_, latitude, longitude, seawardDeg) => {
    const { hourly } = await fetchBody({ latitude, longitude, hourly: 'swell_wave_direction' });
    expect(computeAngleDifference(hourly.swell_wave_direction[0], seawardDeg)).toBeLessThan(60);
});

test.each([
    [7, 'offshore'],
    [16, 'onshore'],
])('the wind at %d:00 is usually %s', async (hour, expectedType) => {
    const { hourly } = await fetchBody({ ...WIND_REQUEST, ...AUTUMN });
    const directionsDeg = hourly.wind_direction_10m.filter((_, index) => index % 24 === hour);
    const ratio = meanBy(directionsDeg, (directionDeg) =>
        Number(getWindType(directionDeg, 290) === expectedType),
    );
    expect(ratio).toBeGreaterThan(0.7);
});
