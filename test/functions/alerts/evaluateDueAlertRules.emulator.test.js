import range from 'lodash/range.js';
import {
    MAX_CONCURRENT_EVALUATIONS,
    RULE_PAGE_SIZE,
} from '../../../functions/alerts/evaluateDueAlertRules.js';
import { buildForecast } from '../../support/fixtures.js';
import { PREMIUM_PLAN } from '../../support/serverDocuments.js';
import { createProviderError, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

test.each([
    ['disabled', { enabled: false }],
    ['not due', { nextEvaluationAt: '2026-01-13T07:13:00.000Z' }],
])('skips a rule that is %s', async (_, rule) => {
    await server.seedAlertingOwner({ rule });
    await server.runSchedule();
    expect(server.forecastService.getForecast).not.toHaveBeenCalled();
});

test.each([
    ['an alert', 75],
    ['no alert', 95],
])('after %s, the rule is due again in 5 hours 45 minutes', async (_, minScore) => {
    await server.seedAlertingOwner({ session: { rating: 8 }, rule: { minScore } });
    await server.runSchedule();
    expect((await server.readDocument('alertRules/spot-1')).nextEvaluationAt).toBe(
        '2026-01-13T12:57:00.000Z',
    );
});

describe('when the forecast of one of three spots fails', () => {
    beforeEach(async () => {
        await server.seedAlertingOwner({ user: PREMIUM_PLAN, spotCount: 3 });
        server.forecastService.getForecast.mockRejectedValueOnce(createProviderError());
        await server.runSchedule();
    });

    test('the other two alert', () => {
        expect(server.getPushes()).toHaveLength(2);
    });

    test('the next run evaluates only the failed one', async () => {
        server.setTime('2026-01-13T07:27Z');
        await server.runSchedule();
        expect(server.forecastService.getForecast).toHaveBeenCalledTimes(4);
        expect(server.getPushes()).toHaveLength(3);
    });
});

test('evaluates each rule once across pages, although every evaluation fails', async () => {
    const spotCount = RULE_PAGE_SIZE + 5;
    await server.seedAlertingOwner({ user: PREMIUM_PLAN, spotCount });
    server.forecastService.getForecast.mockRejectedValue(createProviderError());
    await server.runSchedule();
    const spotIds = server.forecastService.getForecast.mock.calls.map(([spot]) => spot.id);
    expect(spotIds.sort()).toEqual(
        range(spotCount)
            .map((index) => `spot-${index + 1}`)
            .sort(),
    );
});

test('bounds the number of evaluations in flight', async () => {
    await server.seedAlertingOwner({
        user: PREMIUM_PLAN,
        spotCount: 3 * MAX_CONCURRENT_EVALUATIONS,
    });
    const inFlightCounts = [];
    server.forecastService.getForecast.mockImplementation(async (spot) => {
        inFlightCounts.push(inFlightCounts.length + 1 - server.getPushes().length);
        return buildForecast({ spot });
    });
    await server.runSchedule();
    expect(inFlightCounts).toHaveLength(3 * MAX_CONCURRENT_EVALUATIONS);
    expect(Math.max(...inFlightCounts)).toBeLessThanOrEqual(MAX_CONCURRENT_EVALUATIONS);
});
