import difference from 'lodash/difference.js';
import { logHandledError } from '../utils/logging.js';
import { createBackgroundTask } from './backgroundTask.js';
import { waitForResponse } from './connection.js';
import { COLLECTION_NAMES, LOG_COLLECTION_NAMES } from './documentCache.js';

/** A write's server timestamp precedes its commit, so the cursor overlaps the previous sync. */
const CURSOR_OVERLAP_MS = 10_000;
const RESUBSCRIBE_DELAY_MS = 15_000;

/** Keeps the document cache in step with Firestore. */
export function createServerSync(context, { onAccountDeleted }) {
    const { uid, store, services, documentCache, documentView, connection, signal } = context;
    const cancelFunctions = {};
    const syncedCollectionNames = new Set();
    /** The lower bound of the session listener; at 0 it covers the whole log. */
    let sessionsAfterMs = Math.max(
        0,
        documentCache.getSyncState().sessionCursorMs - CURSOR_OVERLAP_MS,
    );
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
        }
        syncedCollectionNames.add(collectionName);
        if (!hasSynced && LOG_COLLECTION_NAMES.every((name) => syncedCollectionNames.has(name))) {
            documentCache.updateSyncState({ hasSynced: true });
            store.setState({ hasSynced: true });
        }
    }

    function subscribeToCollection(collectionName) {
        const updatedAfterMs = collectionName === 'sessions' ? sessionsAfterMs : 0;
        // Replaying a write needs current sessions, so their listener decides the connection status.
        const reportsConnection = collectionName === 'sessions';
        let isFirstResult = true;

        const onChange = ({ documentsById, latestUpdateMs, getAllIds }) => {
            if (collectionName === 'users' && documentsById[uid] === null) {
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
            logHandledError(error);
            onDisconnect();
            const resubscribeTimer = setTimeout(
                () => subscribeToCollection(collectionName),
                RESUBSCRIBE_DELAY_MS,
            );
            cancelFunctions[collectionName] = () => clearTimeout(resubscribeTimer);
        };

        cancelFunctions[collectionName]?.();
        cancelFunctions[collectionName] = services.database.subscribeToCollection(
            { collectionName, uid, updatedAfterMs },
            { onChange, onDisconnect, onError },
        );
    }

    const isIdle = () => connection.isOnline() && store.getState().pendingWrites.length === 0;

    /**
     * The cursor query cannot report an older session that another device deleted. A count
     * reveals it for one read per 1,000 sessions, and only then is the whole log downloaded.
     */
    const verifySessionCount = createBackgroundTask(async () => {
        if (sessionsAfterMs === 0 || !isIdle()) {
            return;
        }
        const cachedSessions = documentCache.getCollection('sessions');
        const cachedCount = cachedSessions.size;
        const serverCount = await waitForResponse(
            services.database.countSessions(uid),
            'countSessions',
        );
        if (!isIdle()) {
            return;
        }
        if (cachedSessions.size !== cachedCount) {
            // The failure schedules another count with backoff, which also suits a running import.
            throw new Error(
                `The cache went from ${cachedCount} to ${cachedSessions.size} sessions during countSessions`,
            );
        }
        if (serverCount !== cachedCount) {
            sessionsAfterMs = 0;
            subscribeToCollection('sessions');
        }
    }, signal);

    return {
        startListening: () => COLLECTION_NAMES.forEach(subscribeToCollection),
        verifySessionCount,
    };
}
