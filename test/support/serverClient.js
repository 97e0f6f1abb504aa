import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { initializeEmulatorApp } from '../../dev/functions/emulatorApp.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { parseDocument, parseDocuments } from '../../functions/database.js';
import { convertTimesToDates, OWNER_UID } from './serverDocuments.js';

/**
 * Runs the functions in this process against a new, empty emulator project.
 * `createOtherServices(firestore)` returns every service except `firestore` and `auth`.
 */
export function createServerClient(createOtherServices) {
    const app = initializeEmulatorApp(`demo-${randomUUID()}`);
    const firestore = getFirestore(app);
    const services = { firestore, auth: getAuth(app), ...createOtherServices(firestore) };
    const functions = createFunctions({ createServices: () => services });
    const callAs = (uid, name, data) => functions[name].run({ data, auth: uid && { uid } });

    return {
        ...services,
        callAs,
        call: (name, data) => callAs(OWNER_UID, name, data),
        runSchedule: () => functions.evaluateDueAlertRules.run(),
        readDocument: async (path) => parseDocument(await firestore.doc(path).get()),
        readCollection: async (id) => parseDocuments(await firestore.collection(id).get()),
        async listDocumentPaths() {
            const collections = await firestore.listCollections();
            const pages = await Promise.all(collections.map((query) => query.select().get()));
            return pages.flatMap((page) => page.docs.map(({ ref }) => ref.path)).sort();
        },
        async writeDocuments(documentsByPath) {
            for (const entries of chunk(Object.entries(documentsByPath), 500)) {
                const batch = firestore.batch();
                entries.forEach(([path, fields]) =>
                    batch.set(firestore.doc(path), convertTimesToDates(fields), { merge: true }),
                );
                await batch.commit();
            }
        },
        async closeClient() {
            await firestore.terminate();
            await deleteApp(app);
        },
    };
}
