import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import orderBy from 'lodash/orderBy.js';
import { COLLECTION_NAMES } from './documentCache.js';
import { updateSessionIndex } from './sessionIndex.js';

/** Returns `document` after `write`. A missing document is null, and an update cannot create one. */
export function applyWrite(document, { operation, fields }) {
    if (operation === 'create') {
        return document ?? fields;
    }
    return operation === 'update' && document ? { ...document, ...fields } : null;
}

/** Publishes the cached documents, with the pending writes applied over them, to `store`. */
export function createDocumentView({ store, documentCache, signal }) {
    const visibleCollections = Object.fromEntries(
        COLLECTION_NAMES.map((name) => [name, new Map()]),
    );
    const listVisible = (collectionName) => [...visibleCollections[collectionName].values()];

    const stateBuilders = {
        users: () => ({ user: listVisible('users')[0] ?? null }),
        spots: () => ({ spots: orderBy(listVisible('spots'), ['createdAt', 'id']) }),
        alertRules: () => ({ alertRules: listVisible('alertRules') }),
        alertEvents: () => ({
            alertEvents: orderBy(
                listVisible('alertEvents'),
                ['sentAt', 'forecastHour'],
                ['desc', 'asc'],
            ),
        }),
        sessions: (changes) =>
            updateSessionIndex(store.getState(), {
                removedSessions: changes.map(({ oldDocument }) => oldDocument).filter(Boolean),
                addedSessions: changes.map(({ newDocument }) => newDocument).filter(Boolean),
            }),
    };

    function listPendingWrites(collectionName) {
        return store
            .getState()
            .pendingWrites.filter((write) => write.collectionName === collectionName);
    }

    /** Includes the visible ids, so that a document that has left the cache is hidden. */
    function listDocumentIds(collectionName) {
        return new Set([
            ...documentCache.getCollection(collectionName).keys(),
            ...visibleCollections[collectionName].keys(),
            ...listPendingWrites(collectionName).map((write) => write.documentId),
        ]);
    }

    function computeVisibleDocument(cachedDocument = null, pendingWrites = []) {
        const document = pendingWrites.reduce(applyWrite, cachedDocument);
        // Listeners are independent, so a document can arrive before its spot or outlast it.
        const isOrphan = document?.spotId && !visibleCollections.spots.has(document.spotId);
        return isOrphan ? null : document;
    }

    /** Recomputes the documents and returns the part of the state that changed. */
    function updateVisibleDocuments(collectionName, documentIds = listDocumentIds(collectionName)) {
        const cachedDocuments = documentCache.getCollection(collectionName);
        const visibleDocuments = visibleCollections[collectionName];
        const writesById = groupBy(listPendingWrites(collectionName), 'documentId');
        const changes = [];
        documentIds.forEach((id) => {
            const oldDocument = visibleDocuments.get(id) ?? null;
            const newDocument = computeVisibleDocument(cachedDocuments.get(id), writesById[id]);
            if (isEqual(oldDocument, newDocument)) {
                return;
            }
            changes.push({ oldDocument, newDocument });
            if (newDocument) {
                visibleDocuments.set(id, newDocument);
            } else {
                visibleDocuments.delete(id);
            }
        });
        return changes.length > 0 ? stateBuilders[collectionName](changes) : {};
    }

    function publishAll() {
        const stateParts = COLLECTION_NAMES.map((name) => updateVisibleDocuments(name));
        store.setState(Object.assign({}, ...stateParts));
    }

    function publishDocuments(collectionName, documentIds) {
        if (collectionName === 'spots') {
            publishAll();
        } else {
            store.setState(updateVisibleDocuments(collectionName, documentIds));
        }
    }

    /** The session listener covers only recent changes, so it does not report these deletions. */
    function removeSessionsOfSpots(spotIds) {
        const entries = [...documentCache.getCollection('sessions').values()]
            .filter((session) => spotIds.includes(session.spotId))
            .map((session) => [session.id, null]);
        documentCache.setDocuments('sessions', Object.fromEntries(entries));
    }

    return {
        publishAll,
        publishDocuments,

        getDocument: (collectionName, id) => visibleCollections[collectionName].get(id) ?? null,

        /** Caches and publishes documents that the server has confirmed; null deletes. */
        confirmDocuments(collectionName, documentsById) {
            // A late response must not write to the storage of a closed or erased account.
            if (signal.aborted) {
                return;
            }
            const changedIds = documentCache.setDocuments(collectionName, documentsById);
            if (changedIds.length === 0) {
                return;
            }
            if (collectionName === 'spots') {
                removeSessionsOfSpots(changedIds.filter((id) => !documentsById[id]));
            }
            publishDocuments(collectionName, changedIds);
            documentCache.saveChanges();
        },
    };
}
