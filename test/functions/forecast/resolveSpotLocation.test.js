import { computeDistanceKm, ERROR_REASONS } from '@swellback/domain';
import { buildTideModel } from '../../support/fixtures.js';
import { createTestService, interceptBody } from './testService.js';

const CARCAVELOS = { lat: 38.678, lon: -9.336 };
const NO_OCEAN_DATA = { reason: ERROR_REASONS.noOceanData };
const tideModel = buildTideModel();

function resolveWithTideModel(pin, serviceOptions) {
    return createTestService(serviceOptions).service.resolveSpotLocation({ ...pin, tideModel });
}

test('a beach gets a grid cell, a time zone and a tide model', async () => {
    expect(await createTestService().service.resolveSpotLocation(CARCAVELOS)).toEqual({
        gridLat: 38.625,
        gridLon: -9.375,
        timezone: 'Europe/Lisbon',
        tideModel: expect.objectContaining({ kind: 'station', name: 'Cascais' }),
    });
});

test('a given tide model is kept', async () => {
    expect((await resolveWithTideModel(CARCAVELOS)).tideModel).toBe(tideModel);
});

test('a pin that the provider leaves on land finds the sea through the lattice', async () => {
    const pin = { lat: 44.5, lon: -1.08 };
    const { service, fetch } = createTestService();
    const { gridLat, gridLon } = await service.resolveSpotLocation({ ...pin, tideModel });
    expect(computeDistanceKm(pin, { lat: gridLat, lon: gridLon })).toBeLessThan(25);
    expect(new URL(fetch.mock.calls[1][0]).searchParams.get('latitude')).toContain(',');
});

test.each([
    ['Madrid', { lat: 40.42, lon: -3.7 }],
    ['a pin 35 km inland', { lat: 44, lon: -0.92 }],
    ['Lake Erie', { lat: 42.04, lon: -81.54 }],
    ['the South Pole', { lat: -90, lon: 0 }],
])('%s has no ocean data', async (_, pin) => {
    await expect(resolveWithTideModel(pin)).rejects.toMatchObject(NO_OCEAN_DATA);
});

test('a cell that the provider selects beyond 25 km is refused', async () => {
    const interceptRequest = interceptBody('/v1/marine', (body) =>
        [body].flat().forEach((location) => (location.latitude = 38.4)),
    );
    await expect(resolveWithTideModel(CARCAVELOS, { interceptRequest })).rejects.toMatchObject(
        NO_OCEAN_DATA,
    );
});

test("the provider's HTTP 400 for a location without data means no ocean", async () => {
    const interceptRequest = () =>
        Response.json(
            { error: true, reason: 'No data is available for this location' },
            { status: 400 },
        );
    await expect(resolveWithTideModel(CARCAVELOS, { interceptRequest })).rejects.toMatchObject(
        NO_OCEAN_DATA,
    );
});

test('a sparse year of sea levels is an error', async () => {
    const interceptRequest = interceptBody('/v1/marine', ({ hourly }) =>
        hourly.sea_level_height_msl?.fill(null, 2000),
    );
    await expect(
        createTestService({ interceptRequest }).service.resolveSpotLocation(CARCAVELOS),
    ).rejects.toMatchObject({
        reason: ERROR_REASONS.conditionsUnavailable,
        message: expect.stringContaining('2000 of 8784 hours'),
    });
});

test.each([180, -180, 179.99, -179.99])(
    'a pin on Taveuni at longitude %d finds a cell',
    async (lon) => {
        const pin = { lat: -16.85, lon };
        const { gridLat, gridLon, timezone } = await resolveWithTideModel(pin);
        expect(computeDistanceKm(pin, { lat: gridLat, lon: gridLon })).toBeLessThan(25);
        expect(timezone).toBe('Pacific/Fiji');
    },
);
