// The shape of everything stored on the device. A key is `<kind>` or `<kind>/<id>`. Each schema
// checks the fields that the app cannot start without. A change of shape needs a new
// STORAGE_VERSION and a migration.
import { unitsSchema } from '@swellback/domain';
import { z } from 'zod';

export const STORAGE_VERSION = 1;

const createRecordSchema = (fields) => z.record(z.string(), z.object(fields));

const writeSchema = z.object({
    sequenceNumber: z.int(),
    collectionName: z.enum(['users', 'spots', 'sessions', 'alertRules']),
    documentId: z.string(),
    operation: z.enum(['create', 'update', 'delete']),
});

export const SCHEMAS_BY_KIND = {
    users: createRecordSchema({ units: unitsSchema, activeSpotIds: z.array(z.string()) }),
    spots: createRecordSchema({ name: z.string(), timezone: z.string(), tideModel: z.object({}) }),
    alertRules: createRecordSchema({ minScore: z.number() }),
    alertEvents: createRecordSchema({ forecastHour: z.string() }),
    /** One key per UTC month of `startAt`. */
    sessions: createRecordSchema({ spotId: z.string(), startAt: z.string(), rating: z.number() }),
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
