import range from 'lodash/range.js';
import { buildForecast } from '../../support/fixtures.js';
import { buildSessionDocuments } from '../../support/serverDocuments.js';
import { setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const deleteSpot = () => server.call('deleteSpot', { spotId: 'spot-1' });

async function expectOnlySecondSpotRemains() {
    const paths = await server.listDocumentPaths();
    expect(paths.filter((path) => !/^(users|quotas)\//.test(path))).toEqual([
        'alertRules/spot-2',
        'sessions/session-2',
        'spots/spot-2',
    ]);
}

beforeEach(() => server.seedAlertingOwner({ spotCount: 2 }));

test('deletes the spot with its sessions, rule, events and summary', async () => {
    await server.refreshForecast();
    await deleteSpot();
    await expectOnlySecondSpotRemains();
});

test('deletes more than one page of sessions', async () => {
    await server.writeDocuments(
        buildSessionDocuments(range(1100).map((index) => ({ id: `imported-${index}` }))),
    );
    await deleteSpot();
    await expectOnlySecondSpotRemains();
});

test('succeeds for a missing spot', async () => {
    await deleteSpot();
    expect(await deleteSpot()).toEqual({});
});

test('a retry deletes the sessions that an interruption left', async () => {
    await deleteSpot();
    await server.writeDocuments(buildSessionDocuments([{ id: 'orphan-session' }]));
    await deleteSpot();
    await expectOnlySecondSpotRemains();
});

test('an evaluation in flight recreates nothing and sends no push', async () => {
    server.forecastService.getForecast.mockImplementation(async () => {
        await deleteSpot();
        return buildForecast();
    });
    await server.writeDocuments({ 'alertRules/spot-2': { enabled: false } });
    await server.runSchedule();
    await expectOnlySecondSpotRemains();
    expect(server.getPushes()).toEqual([]);
});
