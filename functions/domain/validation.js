// Each input rule is declared here once, for forms, the importer and the server. The messages
// are shown to surfers. firestore.rules repeats the ranges.
import { z } from 'zod';
import { convertLocalToUtc, getLocalDateTime } from './localTime.js';
import { EARLIEST_SESSION_DATE } from './time.js';
import { HEIGHT_UNITS, SPEED_UNITS } from './units.js';

export const MAX_SPOT_NAME_LENGTH = 40;
export const MAX_BOARD_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_PLACE_QUERY_LENGTH = 80;
export const MAX_SNAPSHOTS_PER_CALL = 200;
export const RATING_RANGE = { min: 1, max: 10 };
export const DURATION_MINUTES_RANGE = { min: 15, max: 600 };
export const MIN_SCORE_RANGE = { min: 50, max: 95 };

function createIntegerSchema({ min, max }, message) {
    return z.int(message).min(min, message).max(max, message);
}

function isKnownTimezone(timezone) {
    try {
        getLocalDateTime(0, timezone);
        return true;
    } catch {
        return false;
    }
}

const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time' });

const notesSchema = z
    .string()
    .trim()
    .max(MAX_NOTES_LENGTH, `Notes can be up to ${MAX_NOTES_LENGTH} characters`);

export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const timezoneSchema = z.string().min(1).max(64).pipe(z.string().refine(isKnownTimezone));

export const unitsSchema = z.strictObject({
    height: z.enum(Object.keys(HEIGHT_UNITS)),
    speed: z.enum(Object.keys(SPEED_UNITS)),
});

export const pointSchema = z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
});

export const spotDetailsSchema = z.object({
    name: z
        .string()
        .trim()
        .min(1, 'Give this spot a name')
        .max(MAX_SPOT_NAME_LENGTH, `Names can be up to ${MAX_SPOT_NAME_LENGTH} characters`),
    notes: notesSchema,
    facingDeg: createIntegerSchema({ min: 0, max: 359 }, 'Point the arrow out to sea'),
});

/** A session as a surfer enters it: `date` and `startTime` are local to the spot. */
export const sessionInputSchema = z.object({
    date: z.iso
        .date('Choose a date')
        .refine((date) => date >= EARLIEST_SESSION_DATE, 'Sessions can go back to 1 January 2017'),
    startTime: localTimeSchema,
    durationMin: createIntegerSchema(
        DURATION_MINUTES_RANGE,
        'Sessions can be 15 minutes to 10 hours long',
    ),
    rating: createIntegerSchema(RATING_RANGE, 'Rate this session from 1 to 10'),
    board: z
        .string()
        .trim()
        .max(MAX_BOARD_LENGTH, `Board names can be up to ${MAX_BOARD_LENGTH} characters`)
        .nullable()
        .transform((board) => board || null),
    notes: notesSchema,
});

/** Returns `{ values, errors: null }`, or `{ values: null, errors }` with one message per field. */
export function validateFields(schema, input) {
    const result = schema.safeParse(input);
    if (result.success) {
        return { values: result.data, errors: null };
    }
    const errors = {};
    result.error.issues.forEach((issue) => {
        errors[issue.path[0]] ??= issue.message;
    });
    return { values: null, errors };
}

function findFutureStartErrors({ date, startTime }, { timezone, nowMs }) {
    if (date > getLocalDateTime(nowMs, timezone).date) {
        return { date: 'That date is in the future' };
    }
    if (Date.parse(convertLocalToUtc({ date, time: startTime }, timezone)) > nowMs) {
        return { startTime: 'That time is in the future' };
    }
    return null;
}

/**
 * Validates session input in the spot's `timezone`. Returns the result of validateFields, with
 * `values` as the stored fields: `{ startAt, durationMin, rating, board, notes }`.
 */
export function validateSessionInput(input, { timezone, nowMs }) {
    const { values, errors } = validateFields(sessionInputSchema, input);
    const hasValidStart = !errors?.date && !errors?.startTime;
    const futureErrors = hasValidStart ? findFutureStartErrors(input, { timezone, nowMs }) : null;
    if (errors || futureErrors) {
        return { values: null, errors: { ...errors, ...futureErrors } };
    }
    const { date, startTime, ...details } = values;
    const startAt = convertLocalToUtc({ date, time: startTime }, timezone);
    return { values: { startAt, ...details }, errors: null };
}
