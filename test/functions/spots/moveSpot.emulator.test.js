import { AppError, ERROR_REASONS } from '@swellback/domain';
import { buildSnapshot, buildSpot, buildTideModel } from '../../support/fixtures.js';
import { expectFailure, RESOLVED_LOCATION, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const DISTANT_POINT = { lat: 43.67, lon: -1.44 };

const moveSpot = (point) => server.call('moveSpot', { spotId: 'spot-1', ...point });

beforeEach(() => server.seedOwner());

test('a move over 2 km replaces the grid cell, time zone and tide model', async () => {
    const { spot } = await moveSpot(DISTANT_POINT);
    expect(spot).toEqual(
        buildSpot({ ...DISTANT_POINT, ...RESOLVED_LOCATION, updatedAt: expect.any(String) }),
    );
});

test('a move within 2 km keeps the tide model', async () => {
    const { spot } = await moveSpot({ lat: 39.34, lon: -9.37 });
    expect(spot.tideModel).toEqual(buildTideModel());
});

test('sessions keep their snapshots', async () => {
    await moveSpot(DISTANT_POINT);
    expect((await server.readDocument('sessions/session-1')).snapshot).toEqual(buildSnapshot());
});

test('a move inland leaves the spot unchanged', async () => {
    server.forecastService.resolveSpotLocation.mockRejectedValue(
        new AppError(ERROR_REASONS.noOceanData, 'No ocean grid cell'),
    );
    await expectFailure(moveSpot({ lat: 40.4, lon: -3.7 }), ERROR_REASONS.noOceanData);
    expect(await server.readDocument('spots/spot-1')).toEqual(buildSpot());
});

test('a spot deleted during the move stays deleted', async () => {
    server.forecastService.resolveSpotLocation.mockImplementation(async () => {
        await server.call('deleteSpot', { spotId: 'spot-1' });
        return RESOLVED_LOCATION;
    });
    await expectFailure(moveSpot(DISTANT_POINT), ERROR_REASONS.spotNotFound);
    expect(await server.readCollection('spots')).toEqual([]);
});
