import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { ERROR_REASONS } from '@swellback/domain';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import range from 'lodash/range.js';
import { createDatabase } from '../../services/database.js';
import { buildSession } from '../support/fixtures.js';
import { OWNER_UID } from '../support/serverDocuments.js';
import { setUpRulesClients } from '../support/serverRules.js';

const CURSOR_MS = Date.parse('2025-01-01T00:00:00Z');
const REFUSAL = { reason: ERROR_REASONS.permissionDenied };

const clients = setUpRulesClients();
let database;
let unsubscribe;

beforeEach(() => {
    database = createDatabase(clients.owner);
});
afterEach(() => unsubscribe?.());

const commitSessionWrite = (operation, documentId, fields) =>
    database.commitWrite({ collectionName: 'sessions', documentId, operation, fields });

/** Subscribes and waits for the first result. An event is a result or 'disconnect'. */
async function recordEvents(target) {
    const events = [];
    let notifyWaiter;
    const recordEvent = (event) => {
        events.push(event);
        notifyWaiter?.();
    };
    async function waitForEvent(isMatch) {
        while (!events.some(isMatch)) {
            await new Promise((resolve) => {
                notifyWaiter = resolve;
            });
        }
        return events.find(isMatch);
    }
    unsubscribe = database.subscribeToCollection(
        { collectionName: 'sessions', uid: OWNER_UID, updatedAfterMs: 0, ...target },
        {
            onChange: recordEvent,
            onDisconnect: () => recordEvent('disconnect'),
            onError: recordEvent,
        },
    );
    const firstResult = await waitForEvent((event) => event !== 'disconnect');
    events.length = 0;
    return { events, firstResult, waitForEvent };
}

test('a created session is read back unchanged', async () => {
    const { waitForEvent } = await recordEvents();
    const session = buildSession({ id: 'new' });
    await commitSessionWrite('create', 'new', session);
    const { documentsById } = await waitForEvent((event) => event.documentsById?.new);
    expect(documentsById.new).toEqual(session);
});

test.each([
    ['create', 'new', buildSession({ id: 'new' })],
    ['update', 'session-1', { rating: 3 }],
    ['delete', 'session-1', undefined],
])('a replayed %s succeeds', async (operation, documentId, fields) => {
    await commitSessionWrite(operation, documentId, fields);
    await expect(commitSessionWrite(operation, documentId, fields)).resolves.toBeUndefined();
});

test.each([
    ['an edit of a deleted session', 'update', { rating: 3 }],
    ['a create at a locked spot', 'create', buildSession({ id: 'new', spotId: 'spot-3' })],
    ['data that the SDK cannot encode', 'create', buildSession({ id: 'new', notes: undefined })],
])('%s is a refusal', async (_, operation, fields) => {
    await expect(commitSessionWrite(operation, 'new', fields)).rejects.toMatchObject(REFUSAL);
});

test.each([
    ['users', OWNER_UID, { units: { height: 'ft', speed: 'kn' } }],
    ['spots', 'spot-1', { name: 'Molhe Leste' }],
    ['alertRules', 'spot-1', { minScore: 90 }],
])('the rules accept an update of %s', async (collectionName, documentId, fields) => {
    const write = { collectionName, documentId, operation: 'update', fields };
    await expect(database.commitWrite(write)).resolves.toBeUndefined();
});

test('the rules accept an import batch of 100 sessions at one spot', async () => {
    const sessions = range(100).map((index) =>
        buildSession({ id: `imported-${index}`, snapshot: null, snapshotState: 'pending' }),
    );
    await database.createSessions(sessions);
    expect(await database.countSessions(OWNER_UID)).toBe(103);
});

test('updateSessions updates, skips and reports a deleted session', async () => {
    const results = await database.updateSessions(
        ['session-1', 'session-2', 'deleted'],
        ({ id }) => (id === 'session-1' ? { snapshot: null, snapshotState: 'failed' } : null),
    );
    expect(results).toMatchObject([{ snapshotState: 'failed' }, { snapshotState: 'ready' }, null]);
});

test('the cursor query omits older sessions and claims no complete list', async () => {
    const { firstResult } = await recordEvents({ updatedAfterMs: Date.parse('2200-01-01') });
    expect(firstResult).toEqual({ documentsById: {}, latestUpdateMs: 0, getAllIds: null });
});

test('the cursor query does not report an own edit as a deletion', async () => {
    const { events, waitForEvent } = await recordEvents({ updatedAfterMs: CURSOR_MS });
    await commitSessionWrite('update', 'session-1', { rating: 4 });
    await waitForEvent((event) => event.documentsById?.['session-1']?.rating === 4);
    expect(events.map((event) => event.documentsById?.['session-1'])).not.toContain(null);
});

test('the cursor query reports a deletion by another device', async () => {
    const { waitForEvent } = await recordEvents({ updatedAfterMs: CURSOR_MS });
    await clients.writeAsServer({ 'sessions/session-1': null });
    const { documentsById } = await waitForEvent((event) => event.documentsById);
    expect(documentsById).toEqual({ 'session-1': null });
});

test('resetConnection makes an unchanged listener report again', async () => {
    const { events, waitForEvent } = await recordEvents();
    await database.resetConnection();
    await waitForEvent((event) => event.documentsById);
    expect(events[0]).toBe('disconnect');
});

test('a write made offline is not reported until the server confirms it', async () => {
    const { events, waitForEvent } = await recordEvents();
    const disablePromise = disableNetwork(clients.owner);
    const commitPromise = commitSessionWrite('create', 'new', buildSession({ id: 'new' }));
    await Promise.all([disablePromise, waitForEvent((event) => event === 'disconnect')]);
    const offlineResults = events.filter((event) => event !== 'disconnect');
    await enableNetwork(clients.owner);
    await commitPromise;
    expect(offlineResults).toEqual([]);
});

test('the user listener reports a deleted profile as null', async () => {
    const { waitForEvent } = await recordEvents({ collectionName: 'users' });
    await clients.writeAsServer({ [`users/${OWNER_UID}`]: null });
    expect(await waitForEvent((event) => event.documentsById)).toEqual({
        documentsById: { [OWNER_UID]: null },
    });
});
