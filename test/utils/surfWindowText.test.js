import { describeSurfWindow, formatHourTime } from '../../utils/surfWindowText.js';
import { buildSession, NOW_MS } from '../support/fixtures.js';

const PEAK_HOUR = {
    localDate: '2026-01-15',
    localTime: '08:00',
    matchedSession: buildSession(),
    prediction: { rating: 8, standardDeviation: 1 },
};

function describeWindow(fields) {
    return describeSurfWindow(
        {
            kind: 'match',
            peakHour: PEAK_HOUR,
            firstHour: PEAK_HOUR,
            lastHour: PEAK_HOUR,
            ...fields,
        },
        { timezone: 'Europe/Lisbon', nowMs: NOW_MS, uses24HourClock: true },
    );
}

test.each([
    ['match', 'looks like your 10/10 on 14\u00A0Oct'],
    ['closest', 'comes closest to your 10/10 on 14\u00A0Oct'],
    ['predicted', 'is likely 7–9 for you'],
])('a %s window "%s"', (kind, expectedText) => {
    expect(describeWindow({ kind })).toEqual({ timeText: 'Thu 08:00', reasonText: expectedText });
});

test('a window of several hours gives their range', () => {
    expect(describeWindow({ lastHour: { localTime: '11:00' } }).timeText).toBe('Thu 08:00–11:00');
});

test.each([
    ['20:00', '8 pm'],
    ['08:30', '8:30 am'],
])('on a 12-hour clock %s reads "%s"', (localTime, expectedText) => {
    expect(formatHourTime({ localTime }, false)).toBe(expectedText);
});
