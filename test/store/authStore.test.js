import { describe, expect, jest, test } from '@jest/globals';
import { ERROR_REASONS, formatIsoTime } from '@swellback/domain';
import { SIGN_IN_TIMEOUT_MS } from '../../store/authStore.js';
import { NOW_MS } from '../support/fixtures.js';
import { createFakeDevice, waitForDelay } from '../support/store/fakeDevice.js';
import {
    advanceTime,
    awaitWithTimers,
    createFailingHook,
    createSession,
    createSignedInDevice,
    getSession,
    listSessionIds,
    listStoredKeys,
    reconnectDevice,
    restartOffline,
    setUpStore,
    signInDevice,
    signOutDevice,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

async function launchSecondDevice(overrides) {
    const secondDevice = createFakeDevice(server, { idToken: 'second-identity', ...overrides });
    await secondDevice.launchApp();
    return secondDevice;
}

const deleteAccount = () => awaitWithTimers(device.getAuthState().deleteAccount());

describe('sign-in', () => {
    test('a first launch ends signed out', async () => {
        const secondDevice = await launchSecondDevice();
        expect(secondDevice.getAuthState()).toMatchObject({ isRestoring: false, account: null });
    });

    test('a new user starts with the units of the locale', async () => {
        const secondDevice = await launchSecondDevice({
            locale: { ...device.locale, regionCode: 'US' },
        });
        await signInDevice(secondDevice);
        expect(secondDevice.getAccount().isNewUser).toBe(true);
        expect(secondDevice.getState().user.units.height).toBe('ft');
    });

    test('cancelling is not an error', async () => {
        const secondDevice = await launchSecondDevice({ idToken: null });
        await signInDevice(secondDevice);
        expect(secondDevice.getAccount()).toBeNull();
    });

    test.each(['signIn', 'createUserProfile'])(
        'a failure of %s rejects and can be retried',
        async (requestName) => {
            const secondDevice = await launchSecondDevice({
                requestHooks: { [requestName]: createFailingHook(ERROR_REASONS.unreachable) },
            });
            await expect(signInDevice(secondDevice)).rejects.toThrow('unreachable');
            secondDevice.requestHooks = {};
            await signInDevice(secondDevice);
            expect(secondDevice.getAccount().uid).toBe('user-2');
        },
    );

    test('an unanswered request times out', async () => {
        const secondDevice = await launchSecondDevice({ networkState: 'unresponsive' });
        await expect(signInDevice(secondDevice, SIGN_IN_TIMEOUT_MS)).rejects.toThrow('timed out');
    });

    test('survives an offline restart', async () => {
        await restartOffline(device);
        expect(device.getAccount()).toMatchObject({ uid: 'user-1', isNewUser: false });
    });

    test('a new user whose listeners never answered has synced after an offline restart', async () => {
        const secondDevice = await launchSecondDevice();
        secondDevice.responseHooks.createUserProfile = () => secondDevice.setNetworkState('down');
        await signInDevice(secondDevice);
        await secondDevice.restartApp();
        expect(secondDevice.getState().hasSynced).toBe(true);
    });

    test('a revoked sign-in closes the account and keeps its pending writes', async () => {
        device.setNetworkState('down');
        await createSession(device, 'new');
        device.emitEvent('uid', null);
        await advanceTime();
        expect(device.getAccount()).toBeNull();
        expect(listStoredKeys(device, 'pendingWrite')).toHaveLength(1);
    });
});

describe('sign-out', () => {
    async function signOutWithUnsyncedSession(networkState) {
        device.setNetworkState(networkState);
        await createSession(device, 'new');
        await signOutDevice(device);
        await reconnectDevice(device);
    }

    test('lasts across a restart', async () => {
        await signOutDevice(device);
        await device.restartApp();
        expect(device.getAccount()).toBeNull();
    });

    test('clears the push token', async () => {
        device.pushToken = 'token-1';
        await awaitWithTimers(device.getActions().registerForPush());
        await signOutDevice(device);
        expect(device.listRequests('setPushToken')).toEqual([
            { pushToken: 'token-1' },
            { pushToken: null },
        ]);
    });

    test('leaves no timer running', async () => {
        await signOutWithUnsyncedSession('unresponsive');
        expect(jest.getTimerCount()).toBe(0);
    });

    test.each([
        ['was never sent', 'down'],
        ['is still inside the SDK', 'unresponsive'],
    ])('a write that %s syncs once when its account returns', async (_, networkState) => {
        await signOutWithUnsyncedSession(networkState);
        await signInDevice(device);
        expect(server.listIds('sessions')).toEqual(['session-1', 'session-2', 'new']);
        expect(getSession(device, 'new').snapshotState).toBe('ready');
        expect(device.getState()).toMatchObject({ pendingWrites: [], refusedWrites: [] });
    });

    test('the next account sees and sends nothing of the previous one', async () => {
        await signOutWithUnsyncedSession('unresponsive');
        device.idToken = 'second-identity';
        await signInDevice(device);
        expect(device.getState()).toMatchObject({
            spots: [],
            sessions: [],
            pendingWrites: [],
            refusedWrites: [],
        });
        expect(server.listIds('sessions')).not.toContain('new');
    });

    test('a closed account accepts no write', async () => {
        const { deleteSession } = device.getActions();
        await signOutDevice(device);
        await expect(deleteSession('session-1')).rejects.toMatchObject({
            reason: ERROR_REASONS.unauthenticated,
        });
    });
});

describe('account deletion', () => {
    test('erases the copy on the device', async () => {
        await createSession(device, 'new');
        await deleteAccount();
        expect(device.getAccount()).toBeNull();
        expect(device.storage.textsByKey.size).toBe(0);
    });

    test('the same identity then starts empty', async () => {
        await deleteAccount();
        await signInDevice(device);
        expect(device.getState()).toMatchObject({ spots: [], sessions: [], hasSynced: true });
    });

    test('a failure erases nothing', async () => {
        device.setNetworkState('down');
        await expect(deleteAccount()).rejects.toMatchObject({ reason: ERROR_REASONS.unreachable });
        await device.restartApp();
        expect(listSessionIds(device)).toEqual(['session-1', 'session-2']);
    });

    test('can be repeated after a lost response', async () => {
        device.responseHooks.deleteAccount = () =>
            waitForDelay(500).then(createFailingHook(ERROR_REASONS.unreachable));
        await expect(deleteAccount()).rejects.toThrow('unreachable');
        device.responseHooks = {};
        await deleteAccount();
        expect(listStoredKeys(device)).toEqual([]);
    });

    test('erases the copy when Firebase Auth signs out before the response', async () => {
        device.responseHooks.deleteAccount = () => device.emitEvent('uid', null);
        await deleteAccount();
        expect(listStoredKeys(device)).toEqual([]);
    });

    test('a response that arrives afterwards stores nothing', async () => {
        device.responseHooks.deleteSpot = () => waitForDelay(500);
        await Promise.all([device.getActions().deleteSpot('spot-1'), deleteAccount()]);
        expect(listStoredKeys(device)).toEqual([]);
    });

    test('closes and erases a second device', async () => {
        const secondDevice = await createSignedInDevice(server);
        await deleteAccount();
        expect(secondDevice.getAccount()).toBeNull();
        expect(listStoredKeys(secondDevice)).toEqual([]);
    });

    test('signing in after an interruption finishes it and starts empty', async () => {
        await signOutDevice(device);
        server.updateDocument('users', 'user-1', { deletionStartedAt: formatIsoTime(NOW_MS) });
        await signInDevice(device);
        expect(device.getAccount()).toMatchObject({ uid: 'user-2', isNewUser: true });
        expect(listStoredKeys(device)).toEqual([]);
    });
});
