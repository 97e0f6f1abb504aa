import { describe, expect, jest, test } from '@jest/globals';
import { ERROR_REASONS, HOUR_MS } from '@swellback/domain';
import range from 'lodash/range.js';
import {
    advanceTime,
    createFailingHook,
    createSession,
    editSession,
    getSession,
    listSessionIds,
    listStoredKeys,
    reconnectDevice,
    restartOffline,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

test.each(['up', 'down', 'unresponsive'])(
    'a save resolves without a request when the network is %s',
    async (networkState) => {
        device.setNetworkState(networkState);
        await createSession(device, 'new');
        expect(getSession(device, 'new')).toMatchObject({ rating: 8, snapshotState: 'pending' });
    },
);

test('a write is on the device when its action resolves', async () => {
    await createSession(device, 'new');
    await restartOffline(device);
    expect(device.getState().pendingWrites).toMatchObject([
        { documentId: 'new', operation: 'create' },
    ]);
});

test('save offline, kill, reopen offline and reconnect gives one ready session within 5 s', async () => {
    device.setNetworkState('down');
    await createSession(device, 'new');
    await device.restartApp();
    await advanceTime(HOUR_MS);
    await reconnectDevice(device, 5_000);
    expect(server.listIds('sessions')).toEqual(['session-1', 'session-2', 'new']);
    expect(getSession(device, 'new')).toEqual({
        ...server.getDocument('sessions', 'new'),
        snapshotState: 'ready',
    });
});

test('a confirmed write leaves the pending list and the storage', async () => {
    await createSession(device, 'new');
    await advanceTime();
    expect(device.getState().pendingWrites).toEqual([]);
    expect(listStoredKeys(device, 'pendingWrite')).toEqual([]);
});

test('writes are replayed in order across restarts', async () => {
    const expectedNotes = range(12).map((index) => `Edit ${index}`);
    for (const notes of expectedNotes) {
        await restartOffline(device);
        await editSession(device, 'session-1', { notes });
    }
    const sentNotes = [];
    device.requestHooks.commitWrite = (write) => sentNotes.push(write.fields.notes);
    await reconnectDevice(device);
    expect(sentNotes).toEqual(expectedNotes);
});

test('an offline delete stays in effect after a restart', async () => {
    device.setNetworkState('down');
    await device.getActions().deleteSession('session-1');
    await device.restartApp();
    expect(listSessionIds(device)).toEqual(['session-2']);
});

test('a double tap saves once', async () => {
    await createSession(device, 'new');
    await advanceTime(10);
    await createSession(device, 'new');
    await advanceTime();
    expect(listSessionIds(device)).toEqual(['new', 'session-1', 'session-2']);
    expect(device.getState().refusedWrites).toEqual([]);
});

describe('after a lost acknowledgement', () => {
    async function killAfterLostAcknowledgement(runAction) {
        device.dropsNextAcknowledgement = true;
        await runAction();
        await advanceTime();
        device.killApp();
    }

    async function launchOnline() {
        await device.launchApp();
        await reconnectDevice(device);
    }

    test('a replayed create keeps a later edit from another device', async () => {
        await killAfterLostAcknowledgement(() => createSession(device, 'new'));
        server.updateDocument('sessions', 'new', { rating: 3 });
        await launchOnline();
        expect(server.getDocument('sessions', 'new').rating).toBe(3);
        expect(device.getState().pendingWrites).toEqual([]);
    });

    test('a replayed edit does not restore a deleted session', async () => {
        await killAfterLostAcknowledgement(() => editSession(device, 'session-1', { rating: 2 }));
        server.setDocument('sessions', 'session-1', null);
        await launchOnline();
        expect(server.listIds('sessions')).toEqual(['session-2']);
        expect(listSessionIds(device)).toEqual(['session-2']);
    });

    test('a replayed delete is not a refusal', async () => {
        await killAfterLostAcknowledgement(() => device.getActions().deleteSession('session-1'));
        await launchOnline();
        expect(device.getState()).toMatchObject({ pendingWrites: [], refusedWrites: [] });
    });
});

describe('a transient failure', () => {
    async function failCreateUntil(durationMs) {
        const commitHook = jest.fn(createFailingHook(ERROR_REASONS.unreachable));
        device.requestHooks.commitWrite = commitHook;
        await createSession(device, 'new');
        await advanceTime(durationMs);
        device.requestHooks = {};
        return commitHook;
    }

    test('keeps the write pending', async () => {
        await failCreateUntil(HOUR_MS);
        expect(device.getState()).toMatchObject({
            pendingWrites: [{ documentId: 'new' }],
            refusedWrites: [],
        });
    });

    test('is retried after 2, 4, 8 and 16 s', async () => {
        expect(await failCreateUntil(30_000)).toHaveBeenCalledTimes(5);
    });

    test('is retried at once on foreground', async () => {
        await failCreateUntil(30_000);
        device.emitEvent('foreground');
        await advanceTime();
        expect(server.listIds('sessions')).toContain('new');
    });
});
