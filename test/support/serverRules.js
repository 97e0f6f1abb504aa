import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { buildSession } from './fixtures.js';
import {
    buildOtherUserDocuments,
    buildOwnerDocuments,
    convertTimesToDates,
    OTHER_UID,
    OWNER_UID,
} from './serverDocuments.js';

/** Returns the fields with which the app creates the session `new-session`. */
export function buildSessionWrite(overrides) {
    const session = convertTimesToDates(buildSession({ id: 'new-session' }));
    return { ...session, updatedAt: serverTimestamp(), ...overrides };
}

/**
 * Returns `{ owner, otherUser, signedOut }` Firestore clients under firestore.rules. Before each
 * test, the owner is on the free plan with three spots, of which `spot-3` is locked.
 */
export function setUpRulesClients() {
    let environment;
    const clients = {
        /** Merges fields into each document as the server; null deletes it. */
        writeAsServer: (documentsByPath) =>
            environment.withSecurityRulesDisabled((context) => {
                const firestore = context.firestore();
                const batch = writeBatch(firestore);
                Object.entries(documentsByPath).forEach(([path, fields]) =>
                    fields
                        ? batch.set(doc(firestore, path), convertTimesToDates(fields), {
                              merge: true,
                          })
                        : batch.delete(doc(firestore, path)),
                );
                return batch.commit();
            }),
    };
    beforeAll(async () => {
        // The SDK logs every denied write, which these tests expect.
        setLogLevel('silent');
        const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
        environment = await initializeTestEnvironment({
            projectId: `demo-${randomUUID()}`,
            firestore: { rules },
        });
        clients.owner = environment.authenticatedContext(OWNER_UID).firestore();
        clients.otherUser = environment.authenticatedContext(OTHER_UID).firestore();
        clients.signedOut = environment.unauthenticatedContext().firestore();
    });
    beforeEach(async () => {
        await environment.clearFirestore();
        await clients.writeAsServer({
            ...buildOwnerDocuments({ spotCount: 3 }),
            ...buildOtherUserDocuments(),
            'alertEvents/spot-1_2026-01-15': { uid: OWNER_UID, sentAt: '2026-01-13T07:12:00.000Z' },
        });
    });
    afterAll(() => environment.cleanup());
    return clients;
}
