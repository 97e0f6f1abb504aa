import { ERROR_REASONS } from '@swellback/domain';
import { deferredBillingService } from '../../../functions/deferredServices.js';
import { EXPIRED_PLAN, OWNER_UID, PREMIUM_PLAN } from '../../support/serverDocuments.js';
import { expectFailure, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const FREE_PLAN = { plan: 'free', planExpiresAt: null };

const readUser = () => server.readDocument(`users/${OWNER_UID}`);

function setEntitlement({ planExpiresAt }) {
    server.billingService.entitlement.mockResolvedValue({ expiresAt: planExpiresAt });
}

test('an active entitlement sets the premium plan until its expiry', async () => {
    await server.seedOwner();
    setEntitlement(PREMIUM_PLAN);
    expect(await server.call('syncEntitlement')).toEqual(PREMIUM_PLAN);
    expect(await readUser()).toMatchObject(PREMIUM_PLAN);
});

test('an expired entitlement sets the free plan', async () => {
    await server.seedOwner({ user: PREMIUM_PLAN });
    setEntitlement(EXPIRED_PLAN);
    await server.call('syncEntitlement');
    expect(await readUser()).toMatchObject(FREE_PLAN);
});

test('a plan in the arguments is ignored', async () => {
    await server.seedOwner();
    await server.call('syncEntitlement', PREMIUM_PLAN);
    expect(await readUser()).toMatchObject(FREE_PLAN);
});

test('a billing failure leaves the plan unchanged', async () => {
    await server.seedOwner({ user: PREMIUM_PLAN });
    server.billingService.entitlement.mockRejectedValue(new Error('status 503'));
    await expectFailure(server.call('syncEntitlement'), ERROR_REASONS.billingUnavailable);
    expect(await readUser()).toMatchObject(PREMIUM_PLAN);
});

test('a slow billing response does not undo a purchase that was synced meanwhile', async () => {
    await server.seedOwner();
    server.billingService.entitlement.mockImplementationOnce(async () => {
        setEntitlement(PREMIUM_PLAN);
        await server.call('syncEntitlement');
        return null;
    });
    await server.call('syncEntitlement');
    expect(await readUser()).toMatchObject(PREMIUM_PLAN);
});

test('the deferred billing service grants nothing', async () => {
    await server.seedOwner();
    server.billingService.entitlement.mockImplementation(deferredBillingService.entitlement);
    expect(await server.call('syncEntitlement')).toEqual(FREE_PLAN);
});

describe('after a choice of active spots', () => {
    const choice = { activeSpotIds: ['spot-2', 'spot-3'], hasChosenActiveSpots: true };

    beforeEach(() => server.seedOwner({ user: choice, spotCount: 3 }));

    test('an upgrade resets the choice for the next downgrade', async () => {
        setEntitlement(PREMIUM_PLAN);
        await server.call('syncEntitlement');
        expect(await readUser()).toMatchObject({
            activeSpotIds: ['spot-1', 'spot-2'],
            hasChosenActiveSpots: false,
        });
    });

    test('a sync on the free plan keeps the choice', async () => {
        await server.call('syncEntitlement');
        expect(await readUser()).toMatchObject(choice);
    });
});
