import { ERROR_REASONS, getMidpointHour, MAX_SNAPSHOTS_PER_CALL } from '@swellback/domain';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import pTimeout from 'p-timeout';
import { createBackgroundTask } from './backgroundTask.js';

const CONCURRENT_REQUEST_COUNT = 3;
const SESSIONS_PER_TRANSACTION = 50;
const TRANSACTION_TIMEOUT_MS = 30_000;

/**
 * Fetches the conditions of synced sessions whose snapshot is pending, newest first, with one
 * request per spot and month. The work is derived from the sessions, so it resumes after a restart
 * and needs no entry in the write queue. Returns the function that requests a run.
 */
export function createSnapshotResolver({ store, services, documentView, connection, signal }) {
    function findNextBatches() {
        const { sessions, pendingWrites } = store.getState();
        const unsyncedIds = new Set(pendingWrites.map((write) => write.documentId));
        const pendingSessions = sessions.filter(
            (session) => session.snapshotState === 'pending' && !unsyncedIds.has(session.id),
        );
        const getBatchKey = (session) => `${session.spotId}/${session.startAt.slice(0, 7)}`;
        return Object.values(groupBy(pendingSessions, getBatchKey))
            .slice(0, CONCURRENT_REQUEST_COUNT)
            .map((batch) => batch.slice(0, MAX_SNAPSHOTS_PER_CALL));
    }

    /** Resolves to a Map from time to snapshot, with null where conditions are unavailable. */
    async function fetchSnapshots(spotId, times) {
        try {
            const { snapshots } = await services.callables.getSnapshots({ spotId, times });
            return new Map(times.map((time, index) => [time, snapshots[index]]));
        } catch (error) {
            if (error.reason === ERROR_REASONS.conditionsUnavailable) {
                return new Map(times.map((time) => [time, null]));
            }
            throw error;
        }
    }

    async function storeSnapshots(sessions, snapshotsByTime) {
        // Compared inside the transaction, so a response for an old spot or time is dropped.
        const getFields = (serverSession) => {
            const time = getMidpointHour(serverSession);
            const isCurrent =
                serverSession.snapshotState === 'pending' &&
                serverSession.spotId === sessions[0].spotId &&
                snapshotsByTime.has(time);
            const snapshot = snapshotsByTime.get(time);
            return isCurrent ? { snapshot, snapshotState: snapshot ? 'ready' : 'failed' } : null;
        };
        const sessionIds = sessions.map((session) => session.id);
        const results = await pTimeout(services.database.updateSessions(sessionIds, getFields), {
            milliseconds: TRANSACTION_TIMEOUT_MS,
        });
        // A session that changed meanwhile is left to the listener, whose data is newer.
        const entries = sessions
            .map((session, index) => [session.id, results[index]])
            .filter(([id], index) => documentView.getDocument('sessions', id) === sessions[index]);
        if (!signal.aborted) {
            documentView.confirmDocuments('sessions', Object.fromEntries(entries));
        }
    }

    async function resolveBatch(sessions) {
        const times = uniq(sessions.map(getMidpointHour));
        const snapshotsByTime = await fetchSnapshots(sessions[0].spotId, times);
        for (const sessionChunk of chunk(sessions, SESSIONS_PER_TRANSACTION)) {
            await storeSnapshots(sessionChunk, snapshotsByTime);
        }
    }

    return createBackgroundTask(async () => {
        while (connection.isOnline()) {
            const batches = findNextBatches();
            if (batches.length === 0) {
                return;
            }
            await Promise.all(batches.map(resolveBatch));
        }
    }, signal);
}
