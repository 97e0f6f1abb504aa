import isEqual from 'lodash/isEqual.js';
import { logHandledError } from '../utils/logging.js';
import { getKeyKind } from './persistedSchema.js';

export const COLLECTION_NAMES = ['users', 'spots', 'alertRules', 'alertEvents', 'sessions'];

/** The collections that `hasSynced` covers. */
export const LOG_COLLECTION_NAMES = ['spots', 'sessions'];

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
        corruptKeys.filter((key) => COLLECTION_NAMES.includes(getKeyKind(key))),
    );
    const isLogCorrupt = corruptKeys.some((key) => LOG_COLLECTION_NAMES.includes(getKeyKind(key)));
    let [savedSyncState] = valuesByKind.syncState;
    // A corrupt shard resets the cursor, so that its documents are downloaded again.
    let syncState = (!isLogCorrupt && savedSyncState) || INITIAL_SYNC_STATE;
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
            const entries = shardKeys.map((shardKey) => [shardKey, shards[shardKey] ?? {}]);
            await accountStorage.saveValues(Object.fromEntries(entries));
            // The cursor is written last, so it never covers a document that was not stored.
            if (currentSyncState !== savedSyncState) {
                await accountStorage.saveValues({ syncState: currentSyncState });
                savedSyncState = currentSyncState;
            }
        } catch (error) {
            shardKeys.forEach((shardKey) => unsavedShardKeys.add(shardKey));
            throw error;
        }
    }

    /** Resolves once every change so far is on the device. The next call repeats a failed save. */
    function saveChanges() {
        const currentSave = lastSave.then(writeUnsavedShards);
        // This handler also lets a caller ignore the returned promise.
        lastSave = currentSave.catch(logHandledError);
        return currentSave;
    }

    function loadShard(collectionName, shard) {
        Object.keys(shard).forEach((id) => {
            // An interrupted save can leave a session that changed month in both shards.
            if (collections[collectionName].has(id)) {
                unsavedShardKeys.add(removeDocument(collectionName, id));
            }
            storeDocument(collectionName, id, shard[id]);
        });
    }

    COLLECTION_NAMES.forEach((name) =>
        valuesByKind[name].forEach((shard) => loadShard(name, shard)),
    );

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
            saveChanges();
        },

        saveChanges,
    };
}
