// The shape of everything stored on the device. A key is `<kind>` or `<kind>/<id>`. Each schema
// checks the fields that the app cannot start without. A change of shape needs a new
// STORAGE_VERSION and a migration.
import { unitsSchema } from '@swellback/domain';
import isPlainObject from 'lodash/isPlainObject.js';
import { z } from 'zod';

export const STORAGE_VERSION = 1;

export const getKeyKind = (key) => key.split('/')[0];

const createRecordSchema = (fields) => z.record(z.string(), z.object(fields));

/** A plain check, because z.object copies each session, which slows start-up with a long log. */
function isSession(value) {
    return (
        typeof value?.spotId === 'string' &&
        typeof value.startAt === 'string' &&
        typeof value.rating === 'number'
    );
}

const WRITE_FIELDS = {
    sequenceNumber: z.int(),
    collectionName: z.enum(['users', 'spots', 'sessions', 'alertRules']),
    documentId: z.string(),
};

const writeSchema = z.discriminatedUnion('operation', [
    z.object({ ...WRITE_FIELDS, operation: z.literal('create'), fields: z.custom(isSession) }),
    z.object({ ...WRITE_FIELDS, operation: z.literal('update'), fields: z.object({}) }),
    z.object({ ...WRITE_FIELDS, operation: z.literal('delete') }),
]);

export const SCHEMAS_BY_KIND = {
    users: createRecordSchema({ units: unitsSchema, activeSpotIds: z.array(z.string()) }),
    spots: createRecordSchema({ name: z.string(), timezone: z.string(), tideModel: z.object({}) }),
    alertRules: createRecordSchema({ minScore: z.number() }),
    alertEvents: createRecordSchema({ forecastHour: z.string() }),
    /** One key per UTC month of `startAt`. */
    sessions: z.custom((shard) => isPlainObject(shard) && Object.values(shard).every(isSession)),
    syncState: z.object({ sessionCursorMs: z.number(), hasSynced: z.boolean() }),
    /** One key per spot. */
    forecast: z.object({
        spotId: z.string(),
        fetchedAt: z.string(),
        hours: z.array(z.object({ time: z.string() })).min(1),
        tideEvents: z.array(z.object({ time: z.string() })),
    }),
    /** One key per sequence number. */
    pendingWrite: writeSchema,
    /** One key per document. */
    refusedWrite: writeSchema,
};
