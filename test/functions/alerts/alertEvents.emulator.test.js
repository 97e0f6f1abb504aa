import { convertSimilarityToDistance } from '@swellback/domain';
import { MAX_DELIVERY_ATTEMPTS } from '../../../functions/alerts/alertEvents.js';
import { deferredPushService } from '../../../functions/deferredServices.js';
import { buildForecast, buildSnapshot } from '../../support/fixtures.js';
import { OWNER_UID } from '../../support/serverDocuments.js';
import { setUpTestServer, THURSDAY_MORNING } from '../../support/serverHarness.js';

const server = setUpTestServer();

const EVENT_PATH = 'alertEvents/spot-1_2026-01-15';
const SATURDAY_MORNING = '2026-01-17T10:00:00.000Z';
const SUNDAY_MORNING = '2026-01-18T10:00:00.000Z';

/** Only the wind speed, whose scale is 4 m/s, differs from the session rated 10. */
function buildHourWithScore(score) {
    return {
        windSpeedMs:
            buildSnapshot().windSpeedMs + 4 * Math.sqrt(convertSimilarityToDistance(score)),
    };
}

const readDeliveryState = async () => (await server.readDocument(EVENT_PATH)).deliveryState;

beforeEach(() => server.seedAlertingOwner());

describe('one alert per forecast day', () => {
    test('an hour identical to a session rated 10 is recorded with a score of 100', async () => {
        await server.refreshForecast();
        expect(await server.readCollection('alertEvents')).toEqual([
            {
                id: 'spot-1_2026-01-15',
                uid: OWNER_UID,
                spotId: 'spot-1',
                forecastHour: THURSDAY_MORNING,
                kind: 'match',
                score: 100,
                predictedRating: null,
                sentAt: '2026-01-13T07:12:00.000Z',
                deliveryState: 'sent',
                attemptCount: 1,
            },
        ]);
    });

    test('two refreshes send one push to the token of the user', async () => {
        await server.refreshForecast();
        await server.refreshForecast();
        expect(server.pushService.send.mock.calls).toMatchObject([
            [OWNER_UID, { data: { forecastHour: THURSDAY_MORNING } }, { pushToken: 'token-1' }],
        ]);
    });

    test('two days whose scores swap order are each announced once', async () => {
        for (const [saturdayScore, sundayScore] of [
            [80, 85],
            [86, 84],
            [80, 85],
        ]) {
            server.setSurfHours({
                [SATURDAY_MORNING]: buildHourWithScore(saturdayScore),
                [SUNDAY_MORNING]: buildHourWithScore(sundayScore),
            });
            await server.refreshForecast();
        }
        expect(server.getPushes()).toMatchObject([
            { body: expect.stringMatching(/^Sun 10:00 scores 85.* Also Sat\.$/) },
        ]);
        expect(await server.readCollection('alertEvents')).toMatchObject([
            { score: 80 },
            { score: 85 },
        ]);
    });

    test('two simultaneous evaluations send one push', async () => {
        await Promise.all([server.runSchedule(), server.runSchedule()]);
        expect(server.getPushes()).toHaveLength(1);
    });

    test('an evaluation during a send does not repeat it', async () => {
        server.pushService.send.mockImplementationOnce(async () => {
            await server.refreshForecast();
            return 'sent';
        });
        await server.runSchedule();
        expect(server.getPushes()).toHaveLength(1);
    });

    test('the forecast day is the local date at the spot', async () => {
        await server.seedAlertingOwner({
            spot: { lat: -33.89, lon: 151.28, timezone: 'Australia/Sydney' },
        });
        server.setSurfHours({ '2026-01-15T21:00:00.000Z': {}, '2026-01-16T03:00:00.000Z': {} });
        await server.refreshForecast();
        expect(await server.readCollection('alertEvents')).toMatchObject([
            { id: 'spot-1_2026-01-16' },
        ]);
    });
});

describe('when an earlier day starts to match', () => {
    beforeEach(async () => {
        server.setSurfHours({ [SUNDAY_MORNING]: {} });
        await server.refreshForecast();
        server.setSurfHours({ [SATURDAY_MORNING]: buildHourWithScore(80), [SUNDAY_MORNING]: {} });
        await server.refreshForecast();
    });

    test('the second push names only that day', () => {
        expect(server.getPushes()[1].body).toMatch(/^Sat 10:00 scores 80.*offshore\.$/);
    });

    test('lastSentFor keeps the latest date', async () => {
        expect((await server.readDocument('alertRules/spot-1')).lastSentFor).toBe('2026-01-18');
    });
});

describe('delivery', () => {
    test('a failed send is retried by the next run', async () => {
        server.pushService.send.mockRejectedValueOnce(new Error('status 503'));
        await server.runSchedule();
        expect(await readDeliveryState()).toBe('failed');
        server.setTime('2026-01-13T07:27Z');
        await server.runSchedule();
        expect(await readDeliveryState()).toBe('sent');
    });

    test('a send that always fails is abandoned', async () => {
        server.pushService.send.mockRejectedValue(new Error('status 503'));
        for (let index = 0; index <= MAX_DELIVERY_ATTEMPTS; index += 1) {
            await server.refreshForecast();
        }
        expect(server.getPushes()).toHaveLength(MAX_DELIVERY_ATTEMPTS);
    });

    test('an event that a crashed sender left is sent after the timeout', async () => {
        await server.writeDocuments({
            [EVENT_PATH]: {
                deliveryState: 'sending',
                attemptCount: 1,
                sentAt: '2026-01-13T07:00:00.000Z',
            },
        });
        await server.runSchedule();
        expect(await readDeliveryState()).toBe('sent');
    });

    test('without a push token the event is recorded and nothing is sent', async () => {
        await server.call('setPushToken', { pushToken: null });
        await server.refreshForecast();
        expect(await readDeliveryState()).toBe('no-token');
        expect(server.getPushes()).toEqual([]);
    });

    test('an event recorded without a push token is sent once there is one', async () => {
        await server.call('setPushToken', { pushToken: null });
        await server.refreshForecast();
        await server.call('setPushToken', { pushToken: 'token-2' });
        await server.refreshForecast();
        expect(await readDeliveryState()).toBe('sent');
    });

    test('the deferred push service is recorded as unavailable and not retried', async () => {
        server.pushService.send.mockImplementation(deferredPushService.send);
        await server.refreshForecast();
        await server.refreshForecast();
        expect(await server.readDocument(EVENT_PATH)).toMatchObject({
            deliveryState: 'unavailable',
            attemptCount: 1,
        });
    });

    test('a rule disabled during its evaluation sends nothing', async () => {
        server.forecastService.getForecast.mockImplementation(async () => {
            await server.call('setAlertEnabled', { spotId: 'spot-1', enabled: false });
            return buildForecast();
        });
        await server.runSchedule();
        expect(server.getPushes()).toEqual([]);
    });
});
