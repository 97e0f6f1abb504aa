import { expect, test } from '@jest/globals';
import { DAY_MS, formatIsoTime } from '@swellback/domain';
import { METRIC_UNITS, NOW_MS } from '../support/fixtures.js';
import {
    advanceTime,
    createSession,
    editSession,
    getSession,
    listSessionIds,
    reconnectDevice,
    restartOffline,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const lockFirstSpot = () => server.updateDocument('users', 'user-1', { activeSpotIds: ['spot-2'] });

async function createRefusedSession() {
    lockFirstSpot();
    await createSession(device, 'new', { notes: 'Glassy' });
    await advanceTime();
}

test('a refused create leaves the log as it was', async () => {
    await createRefusedSession();
    expect(listSessionIds(device)).toEqual(['session-1', 'session-2']);
});

test('a refused edit leaves the session as it was', async () => {
    const expectedSession = getSession(device, 'session-2');
    lockFirstSpot();
    await editSession(device, 'session-2', { spotId: 'spot-1', rating: 4 });
    await advanceTime();
    expect(getSession(device, 'session-2')).toEqual(expectedSession);
});

test('a refusal keeps the input across a restart', async () => {
    await createRefusedSession();
    await restartOffline(device);
    expect(device.getState()).toMatchObject({
        pendingWrites: [],
        refusedWrites: [{ formInput: { notes: 'Glassy' } }],
    });
});

test('a refusal does not block the writes behind it', async () => {
    lockFirstSpot();
    await createSession(device, 'refused');
    await createSession(device, 'accepted', { spotId: 'spot-2' });
    await advanceTime();
    expect(server.listIds('sessions')).toEqual(['session-1', 'session-2', 'accepted']);
});

test('a dismissed refusal stays dismissed after a restart', async () => {
    await createRefusedSession();
    await device.getActions().dismissRefusedWrite(device.getState().refusedWrites[0]);
    await restartOffline(device);
    expect(device.getState().refusedWrites).toEqual([]);
});

test('a refused create and its edits give one refusal with the latest input', async () => {
    lockFirstSpot();
    await createSession(device, 'new');
    await editSession(device, 'new', { notes: 'Edited' });
    await device.getActions().retrySnapshot('new');
    await advanceTime();
    await restartOffline(device);
    expect(device.getState().refusedWrites).toMatchObject([
        { operation: 'create', formInput: { notes: 'Edited' } },
    ]);
});

test('two refused edits of a spot keep the fields of both', async () => {
    device.setNetworkState('down');
    const [spot] = device.getState().spots;
    await device.getActions().updateSpot({ spot, details: { name: 'Molhe' }, point: spot });
    await device.getActions().updateSpot({ spot, details: { notes: 'Rocks' }, point: spot });
    server.setDocument('spots', spot.id, null);
    await reconnectDevice(device);
    expect(device.getState().refusedWrites).toMatchObject([
        { fields: { name: 'Molhe', notes: 'Rocks' } },
    ]);
});

test('a refused create is not reported when its delete is already pending', async () => {
    lockFirstSpot();
    await createSession(device, 'new');
    await device.getActions().deleteSession('new');
    await advanceTime();
    expect(device.getState().refusedWrites).toEqual([]);
});

test('deleting a session removes its earlier refusal', async () => {
    lockFirstSpot();
    await editSession(device, 'session-2', { spotId: 'spot-1' });
    await advanceTime();
    await device.getActions().deleteSession('session-2');
    await restartOffline(device);
    expect(device.getState().refusedWrites).toEqual([]);
});

test('a refused snapshot retry is not reported', async () => {
    await device.getActions().retrySnapshot('session-1');
    server.setDocument('sessions', 'session-1', null);
    await advanceTime();
    expect(device.getState()).toMatchObject({ pendingWrites: [], refusedWrites: [] });
});

test('refused units revert without a report', async () => {
    server.updateDocument('users', 'user-1', { deletionStartedAt: formatIsoTime(NOW_MS) });
    await device.getActions().setUnits({ height: 'ft', speed: 'kn' });
    await advanceTime();
    expect(device.getState()).toMatchObject({ user: { units: METRIC_UNITS }, refusedWrites: [] });
});

test('a pending session at a spot deleted elsewhere is given back', async () => {
    device.setNetworkState('down');
    await createSession(device, 'new', { notes: 'Glassy' });
    server.setDocument('spots', 'spot-1', null);
    await reconnectDevice(device);
    expect(device.getState().refusedWrites).toMatchObject([{ formInput: { notes: 'Glassy' } }]);
});

test('a session dated by a clock that is two days ahead is given back', async () => {
    device.clockOffsetMs = 2 * DAY_MS;
    const startAt = formatIsoTime(NOW_MS + device.clockOffsetMs);
    await createSession(device, 'new', { startAt });
    await advanceTime();
    expect(device.getState().refusedWrites).toMatchObject([{ formInput: { startAt } }]);
});
