import { ERROR_REASONS } from '@swellback/domain';
import sortBy from 'lodash/sortBy.js';
import { logBackgroundError } from '../utils/logging.js';
import { createBackgroundTask } from './backgroundTask.js';
import { applyWrite } from './documentView.js';

const getPendingKey = (write) => `pendingWrite/${write.sequenceNumber}`;
const getRefusedKey = (write) => `refusedWrite/${write.collectionName}/${write.documentId}`;

/**
 * The persisted list of writes that the server has not confirmed. A write is
 * `{ collectionName, documentId, operation, fields, formInput }`; `formInput` is what the user
 * typed, kept so that it can be given back if the server refuses the write.
 */
export function createWriteQueue(context) {
    const { store, services, accountStorage, documentCache, documentView, connection, signal } =
        context;
    let lastSequenceNumber = store.getState().pendingWrites.at(-1)?.sequenceNumber ?? 0;

    function listOtherRefusals(write) {
        const { refusedWrites } = store.getState();
        return refusedWrites.filter((refusal) => getRefusedKey(refusal) !== getRefusedKey(write));
    }

    async function dismissRefusedWrite(write) {
        store.setState({ refusedWrites: listOtherRefusals(write) });
        await accountStorage.removeValue(getRefusedKey(write)).catch(logBackgroundError);
    }

    async function recordRefusal(write) {
        store.setState({ refusedWrites: [...listOtherRefusals(write), write] });
        await accountStorage.saveValues({ [getRefusedKey(write)]: write });
    }

    async function commitWrite(write) {
        const { collectionName, documentId, operation } = write;
        const cachedDocuments = documentCache.getCollection(collectionName);
        // The acknowledgement was lost. Sending the create again would overwrite later edits.
        if (operation === 'create' && cachedDocuments.has(documentId)) {
            return;
        }
        await connection.waitForWrite(services.database.commitWrite(write));
        if (!signal.aborted) {
            const document = applyWrite(cachedDocuments.get(documentId) ?? null, write);
            documentView.confirmDocuments(collectionName, { [documentId]: document });
        }
    }

    async function sendWrite(write) {
        try {
            await commitWrite(write);
        } catch (error) {
            if (error.reason !== ERROR_REASONS.permissionDenied || signal.aborted) {
                throw error;
            }
            await recordRefusal(write);
        }
        if (signal.aborted) {
            return;
        }
        await documentCache.saveChanges();
        await accountStorage.removeValue(getPendingKey(write));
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
        dismissRefusedWrite,

        /** Resolves once the write is on the device, in every network state. */
        async enqueueWrite(writeFields) {
            lastSequenceNumber += 1;
            const write = { ...writeFields, sequenceNumber: lastSequenceNumber };
            await accountStorage.saveValues({ [getPendingKey(write)]: write });
            store.setState(({ pendingWrites }) => ({
                pendingWrites: sortBy([...pendingWrites, write], 'sequenceNumber'),
            }));
            documentView.publishDocuments(write.collectionName, [write.documentId]);
            sendPendingWrites();
        },
    };
}
