import { HOUR_MS, scoreForecastHours, findNextSimilarHour } from '@swellback/domain';
import { buildForecast, buildSnapshot, buildSpot, NOW_MS } from '../../support/fixtures.js';

/** Every hour has 4 m waves except those in `heightsByHourIndex`; the session had 1.7 m. */
function findNextHour(heightsByHourIndex, nowMs = NOW_MS) {
    const getHourOverrides = (index) => ({
        waveHeightM: index in heightsByHourIndex ? heightsByHourIndex[index] : 4,
    });
    const hours = scoreForecastHours({
        spot: buildSpot(),
        forecast: buildForecast({ getHourOverrides }),
        sessions: [],
    });
    const result = findNextSimilarHour(buildSnapshot(), hours, nowMs);
    return result && { hourIndex: hours.indexOf(result.hour), similarity: result.similarity };
}

test('the first match is preferred to a closer, later one', () => {
    expect(findNextHour({ 12: 1.9, 36: 1.7 })).toEqual({ hourIndex: 12, similarity: 89 });
});

test('without a match the closest hour is given, even at a similarity of 0', () => {
    expect(findNextHour({ 36: 3.5 })).toEqual({ hourIndex: 36, similarity: 0 });
});

test('past, dark and incomplete hours are skipped', () => {
    expect(
        findNextHour({ 12: 1.7, 24: 1.7, 36: null, 60: 3.9 }, NOW_MS + 8 * HOUR_MS).hourIndex,
    ).toBe(60);
});

test('a forecast that has ended gives null', () => {
    expect(findNextHour({}, NOW_MS + 168 * HOUR_MS)).toBeNull();
});
