import { scoreForecastHours } from '@swellback/domain';
import { buildPushPayload } from '../../../functions/alerts/pushPayload.js';
import {
    buildSession,
    buildSnapshot,
    buildSpot,
    buildUser,
    NOW_MS,
} from '../../support/fixtures.js';

const THURSDAY_MORNING = '2026-01-15T08:00:00.000Z';

/** Each of `days` is `{ time, kind }` with the scored-hour fields to override. */
function buildPayload({ user, spot = buildSpot(), days = [{ time: THURSDAY_MORNING }] } = {}) {
    const alertDays = days.map(({ time, kind = 'match', ...hourOverrides }) => {
        const forecast = { hours: [buildSnapshot({ time, windSpeedMs: 2.235 })] };
        const [hour] = scoreForecastHours({ spot, forecast, sessions: [buildSession()] });
        return { kind, hour: { ...hour, ...hourOverrides } };
    });
    return buildPushPayload({ user: buildUser(user), spot, alertDays, nowMs: NOW_MS });
}

test('says where, when and why', () => {
    expect(buildPayload()).toEqual({
        title: 'Thursday morning looks good at Supertubos',
        body: 'Thu 08:00 scores 100, like your 10/10 on 14 Oct: 1.7 m · 12 s · 8 km/h offshore.',
        data: { spotId: 'spot-1', forecastHour: THURSDAY_MORNING },
    });
});

test('imperial units give 2.235 m/s as 5 mph and change no time or score', () => {
    expect(buildPayload({ user: { units: { height: 'ft', speed: 'mph' } } }).body).toBe(
        'Thu 08:00 scores 100, like your 10/10 on 14 Oct: 5.6 ft · 12 s · 5 mph offshore.',
    );
});

test('uses the 12-hour clock of the user', () => {
    expect(buildPayload({ user: { uses24HourClock: false } }).body).toMatch(/^Thu 8:00 am /);
});

test('gives the hour and the session date in the time zone of the spot', () => {
    expect(buildPayload({ spot: buildSpot({ timezone: 'Pacific/Honolulu' }) }).body).toMatch(
        /^Wed 22:00 .* on 13 Oct:/,
    );
});

test.each([
    ['2026-01-13T11:00:00.000Z', 'This morning'],
    ['2026-01-14T12:00:00.000Z', 'Wednesday afternoon'],
    ['2026-01-19T17:00:00.000Z', 'Monday evening'],
])('titles %s as "%s"', (time, expectedPeriod) => {
    expect(buildPayload({ days: [{ time }] }).title).toBe(
        `${expectedPeriod} looks good at Supertubos`,
    );
});

test('leads with the highest score and names the other days', () => {
    const days = [
        { time: '2026-01-13T10:00:00.000Z', score: 80 },
        { time: THURSDAY_MORNING, score: 92 },
        { time: '2026-01-16T10:00:00.000Z', score: 92 },
        { time: '2026-01-17T10:00:00.000Z', score: 77 },
    ];
    expect(buildPayload({ days }).body).toMatch(
        /^Thu 08:00 scores 92.* Also today, Fri and Sat\.$/,
    );
});

describe('a predicted day', () => {
    const predictedDay = {
        time: THURSDAY_MORNING,
        kind: 'predicted',
        prediction: { rating: 8, standardDeviation: 1 },
    };

    test('gives the rating range instead of a score', () => {
        expect(buildPayload({ days: [predictedDay] })).toMatchObject({
            title: 'Thursday morning could be good at Supertubos',
            body: 'Thu 08:00 is one you’d likely rate 7–9: 1.7 m · 12 s · 8 km/h offshore.',
        });
    });

    test('follows a match', () => {
        const days = [predictedDay, { time: '2026-01-16T10:00:00.000Z', score: 76 }];
        expect(buildPayload({ days }).body).toMatch(/^Fri 10:00 scores 76.* Also Thu\.$/);
    });
});
