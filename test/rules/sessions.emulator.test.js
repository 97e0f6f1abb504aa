import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
    DURATION_MINUTES_RANGE,
    HOUR_MS,
    MAX_BOARD_LENGTH,
    MAX_NOTES_LENGTH,
    RATING_RANGE,
    sessionInputSchema,
} from '@swellback/domain';
import {
    collection,
    deleteDoc,
    doc,
    getCountFromServer,
    getDoc,
    getDocs,
    query,
    runTransaction,
    serverTimestamp,
    setDoc,
    updateDoc,
    where,
    writeBatch,
} from 'firebase/firestore';
import omit from 'lodash/omit.js';
import range from 'lodash/range.js';
import { buildSnapshot } from '../support/fixtures.js';
import {
    buildOwnerDocuments,
    EXPIRED_PLAN,
    OTHER_UID,
    OWNER_UID,
    PREMIUM_PLAN,
} from '../support/serverDocuments.js';
import { buildSessionWrite, setUpRulesClients } from '../support/serverRules.js';

const clients = setUpRulesClients();

const getReference = (id) => doc(clients.owner, 'sessions', id);
const createSession = (overrides) =>
    setDoc(getReference('new-session'), buildSessionWrite(overrides));
const updateSession = (id, changes) =>
    updateDoc(getReference(id), { updatedAt: serverTimestamp(), ...changes });
const createOwnerQuery = (...constraints) =>
    query(collection(clients.owner, 'sessions'), where('uid', '==', OWNER_UID), ...constraints);

describe('fields', () => {
    test.each([
        { rating: RATING_RANGE.min },
        { rating: RATING_RANGE.max },
        { durationMin: DURATION_MINUTES_RANGE.min },
        { durationMin: DURATION_MINUTES_RANGE.max },
        { startAt: new Date('2017-01-01T00:00+14:00') },
        { snapshot: null, snapshotState: 'pending' },
        { snapshot: null, snapshotState: 'failed' },
    ])('accepts %j', async (overrides) => {
        await assertSucceeds(createSession(overrides));
    });

    test.each(['a', 'é', '波', '🌊'])('accepts full-length text made of %s', async (character) => {
        const text = sessionInputSchema.pick({ board: true, notes: true }).parse({
            board: character.repeat(MAX_BOARD_LENGTH),
            notes: character.repeat(MAX_NOTES_LENGTH),
        });
        await assertSucceeds(createSession(text));
    });

    test('accepts times from a device whose clock is 12 hours ahead', async () => {
        await updateSession('session-1', {});
        const serverTimeMs = (await getDoc(getReference('session-1'))).get('updatedAt').toMillis();
        const deviceTime = new Date(serverTimeMs + 12 * HOUR_MS);
        await assertSucceeds(createSession({ startAt: deviceTime, createdAt: deviceTime }));
    });

    describe.each([
        ['an extra field', { isPublic: true }],
        ['an id that differs from the path', { id: 'another-id' }],
        ['the uid of another user', { uid: OTHER_UID }],
        ['a numeric spotId', { spotId: 1 }],
        ['a missing spot', { spotId: 'missing-spot' }],
        ['the spot of another user', { spotId: 'other-spot' }],
        ['a locked spot', { spotId: 'spot-3' }],
        ['a start before 2017 in every zone', { startAt: new Date('2016-12-31T23:59+14:00') }],
        ['a future start', { startAt: new Date('2200-01-01') }],
        ['a string startAt', { startAt: '2025-10-14T07:00:00.000Z' }],
        ['a short duration', { durationMin: DURATION_MINUTES_RANGE.min - 1 }],
        ['a long duration', { durationMin: DURATION_MINUTES_RANGE.max + 1 }],
        ['a low rating', { rating: RATING_RANGE.min - 1 }],
        ['a high rating', { rating: RATING_RANGE.max + 1 }],
        ['a fractional rating', { rating: 7.5 }],
        ['a string rating', { rating: '7' }],
        ['a long board', { board: 'a'.repeat(MAX_BOARD_LENGTH + 1) }],
        ['a numeric board', { board: 6 }],
        ['long notes', { notes: 'a'.repeat(MAX_NOTES_LENGTH + 1) }],
        ['null notes', { notes: null }],
        ['an unknown snapshotState', { snapshot: null, snapshotState: 'done' }],
        ['the ready state without a snapshot', { snapshot: null }],
        ['the pending state with a snapshot', { snapshotState: 'pending' }],
        ['a string createdAt', { createdAt: '2025-10-14T10:00:00.000Z' }],
        ['a client updatedAt', { updatedAt: new Date('2025-10-15') }],
    ])('%s', (_, fields) => {
        test('is rejected in a create', async () => {
            await assertFails(createSession(fields));
        });

        test('is rejected in an update', async () => {
            await assertFails(updateSession('session-1', fields));
        });
    });

    test.each(Object.keys(buildSessionWrite()))('rejects a session without %s', async (field) => {
        await assertFails(setDoc(getReference('new-session'), omit(buildSessionWrite(), field)));
    });

    test('rejects a changed createdAt', async () => {
        await assertFails(updateSession('session-1', { createdAt: new Date('2025-10-15') }));
    });

    test('rejects overwriting the session of another user', async () => {
        const session = buildSessionWrite({ id: 'other-session' });
        await assertFails(setDoc(getReference('other-session'), session));
    });
});

describe('snapshot', () => {
    const { source } = buildSnapshot();

    test.each([
        { wavePeriodS: null, waveDirDeg: null },
        { waveDirDeg: 360, swellDirDeg: 360, windDirDeg: 360 },
        { waveHeightM: 0, swellHeightM: 0, swellPeriodS: 0, windSpeedMs: 0 },
        { tideHeightM: -8, tideTrend: 'slack' },
    ])('accepts %j', async (overrides) => {
        await assertSucceeds(createSession({ snapshot: buildSnapshot(overrides) }));
    });

    test.each([
        { extra: 1 },
        { time: 'yesterday' },
        { waveHeightM: -0.1 },
        { waveHeightM: NaN },
        { wavePeriodS: '10' },
        { waveDirDeg: -1 },
        { swellHeightM: Infinity },
        { swellPeriodS: null },
        { swellDirDeg: 361 },
        { isSwellEstimated: 'no' },
        { windSpeedMs: null },
        { windDirDeg: 'W' },
        { tideHeightM: 100 },
        { tideTrend: 'high' },
        { source: 'model' },
        { source: { ...source, extra: 'a' } },
        { source: { ...source, marine: 1 } },
        { source: omit(source, 'modelRun') },
    ])('rejects %o', async (overrides) => {
        await assertFails(createSession({ snapshot: buildSnapshot(overrides) }));
    });

    test.each(Object.keys(buildSnapshot()))('rejects a snapshot without %s', async (field) => {
        await assertFails(createSession({ snapshot: omit(buildSnapshot(), field) }));
    });
});

describe('plan', () => {
    test('premium allows a session at a spot outside activeSpotIds', async () => {
        await clients.writeAsServer({ [`users/${OWNER_UID}`]: PREMIUM_PLAN });
        await assertSucceeds(createSession({ spotId: 'spot-3' }));
    });

    test('premium allows moving a session to a spot outside activeSpotIds', async () => {
        await clients.writeAsServer({ [`users/${OWNER_UID}`]: PREMIUM_PLAN });
        await assertSucceeds(updateSession('session-1', { spotId: 'spot-3', board: 'Fish' }));
    });

    test('premium does not allow a session at the spot of another user', async () => {
        await clients.writeAsServer({ [`users/${OWNER_UID}`]: PREMIUM_PLAN });
        await assertFails(createSession({ spotId: 'other-spot' }));
    });

    test('expired premium locks a spot outside activeSpotIds', async () => {
        await clients.writeAsServer({ [`users/${OWNER_UID}`]: EXPIRED_PLAN });
        await assertFails(createSession({ spotId: 'spot-3' }));
    });

    test('a session at a locked spot stays editable', async () => {
        await assertSucceeds(updateSession('session-3', { rating: 5 }));
    });

    test('a session can move from a locked spot to an active one', async () => {
        await assertSucceeds(updateSession('session-3', { spotId: 'spot-2' }));
    });
});

describe('retries', () => {
    test('a create can be replayed', async () => {
        await createSession();
        await assertSucceeds(createSession());
    });

    test('deleting a missing session succeeds', async () => {
        await assertSucceeds(deleteDoc(getReference('missing-session')));
    });

    test('reading a missing session succeeds', async () => {
        expect((await getDoc(getReference('missing-session'))).exists()).toBe(false);
    });

    test('a replayed update does not restore a deleted session', async () => {
        await deleteDoc(getReference('session-1'));
        await assertFails(updateSession('session-1', { rating: 5 }));
    });
});

describe('bulk access', () => {
    test('the owner can query the sessions changed since a cursor', async () => {
        await updateSession('session-2', { rating: 5 });
        const changes = await getDocs(
            createOwnerQuery(where('updatedAt', '>', new Date('2025-10-15'))),
        );
        expect(changes.docs.map(({ id }) => id)).toEqual(['session-2']);
    });

    test('the owner can count the sessions', async () => {
        expect((await getCountFromServer(createOwnerQuery())).data().count).toBe(3);
    });

    test('a batch creates 200 sessions at one spot', async () => {
        const batch = writeBatch(clients.owner);
        range(200)
            .map((index) => `imported-${index}`)
            .forEach((id) => batch.set(getReference(id), buildSessionWrite({ id, board: 'Fish' })));
        await assertSucceeds(batch.commit());
    });

    test('a transaction sets the snapshots of 50 sessions at 50 spots', async () => {
        const session = { snapshot: null, snapshotState: 'pending' };
        await clients.writeAsServer(buildOwnerDocuments({ spotCount: 50, session }));
        const references = range(50).map((index) => getReference(`session-${index + 1}`));
        const changes = {
            snapshot: buildSnapshot(),
            snapshotState: 'ready',
            updatedAt: serverTimestamp(),
        };
        await assertSucceeds(
            runTransaction(clients.owner, async (transaction) => {
                await Promise.all(references.map((reference) => transaction.get(reference)));
                references.forEach((reference) => transaction.update(reference, changes));
            }),
        );
    });
});
