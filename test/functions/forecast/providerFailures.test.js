import { ERROR_REASONS } from '@swellback/domain';
import { buildSpot } from '../../support/fixtures.js';
import { createTestService, interceptBody } from './testService.js';

const { conditionsUnavailable, rateLimited } = ERROR_REASONS;
const TRANSPORT_FAULTS = [
    ['timeout', conditionsUnavailable, /timed out/],
    ['rate-limit', rateLimited, /HTTP 429/],
    ['server-error', conditionsUnavailable, /HTTP 500/],
    ['truncated-json', conditionsUnavailable, /invalid JSON/],
];
const UNIT_FAULT = ['wrong-unit', conditionsUnavailable, /hourly_units.wind_speed_10m.*m\/s/];
const NULL_FAULT = ['nulls', conditionsUnavailable, /only nulls/];
const spot = buildSpot();

function expectFailure(promise, reason, messagePattern) {
    return expect(promise).rejects.toMatchObject({
        name: 'AppError',
        reason,
        message: expect.stringMatching(messagePattern),
    });
}

describe.each([...TRANSPORT_FAULTS, UNIT_FAULT, NULL_FAULT])(
    'a forecast with %s',
    (fault, reason, pattern) => {
        test(`fails with ${reason} and names the cause`, async () => {
            await expectFailure(
                createTestService({ fault }).service.getForecast(spot),
                reason,
                pattern,
            );
        });

        test('is not cached', async () => {
            const { service, state, cacheEntries } = createTestService({ fault });
            await Promise.allSettled([service.getForecast(spot)]);
            expect(cacheEntries.size).toBe(0);
            state.fault = null;
            expect((await service.getForecast(spot)).hours).toHaveLength(168);
        });
    },
);

test.each([...TRANSPORT_FAULTS, UNIT_FAULT])(
    'snapshots with %s fail with %s',
    async (fault, reason, pattern) => {
        const { service } = createTestService({ fault });
        await expectFailure(
            service.getSnapshots(spot, ['2024-03-01T08:00:00.000Z']),
            reason,
            pattern,
        );
    },
);

test.each(TRANSPORT_FAULTS)(
    'the ocean check reports %s as %s, not as land',
    async (fault, reason, pattern) => {
        await expectFailure(
            createTestService({ fault }).service.resolveSpotLocation(spot),
            reason,
            pattern,
        );
    },
);

test.each([
    [
        'heights in feet',
        (body) => (body.hourly_units.wave_height = 'ft'),
        /hourly_units.wave_height/,
    ],
    ['a short column', (body) => body.hourly.wave_period.pop(), /hourly.wave_period/],
    ['a missing column', (body) => delete body.hourly.wave_direction, /hourly.wave_direction/],
    ['a sentinel value', (body) => (body.hourly.wave_height[3] = -999), /hourly.wave_height.3/],
    ['other hours', (body) => (body.hourly.time[0] -= 3600), /requested hours/],
    [
        'an empty column',
        (body) => body.hourly.swell_wave_period.fill(null),
        /only nulls for swellPeriodS$/,
    ],
])('a marine response with %s is rejected', async (_, editBody, pattern) => {
    const { service } = createTestService({
        interceptRequest: interceptBody('/v1/marine', editBody),
    });
    await expectFailure(service.getForecast(spot), conditionsUnavailable, pattern);
});

test('a metadata failure only changes the model run label', async () => {
    const interceptRequest = (url, forwardRequest) =>
        url.pathname.endsWith('meta.json') ? new Response('', { status: 404 }) : forwardRequest();
    const { hours } = await createTestService({ interceptRequest }).service.getForecast(spot);
    expect(hours.at(-1).source.modelRun).toBe('unknown');
});
