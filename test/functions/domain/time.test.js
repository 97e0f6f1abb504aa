import {
    DURATION_MINUTES_RANGE,
    formatIsoTime,
    getMidpointHour,
    HOUR_MS,
    MINUTE_MS,
} from '@swellback/domain';
import fc from 'fast-check';
import { timeMsArbitrary } from '../../support/arbitraries.js';

test.each([
    ['08:00', 120, '09:00'],
    ['08:00', 59, '08:00'],
    ['08:00', 60, '09:00'],
])('the midpoint hour of %s plus %d minutes is %s', (startTime, durationMin, expectedTime) => {
    const startAt = `2025-06-01T${startTime}:00.000Z`;
    expect(getMidpointHour({ startAt, durationMin })).toBe(`2025-06-01T${expectedTime}:00.000Z`);
});

test('a session early on 1 January 2017 in Sydney uses the first hour with conditions', () => {
    const session = { startAt: '2016-12-31T19:00:00.000Z', durationMin: 60 };
    expect(getMidpointHour(session)).toBe('2017-01-01T00:00:00.000Z');
});

test('the midpoint hour is a whole hour within 30 minutes of the midpoint', () => {
    fc.assert(
        fc.property(timeMsArbitrary, fc.integer(DURATION_MINUTES_RANGE), (startMs, durationMin) => {
            const startAt = formatIsoTime(startMs);
            const hourMs = Date.parse(getMidpointHour({ startAt, durationMin }));
            const midpointMs = startMs + (durationMin * MINUTE_MS) / 2;
            expect(hourMs % HOUR_MS).toBe(0);
            expect(Math.abs(hourMs - midpointMs)).toBeLessThanOrEqual(30 * MINUTE_MS);
        }),
    );
});
