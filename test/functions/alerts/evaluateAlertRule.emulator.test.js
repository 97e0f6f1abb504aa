import range from 'lodash/range.js';
import {
    buildSessionDocuments,
    EXPIRED_PLAN,
    PREMIUM_PLAN,
} from '../../support/serverDocuments.js';
import { setUpTestServer, THURSDAY_MORNING } from '../../support/serverHarness.js';

const server = setUpTestServer();

const getPushedSpotIds = () =>
    server
        .getPushes()
        .map(({ data }) => data.spotId)
        .sort();

async function runScheduleAt(time) {
    server.setTime(time);
    await server.runSchedule();
}

function expectNoAlert() {
    expect(server.getPushes()).toEqual([]);
    expect(server.logger.error).not.toHaveBeenCalled();
}

describe('matching', () => {
    test.each([
        ['a night hour', '2026-01-15T03:00:00.000Z'],
        ['a past hour', '2026-01-13T09:00:00.000Z'],
    ])('%s never alerts', async (_, time) => {
        await server.seedAlertingOwner();
        server.setSurfHours({ [time]: {} });
        await runScheduleAt('2026-01-13T12:00Z');
        expectNoAlert();
    });

    test('a fallback session never alerts', async () => {
        await server.seedAlertingOwner({ session: { rating: 7 }, rule: { minScore: 50 } });
        await server.runSchedule();
        expectNoAlert();
    });

    test('an hour with a missing value never alerts', async () => {
        await server.seedAlertingOwner();
        server.setSurfHours({ [THURSDAY_MORNING]: { windSpeedMs: null } });
        await server.runSchedule();
        expectNoAlert();
    });

    test.each([
        [87, 1],
        [88, 0],
    ])('a score of 87 with a minScore of %i gives %i pushes', async (minScore, expectedCount) => {
        await server.seedAlertingOwner({ session: { rating: 8 }, rule: { minScore } });
        await server.runSchedule();
        expect(server.getPushes()).toHaveLength(expectedCount);
    });
});

describe('predicted days', () => {
    async function seedPredictableHistory(rule) {
        await server.seedAlertingOwner({ session: { rating: 8 }, rule: { minScore: 95, ...rule } });
        const sessions = range(1, 9).map((day) => ({
            id: `earlier-${day}`,
            rating: 8,
            startAt: `2025-10-0${day}T07:00:00.000Z`,
        }));
        await server.writeDocuments(buildSessionDocuments(sessions));
    }

    test('do not alert by default', async () => {
        await seedPredictableHistory();
        await server.runSchedule();
        expectNoAlert();
    });

    test('alert only where the prediction is confident when the rule includes them', async () => {
        await seedPredictableHistory({ includesPredictedDays: true });
        await server.runSchedule();
        expect(await server.readCollection('alertEvents')).toMatchObject([
            {
                kind: 'predicted',
                forecastHour: THURSDAY_MORNING,
                predictedRating: expect.closeTo(8, 0),
            },
        ]);
    });
});

describe('quiet hours from 22:00 to 06:00', () => {
    test.each(['2026-01-13T22:00Z', '2026-01-14T00:30Z', '2026-01-14T05:59Z'])(
        'hold an alert at %s',
        async (time) => {
            await server.seedAlertingOwner();
            await runScheduleAt(time);
            expectNoAlert();
        },
    );

    test('release a held alert in the first run after they end', async () => {
        await server.seedAlertingOwner();
        await runScheduleAt('2026-01-13T23:00Z');
        await runScheduleAt('2026-01-14T05:45Z');
        expectNoAlert();
        await runScheduleAt('2026-01-14T06:00Z');
        expect(server.getPushes()).toHaveLength(1);
    });

    test('follow the time zone of the user, not of the spot', async () => {
        await server.seedAlertingOwner({ user: { timezone: 'Pacific/Honolulu' } });
        await runScheduleAt('2026-01-13T12:00Z');
        expectNoAlert();
    });

    test('drop a held alert whose hour has passed', async () => {
        await server.seedAlertingOwner({ user: { timezone: 'America/New_York' } });
        await runScheduleAt('2026-01-15T04:00Z');
        await runScheduleAt('2026-01-15T11:00Z');
        expect(server.forecastService.getForecast).toHaveBeenCalledTimes(1);
        expectNoAlert();
    });
});

describe('plan', () => {
    test('premium alerts at every spot', async () => {
        await server.seedAlertingOwner({ user: PREMIUM_PLAN, spotCount: 3 });
        await server.runSchedule();
        expect(getPushedSpotIds()).toEqual(['spot-1', 'spot-2', 'spot-3']);
    });

    test('an expired entitlement leaves only the oldest alert, with no call from the app', async () => {
        await server.seedAlertingOwner({ user: EXPIRED_PLAN, spotCount: 3 });
        await server.runSchedule();
        expect(getPushedSpotIds()).toEqual(['spot-1']);
    });

    test('a locked spot does not alert', async () => {
        await server.seedAlertingOwner({
            user: { activeSpotIds: ['spot-2', 'spot-3'] },
            spotCount: 3,
        });
        await server.runSchedule();
        expect(getPushedSpotIds()).toEqual(['spot-2']);
    });
});
