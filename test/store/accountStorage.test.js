import { describe, expect, test } from '@jest/globals';
import { ERROR_REASONS, MINUTE_MS } from '@swellback/domain';
import { selectForecast } from '../../store/selectors.js';
import {
    advanceTime,
    createSession,
    getSession,
    KEY_PREFIX,
    listSessionIds,
    listStoredKeys,
    reconnectDevice,
    restartOffline,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const corruptValue = (key, text = '{"trunc') =>
    device.storage.textsByKey.set(KEY_PREFIX + key, text);

test('spots, sessions, forecasts and units open without waiting for a request', async () => {
    await device.getActions().setUnits({ height: 'ft', speed: 'kn' });
    await advanceTime();
    const { user, spots, sessions, alertRules, forecastsBySpotId } = device.getState();
    device.setNetworkState('unresponsive');
    await device.restartApp();
    expect(device.getState()).toMatchObject({
        user,
        spots,
        sessions,
        alertRules,
        forecastsBySpotId,
        hasSynced: true,
    });
});

describe('corrupt storage', () => {
    test.each([
        ['users', '{"trunc'],
        ['spots', 'null'],
        ['alertRules', '[]'],
        ['sessions/2025-10', '{"session-1":{"rating":"high"}}'],
        ['sessions/2025-10', '{"session-1":null}'],
        ['syncState', ''],
        ['forecast/spot-1', '{"hours":[]}'],
    ])('%s holding %j is downloaded again', async (key, text) => {
        const { user, spots, sessions, alertRules } = device.getState();
        corruptValue(key, text);
        await device.restartApp();
        await advanceTime();
        await restartOffline(device);
        expect(device.getState()).toMatchObject({
            user,
            spots,
            sessions,
            alertRules,
            hasSynced: true,
        });
        expect(selectForecast(device.getState(), 'spot-1')).not.toBeNull();
    });

    test('one unreadable value does not hide the others', async () => {
        await createSession(device, 'new');
        await advanceTime();
        device.storage.unreadableKeys.add(`${KEY_PREFIX}sessions/2025-10`);
        await restartOffline(device);
        expect(device.getState()).toMatchObject({ sessions: [{ id: 'new' }], hasSynced: false });
    });

    test('a session that an interrupted save left in two months is deleted from both', async () => {
        const [session] = device.getState().sessions;
        const movedSession = { ...session, startAt: '2025-09-01T07:00:00.000Z' };
        corruptValue('sessions/2025-09', JSON.stringify({ [session.id]: movedSession }));
        await device.restartApp();
        await device.getActions().deleteSession(session.id);
        await advanceTime();
        await restartOffline(device);
        expect(getSession(device, session.id)).toBeNull();
    });

    test('corrupt alert rules do not mark the log as incomplete', async () => {
        corruptValue('alertRules');
        await restartOffline(device);
        expect(device.getState().hasSynced).toBe(true);
    });
});

describe('a corrupt pending write', () => {
    async function restartWithCorruptWrite(text) {
        device.setNetworkState('down');
        await createSession(device, 'intact');
        await createSession(device, 'corrupt');
        corruptValue('pendingWrite/2', text);
        await device.restartApp();
    }

    test.each([
        '{"trunc',
        '{"sequenceNumber":2,"collectionName":"sessions","documentId":"a","operation":"create"}',
    ])('is reported: %s', async (text) => {
        await restartWithCorruptWrite(text);
        expect(device.getState().refusedWrites).toMatchObject([{ isUnreadable: true }]);
    });

    test('does not block the other writes', async () => {
        await restartWithCorruptWrite();
        await reconnectDevice(device);
        expect(server.listIds('sessions')).toContain('intact');
    });

    test('is not overwritten by the next write', async () => {
        await restartWithCorruptWrite();
        await createSession(device, 'next');
        expect(device.storage.textsByKey.get(`${KEY_PREFIX}pendingWrite/2`)).toBe('{"trunc');
    });

    test('is removed when the user discards it', async () => {
        await restartWithCorruptWrite();
        await device.getActions().dismissRefusedWrite(device.getState().refusedWrites[0]);
        expect(listStoredKeys(device, 'pendingWrite')).toEqual([`${KEY_PREFIX}pendingWrite/1`]);
    });
});

describe('full storage', () => {
    async function syncWithFullStorage(enqueueWrites) {
        device.setNetworkState('down');
        await enqueueWrites();
        device.storage.isFull = true;
        await reconnectDevice(device);
    }

    test('a save fails with a clear reason and changes nothing', async () => {
        device.storage.isFull = true;
        await expect(createSession(device, 'new')).rejects.toMatchObject({
            reason: ERROR_REASONS.storageFailed,
        });
        await advanceTime();
        expect(listSessionIds(device)).toEqual(['session-1', 'session-2']);
    });

    test('a synced session that could not be cached survives an offline restart', async () => {
        await syncWithFullStorage(() => createSession(device, 'new'));
        await restartOffline(device);
        expect(listSessionIds(device)).toContain('new');
    });

    test('a synced delete that could not be cached survives an offline restart', async () => {
        await syncWithFullStorage(() => device.getActions().deleteSession('session-1'));
        await restartOffline(device);
        expect(listSessionIds(device)).toEqual(['session-2']);
    });

    test('a refusal that cannot be stored does not block the queue', async () => {
        await syncWithFullStorage(async () => {
            await createSession(device, 'refused', { spotId: 'deleted-spot' });
            await createSession(device, 'accepted');
        });
        expect(server.listIds('sessions')).toContain('accepted');
    });

    test('a refusal that could not be stored is reported again after a restart', async () => {
        await syncWithFullStorage(() => createSession(device, 'new', { spotId: 'deleted-spot' }));
        await device.restartApp();
        await advanceTime();
        expect(device.getState().refusedWrites).toMatchObject([{ documentId: 'new' }]);
    });

    test('the cache catches up once there is space', async () => {
        await syncWithFullStorage(() => createSession(device, 'new'));
        device.storage.isFull = false;
        await advanceTime(MINUTE_MS);
        await restartOffline(device);
        expect(device.getState().pendingWrites).toEqual([]);
        expect(getSession(device, 'new').snapshotState).toBe('ready');
    });
});
