import {
    AppError,
    DAY_MS,
    documentIdSchema,
    EARLIEST_SESSION_DATE,
    ERROR_REASONS,
    formatIsoTime,
    HOUR_MS,
    MAX_PLACE_QUERY_LENGTH,
    MAX_SNAPSHOTS_PER_CALL,
    pointSchema,
    spotDetailsSchema,
    timezoneSchema,
    unitsSchema,
} from '@swellback/domain';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';

const MAX_SNAPSHOT_SPAN_DAYS = 32;
const MAX_PUSH_TOKEN_LENGTH = 1024;

const hourMsSchema = z.iso
    .datetime()
    .transform(Date.parse)
    .pipe(
        z
            .number()
            .min(Date.parse(EARLIEST_SESSION_DATE), `must not precede ${EARLIEST_SESSION_DATE}`)
            .refine((timeMs) => timeMs % HOUR_MS === 0, 'must be a whole UTC hour'),
    );

const snapshotTimesSchema = z
    .array(hourMsSchema)
    .min(1)
    .max(MAX_SNAPSHOTS_PER_CALL)
    .refine(
        (timesMs) => Math.max(...timesMs) - Math.min(...timesMs) <= MAX_SNAPSHOT_SPAN_DAYS * DAY_MS,
        {
            error: `must span at most ${MAX_SNAPSHOT_SPAN_DAYS} days`,
            when: ({ issues }) => issues.length === 0,
        },
    )
    .transform((timesMs) => timesMs.map(formatIsoTime));

const spotIdSchema = z.object({ spotId: documentIdSchema });

const ARGUMENT_SCHEMAS = {
    createUserProfile: z.object({
        units: unitsSchema,
        timezone: timezoneSchema,
        uses24HourClock: z.boolean(),
    }),
    createSpot: spotIdSchema.extend({ ...spotDetailsSchema.shape, ...pointSchema.shape }),
    moveSpot: spotIdSchema.extend(pointSchema.shape),
    deleteSpot: spotIdSchema,
    getForecast: spotIdSchema,
    getSnapshots: spotIdSchema.extend({ times: snapshotTimesSchema }),
    searchPlaces: z.object({ query: z.string().trim().min(1).max(MAX_PLACE_QUERY_LENGTH) }),
    setAlertEnabled: spotIdSchema.extend({ enabled: z.boolean() }),
    setActiveSpots: z.object({ spotIds: z.array(documentIdSchema).min(1).transform(uniq) }),
    setPushToken: z.object({ pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH).nullable() }),
    syncEntitlement: z.object({}),
    deleteAccount: z.object({}),
};

/** Returns the validated arguments of a callable, without any field that it does not declare. */
export function parseArguments(callableName, data) {
    const result = ARGUMENT_SCHEMAS[callableName].safeParse(data ?? {});
    if (!result.success) {
        throw new AppError(
            ERROR_REASONS.invalidArgument,
            `${callableName} received invalid arguments:\n${z.prettifyError(result.error)}`,
        );
    }
    return result.data;
}
