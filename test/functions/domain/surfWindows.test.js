import { findBestDaylightHour, findBestWindow, HOUR_MS, selectBestWindow } from '@swellback/domain';
import fc from 'fast-check';
import { buildPrediction, buildScoredHours, MIDNIGHT_MS } from './builders.js';

function findWindow(overridesByHourIndex, nowMs = MIDNIGHT_MS) {
    return findBestWindow(buildScoredHours(overridesByHourIndex), nowMs);
}

function formatWindow({ kind, peakValue, firstHour, lastHour }) {
    return `${kind} ${peakValue} ${firstHour.localTime}-${lastHour.localTime}`;
}

describe('findBestWindow', () => {
    test('a match spans the hours around the peak that reach 75', () => {
        const surfWindow = findWindow({
            8: { score: 74 },
            9: { score: 75 },
            10: { score: 90 },
            11: { score: 80 },
            13: { score: 85 },
        });
        expect(formatWindow(surfWindow)).toBe('match 90 09:00-11:00');
    });

    test('night hours are excluded', () => {
        const surfWindow = findWindow({ 7: { score: 99 }, 8: { score: 80 } });
        expect(formatWindow(surfWindow)).toBe('match 80 08:00-08:00');
    });

    test('the current hour counts and earlier hours do not', () => {
        const nowMs = MIDNIGHT_MS + 10.5 * HOUR_MS;
        const surfWindow = findWindow({ 9: { score: 99 }, 10: { score: 80 } }, nowMs);
        expect(formatWindow(surfWindow)).toBe('match 80 10:00-10:00');
    });

    test('under the midnight sun, a window ends with its local day', () => {
        const surfWindow = findWindow({
            23: { score: 90, isDaylight: true },
            24: { score: 80, isDaylight: true },
        });
        expect(formatWindow(surfWindow)).toBe('match 90 23:00-23:00');
    });

    test('a match outranks a predicted rating', () => {
        const surfWindow = findWindow({
            9: { prediction: buildPrediction(10) },
            12: { score: 75 },
        });
        expect(surfWindow.kind).toBe('match');
    });

    test('without a match, it spans the predictions within 0.5 of the best one', () => {
        const surfWindow = findWindow({
            9: { prediction: buildPrediction(7.4) },
            10: { prediction: buildPrediction(8) },
            11: { prediction: buildPrediction(7.5) },
            15: { score: 74 },
        });
        expect(formatWindow(surfWindow)).toBe('predicted 8 10:00-11:00');
    });

    test('with only poor predictions, it spans the closest scores', () => {
        const surfWindow = findWindow({
            9: { prediction: buildPrediction(5) },
            14: { score: 50 },
            15: { score: 60 },
            16: { score: 52 },
        });
        expect(formatWindow(surfWindow)).toBe('closest 60 15:00-16:00');
    });

    test('is null when every hour scores 0', () => {
        expect(findWindow({})).toBeNull();
    });

    test('peaks at the best daylight hour', () => {
        const hourArbitrary = fc.record({ score: fc.integer({ min: 1, max: 100 }) });
        fc.assert(
            fc.property(fc.array(hourArbitrary, { minLength: 48, maxLength: 48 }), (overrides) => {
                const hours = buildScoredHours(overrides);
                expect(findBestWindow(hours, MIDNIGHT_MS).peakHour).toBe(
                    findBestDaylightHour(hours),
                );
            }),
        );
    });
});

test('selectBestWindow prefers the higher peak, then the earlier one', () => {
    const surfWindows = [
        findWindow({ 9: { score: 80 } }),
        findWindow({ 33: { score: 90 } }),
        findWindow({ 12: { score: 90 } }),
    ];
    expect(selectBestWindow(surfWindows)).toBe(surfWindows[2]);
});
