import { ARRIFANA } from '../support/spots.js';
import { expect, launchApp, test } from '../support/test.js';

const UNREACHABLE_TEXT = 'Couldn’t reach Swellback';

test('with Functions down, a new spot keeps its form and saves on a retry', async ({
    app,
    account,
}) => {
    await app.signIn();
    await app.dropPinAt('Supertubos');
    await app.fillField('Notes', 'Park by the dunes');
    await app.network.refuseRequests(['functions']);
    await app.pressButton('Save spot');
    await app.expectText(UNREACHABLE_TEXT);

    await app.network.restoreServices();
    await app.pressButton('Save spot');
    await account.expectDocuments('spots', [{ name: 'Supertubos', notes: 'Park by the dunes' }]);
});

test('with Functions down, a forecast over 3 hours old stays, with its age', async ({
    app,
    page,
    spot,
}) => {
    await app.network.refuseRequests(['functions']);
    await launchApp(page, app.uid, '2026-01-13T10:30:00Z');
    await app.openForecast(spot.name);
    await app.expectText('Updated 07:12 · couldn’t refresh');
    await expect(app.getHourColumns()).toHaveCount(168);
});

test('with Functions down, an alert stays off and says why', async ({ app, account, spot }) => {
    await account.addSession(spot);
    await app.network.refuseRequests(['functions']);
    await app.openTab('Alerts');
    await app.getAlertToggle(spot.name).click();
    await app.expectText(UNREACHABLE_TEXT);
    await expect(app.getAlertToggle(spot.name)).not.toBeChecked();
});

test('with Functions down, a session syncs as pending and fills in later', async ({
    app,
    account,
    spot,
}) => {
    await app.network.refuseRequests(['functions']);
    await app.logSession({ rating: 7, date: '2024-08-25' });
    await account.expectDocuments('sessions', [{ spotId: spot.id, snapshotState: 'pending' }]);

    await app.network.restoreServices();
    await app.expectReadySnapshot();
});

test('with Functions slow, a response for the previous date is dropped', async ({
    app,
    account,
    page,
    spot,
}) => {
    await app.network.holdRequests(['functions']);
    const snapshotRequest = page.waitForRequest(/getSnapshots$/);
    await app.logSession({ rating: 7, date: '2024-08-25' });
    await snapshotRequest;
    await app.pressButton('Edit session');
    await app.pickDateTime('Date', '2024-08-26');
    await app.pressButton('Save session');
    await app.expectText('Getting the conditions…');

    await app.network.restoreServices();
    await account.expectDocuments('sessions', [
        { spotId: spot.id, snapshot: { time: expect.stringMatching(/^2024-08-26/) } },
    ]);
});

test('with Functions slow, a loading forecast does not hold back the others', async ({
    app,
    account,
    spot,
}) => {
    await app.network.holdRequests(['functions']);
    await account.addSpot(ARRIFANA);
    await expect(app.getSpotCard('Arrifana')).toHaveAccessibleName(/Getting the forecast…/);
    await app.expectForecastOnCard(spot.name);

    await app.network.restoreServices();
    await app.expectForecastOnCard('Arrifana');
});
