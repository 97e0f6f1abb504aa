import { logHandledError } from '../utils/logging.js';
import { getKeyKind } from './persistedSchema.js';

function getStorageKey({ collectionName, documentId, isUnreadable }) {
    return isUnreadable ? documentId : `refusedWrite/${collectionName}/${documentId}`;
}

/** Returns a `refusedWrites` entry for each stored write that is corrupt, so the user is told. */
export function listUnreadableWrites(corruptKeys) {
    return corruptKeys
        .filter((key) => ['pendingWrite', 'refusedWrite'].includes(getKeyKind(key)))
        .map((key) => ({ collectionName: null, documentId: key, isUnreadable: true }));
}

/** A settings write or a snapshot retry holds no input to give back, and visibly reverts. */
function isReportable({ collectionName, operation, formInput }) {
    const isSnapshotRetry = collectionName === 'sessions' && operation === 'update' && !formInput;
    return collectionName !== 'users' && !isSnapshotRetry;
}

/** Maintains `refusedWrites`, which holds at most one entry per document. */
export function createRefusalList({ store, accountStorage }) {
    const isSameDocument = (first, second) => getStorageKey(first) === getStorageKey(second);

    function listOtherRefusals(write) {
        return store.getState().refusedWrites.filter((refusal) => !isSameDocument(refusal, write));
    }

    function hasLaterDelete(write) {
        return store
            .getState()
            .pendingWrites.some(
                (other) =>
                    other !== write && other.operation === 'delete' && isSameDocument(other, write),
            );
    }

    return {
        /** Changes only the state; saveRefusals persists it. */
        recordRefusal(write) {
            if (!isReportable(write) || hasLaterDelete(write)) {
                return;
            }
            const { refusedWrites } = store.getState();
            const earlierRefusal = refusedWrites.find((other) => isSameDocument(other, write));
            const refusal = {
                ...write,
                operation: earlierRefusal?.operation === 'create' ? 'create' : write.operation,
                fields: { ...earlierRefusal?.fields, ...write.fields },
            };
            store.setState({ refusedWrites: [...listOtherRefusals(write), refusal] });
        },

        saveRefusals() {
            const entries = store
                .getState()
                .refusedWrites.filter((refusal) => !refusal.isUnreadable)
                .map((refusal) => [getStorageKey(refusal), refusal]);
            return accountStorage.saveValues(Object.fromEntries(entries));
        },

        async dismissRefusal(write) {
            store.setState({ refusedWrites: listOtherRefusals(write) });
            await accountStorage.removeValue(getStorageKey(write)).catch(logHandledError);
        },
    };
}
