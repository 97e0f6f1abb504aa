import { removeStoredValues } from './support/deviceStorage.js';
import { expect, test } from './support/test.js';

test('acceptance check 7: an alert needs a session rated 8+', async ({ app, account, spot }) => {
    await account.addSession(spot, { rating: 7 });
    await app.expectText('Best today');
    await app.openTab('Alerts');
    await app.expectText('Needs a session rated 8+');
    await expect(app.getAlertToggle(spot.name)).toBeDisabled();
});

test('a denied notification permission shows a link to system settings', async ({ app, spot }) => {
    await app.configureFake('Notification permission', 'denied');
    await app.openForecast(spot.name);
    await app.pressButton('Alerts');
    await expect(app.getButton(/^Notifications are off.*Open settings$/)).toBeVisible();
});

test.describe('with the alert on and a forecast hour identical to a session rated 10', () => {
    test.beforeEach(async ({ app, account, spot }) => {
        await account.addMatchingSession(spot);
        await app.enableAlert(spot.name);
    });

    test('acceptance check 8: the hour scores 100 and two refreshes send one push', async ({
        app,
        account,
        spot,
    }) => {
        await expect(app.getNotification()).toHaveAccessibleName(/Thu 10:00 scores 100/);

        // A browser has no pull to refresh. The server evaluates the rule before it responds.
        await removeStoredValues(app, 'forecast');
        await app.restartApp();
        await app.openForecast(spot.name);
        await expect(app.getHourColumn('Thursday 10:00')).toHaveAccessibleName(/match 100/);
        expect(await account.listDocuments('devPushes')).toHaveLength(1);
    });

    test('the push opens its hour', async ({ app }) => {
        await app.getNotification().click();
        await app.expectText('Thursday 15 January');
        await expect(app.getHeading('10:00 · Great match')).toBeVisible();
    });

    test('the minimum score and quiet hours are saved', async ({ app, account }) => {
        await app.pressButton('Dismiss');
        await app.moveSlider('Minimum score', 1);
        await app.pickDateTime('Quiet from', '21:30');
        await account.expectDocuments('alertRules', [{ minScore: 95, quietStart: '21:30' }]);
    });
});
