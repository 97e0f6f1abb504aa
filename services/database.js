import { AppError, ERROR_REASONS } from '@swellback/domain';
import {
    deleteDoc,
    disableNetwork,
    doc,
    enableNetwork,
    getCountFromServer,
    runTransaction,
    serverTimestamp,
    setDoc,
    updateDoc,
    writeBatch,
} from 'firebase/firestore';
import { convertToFirestoreFields, readDocument } from './firestoreConversion.js';
import { createOwnerQuery, subscribeToCollection } from './firestoreSubscriptions.js';

const REFUSAL_CODES = ['permission-denied', 'not-found', 'invalid-argument'];
const COLLECTIONS_WITH_UPDATE_TIME = ['spots', 'sessions'];

function throwAppError(error) {
    const isRefusal = REFUSAL_CODES.includes(error.code);
    const reason = isRefusal ? ERROR_REASONS.permissionDenied : ERROR_REASONS.unreachable;
    throw new AppError(reason, `Firestore request failed: ${error.message}`, { cause: error });
}

function buildWriteData(collectionName, fields) {
    const data = convertToFirestoreFields(fields);
    return COLLECTIONS_WITH_UPDATE_TIME.includes(collectionName)
        ? { ...data, updatedAt: serverTimestamp() }
        : data;
}

export function createDatabase(firestore) {
    const unansweredWrites = new Set();

    const hasUnansweredWrite = (documentId) =>
        [...unansweredWrites].some((write) => write.documentId === documentId);

    async function sendWrite({ collectionName, documentId, operation, fields }) {
        const reference = doc(firestore, collectionName, documentId);
        if (operation === 'delete') {
            return deleteDoc(reference);
        }
        const data = buildWriteData(collectionName, fields);
        return operation === 'create' ? setDoc(reference, data) : updateDoc(reference, data);
    }

    async function updateInTransaction(transaction, sessionIds, getFields) {
        const snapshots = await Promise.all(
            sessionIds.map((sessionId) => transaction.get(doc(firestore, 'sessions', sessionId))),
        );
        return snapshots.map((snapshot) => {
            if (!snapshot.exists()) {
                return null;
            }
            const session = readDocument(snapshot);
            const fields = getFields(session);
            if (fields) {
                transaction.update(snapshot.ref, buildWriteData('sessions', fields));
            }
            return { ...session, ...fields };
        });
    }

    return {
        subscribeToCollection: (target, listeners) =>
            subscribeToCollection(firestore, { ...target, hasUnansweredWrite }, listeners),

        /** Offline, the promise stays unsettled and the SDK sends the write on reconnection. */
        commitWrite(write) {
            unansweredWrites.add(write);
            return sendWrite(write)
                .catch(throwAppError)
                .finally(() => unansweredWrites.delete(write));
        },

        createSessions(sessions) {
            const batch = writeBatch(firestore);
            sessions.forEach((session) =>
                batch.set(
                    doc(firestore, 'sessions', session.id),
                    buildWriteData('sessions', session),
                ),
            );
            return batch.commit().catch(throwAppError);
        },

        /**
         * Updates each session with `getFields(serverSession)` unless that returns null, in one
         * transaction. Resolves to the resulting sessions, with null for a deleted one.
         */
        updateSessions: (sessionIds, getFields) =>
            runTransaction(firestore, (transaction) =>
                updateInTransaction(transaction, sessionIds, getFields),
            ).catch(throwAppError),

        async countSessions(uid) {
            const sessionsQuery = createOwnerQuery(firestore, { collectionName: 'sessions', uid });
            const result = await getCountFromServer(sessionsQuery).catch(throwAppError);
            return result.data().count;
        },

        /** Reopens the streams at once, instead of after the SDK's backoff. */
        async resetConnection() {
            await disableNetwork(firestore);
            await enableNetwork(firestore);
        },
    };
}
