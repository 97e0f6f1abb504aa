import {
    collection,
    doc,
    limit,
    onSnapshot,
    orderBy,
    query,
    Timestamp,
    where,
} from 'firebase/firestore';
import { readDocument } from './firestoreConversion.js';

const RECENT_ALERT_COUNT = 20;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createOwnerQuery(firestore, { collectionName, uid }, ...constraints) {
    return query(collection(firestore, collectionName), where('uid', '==', uid), ...constraints);
}

function getConstraints({ collectionName, updatedAfterMs }) {
    if (collectionName === 'alertEvents') {
        return [orderBy('sentAt', 'desc'), limit(RECENT_ALERT_COUNT)];
    }
    return updatedAfterMs ? [where('updatedAt', '>', Timestamp.fromMillis(updatedAfterMs))] : [];
}

function subscribeToUser(firestore, uid, { onChange, onDisconnect, onError }) {
    const handleSnapshot = (snapshot) => {
        if (snapshot.metadata.fromCache) {
            onDisconnect();
        } else if (!snapshot.metadata.hasPendingWrites) {
            onChange({
                documentsById: { [uid]: snapshot.exists() ? readDocument(snapshot) : null },
            });
        }
    };
    return onSnapshot(doc(firestore, 'users', uid), LISTEN_OPTIONS, handleSnapshot, onError);
}

function subscribeToQuery(firestore, target, { onChange, onDisconnect, onError }) {
    let documentsById = {};
    let latestUpdateMs = 0;

    const recordChange = ({ type, doc: snapshot }) => {
        if (type === 'removed') {
            // An unconfirmed server timestamp matches no `updatedAt` filter, so this device's own
            // edit removes the session from the cursor query until the server answers.
            if (!(target.updatedAfterMs && target.hasUnansweredWrite(snapshot.id))) {
                documentsById[snapshot.id] = null;
            }
        } else if (!snapshot.metadata.hasPendingWrites) {
            documentsById[snapshot.id] = readDocument(snapshot);
            latestUpdateMs = Math.max(latestUpdateMs, snapshot.get('updatedAt')?.toMillis() ?? 0);
        }
    };

    const handleSnapshot = (snapshot) => {
        snapshot.docChanges(LISTEN_OPTIONS).forEach(recordChange);
        // A cached result may be partial or empty, so its changes wait for the server's next one.
        if (snapshot.metadata.fromCache) {
            onDisconnect();
            return;
        }
        const getAllIds = target.updatedAfterMs ? null : () => snapshot.docs.map(({ id }) => id);
        onChange({ documentsById, latestUpdateMs, getAllIds });
        documentsById = {};
    };

    const ownerQuery = createOwnerQuery(firestore, target, ...getConstraints(target));
    return onSnapshot(ownerQuery, LISTEN_OPTIONS, handleSnapshot, onError);
}

/**
 * Listens to the documents of `target`: `{ collectionName, uid, updatedAfterMs,
 * hasUnansweredWrite }`. `onChange` receives `documentsById` as the server confirmed them (null
 * for a deleted one), `latestUpdateMs` and, when the result is the whole collection, `getAllIds`.
 */
export function subscribeToCollection(firestore, target, listeners) {
    return target.collectionName === 'users'
        ? subscribeToUser(firestore, target.uid, listeners)
        : subscribeToQuery(firestore, target, listeners);
}
