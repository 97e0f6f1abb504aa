import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { AppError, ERROR_REASONS } from '@swellback/domain';
import { searchFakePlaces } from './fakePlaceSearch.js';
import { buildForecast, buildSnapshot, buildTideModel, NOW_MS } from './fixtures.js';
import { createServerClient } from './serverClient.js';
import { buildOwnerDocuments } from './serverDocuments.js';

export const RESOLVED_LOCATION = {
    gridLat: 43.625,
    gridLon: -1.5417,
    timezone: 'Europe/Paris',
    tideModel: buildTideModel({ name: 'Boucau' }),
};

export const THURSDAY_MORNING = '2026-01-15T08:00:00.000Z';

const FLAT_CONDITIONS = { waveHeightM: 0.1, swellPeriodS: 4, windSpeedMs: 14 };

export function createProviderError() {
    return new AppError(ERROR_REASONS.conditionsUnavailable, 'The provider returned status 500');
}

function createMockServices() {
    const clock = { getNowMs: jest.fn(() => NOW_MS) };
    return {
        clock,
        logger: { error: jest.fn() },
        forecastService: {
            resolveSpotLocation: jest.fn(async ({ tideModel = RESOLVED_LOCATION.tideModel }) => ({
                ...RESOLVED_LOCATION,
                tideModel,
            })),
            getForecast: jest.fn(),
            getSnapshots: jest.fn(async (spot, times) =>
                times.map((time) => buildSnapshot({ time })),
            ),
        },
        searchPlaces: searchFakePlaces,
        pushService: { send: jest.fn(async () => 'sent') },
        billingService: { entitlement: jest.fn(async () => null) },
    };
}

/** Returns a server client with mock services, which is reset to an empty project for each test. */
export function setUpTestServer() {
    const server = {
        setTime: (time) => server.clock.getNowMs.mockReturnValue(Date.parse(time)),

        /** The forecast is flat, except that each given hour is buildSnapshot(its overrides). */
        setSurfHours(overridesByTime) {
            server.forecastService.getForecast.mockImplementation(async (spot) => {
                const forecast = buildForecast({ spot, nowMs: server.clock.getNowMs() });
                const hours = forecast.hours.map(({ time }) =>
                    buildSnapshot({ time, ...(overridesByTime[time] ?? FLAT_CONDITIONS) }),
                );
                return { ...forecast, hours };
            });
        },

        seedOwner: (options) => server.writeDocuments(buildOwnerDocuments(options)),

        /** Seeds an owner with a push token whose rules are enabled and due. */
        seedAlertingOwner: ({ user, rule, ...options } = {}) =>
            server.seedOwner({
                user: { pushToken: 'token-1', ...user },
                rule: { enabled: true, nextEvaluationAt: '2026-01-01T00:00:00.000Z', ...rule },
                ...options,
            }),

        refreshForecast: (spotId = 'spot-1') => server.call('getForecast', { spotId }),

        getPushes: () => server.pushService.send.mock.calls.map(([, payload]) => payload),
    };
    beforeEach(() => {
        Object.assign(server, createServerClient(createMockServices));
        server.setSurfHours({ [THURSDAY_MORNING]: {} });
    });
    afterEach(() => server.closeClient());
    return server;
}

export async function expectFailure(promise, reason) {
    await expect(promise).rejects.toMatchObject({ details: { reason } });
}
