import {
    findCurrentSnapshot,
    findNextTideEvent,
    getForecastHourTimes,
    getLocalDateTime,
    HOUR_MS,
    isForecastFresh,
    MINUTE_MS,
} from '@swellback/domain';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { timeMsArbitrary, timezoneArbitrary } from '../../support/arbitraries.js';
import { buildForecast, buildSpot, NOW_MS } from '../../support/fixtures.js';

describe('getForecastHourTimes', () => {
    test.each([
        ['America/St_Johns', '2026-01-15T12:00Z', '2026-01-15T04:00:00.000Z'],
        ['Pacific/Honolulu', '2026-07-11T02:00Z', '2026-07-10T10:00:00.000Z'],
        ['America/Santiago', '2025-09-07T15:00Z', '2025-09-07T04:00:00.000Z'],
    ])('in %s at %s, starts at %s', (timezone, nowTime, expected) => {
        expect(getForecastHourTimes(Date.parse(nowTime), timezone)[0]).toBe(expected);
    });

    test('returns 168 consecutive whole UTC hours', () => {
        fc.assert(
            fc.property(timeMsArbitrary, timezoneArbitrary, (nowMs, timezone) => {
                const hourTimes = getForecastHourTimes(nowMs, timezone);
                const hourIndexes = hourTimes.map((time) => Date.parse(time) / HOUR_MS);
                const firstIndex = Math.floor(hourIndexes[0]);
                expect(hourIndexes).toEqual(range(firstIndex, firstIndex + 168));
            }),
        );
    });

    test('starts with the first hour of the local day', () => {
        fc.assert(
            fc.property(timeMsArbitrary, timezoneArbitrary, (nowMs, timezone) => {
                const getDate = (timeMs) => getLocalDateTime(timeMs, timezone).date;
                const firstHourMs = Date.parse(getForecastHourTimes(nowMs, timezone)[0]);
                expect(getDate(firstHourMs)).toBe(getDate(nowMs));
                expect(getDate(firstHourMs - HOUR_MS)).not.toBe(getDate(nowMs));
            }),
        );
    });
});

test.each([
    [179, true],
    [180, false],
])('isForecastFresh after %d minutes is %s', (ageMin, expected) => {
    expect(isForecastFresh(buildForecast(), NOW_MS + ageMin * MINUTE_MS)).toBe(expected);
});

describe('findCurrentSnapshot', () => {
    test('returns the hour that contains nowMs', () => {
        const snapshot = findCurrentSnapshot(buildForecast(), Date.parse('2026-01-15T09:59Z'));
        expect(snapshot.time).toBe('2026-01-15T09:00:00.000Z');
    });

    test.each(['2026-01-12T23:00Z', '2026-01-20T00:00Z'])(
        'returns null outside the forecast, at %s',
        (nowTime) => {
            expect(findCurrentSnapshot(buildForecast(), Date.parse(nowTime))).toBeNull();
        },
    );

    test('returns the 00:30 snapshot at 00:10 in a zone with a half-hour offset', () => {
        const nowMs = Date.parse('2026-01-15T00:10+05:30');
        const forecast = buildForecast({ spot: buildSpot({ timezone: 'Asia/Colombo' }), nowMs });
        expect(findCurrentSnapshot(forecast, nowMs)).toBe(forecast.hours[0]);
    });
});

describe('findNextTideEvent', () => {
    test('at 11:00 in New York, returns the high at 14:00', () => {
        const tideEvents = [
            { time: '2026-01-15T12:48:00.000Z', type: 'low', heightM: -0.7 },
            { time: '2026-01-15T19:00:00.000Z', type: 'high', heightM: 0.7 },
            { time: '2026-01-16T01:12:00.000Z', type: 'low', heightM: -0.7 },
        ];
        const event = findNextTideEvent({ tideEvents }, Date.parse('2026-01-15T11:00-05:00'));
        expect(event.type).toBe('high');
        expect(getLocalDateTime(event.time, 'America/New_York').time).toBe('14:00');
    });

    test('returns null for a sea without tide events', () => {
        expect(findNextTideEvent({ tideEvents: [] }, NOW_MS)).toBeNull();
    });
});
