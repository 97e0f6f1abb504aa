import { ERROR_REASONS, getMidpointHour, MAX_SNAPSHOTS_PER_CALL } from '@swellback/domain';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { createBackgroundTask } from './backgroundTask.js';
import { waitForResponse } from './connection.js';

const CONCURRENT_REQUEST_COUNT = 3;
const SESSIONS_PER_TRANSACTION = 50;

const getBatchKey = (session) => `${session.spotId}/${session.startAt.slice(0, 7)}`;

/**
 * Fetches the conditions of synced sessions whose snapshot is pending, newest first, with one
 * request per spot and month. The work is derived from the sessions, so it resumes after a restart
 * and needs no entry in the write queue.
 */
export function createSnapshotResolver({ store, services, documentView, connection, signal }) {
    const failureCountsByBatchKey = new Map();
    let pauseCount = 0;

    const getFailureCount = (batchKey) => failureCountsByBatchKey.get(batchKey) ?? 0;

    function listSyncedSessions(snapshotState) {
        const { sessions, pendingWrites } = store.getState();
        const unsyncedIds = new Set(pendingWrites.map((write) => write.documentId));
        return sessions.filter(
            (session) => session.snapshotState === snapshotState && !unsyncedIds.has(session.id),
        );
    }

    /** Batches that have failed come last, so that they cannot starve the others. */
    function findNextBatches(errorsByBatchKey) {
        const batchesByKey = groupBy(listSyncedSessions('pending'), getBatchKey);
        const batchKeys = Object.keys(batchesByKey).filter((key) => !errorsByBatchKey.has(key));
        return sortBy(batchKeys, getFailureCount)
            .slice(0, CONCURRENT_REQUEST_COUNT)
            .map((batchKey) => batchesByKey[batchKey].slice(0, MAX_SNAPSHOTS_PER_CALL));
    }

    /** Updates each session with `getFields(serverSession)` unless that returns null. */
    async function updateSessions(allSessions, getFields) {
        for (const sessions of chunk(allSessions, SESSIONS_PER_TRANSACTION)) {
            const sessionIds = sessions.map((session) => session.id);
            const results = await waitForResponse(
                services.database.updateSessions(sessionIds, getFields),
                'updateSessions',
            );
            // A session that changed meanwhile is left to the listener, whose data is newer.
            const entries = sessionIds
                .map((id, index) => [id, results[index]])
                .filter(
                    ([id], index) => documentView.getDocument('sessions', id) === sessions[index],
                );
            documentView.confirmDocuments('sessions', Object.fromEntries(entries));
        }
    }

    async function resolveBatch(sessions) {
        const [{ spotId }] = sessions;
        const times = uniq(sessions.map(getMidpointHour));

        const storeSnapshots = (snapshots) =>
            // Compared inside the transaction, so a response for an old spot or time is dropped.
            updateSessions(sessions, (serverSession) => {
                const timeIndex = times.indexOf(getMidpointHour(serverSession));
                const isCurrent =
                    serverSession.snapshotState === 'pending' &&
                    serverSession.spotId === spotId &&
                    timeIndex >= 0;
                const snapshot = snapshots[timeIndex];
                return isCurrent
                    ? { snapshot, snapshotState: snapshot ? 'ready' : 'failed' }
                    : null;
            });

        try {
            const { snapshots } = await services.callables.getSnapshots({ spotId, times });
            await storeSnapshots(snapshots);
        } catch (error) {
            if (error.reason === ERROR_REASONS.conditionsUnavailable) {
                await storeSnapshots(times.map(() => null));
            }
            throw error;
        }
    }

    /** Resolves to whether the batch succeeded, and records a failure in `errorsByBatchKey`. */
    async function attemptBatch(sessions, errorsByBatchKey) {
        const batchKey = getBatchKey(sessions[0]);
        try {
            await resolveBatch(sessions);
            failureCountsByBatchKey.delete(batchKey);
            return true;
        } catch (error) {
            failureCountsByBatchKey.set(batchKey, getFailureCount(batchKey) + 1);
            errorsByBatchKey.set(batchKey, error);
            return false;
        }
    }

    const resolvePendingSnapshots = createBackgroundTask(async () => {
        const errorsByBatchKey = new Map();
        // A round without one success suggests an outage, so the rest wait for the backoff.
        let hasProgress = true;
        while (hasProgress && pauseCount === 0 && connection.isOnline()) {
            const results = await Promise.all(
                findNextBatches(errorsByBatchKey).map((batch) =>
                    attemptBatch(batch, errorsByBatchKey),
                ),
            );
            hasProgress = results.includes(true);
        }
        const [firstError] = errorsByBatchKey.values();
        if (firstError) {
            throw firstError;
        }
    }, signal);

    return {
        resolvePendingSnapshots,

        /** Starts no request until `runTask` settles, and resolves to its result. */
        async runWhilePaused(runTask) {
            pauseCount += 1;
            try {
                return await runTask();
            } finally {
                pauseCount -= 1;
                resolvePendingSnapshots();
            }
        },

        /** Makes every failed snapshot pending again. Bypasses the write queue. */
        resetFailedSnapshots: () =>
            updateSessions(listSyncedSessions('failed'), ({ snapshotState }) =>
                snapshotState === 'failed' ? { snapshotState: 'pending' } : null,
            ),
    };
}
