import { AppError, ERROR_REASONS } from '@swellback/domain';
import max from 'lodash/max.js';
import sortBy from 'lodash/sortBy.js';
import { logHandledError } from '../utils/logging.js';
import { createBackgroundTask } from './backgroundTask.js';
import { applyWrite } from './documentView.js';
import { createRefusalList } from './refusedWrites.js';

const PENDING_KEY_PREFIX = 'pendingWrite/';

const getPendingKey = (write) => PENDING_KEY_PREFIX + write.sequenceNumber;

/** Counts corrupt writes too, so that a new write never takes the key of one. */
function findLastSequenceNumber(pendingWrites, corruptKeys) {
    const corruptNumbers = corruptKeys
        .filter((key) => key.startsWith(PENDING_KEY_PREFIX))
        .map((key) => Number(key.slice(PENDING_KEY_PREFIX.length)));
    return max([0, pendingWrites.at(-1)?.sequenceNumber, ...corruptNumbers]);
}

/**
 * The persisted list of writes that the server has not confirmed. A write is
 * `{ collectionName, documentId, operation, fields, formInput }`; `formInput` is what the user
 * typed, kept so that it can be given back if the server refuses the write.
 */
export function createWriteQueue(context, corruptKeys) {
    const { store, services, accountStorage, documentCache, documentView, connection, signal } =
        context;
    const refusalList = createRefusalList(context);
    /** Writes that the server has answered and whose keys are still on the device, oldest first. */
    const settledWrites = [];
    let lastSequenceNumber = findLastSequenceNumber(store.getState().pendingWrites, corruptKeys);

    // A key stays until the write's outcome is stored. Keys are removed oldest first, because a
    // create that is replayed without its later delete would restore the session.
    const removeSettledWrites = createBackgroundTask(async () => {
        const writes = [...settledWrites];
        await documentCache.saveChanges();
        await refusalList.saveRefusals();
        for (const write of writes) {
            await accountStorage.removeValue(getPendingKey(write));
            settledWrites.shift();
        }
    }, signal);

    async function commitWrite(write) {
        const { collectionName, documentId, operation } = write;
        const cachedDocuments = documentCache.getCollection(collectionName);
        // The acknowledgement was lost. Sending the create again would overwrite later edits.
        if (operation === 'create' && cachedDocuments.has(documentId)) {
            return;
        }
        await connection.waitForWrite(services.database.commitWrite(write));
        const document = applyWrite(cachedDocuments.get(documentId) ?? null, write);
        documentView.confirmDocuments(collectionName, { [documentId]: document });
    }

    async function sendWrite(write) {
        try {
            await commitWrite(write);
        } catch (error) {
            if (error.reason !== ERROR_REASONS.permissionDenied || signal.aborted) {
                throw error;
            }
            logHandledError(error);
            refusalList.recordRefusal(write);
        }
        if (signal.aborted) {
            return;
        }
        settledWrites.push(write);
        // Never rejects, so a full disk does not block the writes behind this one.
        await removeSettledWrites();
        store.setState(({ pendingWrites }) => ({
            pendingWrites: pendingWrites.filter((pendingWrite) => pendingWrite !== write),
        }));
        documentView.publishDocuments(write.collectionName, [write.documentId]);
    }

    const sendPendingWrites = createBackgroundTask(async () => {
        while (connection.isOnline() && store.getState().pendingWrites.length > 0) {
            await sendWrite(store.getState().pendingWrites[0]);
        }
    }, signal);

    return {
        sendPendingWrites,

        async dismissRefusedWrite(write) {
            await refusalList.dismissRefusal(write);
            await removeSettledWrites();
        },

        /** Resolves once the write is on the device, in every network state. */
        async enqueueWrite(writeFields) {
            if (signal.aborted) {
                const message = `enqueueWrite for ${writeFields.documentId} requires an open account`;
                throw new AppError(ERROR_REASONS.unauthenticated, message);
            }
            lastSequenceNumber += 1;
            const write = { ...writeFields, sequenceNumber: lastSequenceNumber };
            await accountStorage.saveValues({ [getPendingKey(write)]: write });
            store.setState(({ pendingWrites }) => ({
                pendingWrites: sortBy([...pendingWrites, write], 'sequenceNumber'),
            }));
            documentView.publishDocuments(write.collectionName, [write.documentId]);
            sendPendingWrites();
            if (write.operation === 'delete') {
                await refusalList.dismissRefusal(write);
            }
        },
    };
}
