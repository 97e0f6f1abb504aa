import { describe, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@swellback/domain';
import { REQUEST_TIMEOUT_MS } from '../../store/connection.js';
import { buildSession } from '../support/fixtures.js';
import { waitForDelay } from '../support/store/fakeDevice.js';
import {
    advanceTime,
    awaitWithTimers,
    createSession,
    createSignedInDevice,
    editSession,
    getSession,
    KEY_PREFIX,
    listSessionIds,
    listStoredKeys,
    reconnectDevice,
    setUpStore,
    signInDevice,
    signOutDevice,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

/** Leaves the app killed, with a cursor that excludes `session-1` and `session-2`. */
async function advanceCursorAndKill() {
    await advanceTime(MINUTE_MS);
    await createSession(device, 'recent');
    await advanceTime();
    device.killApp();
    device.requests = [];
}

async function launchAndSync(durationMs) {
    await device.launchApp();
    await advanceTime(durationMs);
}

const countFullDownloads = () =>
    device
        .listRequests('subscribeToCollection')
        .filter((target) => target.collectionName === 'sessions' && target.updatedAfterMs === 0)
        .length;

function addSessionDuringCount() {
    device.responseHooks.countSessions = () => {
        device.responseHooks = {};
        server.setDocument('sessions', 'added', buildSession({ id: 'added' }));
        return waitForDelay(200);
    };
}

describe('a second device', () => {
    test('receives creates, edits and deletes', async () => {
        const secondDevice = await createSignedInDevice(server);
        await createSession(device, 'new');
        await editSession(device, 'session-1', { rating: 4 });
        await device.getActions().deleteSession('session-2');
        await advanceTime();
        expect(secondDevice.getState().sessions).toMatchObject([
            { id: 'session-1', rating: 4 },
            { id: 'new', snapshotState: 'ready' },
        ]);
    });

    test('offline edits of different fields both survive', async () => {
        const secondDevice = await createSignedInDevice(server);
        device.setNetworkState('down');
        await editSession(device, 'session-1', { rating: 4 });
        await editSession(secondDevice, 'session-1', { notes: 'Crowded' });
        await advanceTime();
        await reconnectDevice(device);
        expect(getSession(device, 'session-1')).toMatchObject({ rating: 4, notes: 'Crowded' });
        expect(secondDevice.getState().sessions).toEqual(device.getState().sessions);
    });

    test('a spot that it deletes takes its sessions and forecast along', async () => {
        const secondDevice = await createSignedInDevice(server);
        await advanceCursorAndKill();
        await awaitWithTimers(secondDevice.getActions().deleteSpot('spot-1'));
        await launchAndSync();
        expect(listSessionIds(device)).toEqual(['session-2']);
        expect(listStoredKeys(device, 'forecast')).toEqual([`${KEY_PREFIX}forecast/spot-2`]);
    });
});

describe('the session count', () => {
    test('avoids a full download when nothing was deleted', async () => {
        await advanceCursorAndKill();
        await launchAndSync();
        expect(countFullDownloads()).toBe(0);
    });

    test('reveals an old session that was replaced by a new one', async () => {
        await advanceCursorAndKill();
        server.setDocument('sessions', 'session-1', null);
        server.setDocument('sessions', 'added', buildSession({ id: 'added' }));
        await launchAndSync();
        expect(listSessionIds(device)).toEqual(['added', 'recent', 'session-2']);
    });

    test('is repeated when a session arrives meanwhile', async () => {
        await advanceCursorAndKill();
        server.setDocument('sessions', 'session-1', null);
        addSessionDuringCount();
        await launchAndSync(5_000);
        expect(getSession(device, 'session-1')).toBeNull();
    });

    test('causes no full download when a session arrives meanwhile', async () => {
        await advanceCursorAndKill();
        addSessionDuringCount();
        await launchAndSync(5_000);
        expect(countFullDownloads()).toBe(0);
    });

    test('is repeated when it is never answered', async () => {
        await advanceCursorAndKill();
        server.setDocument('sessions', 'session-1', null);
        device.requestHooks.countSessions = jest.fn().mockReturnValueOnce(new Promise(() => {}));
        await launchAndSync(REQUEST_TIMEOUT_MS + 5_000);
        expect(getSession(device, 'session-1')).toBeNull();
    });

    test('is not requested while the listener covers the whole log', () => {
        expect(device.listRequests('countSessions')).toEqual([]);
    });
});

test('a listener that fails is subscribed again', async () => {
    await signOutDevice(device);
    const subscribeSpy = jest
        .spyOn(device.getServices().database, 'subscribeToCollection')
        .mockImplementation((target, { onError }) => {
            setTimeout(() => onError(new Error('Listen failed')));
            return () => {};
        });
    await signInDevice(device);
    subscribeSpy.mockRestore();
    await advanceTime(MINUTE_MS);
    expect(device.getState().connectionStatus).toBe('online');
});
