import { afterEach, beforeEach, jest } from '@jest/globals';
import { AppError } from '@swellback/domain';
import pick from 'lodash/pick.js';
import { selectSession } from '../../../store/selectors.js';
import { NOW_MS } from '../fixtures.js';
import { buildOwnerDocuments } from '../serverDocuments.js';
import { createFakeDevice } from './fakeDevice.js';
import { createFakeServer } from './fakeServer.js';

export const KEY_PREFIX = 'swellback/v1/user-1/';

export const SESSION_VALUES = {
    spotId: 'spot-1',
    startAt: '2025-06-01T07:00:00.000Z',
    durationMin: 120,
    rating: 8,
    board: null,
    notes: '',
};

/** The default covers several round trips and is shorter than the first retry delay. */
export const advanceTime = (durationMs = 1_000) => jest.advanceTimersByTimeAsync(durationMs);

/** Advances the fake clock, then settles as `promise` does. */
export async function awaitWithTimers(promise, durationMs) {
    await Promise.allSettled([promise, advanceTime(durationMs)]);
    return promise;
}

export const createFailingHook = (reason) => () => {
    throw new AppError(reason, `Injected failure with reason ${reason}`);
};

export const signInDevice = (device, durationMs) =>
    awaitWithTimers(device.getAuthState().signIn('google'), durationMs);

export const signOutDevice = (device) => awaitWithTimers(device.getAuthState().signOut());

export async function createSignedInDevice(server, overrides) {
    const device = createFakeDevice(server, overrides);
    await device.launchApp();
    await signInDevice(device);
    return device;
}

export function reconnectDevice(device, durationMs) {
    device.setNetworkState('up');
    return advanceTime(durationMs);
}

export function restartOffline(device) {
    device.setNetworkState('down');
    return device.restartApp();
}

export const getSession = (device, sessionId) => selectSession(device.getState(), sessionId);

export const listSessionIds = (device) =>
    device
        .getState()
        .sessions.map(({ id }) => id)
        .sort();

export const listStoredKeys = (device, kind = '') =>
    [...device.storage.textsByKey.keys()].filter((key) => key.startsWith(KEY_PREFIX + kind));

export function createSession(device, sessionId, overrides) {
    const values = { ...SESSION_VALUES, ...overrides };
    return device.getActions().createSession({ sessionId, values, formInput: values });
}

export function editSession(device, sessionId, overrides) {
    const session = getSession(device, sessionId);
    const values = { ...pick(session, Object.keys(SESSION_VALUES)), ...overrides };
    return device.getActions().updateSession({ session, values, formInput: values });
}

/**
 * Before each test, calls `onReady({ server, device })` under fake timers. The device is signed in
 * and synced as `user-1`, who has `session-1` at `spot-1` and `session-2` at `spot-2`.
 */
export function setUpStore(onReady) {
    beforeEach(async () => {
        jest.spyOn(console, 'info').mockImplementation(() => {});
        onReady(await createSyncedAccount());
    });
    afterEach(() => {
        jest.useRealTimers();
        jest.restoreAllMocks();
    });
}

export async function createSyncedAccount() {
    jest.useFakeTimers({ now: NOW_MS });
    const server = createFakeServer({ getNowMs: () => Date.now() });
    server.writeDocuments(buildOwnerDocuments({ spotCount: 2 }));
    return { server, device: await createSignedInDevice(server) };
}
