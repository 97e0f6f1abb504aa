import { Timestamp } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues.js';

const DELETE_PAGE_SIZE = 500;

/** Returns a snapshot's data with its top-level timestamps as ISO times, or null if it is missing. */
export function parseDocument(documentSnapshot) {
    if (!documentSnapshot.exists) {
        return null;
    }
    return mapValues(documentSnapshot.data(), (value) =>
        value instanceof Timestamp ? value.toDate().toISOString() : value,
    );
}

export function parseDocuments(querySnapshot) {
    return querySnapshot.docs.map(parseDocument);
}

export function createOwnerQuery(firestore, collectionId, uid) {
    return firestore.collection(collectionId).where('uid', '==', uid);
}

/** Deletes every document that `query` matches, a page at a time. */
export async function deleteQueryResults(query) {
    let page;
    do {
        page = await query.select().limit(DELETE_PAGE_SIZE).get();
        if (page.empty) {
            return;
        }
        const batch = query.firestore.batch();
        page.forEach((documentSnapshot) => batch.delete(documentSnapshot.ref));
        await batch.commit();
    } while (page.size === DELETE_PAGE_SIZE);
}
