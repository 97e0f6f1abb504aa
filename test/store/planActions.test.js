import { expect, jest, test } from '@jest/globals';
import { ERROR_REASONS, formatIsoTime, HOUR_MS } from '@swellback/domain';
import { selectHasPremium } from '../../store/selectors.js';
import { NOW_MS } from '../support/fixtures.js';
import {
    advanceTime,
    awaitWithTimers,
    createFailingHook,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const purchasePremium = () => awaitWithTimers(device.getActions().purchasePremium());
const restorePurchases = () => awaitWithTimers(device.getActions().restorePurchases());
const hasPremium = () => selectHasPremium(device.getState());

test('a purchase takes the plan from the server and states none', async () => {
    expect(await purchasePremium()).toBe('purchased');
    expect(device.listRequests('syncEntitlement')).toEqual([undefined]);
    expect(hasPremium()).toBe(true);
});

test('a cancelled purchase makes no request', async () => {
    jest.spyOn(device.getServices().billing, 'purchase').mockResolvedValue('cancelled');
    expect(await purchasePremium()).toBe('cancelled');
    expect(device.listRequests('syncEntitlement')).toHaveLength(0);
});

test('a failed purchase leaves the plan unchanged', async () => {
    jest.spyOn(device.getServices().billing, 'purchase').mockRejectedValue(new Error('Declined'));
    await expect(purchasePremium()).rejects.toThrow('Declined');
    expect(hasPremium()).toBe(false);
});

test('an unconfirmed purchase takes effect on the next foreground', async () => {
    device.requestHooks.syncEntitlement = jest
        .fn()
        .mockImplementationOnce(createFailingHook(ERROR_REASONS.billingUnavailable));
    expect(await purchasePremium()).toBe('unconfirmed');
    device.emitEvent('foreground');
    await advanceTime();
    expect(hasPremium()).toBe(true);
});

test('restoring finds an earlier purchase', async () => {
    server.subscriberUids.add('user-1');
    expect(await restorePurchases()).toBe('restored');
});

test('restoring without a purchase says so', async () => {
    expect(await restorePurchases()).toBe('nothingToRestore');
});

test('a refund is picked up at start-up', async () => {
    await purchasePremium();
    server.subscriberUids.clear();
    await device.restartApp();
    await advanceTime();
    expect(hasPremium()).toBe(false);
});

test('premium expires offline', async () => {
    server.updateDocument('users', 'user-1', {
        plan: 'premium',
        planExpiresAt: formatIsoTime(NOW_MS + HOUR_MS),
    });
    await advanceTime();
    device.setNetworkState('down');
    expect(hasPremium()).toBe(true);
    await advanceTime(HOUR_MS);
    expect(hasPremium()).toBe(false);
});
