import { jest } from '@jest/globals';
import { PROVIDER_FAULTS } from '../../../dev/provider/faultNames.js';
import { fetchBody, sendRequest, WIND_REQUEST } from './requests.js';

const LAKE_ERIE = { latitude: 42.04, longitude: -81.54 };
const SEA_LEVEL_REQUEST = { models: 'meteofrance_currents', hourly: 'sea_level_height_msl' };
const DAY_IN_2019 = { start_hour: '2019-06-01T00:00', end_hour: '2019-06-01T23:00' };

test('an hour has the same value in every request and instance', async () => {
    const day = await fetchBody();
    const hour = await fetchBody({ start_hour: '2026-01-13T09:00', end_hour: '2026-01-13T09:00' });
    expect(hour.hourly).toEqual({ time: [1768294800], wave_height: [day.hourly.wave_height[9]] });
});

test('several locations give an array of cells in request order', async () => {
    expect(await fetchBody({ latitude: '30.01,-30.01', longitude: '-40.01,-20.01' })).toMatchObject(
        [
            { latitude: 30.041667, longitude: -40.041667 },
            { latitude: -30.041667, longitude: -20.041667, location_id: 1 },
        ],
    );
});

test.each([
    ['waves in Kansas', false, { latitude: 39, longitude: -98 }],
    ['waves in Chukotka at the antimeridian', false, { latitude: 67.5, longitude: 180 }],
    ['waves in the Pacific at the antimeridian', true, { latitude: 0, longitude: 180 }],
    ['waves on a lake', true, LAKE_ERIE],
    ['sea level on a lake', false, { ...LAKE_ERIE, ...SEA_LEVEL_REQUEST }],
    ['sea level at sea', true, SEA_LEVEL_REQUEST],
    ['waves before the model starts', false, DAY_IN_2019],
    ['ERA5 waves', true, { ...DAY_IN_2019, models: 'era5_ocean' }],
    ['ERA5 swell', false, { ...DAY_IN_2019, models: 'era5_ocean', hourly: 'swell_wave_height' }],
])('%s: has values is %s', async (_, hasValues, request) => {
    const { hourly } = await fetchBody(request);
    expect(hourly[request.hourly ?? 'wave_height']).toEqual(
        Array(24).fill(hasValues ? expect.any(Number) : null),
    );
});

test('wind is in km/h unless the request asks for m/s', async () => {
    const kmh = await fetchBody(WIND_REQUEST);
    const si = await fetchBody({ ...WIND_REQUEST, wind_speed_unit: 'ms' });
    expect([kmh, si].map((body) => body.hourly_units.wind_speed_10m)).toEqual(['km/h', 'm/s']);
    expect(kmh.hourly.wind_speed_10m[0] / 3.6).toBeCloseTo(si.hourly.wind_speed_10m[0], 1);
});

test.each([
    [400, { hourly: 'bogus' }],
    [400, { models: 'bogus' }],
    [400, { longitude: 180.1 }],
    [400, { latitude: '1,2' }],
    [400, { forecast_days: 7 }],
    [400, { start_hour: 'bogus' }],
    [400, { end_hour: '2026-01-12T00:00' }],
    [400, { ...WIND_REQUEST, end_hour: '2026-01-14T00:00' }],
    [400, { ...WIND_REQUEST, ...DAY_IN_2019, address: 'api.open-meteo.com/v1/forecast' }],
    [401, { address: 'customer-marine-api.open-meteo.com/v1/marine' }],
    [404, { address: 'api.open-meteo.com/v1/marine' }],
])('HTTP %d answers %j', async (expectedStatus, request) => {
    const response = await sendRequest(request);
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({ error: true, reason: expect.any(String) });
});

test('a commercial host answers a request with a key', async () => {
    const request = { address: 'customer-marine-api.open-meteo.com/v1/marine' };
    expect(await fetchBody(request, { init: { headers: { 'X-Api-Key': 'key-1' } } })).toEqual(
        await fetchBody(),
    );
});

test('getFault receives the requested point', async () => {
    const getFault = jest.fn(async () => null);
    await sendRequest({}, { getFault });
    expect(getFault).toHaveBeenCalledWith({ lat: 39.3355, lon: -9.3782 });
});

test.each(PROVIDER_FAULTS)(
    'the %s fault changes the response or waits for the signal',
    async (fault) => {
        const request = { ...WIND_REQUEST, wind_speed_unit: 'ms' };
        const normalText = await (await sendRequest(request)).text();
        const outcome = await sendRequest(request, {
            getFault: async () => fault,
            init: { signal: AbortSignal.abort() },
        }).then(
            (response) => response.text(),
            (error) => error.name,
        );
        expect([normalText, 'RangeError']).not.toContain(outcome);
    },
);
