import {
    formatBearing,
    formatCount,
    formatDuration,
    formatRecentTime,
    formatSessionReference,
    formatSources,
    joinDetails,
} from '../../utils/formatting.js';
import { buildSession, NOW_MS } from '../support/fixtures.js';

test.each([
    [0, '0 sessions'],
    [1, '1 session'],
    [2000, '2,000 sessions'],
])('formatCount formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'session')).toBe(expectedText);
});

test.each([
    [45, '45 min'],
    [120, '2 h'],
    [105, '1 h 45 min'],
])('formatDuration formats %i as "%s"', (durationMin, expectedText) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
});

test('formatBearing wraps a bearing that rounds to 360°', () => {
    expect(formatBearing(359.7)).toBe('N 0°');
});

test('joinDetails omits empty parts', () => {
    expect(joinDetails('2 h', null, false, '', 'Fish')).toBe('2 h · Fish');
});

test('formatSessionReference uses the spot’s date', () => {
    expect(
        formatSessionReference(buildSession(), { timezone: 'Pacific/Honolulu', nowMs: NOW_MS }),
    ).toBe('your 10/10 on 13\u00A0Oct');
});

test.each([
    ['2026-01-13T06:00Z', '06:00'],
    ['2026-01-12T23:00Z', 'Mon 12 Jan 23:00'],
])('formatRecentTime formats %s as "%s"', (instant, expectedText) => {
    expect(
        formatRecentTime(instant, {
            timezone: 'Europe/Lisbon',
            nowMs: NOW_MS,
            uses24HourClock: true,
        }),
    ).toBe(expectedText);
});

test('formatSources keeps an unknown model name', () => {
    expect(formatSources({ marine: 'new_model', wind: 'ecmwf_ifs', tide: 'Peniche' })).toBe(
        'Waves: new_model · Wind: ECMWF IFS · Tide: Peniche',
    );
});
