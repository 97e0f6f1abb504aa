import { expect, test } from '@jest/globals';
import { advanceTime, reconnectDevice, setUpStore } from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

test('units apply offline and sync later', async () => {
    const units = { height: 'ft', speed: 'mph' };
    device.setNetworkState('down');
    await device.getActions().setUnits(units);
    await device.restartApp();
    expect(device.getState().user.units).toEqual(units);
    await reconnectDevice(device);
    expect(server.getDocument('users', 'user-1').units).toEqual(units);
});

test('a changed time zone is synced on foreground', async () => {
    device.locale = { ...device.locale, timezone: 'Asia/Makassar' };
    device.emitEvent('foreground');
    await advanceTime();
    expect(server.getDocument('users', 'user-1').timezone).toBe('Asia/Makassar');
});
