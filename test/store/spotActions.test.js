import { expect, jest, test } from '@jest/globals';
import { ERROR_REASONS } from '@swellback/domain';
import {
    awaitWithTimers,
    createFailingHook,
    restartOffline,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const DETAILS = { name: 'Baleal', notes: '', facingDeg: 300 };
const POINT = { lat: 39.37, lon: -9.34 };

const createSpot = (overrides) =>
    awaitWithTimers(
        device
            .getActions()
            .createSpot({ spotId: 'new', details: DETAILS, point: POINT, ...overrides }),
    );

test('a created spot is shown without waiting for the listener', async () => {
    device.responseHooks.createSpot = () => device.setNetworkState('down');
    await createSpot();
    expect(device.getState().spots).toContainEqual(expect.objectContaining(DETAILS));
    expect(device.getState().pendingWrites).toEqual([]);
});

test('a retry after a lost response applies the changed input', async () => {
    device.responseHooks.createSpot = jest
        .fn()
        .mockImplementationOnce(createFailingHook(ERROR_REASONS.unreachable));
    await expect(createSpot()).rejects.toThrow('unreachable');
    await createSpot({
        details: { ...DETAILS, name: 'Lagide' },
        point: { lat: 39.38, lon: -9.33 },
    });
    expect(server.getDocument('spots', 'new')).toMatchObject({
        name: 'Lagide',
        lat: 39.38,
        lon: -9.33,
    });
});

test('a spot can be renamed offline', async () => {
    device.setNetworkState('down');
    const [spot] = device.getState().spots;
    await device.getActions().updateSpot({ spot, details: DETAILS, point: spot });
    await device.restartApp();
    expect(device.getState().spots[0]).toMatchObject(DETAILS);
});

test('moving a spot offline fails and changes nothing', async () => {
    await restartOffline(device);
    const [spot] = device.getState().spots;
    const updatePromise = device.getActions().updateSpot({ spot, details: DETAILS, point: POINT });
    await expect(awaitWithTimers(updatePromise)).rejects.toThrow('no response');
    expect(device.getState().spots[0]).toBe(spot);
});

test('a deleted spot disappears with its sessions and its alert rule', async () => {
    await awaitWithTimers(device.getActions().deleteSpot('spot-1'));
    expect(device.getState()).toMatchObject({
        spots: [{ id: 'spot-2' }],
        sessions: [{ id: 'session-2' }],
        alertRules: [{ spotId: 'spot-2' }],
    });
});
