import { test } from '../e2e/support/test.js';
import { captureScreen } from './captureScreen.js';

test('loading and error states', async ({ app }) => {
    await app.pressButton('Open the dev panel');
    await captureScreen(app, 'dev-panel');
    await app.pressButton('Done');
    await app.configureFake('Sign-in', 'error');
    await app.signIn();
    await captureScreen(app, 'welcome-error');
    await app.configureFake('Sign-in', 'success');
    await app.signIn();

    await app.pressButton('Save spot');
    await captureScreen(app, 'spot-invalid');
    const map = app.page.getByTestId('spot-map');
    const { width, height } = await map.boundingBox();
    await map.click({ position: { x: width * 0.75, y: height / 2 + 40 } });
    await app.fillField('Name', 'Sahara');
    await app.pressButton('Save spot');
    await app.getText('No ocean data near this point').waitFor();
    await captureScreen(app, 'spot-no-ocean');

    const heldRequest = new Promise((resolve) =>
        app.page.route('**/getForecast', resolve, { times: 1 }),
    );
    await app.fillField('Name', '');
    await app.addSpot('Bells Beach');
    await captureScreen(app, 'spots-loading');
    await app.getSpotCard('Bells Beach').click();
    await captureScreen(app, 'forecast-loading');
    await app.page.route('**/getForecast', (route) => route.abort());
    await (await heldRequest).abort();
    await captureScreen(app, 'forecast-failed');
    await app.setOffline(true);
    await captureScreen(app, 'forecast-unavailable-offline');
    await app.setOffline(false);

    await app.page.route('**/getSnapshots', (route) =>
        route.fulfill({ json: { result: { snapshots: [null] } } }),
    );
    await app.pressButton('Log session');
    await app.pickDateTime('Date', '2016-12-31');
    await app.pressButton('Save session');
    await captureScreen(app, 'session-invalid');
    await app.rateSession(6);
    await app.pickDateTime('Date', '2019-06-01');
    await app.pressButton('Save session');
    await app.getButton('Conditions unavailable – retry').waitFor();
    await app.page.unroute('**/getSnapshots');
    await captureScreen(app, 'session-failed');
    await app.pressButton('Conditions unavailable – retry');
    await app.getText('Swell (est.)').waitFor();
    await captureScreen(app, 'session-estimated');

    await app.pressButton('Back');
    await app.page.unrouteAll();
    await app.page.reload();
    await app.getButton(/^Bells Beach.*waves/).click();
    await captureScreen(app, 'forecast-fallback');
    await app.pressButton('Back');
    await captureScreen(app, 'spots-no-match');
    await app.openTab('History');
    await captureScreen(app, 'history-one-session');
    await app.pressButton('Any rating');
    await app.chooseOption('Rated 9+');
    await captureScreen(app, 'history-no-results');
});
