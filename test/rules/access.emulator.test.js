import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    limit,
    orderBy,
    query,
    serverTimestamp,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import { buildAlertRule, buildSpot, buildUser } from '../support/fixtures.js';
import { convertTimesToDates, OWNER_UID } from '../support/serverDocuments.js';
import { buildSessionWrite, setUpRulesClients } from '../support/serverRules.js';

const clients = setUpRulesClients();

const COLLECTIONS = [
    {
        collectionId: 'users',
        storedId: OWNER_UID,
        newId: OWNER_UID,
        newFields: buildUser(),
        changes: { uses24HourClock: false },
        ownerOperations: ['get', 'update'],
    },
    {
        collectionId: 'spots',
        storedId: 'spot-1',
        newId: 'new-spot',
        newFields: buildSpot({ id: 'new-spot', updatedAt: serverTimestamp() }),
        changes: { name: 'Molhe Leste', updatedAt: serverTimestamp() },
        ownerOperations: ['get', 'list', 'update'],
    },
    {
        collectionId: 'sessions',
        storedId: 'session-1',
        newId: 'new-session',
        newFields: buildSessionWrite(),
        changes: { rating: 4, updatedAt: serverTimestamp() },
        ownerOperations: ['get', 'list', 'create', 'update', 'delete'],
    },
    {
        collectionId: 'alertRules',
        storedId: 'spot-1',
        newId: 'spot-2',
        newFields: buildAlertRule({ spotId: 'spot-2' }),
        changes: { minScore: 80 },
        ownerOperations: ['get', 'list', 'update'],
    },
    {
        collectionId: 'alertEvents',
        storedId: 'spot-1_2026-01-15',
        newId: 'spot-1_2026-01-16',
        newFields: { uid: OWNER_UID },
        changes: { score: 99 },
        ownerOperations: ['get', 'list'],
    },
    ...['forecastCache', 'quotas', 'sessionSummaries'].map((collectionId) => ({
        collectionId,
        storedId: 'stored',
        newId: 'new',
        newFields: { uid: OWNER_UID },
        changes: { callCount: 0 },
        ownerOperations: [],
    })),
];

describe.each(COLLECTIONS)('$collectionId', (description) => {
    const { collectionId, storedId, newId, newFields, changes, ownerOperations } = description;
    const storedPath = `${collectionId}/${storedId}`;
    const newPath = `${collectionId}/${newId}`;
    const operations = {
        get: (client) => getDoc(doc(client, storedPath)),
        list: (client) =>
            getDocs(query(collection(client, collectionId), where('uid', '==', OWNER_UID))),
        create: async (client) => {
            await clients.writeAsServer({ [newPath]: null });
            await setDoc(doc(client, newPath), convertTimesToDates(newFields));
        },
        update: (client) => updateDoc(doc(client, storedPath), changes),
        delete: (client) => deleteDoc(doc(client, storedPath)),
    };

    beforeEach(() => clients.writeAsServer({ [storedPath]: { uid: OWNER_UID } }));

    describe.each(Object.entries(operations))('%s', (operationName, runOperation) => {
        const isAllowed = ownerOperations.includes(operationName);
        const assertOwnerOutcome = isAllowed ? assertSucceeds : assertFails;

        test(`is ${isAllowed ? 'allowed' : 'denied'} for the owner`, async () => {
            await assertOwnerOutcome(runOperation(clients.owner));
        });

        test('is denied for another user', async () => {
            await assertFails(runOperation(clients.otherUser));
        });

        test('is denied for a signed-out client', async () => {
            await assertFails(runOperation(clients.signedOut));
        });
    });

    describe.each(['create', 'update', 'delete'])('%s by the owner', (operationName) => {
        test.each([
            ['during account deletion', { deletionStartedAt: '2026-01-13T07:12:00.000Z' }],
            ['after account deletion', null],
        ])('is denied %s', async (_, userFields) => {
            await clients.writeAsServer({ [`users/${OWNER_UID}`]: userFields });
            await assertFails(operations[operationName](clients.owner));
        });
    });

    test('a query without a uid filter is denied', async () => {
        await assertFails(getDocs(collection(clients.owner, collectionId)));
    });
});

test('the owner can query the 20 most recent alert events', async () => {
    const constraints = [where('uid', '==', OWNER_UID), orderBy('sentAt', 'desc'), limit(20)];
    const events = await getDocs(query(collection(clients.owner, 'alertEvents'), ...constraints));
    expect(events.size).toBe(1);
});

test('a deleted user can read that the profile is missing', async () => {
    await clients.writeAsServer({ [`users/${OWNER_UID}`]: null });
    expect((await getDoc(doc(clients.owner, 'users', OWNER_UID))).exists()).toBe(false);
});
