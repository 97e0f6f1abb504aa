import { ERROR_REASONS, FORECAST_HOUR_COUNT } from '@swellback/domain';
import {
    createProviderError,
    expectFailure,
    setUpTestServer,
} from '../../support/serverHarness.js';

const server = setUpTestServer();

describe('getForecast', () => {
    test('serves a locked spot', async () => {
        await server.seedOwner({ spotCount: 3 });
        expect(await server.refreshForecast('spot-3')).toMatchObject({ spotId: 'spot-3' });
    });

    test('reports a provider failure', async () => {
        await server.seedOwner();
        server.forecastService.getForecast.mockRejectedValue(createProviderError());
        await expectFailure(server.refreshForecast(), ERROR_REASONS.conditionsUnavailable);
    });

    test('returns the forecast when the alert evaluation fails', async () => {
        await server.seedAlertingOwner({ session: { snapshot: null } });
        expect((await server.refreshForecast()).hours).toHaveLength(FORECAST_HOUR_COUNT);
        expect(server.logger.error).toHaveBeenCalledTimes(1);
    });

    test('does not evaluate a disabled rule', async () => {
        await server.seedAlertingOwner({ rule: { enabled: false } });
        await server.refreshForecast();
        expect(server.getPushes()).toEqual([]);
    });
});

describe('getSnapshots', () => {
    const times = ['2017-02-02T00:00:00.000Z', '2017-01-01T00:00:00.000Z'];
    const getSnapshots = () => server.call('getSnapshots', { spotId: 'spot-1', times });

    beforeEach(() => server.seedOwner());

    test('accepts 32 days from the start of 2017 in any order', async () => {
        expect((await getSnapshots()).snapshots.map(({ time }) => time)).toEqual(times);
    });

    test('reports a provider failure', async () => {
        server.forecastService.getSnapshots.mockRejectedValue(createProviderError());
        await expectFailure(getSnapshots(), ERROR_REASONS.conditionsUnavailable);
    });
});
