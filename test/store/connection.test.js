import { expect, test } from '@jest/globals';
import { HOUR_MS } from '@swellback/domain';
import { OFFLINE_DELAY_MS } from '../../store/connection.js';
import { selectIsOffline } from '../../store/selectors.js';
import {
    advanceTime,
    createSession,
    reconnectDevice,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

test('a network that never answers at start-up becomes offline', async () => {
    device.setNetworkState('unresponsive');
    await device.restartApp();
    expect(device.getState().connectionStatus).toBe('connecting');
    await advanceTime(OFFLINE_DELAY_MS);
    expect(selectIsOffline(device.getState())).toBe(true);
});

test('a network that stops answering a write becomes offline', async () => {
    device.setNetworkState('unresponsive');
    await createSession(device, 'new');
    await advanceTime(2 * OFFLINE_DELAY_MS);
    expect(device.getState()).toMatchObject({
        connectionStatus: 'offline',
        pendingWrites: [{ documentId: 'new' }],
    });
});

test('an unanswered write completes when the network answers again', async () => {
    device.setNetworkState('unresponsive');
    await createSession(device, 'new');
    await advanceTime(HOUR_MS);
    await reconnectDevice(device);
    expect(server.getDocument('sessions', 'new').snapshotState).toBe('ready');
});

test('a reported loss of network is offline at once', () => {
    device.emitEvent('connectivity', false);
    expect(selectIsOffline(device.getState())).toBe(true);
});

test.each([
    ['down and then up', [false, true]],
    ['down by mistake', [false]],
])('a working network reported as %s ends online', async (_, reports) => {
    reports.forEach((isConnected) => device.emitEvent('connectivity', isConnected));
    await advanceTime();
    expect(device.getState().connectionStatus).toBe('online');
});
