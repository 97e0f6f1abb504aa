import { expect, test } from '@jest/globals';
import { awaitWithTimers, reconnectDevice, setUpStore } from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const enableAlert = () =>
    awaitWithTimers(device.getActions().setAlertEnabled(device.getState().spots[0], true));

test('enabling an alert registers the push token', async () => {
    device.pushToken = 'token-1';
    await enableAlert();
    expect(server.getDocument('users', 'user-1').pushToken).toBe('token-1');
});

test('an alert is enabled even when the permission is denied', async () => {
    await enableAlert();
    expect(device.getState()).toMatchObject({
        notificationPermission: 'denied',
        alertRules: [{ enabled: true }, { enabled: false }],
    });
});

test('alert preferences changed offline sync later', async () => {
    device.setNetworkState('down');
    await device.getActions().updateAlertPreferences('spot-1', { minScore: 90 });
    await reconnectDevice(device);
    expect(server.getDocument('alertRules', 'spot-1').minScore).toBe(90);
});
