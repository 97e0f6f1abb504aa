import { DAY_MS, formatIsoTime, HOUR_MS } from '@swellback/domain';
import times from 'lodash/times.js';
import { buildSpot, buildTideModel } from '../../support/fixtures.js';
import { createTestService } from './testService.js';

const CURRENT_HOUR = '2026-01-13T07:00:00.000Z';
const SUBORDINATE_OFFSETS = {
    time: { high: 20, low: -15 },
    height: { type: 'ratio', high: 1.1, low: 0.9 },
    referenceDatumOffsetM: 2,
};
const spot = buildSpot();

test.each([
    ['reference', null],
    ['subordinate', SUBORDINATE_OFFSETS],
])('history gives the values that the forecast gave, with a %s station', async (_, offsets) => {
    const tidalSpot = buildSpot({ tideModel: buildTideModel({ offsets }) });
    const { service, state } = createTestService();
    const hours = (await service.getForecast(tidalSpot)).hours.slice(5);
    state.nowMs += 30 * DAY_MS;
    const snapshots = await service.getSnapshots(
        tidalSpot,
        hours.map(({ time }) => time),
    );
    expect(snapshots).toEqual(
        hours.map((hour) => ({ ...hour, source: { ...hour.source, modelRun: 'archive' } })),
    );
});

test('an hour in the cached forecast costs no request', async () => {
    const { service, fetch } = createTestService();
    const { hours } = await service.getForecast(spot);
    fetch.mockClear();
    expect(await service.getSnapshots(spot, [CURRENT_HOUR])).toEqual([hours[7]]);
    expect(fetch).not.toHaveBeenCalled();
});

test('an hour that the cached forecast lacks is requested again', async () => {
    const { service, state } = createTestService({ fault: 'null-wind' });
    await service.getForecast(spot);
    state.fault = null;
    expect(await service.getSnapshots(spot, [CURRENT_HOUR])).toMatchObject([
        { time: CURRENT_HOUR },
    ]);
});

test('the midpoint of a session in progress equals its forecast hour', async () => {
    const { hours } = await createTestService().service.getForecast(spot);
    expect(await createTestService().service.getSnapshots(spot, [hours[11].time])).toEqual([
        hours[11],
    ]);
});

test('a 2019 hour takes its swell from the total sea and is marked as estimated', async () => {
    const [snapshot] = await createTestService().service.getSnapshots(spot, [
        '2019-06-01T08:00:00.000Z',
    ]);
    expect(snapshot).toMatchObject({
        isSwellEstimated: true,
        swellHeightM: snapshot.waveHeightM,
        swellPeriodS: snapshot.wavePeriodS,
        swellDirDeg: snapshot.waveDirDeg,
    });
});

test('the first hour of 2017 is complete', async () => {
    const time = '2017-01-01T00:00:00.000Z';
    expect(await createTestService().service.getSnapshots(spot, [time])).toMatchObject([{ time }]);
});

test('the wave model changes at 2021-10-01T03:00Z', async () => {
    const snapshots = await createTestService().service.getSnapshots(spot, [
        '2021-10-01T02:00:00.000Z',
        '2021-10-01T03:00:00.000Z',
    ]);
    expect(snapshots.map(({ source }) => source.marine)).toEqual([
        'era5_ocean',
        'meteofrance_wave',
    ]);
});

test.each([
    ['2026-01-08T07:00:00.000Z', '/v1/archive'],
    ['2026-01-08T08:00:00.000Z', '/v1/forecast'],
])('the wind at %s comes from %s', async (time, expectedPath) => {
    const { service, getRequestedPaths } = createTestService();
    await service.getSnapshots(spot, [time]);
    expect(getRequestedPaths()).toEqual([expectedPath, '/v1/marine']);
});

test('200 hours in a month cost one marine and one wind request', async () => {
    const { service, getRequestedPaths } = createTestService();
    const startMs = Date.parse('2024-03-01');
    await service.getSnapshots(
        spot,
        times(200, (index) => formatIsoTime(startMs + 3 * index * HOUR_MS)),
    );
    expect(getRequestedPaths()).toEqual(['/v1/archive', '/v1/marine']);
});

test('snapshots keep the order and the duplicates of the times', async () => {
    const expectedTimes = [
        CURRENT_HOUR,
        '2026-01-02T09:00:00.000Z',
        CURRENT_HOUR,
        '2026-01-01T09:00:00.000Z',
    ];
    const snapshots = await createTestService().service.getSnapshots(spot, expectedTimes);
    expect(snapshots.map(({ time }) => time)).toEqual(expectedTimes);
});

test('only an incomplete hour is null', async () => {
    const time = '2026-01-11T09:00:00.000Z';
    const { service } = createTestService({ fault: 'null-wind' });
    expect(await service.getSnapshots(spot, [CURRENT_HOUR, time])).toMatchObject([null, { time }]);
});
