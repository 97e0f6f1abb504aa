import { expect, jest, test } from '@jest/globals';
import { DAY_MS, ERROR_REASONS, HOUR_MS, MINUTE_MS } from '@swellback/domain';
import { selectForecast, selectForecastRequestStatus } from '../../store/selectors.js';
import { NOW_MS } from '../support/fixtures.js';
import { waitForDelay } from '../support/store/fakeDevice.js';
import {
    advanceTime,
    awaitWithTimers,
    createFailingHook,
    reconnectDevice,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const countRequests = () =>
    device.listRequests('getForecast').filter(({ spotId }) => spotId === 'spot-1').length;

const getForecast = () => selectForecast(device.getState(), 'spot-1');

async function reopenAppAfter(durationMs) {
    device.killApp();
    await advanceTime(durationMs);
    device.requests = [];
    await device.launchApp();
    await advanceTime();
}

test.each([
    [179, 0],
    [181, 1],
])('opening with a forecast %i minutes old makes %i requests', async (ageMin, expectedCount) => {
    await reopenAppAfter(ageMin * MINUTE_MS);
    expect(countRequests()).toBe(expectedCount);
});

test('a forecast is refreshed when it goes stale while the app is open', async () => {
    await advanceTime(3 * HOUR_MS + 2 * MINUTE_MS);
    expect(countRequests()).toBe(2);
});

test('a fresh forecast from yesterday is refreshed', async () => {
    await reopenAppAfter(16 * HOUR_MS);
    await reopenAppAfter(HOUR_MS);
    expect(getForecast().hours[0].time).toBe('2026-01-14T00:00:00.000Z');
});

test('a failed refresh keeps the cached forecast', async () => {
    const expectedForecast = getForecast();
    device.requestHooks.getForecast = createFailingHook(ERROR_REASONS.conditionsUnavailable);
    await reopenAppAfter(4 * HOUR_MS);
    expect(getForecast()).toEqual(expectedForecast);
    expect(device.getState().hasForecastFailedBySpotId['spot-1']).toBe(true);
});

test('a failing forecast is retried after 1, 2, 4, 8, 16 and 32 minutes', async () => {
    device.requestHooks.getForecast = createFailingHook(ERROR_REASONS.rateLimited);
    await reopenAppAfter(4 * HOUR_MS);
    device.requests = [];
    await advanceTime(HOUR_MS);
    expect(countRequests()).toBe(6);
});

test('a clock that is ahead does not cause a request every minute', async () => {
    device.clockOffsetMs = 4 * HOUR_MS;
    await advanceTime(HOUR_MS);
    expect(countRequests()).toBe(7);
});

test('reconnecting refreshes a stale forecast at once', async () => {
    device.setNetworkState('down');
    await reopenAppAfter(4 * HOUR_MS);
    await reconnectDevice(device);
    expect(Date.parse(getForecast().fetchedAt)).toBeGreaterThan(NOW_MS + 4 * HOUR_MS);
});

test('a forecast whose last hour has passed is unavailable offline', async () => {
    device.setNetworkState('down');
    await reopenAppAfter(7 * DAY_MS);
    expect(getForecast()).toBeNull();
    expect(selectForecastRequestStatus(device.getState(), 'spot-1')).toBe('offline');
});

test('concurrent refreshes share one request', async () => {
    const [spot] = device.getState().spots;
    device.requests = [];
    await awaitWithTimers(Promise.all([spot, spot].map(device.getActions().refreshForecast)));
    expect(countRequests()).toBe(1);
});

test('a response for the previous location of a spot is dropped', async () => {
    const [spot] = device.getState().spots;
    device.responseHooks.getForecast = jest.fn().mockReturnValueOnce(waitForDelay(5_000));
    device.getActions().refreshForecast(spot);
    server.updateDocument('spots', spot.id, { lat: 40, lon: -9 });
    await advanceTime(10_000);
    expect(getForecast().locationKey).toBe('spot-1@40,-9');
});
