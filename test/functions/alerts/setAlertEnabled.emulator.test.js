import { ERROR_REASONS } from '@swellback/domain';
import { EXPIRED_PLAN, PREMIUM_PLAN } from '../../support/serverDocuments.js';
import { expectFailure, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const enableAlert = (spotId) => server.call('setAlertEnabled', { spotId, enabled: true });
const disableAlert = (spotId) => server.call('setAlertEnabled', { spotId, enabled: false });

async function readEnabledSpotIds() {
    const rules = await server.readCollection('alertRules');
    return rules.filter((rule) => rule.enabled).map((rule) => rule.spotId);
}

test('enabling makes the rule due at once', async () => {
    await server.seedOwner();
    await enableAlert('spot-1');
    expect(await server.readDocument('alertRules/spot-1')).toMatchObject({
        enabled: true,
        nextEvaluationAt: '2026-01-13T07:12:00.000Z',
    });
});

test.each([{ rating: 7 }, { snapshot: null, snapshotState: 'pending' }])(
    'enabling is rejected when the only session has %j',
    async (session) => {
        await server.seedOwner({ session });
        await expectFailure(enableAlert('spot-1'), ERROR_REASONS.needsBestSession);
    },
);

test('disabling needs no best session', async () => {
    await server.seedAlertingOwner({ session: { rating: 3 } });
    await disableAlert('spot-1');
    expect(await readEnabledSpotIds()).toEqual([]);
});

test('premium allows an alert at every spot', async () => {
    await server.seedOwner({ user: PREMIUM_PLAN, spotCount: 3 });
    await enableAlert('spot-1');
    await enableAlert('spot-3');
    expect(await readEnabledSpotIds()).toEqual(['spot-1', 'spot-3']);
});

describe('on the free plan', () => {
    beforeEach(() => server.seedOwner({ spotCount: 3 }));

    test('a locked spot is rejected', async () => {
        await expectFailure(enableAlert('spot-3'), ERROR_REASONS.spotLocked);
    });

    test('a second alert is rejected', async () => {
        await enableAlert('spot-2');
        await expectFailure(enableAlert('spot-1'), ERROR_REASONS.alertLimit);
    });

    test('a retry succeeds', async () => {
        await enableAlert('spot-1');
        expect(await enableAlert('spot-1')).toEqual({});
    });

    test('two simultaneous calls enable one alert', async () => {
        await Promise.allSettled([enableAlert('spot-1'), enableAlert('spot-2')]);
        expect(await readEnabledSpotIds()).toHaveLength(1);
    });
});

describe('after a downgrade with three alerts', () => {
    beforeEach(() => server.seedAlertingOwner({ user: EXPIRED_PLAN, spotCount: 3 }));

    test('disabling the remaining alert resumes no suspended one', async () => {
        await disableAlert('spot-1');
        expect(await readEnabledSpotIds()).toEqual([]);
    });

    test('the alert can move to the other active spot', async () => {
        await disableAlert('spot-1');
        await enableAlert('spot-2');
        expect(await readEnabledSpotIds()).toEqual(['spot-2']);
    });
});
