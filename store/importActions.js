import { AppError, ERROR_REASONS, getLocalDateTime } from '@swellback/domain';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pTimeout from 'p-timeout';
import { v5 as createNameBasedId } from 'uuid';
import { formatSessionCsv } from '../utils/sessionCsv/index.js';
import { buildNewSession } from './sessionActions.js';

/** Changing this would make a repeated import create duplicates of edited sessions. */
const IMPORT_ID_NAMESPACE = '6f1d0c52-8a47-4b0e-9c35-2e7b5d91a4f8';

const BATCH_SIZE = 100;
const BATCH_TIMEOUT_MS = 30_000;

/** Identifies a session by spot and start, for both duplicate detection and its imported id. */
export function getSessionKey({ spotId, startAt }) {
    return `${spotId}/${startAt}`;
}

export function createImportActions({ uid, store, services, documentView, connection }) {
    const isNewSession = (session) => !documentView.getDocument('sessions', session.id);

    async function writeBatch(sessions) {
        const timeoutError = new AppError(
            ERROR_REASONS.unreachable,
            `A batch of ${sessions.length} sessions was not confirmed within ${BATCH_TIMEOUT_MS} ms`,
        );
        await pTimeout(services.database.createSessions(sessions), {
            milliseconds: BATCH_TIMEOUT_MS,
            message: timeoutError,
        });
        if (connection.isOnline()) {
            documentView.confirmDocuments('sessions', keyBy(sessions.filter(isNewSession), 'id'));
        }
    }

    return {
        /**
         * Writes `sessionValues` straight to the server, bypassing the write queue. Calls
         * `onProgress(processedCount)` after each batch and resolves to the number added.
         */
        async importSessions(sessionValues, onProgress) {
            const nowMs = services.clock.getNowMs();
            // The security rules can look up only a few spots per batch.
            const batches = Object.values(groupBy(sessionValues, 'spotId')).flatMap((spotValues) =>
                chunk(spotValues, BATCH_SIZE),
            );
            let processedCount = 0;
            let addedCount = 0;
            for (const batch of batches) {
                const sessions = batch
                    .map((values) => {
                        const id = createNameBasedId(
                            `${uid}/${getSessionKey(values)}`,
                            IMPORT_ID_NAMESPACE,
                        );
                        return buildNewSession({ id, uid, values, nowMs });
                    })
                    .filter(isNewSession);
                await writeBatch(sessions);
                addedCount += sessions.length;
                processedCount += batch.length;
                onProgress(processedCount);
            }
            return addedCount;
        },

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
