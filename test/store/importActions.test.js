import { expect, jest, test } from '@jest/globals';
import { ERROR_REASONS, formatIsoTime, MINUTE_MS } from '@swellback/domain';
import range from 'lodash/range.js';
import {
    awaitWithTimers,
    createSession,
    editSession,
    KEY_PREFIX,
    reconnectDevice,
    restartOffline,
    SESSION_VALUES,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

/** 240 days from 1 January 2024 at each spot: 8 months and 3 batches per spot. */
const IMPORTED_VALUES = ['spot-1', 'spot-2'].flatMap((spotId) =>
    range(240).map((dayIndex) => ({
        ...SESSION_VALUES,
        spotId,
        startAt: formatIsoTime(Date.UTC(2024, 0, 1 + dayIndex, 7)),
    })),
);
const TOTAL_COUNT = IMPORTED_VALUES.length + 2;

const startImport = (onProgress = () => {}) =>
    device.getActions().importSessions(IMPORTED_VALUES, onProgress);

const runImport = (onProgress) => awaitWithTimers(startImport(onProgress), MINUTE_MS);

const countReadySessions = () =>
    device.getState().sessions.filter((session) => session.snapshotState === 'ready').length;

test('an import writes every session and fills in its conditions', async () => {
    expect(await runImport()).toBe(IMPORTED_VALUES.length);
    expect(countReadySessions()).toBe(TOTAL_COUNT);
});

test('an import reports progress after each batch', async () => {
    const onProgress = jest.fn();
    await runImport(onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([100, 200, 240, 340, 440, 480]);
});

test('importing twice adds nothing', async () => {
    await runImport();
    expect(await runImport()).toBe(0);
    expect(server.listIds('sessions')).toHaveLength(TOTAL_COUNT);
});

test('importing again keeps an edit of an imported session', async () => {
    await runImport();
    const { id } = device.getState().sessions.at(-1);
    await editSession(device, id, { startAt: '2023-05-05T07:00:00.000Z' });
    expect(await runImport()).toBe(0);
    expect(server.getDocument('sessions', id).startAt).toBe('2023-05-05T07:00:00.000Z');
});

test('an import never touches the pending list', async () => {
    const { pendingWrites } = device.getState();
    await runImport();
    expect(device.getState().pendingWrites).toBe(pendingWrites);
});

test('a session saved during an import does not wait for its end', async () => {
    await runImport((processedCount) => processedCount === 100 && createSession(device, 'new'));
    expect(server.listIds('sessions').slice(0, 203)).toContain('new');
});

test('conditions take one request per spot and month', async () => {
    await runImport();
    expect(device.listRequests('getSnapshots')).toHaveLength(16);
});

test('conditions resume after a restart', async () => {
    await awaitWithTimers(startImport(), 600);
    await restartOffline(device);
    expect(countReadySessions()).toBeLessThan(TOTAL_COUNT);
    await reconnectDevice(device, 5_000);
    expect(countReadySessions()).toBe(TOTAL_COUNT);
});

test('an import without a response fails as unreachable', async () => {
    device.setNetworkState('unresponsive');
    await expect(runImport()).rejects.toMatchObject({ reason: ERROR_REASONS.unreachable });
});

test('a retry succeeds while a batch that timed out is still inside the SDK', async () => {
    device.dropsNextAcknowledgement = true;
    await expect(runImport()).rejects.toThrow('not answered');
    await Promise.all([startImport(), reconnectDevice(device, 5_000)]);
    expect(server.listIds('sessions')).toHaveLength(TOTAL_COUNT);
});

test('an export works offline and includes unsynced sessions', async () => {
    device.setNetworkState('down');
    await createSession(device, 'new', { notes: 'Glassy' });
    await awaitWithTimers(device.getActions().exportSessions());
    expect(device.sharedFiles).toEqual([
        { name: 'swellback-sessions-2026-01-13.csv', text: expect.stringContaining('Glassy') },
    ]);
});

test('an export of an incomplete copy is refused', async () => {
    device.storage.unreadableKeys.add(`${KEY_PREFIX}sessions/2025-10`);
    await restartOffline(device);
    await expect(device.getActions().exportSessions()).rejects.toMatchObject({
        reason: ERROR_REASONS.unreachable,
    });
});
