import { getForecastHourTimes, HOUR_MS, isCompleteSnapshot, MINUTE_MS } from '@swellback/domain';
import times from 'lodash/times.js';
import { buildSnapshot, buildSpot, NOW_MS } from '../../support/fixtures.js';
import { createTestService, interceptBody } from './testService.js';

const REQUESTS_PER_CELL = 3;
const spot = buildSpot();

test('a forecast has 168 complete hours from local midnight', async () => {
    const forecast = await createTestService().service.getForecast(spot);
    expect(forecast).toMatchObject({ spotId: 'spot-1', fetchedAt: '2026-01-13T07:12:00.000Z' });
    expect(forecast.hours.map(({ time }) => time)).toEqual(
        getForecastHourTimes(NOW_MS, spot.timezone),
    );
    expect(forecast.hours.every(isCompleteSnapshot)).toBe(true);
});

test('a forecast hour has exactly the fields of a snapshot', async () => {
    const { hours } = await createTestService().service.getForecast(spot);
    expect(Object.keys(hours[0]).sort()).toEqual(Object.keys(buildSnapshot()).sort());
});

test('past hours are labelled as archive and future hours with the model run', async () => {
    const { hours } = await createTestService().service.getForecast(spot);
    expect(hours[7].source).toEqual(buildSnapshot().source);
    expect(hours[8].source.modelRun).toBe('2026-01-12T12:00:00.000Z');
});

test('a semidiurnal tide has 27 events in the week', async () => {
    const { tideEvents } = await createTestService().service.getForecast(spot);
    expect(tideEvents).toHaveLength(27);
});

test('each provider variable reaches its own field', async () => {
    const values = {
        wave_height: 1,
        wave_period: 2,
        wave_direction: 3,
        swell_wave_height: 4,
        swell_wave_period: 5,
        swell_wave_direction: 360,
    };
    const interceptRequest = interceptBody('/v1/marine', ({ hourly }) =>
        Object.entries(values).forEach(([name, value]) => hourly[name].fill(value)),
    );
    const { hours } = await createTestService({ interceptRequest }).service.getForecast(spot);
    expect(hours[0]).toMatchObject({
        waveHeightM: 1,
        wavePeriodS: 2,
        waveDirDeg: 3,
        swellHeightM: 4,
        swellPeriodS: 5,
        swellDirDeg: 360,
    });
});

test('a gap in the wind stays null and leaves the other hours complete', async () => {
    const { hours } = await createTestService({ fault: 'null-wind' }).service.getForecast(spot);
    expect(hours[7]).toMatchObject({
        windSpeedMs: null,
        windDirDeg: null,
        waveHeightM: expect.any(Number),
    });
    expect(hours.slice(24).every(isCompleteSnapshot)).toBe(true);
});

describe('cache', () => {
    test("another user's spot in the same cell is served from it on another instance", async () => {
        const first = createTestService();
        const { fetchedAt } = await first.service.getForecast(spot);
        const second = createTestService({
            cacheEntries: first.cacheEntries,
            nowMs: NOW_MS + 59 * MINUTE_MS,
        });
        const forecast = await second.service.getForecast(
            buildSpot({ id: 'spot-2', uid: 'user-2' }),
        );
        expect(forecast).toMatchObject({ spotId: 'spot-2', fetchedAt });
        expect(second.fetch).not.toHaveBeenCalled();
    });

    test('an entry expires after one hour', async () => {
        const { service, state } = createTestService();
        await service.getForecast(spot);
        state.nowMs += HOUR_MS;
        expect((await service.getForecast(spot)).fetchedAt).toBe('2026-01-13T08:12:00.000Z');
    });

    test('concurrent forecasts cost requests for each cell, not each spot', async () => {
        const { service, fetch } = createTestService();
        const spots = times(40, (index) => buildSpot({ gridLon: -10 - (index % 4) }));
        await Promise.all(spots.map(service.getForecast));
        expect(fetch).toHaveBeenCalledTimes(4 * REQUESTS_PER_CELL);
    });

    test.each([
        ['Europe/Lisbon', '2026-01-13T23:30:00Z'],
        ['Europe/Lisbon', '2026-10-25T23:59:00Z'],
        ['Pacific/Kiritimati', '2026-01-13T09:59:00Z'],
        ['Pacific/Pago_Pago', '2026-01-13T10:01:00Z'],
        ['Asia/Colombo', '2026-01-13T17:59:00Z'],
    ])(
        'one entry serves %s before and after the midnight that follows %s',
        async (timezone, time) => {
            const { service, state, fetch } = createTestService({ nowMs: Date.parse(time) });
            const before = await service.getForecast(buildSpot({ timezone }));
            state.nowMs += 59 * MINUTE_MS;
            const after = await service.getForecast(buildSpot({ timezone }));
            expect([before.hours.length, after.hours.length]).toEqual([168, 168]);
            expect(after.hours[0].time).not.toBe(before.hours[0].time);
            expect(fetch).toHaveBeenCalledTimes(REQUESTS_PER_CELL);
        },
    );
});
