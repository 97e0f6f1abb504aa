import {
    formatClockTime,
    formatDayName,
    formatIsoTime,
    formatLocalDate,
    formatPastDate,
    getLocalDateTime,
} from '@swellback/domain';
import fc from 'fast-check';
import { timeMsArbitrary } from '../../support/arbitraries.js';

test('formatLocalDate keeps the date whatever the zone of the device', () => {
    fc.assert(
        fc.property(timeMsArbitrary, (timeMs) => {
            const localDate = formatIsoTime(timeMs).slice(0, 10);
            expect(formatLocalDate(localDate, 'yyyy-MM-dd')).toBe(localDate);
        }),
    );
});

test.each([
    ['00:05', '12:05 am'],
    ['08:00', '8:00 am'],
    ['12:00', '12:00 pm'],
    ['23:30', '11:30 pm'],
])('%s on a 12-hour clock is %s', (localTime, expected) => {
    expect(formatClockTime(localTime, false)).toBe(expected);
});

test('a time on a 24-hour clock keeps its leading zero', () => {
    expect(formatClockTime('08:00', true)).toBe('08:00');
});

test.each([
    ['2026-07-10', 'Today'],
    ['2026-07-11', 'Sat'],
])('in Hawaii at 2026-07-11T02:00Z, %s is named %s', (localDate, expected) => {
    const todayDate = getLocalDateTime('2026-07-11T02:00Z', 'Pacific/Honolulu').date;
    expect(formatDayName(localDate, todayDate)).toBe(expected);
});

test.each([
    ['2025-03-01', '1 Mar'],
    ['2025-02-28', '28 Feb 2025'],
])('in January 2026, the past date %s reads "%s"', (localDate, expected) => {
    expect(formatPastDate(localDate, '2026-01-13')).toBe(expected);
});
