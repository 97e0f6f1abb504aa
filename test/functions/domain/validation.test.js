import {
    documentIdSchema,
    pointSchema,
    spotDetailsSchema,
    timezoneSchema,
    unitsSchema,
    validateFields,
    validateSessionInput,
} from '@swellback/domain';
import { METRIC_UNITS } from '../../support/fixtures.js';

describe('validateSessionInput', () => {
    function validateSession(overrides, timezone = 'Europe/Amsterdam') {
        const input = {
            date: '2024-08-25',
            startTime: '08:00',
            durationMin: 90,
            rating: 8,
            board: ' ',
            notes: ' Clean ',
            ...overrides,
        };
        return validateSessionInput(input, { timezone, nowMs: Date.parse('2026-02-10T09:00Z') });
    }

    test('in February, stores 2024-08-25 08:00 in Amsterdam as 06:00Z with trimmed text', () => {
        expect(validateSession({})).toEqual({
            values: {
                startAt: '2024-08-25T06:00:00.000Z',
                durationMin: 90,
                rating: 8,
                board: null,
                notes: 'Clean',
            },
            errors: null,
        });
    });

    test.each([
        ['the first minute of 2017', { date: '2017-01-01', startTime: '00:00' }],
        ['the current minute', { date: '2026-02-10', startTime: '10:00' }],
        ['the lower limits', { durationMin: 15, rating: 1, board: null, notes: '' }],
        ['the upper limits', { durationMin: 600, rating: 10, notes: 'x'.repeat(500) }],
    ])('accepts %s', (_, overrides) => {
        expect(validateSession(overrides).errors).toBeNull();
    });

    test.each([
        ['date', '2016-12-31', 'Sessions can go back to 1 January 2017'],
        ['date', '2026-02-11', 'That date is in the future'],
        ['date', '2025-02-30', 'Choose a date'],
        ['date', '', 'Choose a date'],
        ['startTime', '24:00', 'Choose a time'],
        ['durationMin', 14, 'Sessions can be 15 minutes to 10 hours long'],
        ['durationMin', 601, 'Sessions can be 15 minutes to 10 hours long'],
        ['rating', null, 'Rate this session from 1 to 10'],
        ['rating', 7.5, 'Rate this session from 1 to 10'],
        ['rating', 11, 'Rate this session from 1 to 10'],
    ])('rejects a %s of %j', (field, value, expectedMessage) => {
        expect(validateSession({ [field]: value }).errors).toEqual({ [field]: expectedMessage });
    });

    test.each([
        ['notes', 501],
        ['board', 61],
    ])('rejects %s with %d characters', (field, length) => {
        expect(validateSession({ [field]: 'x'.repeat(length) }).errors).toHaveProperty(field);
    });

    test('reports a future start time together with other errors', () => {
        const { errors } = validateSession({ date: '2026-02-10', startTime: '10:01', rating: 0 });
        expect(errors).toEqual({
            startTime: 'That time is in the future',
            rating: 'Rate this session from 1 to 10',
        });
    });

    test('rejects a date that has not begun at the spot', () => {
        const { errors } = validateSession({ date: '2026-02-10' }, 'Pacific/Honolulu');
        expect(errors).toEqual({ date: 'That date is in the future' });
    });
});

describe.each([
    [
        'spotDetailsSchema',
        spotDetailsSchema,
        { name: 'x'.repeat(40), notes: '', facingDeg: 359 },
        [
            ['name', ' '],
            ['name', 'x'.repeat(41)],
            ['facingDeg', 360],
            ['facingDeg', -1],
        ],
    ],
    [
        'pointSchema',
        pointSchema,
        { lat: -90, lon: 180 },
        [
            ['lat', 91],
            ['lat', NaN],
            ['lon', -181],
        ],
    ],
    [
        'unitsSchema',
        unitsSchema,
        METRIC_UNITS,
        [
            ['height', 'cm'],
            ['speed', 'ms'],
        ],
    ],
])('%s', (_, schema, validInput, invalidEntries) => {
    test('accepts valid input', () => {
        expect(validateFields(schema, validInput)).toEqual({ values: validInput, errors: null });
    });

    test.each(invalidEntries)('rejects a %s of %p', (field, value) => {
        const { errors } = validateFields(schema, { ...validInput, [field]: value });
        expect(Object.keys(errors)).toEqual([field]);
    });
});

test.each([
    ['Europe/Lisbon', true],
    ['UTC', true],
    ['Europe/Atlantis', false],
    ['', false],
])('timezoneSchema accepts "%s": %s', (timezone, expected) => {
    expect(timezoneSchema.safeParse(timezone).success).toBe(expected);
});

test.each([
    ['spot-1', true],
    ['spots/1', false],
    ['', false],
])('documentIdSchema accepts "%s": %s', (documentId, expected) => {
    expect(documentIdSchema.safeParse(documentId).success).toBe(expected);
});
