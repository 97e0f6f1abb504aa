import { AppError, ERROR_REASONS } from '@swellback/domain';
import range from 'lodash/range.js';
import { buildAlertRule } from '../../support/fixtures.js';
import { EXPIRED_PLAN, OTHER_UID, OWNER_UID, PREMIUM_PLAN } from '../../support/serverDocuments.js';
import { expectFailure, RESOLVED_LOCATION, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const DETAILS = {
    name: 'La Gravière',
    notes: 'Shorebreak',
    facingDeg: 280,
    lat: 43.67,
    lon: -1.44,
};
const EXPECTED_SPOT = {
    id: 'new-spot',
    uid: OWNER_UID,
    ...DETAILS,
    ...RESOLVED_LOCATION,
    createdAt: '2026-01-13T07:12:00.000Z',
    updatedAt: expect.any(String),
};

const createSpot = (overrides) =>
    server.call('createSpot', { spotId: 'new-spot', ...DETAILS, ...overrides });
const readActiveSpotIds = async () =>
    (await server.readDocument(`users/${OWNER_UID}`)).activeSpotIds;

describe('with no spots', () => {
    beforeEach(() => server.seedOwner({ spotCount: 0 }));

    test('returns the stored spot with its resolved location', async () => {
        expect(await createSpot()).toEqual({ spot: EXPECTED_SPOT });
    });

    test('ignores server-only fields in the arguments', async () => {
        await createSpot({ id: 'forged', uid: OTHER_UID, gridLat: 0, isPublic: true });
        expect(await server.readCollection('spots')).toEqual([EXPECTED_SPOT]);
    });

    test('creates a disabled alert rule with the default preferences', async () => {
        await createSpot();
        expect(await server.readCollection('alertRules')).toEqual([
            buildAlertRule({ spotId: 'new-spot', createdAt: EXPECTED_SPOT.createdAt }),
        ]);
    });

    test('makes the spot active', async () => {
        await createSpot();
        expect(await readActiveSpotIds()).toEqual(['new-spot']);
    });

    test.each([ERROR_REASONS.noOceanData, ERROR_REASONS.conditionsUnavailable])(
        'creates nothing on %s',
        async (reason) => {
            server.forecastService.resolveSpotLocation.mockRejectedValue(
                new AppError(reason, reason),
            );
            await expectFailure(createSpot(), reason);
            expect(await server.readCollection('spots')).toEqual([]);
        },
    );

    test('20 simultaneous calls on the free plan create 2 spots', async () => {
        const results = await Promise.allSettled(
            range(20).map((index) => createSpot({ spotId: `spot-${index}` })),
        );
        const reasons = results
            .filter(({ status }) => status === 'rejected')
            .map(({ reason }) => reason.details?.reason);
        expect(await server.readCollection('spots')).toHaveLength(2);
        expect(reasons).toEqual(Array(18).fill(ERROR_REASONS.spotLimit));
    });
});

describe('with one free slot', () => {
    beforeEach(() => server.seedOwner());

    test('a retry returns the spot that filled the slot', async () => {
        const expectedResult = await createSpot();
        expect(await createSpot()).toEqual(expectedResult);
    });

    test('two simultaneous calls with one id return the same spot', async () => {
        const [firstResult, secondResult] = await Promise.all([createSpot(), createSpot()]);
        expect(secondResult).toEqual(firstResult);
    });
});

describe('with two spots', () => {
    test('the free plan is rejected before the ocean check', async () => {
        await server.seedOwner({ spotCount: 2 });
        await expectFailure(createSpot(), ERROR_REASONS.spotLimit);
        expect(server.forecastService.resolveSpotLocation).not.toHaveBeenCalled();
    });

    test('expired premium is rejected', async () => {
        await server.seedOwner({ user: EXPIRED_PLAN, spotCount: 2 });
        await expectFailure(createSpot(), ERROR_REASONS.spotLimit);
    });

    test('premium adds a third spot and keeps the two oldest in activeSpotIds', async () => {
        await server.seedOwner({ user: PREMIUM_PLAN, spotCount: 2 });
        await createSpot();
        expect(await readActiveSpotIds()).toEqual(['spot-1', 'spot-2']);
    });
});
