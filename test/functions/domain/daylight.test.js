import {
    convertLocalToUtc,
    getDaylightRange,
    HOUR_MS,
    isDaylight,
    MINUTE_MS,
} from '@swellback/domain';
import range from 'lodash/range.js';
import { buildSpot } from '../../support/fixtures.js';

const LOFOTEN = { lat: 68, lon: 13.6, timezone: 'Europe/Oslo' };

function countDaylightHours(utcDate, point) {
    return range(24).filter((hourIndex) =>
        isDaylight(Date.parse(utcDate) + hourIndex * HOUR_MS, point),
    ).length;
}

test.each([
    ['2026-06-21', 24],
    ['2026-12-21', 5],
])('at 68° N, %s has %d daylight hours', (utcDate, expected) => {
    expect(countDaylightHours(utcDate, LOFOTEN)).toBe(expected);
});

test.each([
    ['07:00', false],
    ['07:40', true],
])('with sunrise near 08:00, isDaylight at %s is %s', (utcTime, expected) => {
    expect(isDaylight(`2026-01-13T${utcTime}Z`, buildSpot())).toBe(expected);
});

test.each([
    { lat: 21.66, lon: -158.05, timezone: 'Pacific/Honolulu' },
    { lat: -38.37, lon: 144.28, timezone: 'Australia/Melbourne' },
    { lat: -14, lon: -171.8, timezone: 'Pacific/Apia' },
])('getDaylightRange gives the local limits of isDaylight in $timezone', (spot) => {
    const date = '2026-01-13';
    const { firstLight, lastLight } = getDaylightRange(date, spot);
    const getStatesAround = (time) => {
        const timeMs = Date.parse(convertLocalToUtc({ date, time }, spot.timezone));
        return [-5, 5].map((offsetMin) => isDaylight(timeMs + offsetMin * MINUTE_MS, spot));
    };
    expect(getStatesAround(firstLight)).toEqual([false, true]);
    expect(getStatesAround(lastLight)).toEqual([true, false]);
});

test('there is no daylight range under the midnight sun', () => {
    expect(getDaylightRange('2026-06-21', LOFOTEN)).toBeNull();
});
