import isEqual from 'lodash/isEqual.js';
import { logBackgroundError } from '../utils/logging.js';

export const COLLECTION_NAMES = ['users', 'spots', 'alertRules', 'alertEvents', 'sessions'];

const INITIAL_SYNC_STATE = { sessionCursorMs: 0, hasSynced: false };

/** Sessions are stored by month, so the cost of a save does not grow with the history. */
function getShardKey(collectionName, document) {
    return collectionName === 'sessions'
        ? `sessions/${document.startAt.slice(0, 7)}`
        : collectionName;
}

/** The device's copy of the documents that the server has confirmed. */
export function createDocumentCache({ accountStorage, valuesByKind, corruptKeys }) {
    const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
    const shards = {};
    const unsavedShardKeys = new Set(
        corruptKeys.filter((key) => COLLECTION_NAMES.includes(key.split('/')[0])),
    );
    // A corrupt shard resets the cursor, so that its documents are downloaded again.
    let syncState =
        (unsavedShardKeys.size === 0 && valuesByKind.syncState[0]) || INITIAL_SYNC_STATE;
    let lastSave = Promise.resolve();

    function storeDocument(collectionName, documentId, document) {
        const shardKey = getShardKey(collectionName, document);
        shards[shardKey] ??= {};
        shards[shardKey][documentId] = document;
        collections[collectionName].set(documentId, document);
        return shardKey;
    }

    function removeDocument(collectionName, documentId) {
        const shardKey = getShardKey(collectionName, collections[collectionName].get(documentId));
        delete shards[shardKey][documentId];
        collections[collectionName].delete(documentId);
        return shardKey;
    }

    async function writeUnsavedShards() {
        const shardKeys = [...unsavedShardKeys];
        const currentSyncState = syncState;
        unsavedShardKeys.clear();
        try {
            if (shardKeys.length > 0) {
                const entries = shardKeys.map((shardKey) => [shardKey, shards[shardKey] ?? {}]);
                await accountStorage.saveValues(Object.fromEntries(entries));
            }
            // The cursor is written last, so it never covers a document that was not stored.
            await accountStorage.saveValues({ syncState: currentSyncState });
        } catch (error) {
            shardKeys.forEach((shardKey) => unsavedShardKeys.add(shardKey));
            logBackgroundError(error);
        }
    }

    COLLECTION_NAMES.forEach((collectionName) => {
        valuesByKind[collectionName].forEach((shard) => {
            Object.keys(shard).forEach((id) => storeDocument(collectionName, id, shard[id]));
        });
    });

    return {
        /** Returns a Map from document id to document. Callers must not change it. */
        getCollection: (collectionName) => collections[collectionName],

        /** Stores `documentsById`, where null deletes. Returns the ids whose content changed. */
        setDocuments(collectionName, documentsById) {
            const collection = collections[collectionName];
            const changedIds = Object.keys(documentsById).filter(
                (id) => !isEqual(collection.get(id) ?? null, documentsById[id]),
            );
            changedIds.forEach((id) => {
                if (collection.has(id)) {
                    unsavedShardKeys.add(removeDocument(collectionName, id));
                }
                if (documentsById[id]) {
                    unsavedShardKeys.add(storeDocument(collectionName, id, documentsById[id]));
                }
            });
            return changedIds;
        },

        getSyncState: () => syncState,

        updateSyncState(fields) {
            syncState = { ...syncState, ...fields };
        },

        /** Never rejects: the server holds these documents, and the next call tries again. */
        saveChanges() {
            lastSave = lastSave.then(writeUnsavedShards);
            return lastSave;
        },
    };
}
