import { expect, test } from '@jest/globals';
import { createFakeDevice } from '../support/store/fakeDevice.js';
import { reconnectDevice, setUpStore } from '../support/store/harness.js';
import { createMemoryStorage } from '../support/store/memoryStorage.js';
import { VERSION_1_STORAGE } from '../support/store/version1Storage.js';

let server;
setUpStore((context) => ({ server } = context));

async function openVersion1Storage() {
    const phone = createFakeDevice(server, {
        storage: createMemoryStorage(VERSION_1_STORAGE),
        authUid: 'user-1',
        networkState: 'down',
    });
    await phone.launchApp();
    return phone;
}

test('version 1 storage opens offline', async () => {
    const phone = await openVersion1Storage();
    expect(phone.getState()).toMatchObject({
        hasSynced: true,
        user: { units: { height: 'ft', speed: 'kn' } },
        spots: [{ name: 'Supertubos' }],
        sessions: [
            { id: 'unsynced', snapshotState: 'pending' },
            { id: 'session-1', rating: 9, snapshot: { waveHeightM: 1.7 } },
        ],
        alertRules: [{ minScore: 75 }],
        alertEvents: [{ score: 88 }],
        forecastsBySpotId: { 'spot-1': { hours: [{ waveHeightM: 2.1 }] } },
        pendingWrites: [{ sequenceNumber: 9 }, { sequenceNumber: 10 }, { sequenceNumber: 11 }],
        refusedWrites: [{ formInput: { notes: 'Closeouts' } }],
    });
});

test('the pending writes of version 1 storage are sent', async () => {
    await reconnectDevice(await openVersion1Storage());
    expect(server.listDocuments('sessions')).toMatchObject([
        { id: 'session-1', rating: 9 },
        { id: 'unsynced', snapshotState: 'ready' },
    ]);
});
