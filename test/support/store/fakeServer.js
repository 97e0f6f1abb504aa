import { AppError, DAY_MS, ERROR_REASONS, isSpotActive } from '@swellback/domain';
import { COLLECTION_NAMES } from '../../../store/documentCache.js';

/** Firestore's documents, under the conditions of firestore.rules that depend on other data. */
export function createFakeServer(clock) {
    const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
    const changeListeners = new Set();

    const getRecord = (collectionName, id) => collections[collectionName].get(id);
    const getDocument = (collectionName, id) => getRecord(collectionName, id)?.document ?? null;

    /** Writes with no rules, as the Admin SDK does; null deletes. */
    function setDocument(collectionName, id, document) {
        if (document) {
            collections[collectionName].set(id, { document, updatedAtMs: clock.getNowMs() });
        } else {
            collections[collectionName].delete(id);
        }
        changeListeners.forEach((listener) => listener(collectionName, id));
    }

    function isAllowedSession(user, oldSession, { spotId, startAt, createdAt }) {
        const nowMs = clock.getNowMs();
        const isOwnActiveSpot =
            getDocument('spots', spotId)?.uid === user.uid && isSpotActive({ user, spotId, nowMs });
        return (
            Date.parse(startAt) <= nowMs + DAY_MS &&
            (!oldSession || oldSession.createdAt === createdAt) &&
            (oldSession?.spotId === spotId || isOwnActiveSpot)
        );
    }

    /** Returns the document after `write`, or throws when the rules refuse it. */
    function evaluateWrite(uid, { collectionName, documentId, operation, fields }) {
        const user = getDocument('users', uid);
        const oldDocument = getDocument(collectionName, documentId);
        const newDocument = { create: fields, update: { ...oldDocument, ...fields }, delete: null }[
            operation
        ];
        const isAllowed =
            user &&
            !user.deletionStartedAt &&
            (oldDocument ? oldDocument.uid === uid : operation !== 'update') &&
            (collectionName !== 'sessions' ||
                !newDocument ||
                isAllowedSession(user, oldDocument, newDocument));
        if (!isAllowed) {
            const message = `The rules refuse to ${operation} ${collectionName}/${documentId}`;
            throw new AppError(ERROR_REASONS.permissionDenied, message);
        }
        return newDocument;
    }

    return {
        clock,
        changeListeners,
        /** Firebase Auth's users. */
        uidsByIdToken: new Map(),
        lastUserNumber: 0,
        /** The accounts that the billing service considers paid. */
        subscriberUids: new Set(),
        getRecord,
        getDocument,
        setDocument,
        updateDocument: (collectionName, id, fields) =>
            setDocument(collectionName, id, { ...getDocument(collectionName, id), ...fields }),
        listIds: (collectionName) => [...collections[collectionName].keys()],
        listDocuments: (collectionName) =>
            [...collections[collectionName].values()].map((record) => record.document),

        writeDocuments(documentsByPath) {
            Object.entries(documentsByPath).forEach(([path, { updatedAt, ...document }]) =>
                setDocument(...path.split('/'), document),
            );
        },

        /** Applies all of a client's `writes` or none. */
        commitWrites(uid, writes) {
            const documents = writes.map((write) => evaluateWrite(uid, write));
            writes.forEach(({ collectionName, documentId }, index) =>
                setDocument(collectionName, documentId, documents[index]),
            );
        },
    };
}
