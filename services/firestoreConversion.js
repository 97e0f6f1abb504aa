import { Timestamp } from 'firebase/firestore';
import mapValues from 'lodash/mapValues.js';

const CLIENT_TIMESTAMP_FIELDS = ['startAt', 'createdAt'];

/** Converts timestamps to ISO strings and drops `updatedAt`, which only the sync cursor uses. */
export function readDocument(documentSnapshot) {
    const { updatedAt, ...fields } = documentSnapshot.data();
    return mapValues(fields, (value) =>
        value instanceof Timestamp ? value.toDate().toISOString() : value,
    );
}

export function convertToFirestoreFields(fields) {
    return mapValues(fields, (value, name) =>
        CLIENT_TIMESTAMP_FIELDS.includes(name) ? Timestamp.fromDate(new Date(value)) : value,
    );
}
