import { ARRIFANA, CARCAVELOS } from './support/spots.js';
import { expect, test } from './support/test.js';

test('acceptance check 9: a third spot on the free plan opens Plan', async ({
    app,
    account,
    spot,
}) => {
    const secondSpot = await account.addSpot(CARCAVELOS);
    await app.pressButton('Add spot');
    await app.dropPinAt('Nazaré');
    await app.pressButton('Save spot');
    await expect(app.getHeading('Plan')).toBeVisible();
    const spotIds = (await account.listDocuments('spots')).map(({ id }) => id);
    expect(new Set(spotIds)).toEqual(new Set([spot.id, secondSpot.id]));
});

test('a second alert on the free plan opens Plan', async ({ app, account, spot }) => {
    const secondSpot = await account.addSpot(CARCAVELOS);
    await account.addMatchingSession(spot);
    await account.addSession(secondSpot);
    await app.enableAlert(spot.name);
    await app.pressButton('Dismiss');
    await app.getAlertToggle(secondSpot.name).click();
    await app.expectText('The free plan has alerts for 1 spot');
    const rules = await account.listDocuments('alertRules');
    expect(rules.filter((rule) => rule.enabled)).toMatchObject([{ spotId: spot.id }]);
});

test('after a downgrade the surfer picks two spots, and the third is locked', async ({
    app,
    account,
    spot,
}) => {
    await account.grantPremium();
    await account.addSpot(CARCAVELOS);
    await account.addSpot(ARRIFANA);
    await app.pressButton('Open the dev panel');
    await app.pressButton('Expire Premium');
    await expect(app.getSpotCard('Arrifana')).toHaveAccessibleName(/locked/);

    await app.pressButton(/^Premium has ended/);
    await app.getByRole('checkbox', spot.name).click();
    await app.getByRole('checkbox', 'Arrifana').click();
    await app.pressButton('Keep these active');
    await expect(app.getButton(/, locked, /)).toHaveText([/^Supertubos/]);
    await app.openForecast(spot.name);
    await expect(app.getHourColumns()).toHaveCount(168);
    await expect(app.getButton('Unlock logs and alerts')).toBeVisible();
});

test.describe('on the Plan screen', () => {
    test.beforeEach(async ({ app, account }) => {
        await account.loadProfile();
        await app.signIn();
        await app.openSetting('Plan, Free');
    });

    for (const [outcome, expectedText, expectedPlan] of [
        ['success', 'Welcome to Premium', 'premium'],
        ['cancelled', 'Purchase cancelled', 'free'],
        ['error', 'Your plan hasn’t changed', 'free'],
    ]) {
        test(`the purchase outcome '${outcome}' gives the ${expectedPlan} plan`, async ({
            app,
            account,
        }) => {
            await app.configureFake('Purchase', outcome);
            await app.pressButton('Get Premium');
            await app.expectText(expectedText);
            await account.expectDocuments('users', [{ plan: expectedPlan }]);
        });
    }

    for (const [status, expectedText, expectedPlan] of [
        ['active', 'Your Premium plan is restored', 'premium'],
        ['expired', 'No active purchase to restore', 'free'],
    ]) {
        test(`restoring an ${status} purchase gives the ${expectedPlan} plan`, async ({
            app,
            account,
        }) => {
            await account.setEntitlementStatus(status);
            await app.pressButton('Restore purchases');
            await app.expectText(expectedText);
            await account.expectDocuments('users', [{ plan: expectedPlan }]);
        });
    }
});
