import { AppError, ERROR_REASONS, getLocalDateTime } from '@swellback/domain';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { v5 as createNameBasedId } from 'uuid';
import { formatSessionCsv } from '../utils/sessionCsv/index.js';
import { waitForResponse } from './connection.js';
import { buildNewSession } from './sessionActions.js';

/** Changing this would make a repeated import create duplicates of edited sessions. */
const IMPORT_ID_NAMESPACE = '6f1d0c52-8a47-4b0e-9c35-2e7b5d91a4f8';

const BATCH_SIZE = 100;

/** Identifies a session by spot and start, for both duplicate detection and its imported id. */
export function getSessionKey({ spotId, startAt }) {
    return `${spotId}/${startAt}`;
}

export function createImportActions({ uid, store, services, documentView, snapshotResolver }) {
    let lastCommit = Promise.resolve();

    const isNewSession = (session) => !documentView.getDocument('sessions', session.id);

    function buildImportedSession(values, nowMs) {
        const id = createNameBasedId(`${uid}/${getSessionKey(values)}`, IMPORT_ID_NAMESPACE);
        return buildNewSession({ id, uid, values, nowMs });
    }

    async function commitSessions(sessions) {
        await services.database.createSessions(sessions);
        documentView.confirmDocuments('sessions', keyBy(sessions.filter(isNewSession), 'id'));
    }

    /** Resolves to the number of sessions that were new. */
    async function writeBatch(sessions) {
        // A batch that timed out is still inside the SDK. The rules would refuse a second copy,
        // whose `createdAt` differs.
        await waitForResponse(Promise.allSettled([lastCommit]), 'createSessions');
        const newSessions = sessions.filter(isNewSession);
        if (newSessions.length > 0) {
            lastCommit = commitSessions(newSessions);
            await waitForResponse(lastCommit, 'createSessions');
        }
        return newSessions.length;
    }

    async function writeSessions(sessionValues, onProgress) {
        const nowMs = services.clock.getNowMs();
        // The security rules can look up only a few spots per batch.
        const batches = Object.values(groupBy(sessionValues, 'spotId')).flatMap((spotValues) =>
            // In date order, a batch rewrites few of the device's monthly shards.
            chunk(sortBy(spotValues, 'startAt'), BATCH_SIZE),
        );
        let processedCount = 0;
        let addedCount = 0;
        for (const batch of batches) {
            addedCount += await writeBatch(
                batch.map((values) => buildImportedSession(values, nowMs)),
            );
            processedCount += batch.length;
            onProgress(processedCount);
        }
        return addedCount;
    }

    return {
        /**
         * Writes `sessionValues` straight to the server, bypassing the write queue. Calls
         * `onProgress(processedCount)` after each batch and resolves to the number added.
         * Snapshots wait until the end, so that a month that spans batches needs one request.
         */
        importSessions: (sessionValues, onProgress) =>
            snapshotResolver.runWhilePaused(() => writeSessions(sessionValues, onProgress)),

        async exportSessions() {
            const { sessions, spots, locale, nowMs, hasSynced } = store.getState();
            if (!hasSynced) {
                throw new AppError(ERROR_REASONS.unreachable, 'exportSessions requires hasSynced');
            }
            await services.files.shareCsvFile({
                name: `swellback-sessions-${getLocalDateTime(nowMs, locale.timezone).date}.csv`,
                text: formatSessionCsv({ sessions, spots }),
            });
        },
    };
}
