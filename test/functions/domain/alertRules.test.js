import { findAlertDays, getMaxAlertScore, getQuietHoursEnd, HOUR_MS } from '@swellback/domain';
import fc from 'fast-check';
import { timeMsArbitrary, timezoneArbitrary } from '../../support/arbitraries.js';
import { buildAlertRule } from '../../support/fixtures.js';
import { buildPrediction, buildRatedSession, buildScoredHours, MIDNIGHT_MS } from './builders.js';

describe('findAlertDays', () => {
    const defaultRule = buildAlertRule();
    const predictedRule = buildAlertRule({ includesPredictedDays: true });

    test('returns the best hour of each day that reaches minScore', () => {
        const hours = buildScoredHours({ 9: { score: 80 }, 11: { score: 85 }, 34: { score: 75 } });
        expect(findAlertDays(hours, defaultRule, MIDNIGHT_MS)).toEqual([
            { kind: 'match', hour: hours[11] },
            { kind: 'match', hour: hours[34] },
        ]);
    });

    test.each([
        ['a score below minScore', { 12: { score: 74 } }],
        ['a night hour', { 22: { score: 100 } }],
        ['an hour that has begun', { 9: { score: 100 } }],
        ['an unscored hour', { 12: { score: null, matchedSession: null } }],
        [
            'a match with a fallback session',
            { 12: { score: 80, matchedSession: buildRatedSession(7) } },
        ],
        ['a predicted rating below 7', { 12: { prediction: buildPrediction(6.9) } }],
        [
            'a prediction without a best session',
            { 12: { prediction: buildPrediction(7), matchedSession: buildRatedSession(7) } },
        ],
    ])('ignores %s', (_, overrides) => {
        const nowMs = MIDNIGHT_MS + 9.5 * HOUR_MS;
        expect(findAlertDays(buildScoredHours(overrides), predictedRule, nowMs)).toEqual([]);
    });

    test('ignores predictions by default', () => {
        const hours = buildScoredHours({ 12: { prediction: buildPrediction(9) } });
        expect(findAlertDays(hours, defaultRule, MIDNIGHT_MS)).toEqual([]);
    });

    test('with includesPredictedDays, adds a prediction of 7 or more on a day without a match', () => {
        const hours = buildScoredHours({
            9: { score: 80 },
            12: { prediction: buildPrediction(9) },
            36: { prediction: buildPrediction(7) },
        });
        expect(findAlertDays(hours, predictedRule, MIDNIGHT_MS)).toEqual([
            { kind: 'match', hour: hours[9] },
            { kind: 'predicted', hour: hours[36] },
        ]);
    });
});

test.each([
    [[8, 9], 93],
    [[8], 87],
    [[7], null],
])('getMaxAlertScore for ratings %j is %s', (ratings, expected) => {
    expect(getMaxAlertScore(ratings.map((rating) => buildRatedSession(rating)))).toBe(expected);
});

describe('getQuietHoursEnd', () => {
    test.each([
        ['22:00', '06:00', '2026-01-13T21:59+01:00', null],
        ['22:00', '06:00', '2026-01-13T22:00+01:00', '2026-01-14T05:00:00.000Z'],
        ['22:00', '06:00', '2026-01-14T05:59+01:00', '2026-01-14T05:00:00.000Z'],
        ['22:00', '06:00', '2026-01-14T06:00+01:00', null],
        ['22:00', '06:00', '2025-10-25T23:00+02:00', '2025-10-26T05:00:00.000Z'],
        ['22:00', '00:00', '2026-01-13T23:00+01:00', '2026-01-13T23:00:00.000Z'],
        ['09:00', '17:00', '2026-01-13T12:00+01:00', '2026-01-13T16:00:00.000Z'],
        ['09:00', '17:00', '2026-01-13T08:59+01:00', null],
        ['06:00', '06:00', '2026-01-13T06:00+01:00', null],
    ])('from %s to %s in Amsterdam, at %s, is %s', (quietStart, quietEnd, nowTime, expected) => {
        const rule = { quietStart, quietEnd };
        expect(getQuietHoursEnd(rule, Date.parse(nowTime), 'Europe/Amsterdam')).toBe(expected);
    });

    test('quiet hours that have ended do not resume in a repeated hour', () => {
        const rule = { quietStart: '22:00', quietEnd: '02:30' };
        const nowMs = Date.parse('2025-10-26T02:15+01:00');
        expect(getQuietHoursEnd(rule, nowMs, 'Europe/Amsterdam')).toBeNull();
    });

    test('the end is a future time outside quiet hours', () => {
        const rule = buildAlertRule();
        fc.assert(
            fc.property(timeMsArbitrary, timezoneArbitrary, (nowMs, timezone) => {
                const endTime = getQuietHoursEnd(rule, nowMs, timezone);
                fc.pre(endTime !== null);
                expect(Date.parse(endTime)).toBeGreaterThan(nowMs);
                expect(getQuietHoursEnd(rule, Date.parse(endTime), timezone)).toBeNull();
            }),
        );
    });
});
