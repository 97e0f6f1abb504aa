import { firestore } from '../e2e/support/backend.js';
import { SUPERTUBOS } from '../e2e/support/spots.js';
import { test } from '../e2e/support/test.js';
import { captureScreen } from './captureScreen.js';

/** Serves the real forecast without its wind, as after a gap in the provider's data. */
async function removeForecastWind(route) {
    const response = await route.fetch();
    const { result } = await response.json();
    const hours = result.hours.map((hour) => ({ ...hour, windSpeedMs: null, windDirDeg: null }));
    await route.fulfill({ response, json: { result: { ...result, hours } } });
}

test('first sync, missing values and deletions', async ({ app, account }) => {
    const spot = await account.addSpot(SUPERTUBOS);
    await account.addSession(spot);
    await app.network.refuseRequests(['firestore']);
    await app.signIn();
    await app.getHeading('Spots').waitFor();
    await captureScreen(app, 'first-sync-loading');
    await app.getHeading('Can’t load your log yet').waitFor();
    await captureScreen(app, 'first-sync-offline');

    await app.network.restoreServices();
    await app.page.route('**/getForecast', removeForecastWind);
    await app.restartApp();
    await app.expectForecastOnCard(spot.name);
    await captureScreen(app, 'missing-wind-spots');
    await app.openForecast(spot.name);
    await captureScreen(app, 'missing-wind-forecast');
    await app.getHourColumn('Tuesday 09:00').click();
    await captureScreen(app, 'missing-wind-hour-sheet');

    await account.deleteSpot(spot);
    await captureScreen(app, 'spot-deleted');
    await firestore.doc(`users/${app.uid}`).update({ deletionStartedAt: new Date(0) });
    await captureScreen(app, 'account-deletion-interrupted');
});
