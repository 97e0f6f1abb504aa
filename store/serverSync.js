import difference from 'lodash/difference.js';
import { logBackgroundError } from '../utils/logging.js';
import { createBackgroundTask } from './backgroundTask.js';
import { COLLECTION_NAMES } from './documentCache.js';

/** A write's server timestamp precedes its commit, so the cursor overlaps the previous sync. */
const CURSOR_OVERLAP_MS = 10_000;
const RESUBSCRIBE_DELAY_MS = 15_000;

/** Keeps the document cache in step with Firestore. */
export function createServerSync(context, { onAccountDeleted }) {
    const { uid, store, services, documentCache, documentView, connection, signal } = context;
    const cancelFunctions = {};
    const syncedCollectionNames = new Set();
    signal.addEventListener('abort', () =>
        Object.values(cancelFunctions).forEach((cancel) => cancel()),
    );

    /** Returns a null entry for each cached document that the server no longer has. */
    function findDeletions(collectionName, serverIds) {
        const cachedIds = [...documentCache.getCollection(collectionName).keys()];
        return Object.fromEntries(difference(cachedIds, serverIds).map((id) => [id, null]));
    }

    function recordSyncProgress(collectionName, latestUpdateMs) {
        const { sessionCursorMs, hasSynced } = documentCache.getSyncState();
        if (collectionName === 'sessions' && latestUpdateMs > sessionCursorMs) {
            documentCache.updateSyncState({ sessionCursorMs: latestUpdateMs });
            documentCache.saveChanges();
        }
        syncedCollectionNames.add(collectionName);
        if (!hasSynced && ['spots', 'sessions'].every((name) => syncedCollectionNames.has(name))) {
            documentCache.updateSyncState({ hasSynced: true });
            documentCache.saveChanges();
            store.setState({ hasSynced: true });
        }
    }

    function subscribeToCollection(collectionName, updatedAfterMs) {
        // Replaying a write needs current sessions, so their listener decides the connection status.
        const reportsConnection = collectionName === 'sessions';
        let isFirstResult = true;

        const onChange = ({ documentsById, latestUpdateMs, getAllIds }) => {
            if (collectionName === 'users' && !documentsById[uid]) {
                onAccountDeleted();
                return;
            }
            const deletions =
                isFirstResult && getAllIds && findDeletions(collectionName, getAllIds());
            isFirstResult = false;
            documentView.confirmDocuments(collectionName, { ...deletions, ...documentsById });
            recordSyncProgress(collectionName, latestUpdateMs);
            if (reportsConnection) {
                connection.reportResponse();
            }
        };
        const onDisconnect = () => reportsConnection && connection.reportDisconnect();
        const onError = (error) => {
            logBackgroundError(error);
            onDisconnect();
            const resubscribeTimer = setTimeout(
                () => subscribeToCollection(collectionName, updatedAfterMs),
                RESUBSCRIBE_DELAY_MS,
            );
            cancelFunctions[collectionName] = () => clearTimeout(resubscribeTimer);
        };

        cancelFunctions[collectionName]?.();
        cancelFunctions[collectionName] = services.database.subscribe(
            { collectionName, uid, updatedAfterMs },
            { onChange, onDisconnect, onError },
        );
    }

    return {
        startListening() {
            const { sessionCursorMs } = documentCache.getSyncState();
            const updatedAfterMs = Math.max(0, sessionCursorMs - CURSOR_OVERLAP_MS);
            COLLECTION_NAMES.forEach((name) =>
                subscribeToCollection(name, name === 'sessions' ? updatedAfterMs : 0),
            );
        },

        /**
         * The cursor query cannot report an older session that another device deleted. A count
         * reveals it for one read per 1,000 sessions, and only then is the whole log downloaded.
         */
        verifySessionCount: createBackgroundTask(async () => {
            const isIdle = () =>
                connection.isOnline() && store.getState().pendingWrites.length === 0;
            if (!isIdle()) {
                return;
            }
            const { sessions } = store.getState();
            const serverCount = await services.database.countSessions(uid);
            const isComparable = isIdle() && store.getState().sessions.length === sessions.length;
            if (isComparable && serverCount !== documentCache.getCollection('sessions').size) {
                subscribeToCollection('sessions', 0);
            }
        }, signal),
    };
}
