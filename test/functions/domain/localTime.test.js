import { addDaysToDate, convertLocalToUtc, getLocalDateTime } from '@swellback/domain';
import fc from 'fast-check';
import { timeMsArbitrary, timezoneArbitrary } from '../../support/arbitraries.js';

test('the tests run with the device in Los Angeles', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Los_Angeles');
    expect(new Date('2026-01-15T12:00Z').getHours()).toBe(4);
});

describe('getLocalDateTime', () => {
    test.each([
        ['America/St_Johns', '2026-01-15T12:00Z', '2026-01-15', '08:30'],
        ['Pacific/Honolulu', '2026-07-11T02:00Z', '2026-07-10', '16:00'],
        ['Europe/Amsterdam', '2025-10-26T00:59Z', '2025-10-26', '02:59'],
        ['Europe/Amsterdam', '2025-10-26T01:00Z', '2025-10-26', '02:00'],
    ])('in %s, %s is %s %s', (timezone, instant, date, time) => {
        expect(getLocalDateTime(instant, timezone)).toEqual({ date, time });
    });

    test('returns a time that the zone of the device skips', () => {
        expect(getLocalDateTime('2027-03-14T02:30Z', 'Europe/Lisbon').time).toBe('02:30');
    });

    test('agrees with Intl', () => {
        fc.assert(
            fc.property(timeMsArbitrary, timezoneArbitrary, (timeMs, timezone) => {
                const { date, time } = getLocalDateTime(timeMs, timezone);
                const expected = new Date(timeMs).toLocaleString('sv-SE', { timeZone: timezone });
                expect(`${date} ${time}`).toBe(expected.slice(0, 16));
            }),
            { numRuns: 1000 },
        );
    });
});

describe('convertLocalToUtc', () => {
    test.each([
        ['a summer time uses the summer offset', '2024-08-25', '08:00', '06:00'],
        ['a winter time uses the winter offset', '2025-02-10', '08:00', '07:00'],
        ['a skipped time moves forward by the gap', '2025-03-30', '02:30', '01:30'],
        ['a repeated time is its first occurrence', '2025-10-26', '02:30', '00:30'],
        ['a time that only the device skips is kept', '2027-03-14', '02:30', '01:30'],
    ])('in Amsterdam, %s', (_, date, time, expectedTime) => {
        expect(convertLocalToUtc({ date, time }, 'Europe/Amsterdam')).toBe(
            `${date}T${expectedTime}:00.000Z`,
        );
    });

    test('is inverted by getLocalDateTime', () => {
        fc.assert(
            fc.property(timeMsArbitrary, timezoneArbitrary, (timeMs, timezone) => {
                const localDateTime = getLocalDateTime(timeMs, timezone);
                const isoTime = convertLocalToUtc(localDateTime, timezone);
                expect(getLocalDateTime(isoTime, timezone)).toEqual(localDateTime);
            }),
            { numRuns: 1000 },
        );
    });
});

test.each([
    ['2024-02-28', 1, '2024-02-29'],
    ['2026-01-01', -1, '2025-12-31'],
    ['2027-03-13', 2, '2027-03-15'],
])('addDaysToDate(%s, %d) is %s', (localDate, dayCount, expected) => {
    expect(addDaysToDate(localDate, dayCount)).toBe(expected);
});
