import { test } from '../e2e/support/test.js';
import { captureScreen } from './captureScreen.js';

test('plan screens', async ({ app, seededSpots }) => {
    await app.pressButton('Open the dev panel');
    await app.pressButton('Expire Premium');
    await app.getButton(/^Premium has ended/).waitFor();
    await captureScreen(app, 'spots-over-limit');
    await app.pressButton(/^Premium has ended/);
    await captureScreen(app, 'active-spots');
    await app.pressButton('Keep these active');
    await app.openTab('Alerts');
    await app.configureFake('Notification permission', 'denied');
    await captureScreen(app, 'alerts-denied-and-locked');
    await app.openTab('Spots');
    await app.getSpotCard(seededSpots[2].name).click();
    await captureScreen(app, 'forecast-locked');

    await app.configureFake('Purchase', 'not on sale');
    await app.pressButton('Unlock logs and alerts');
    await captureScreen(app, 'plan-not-on-sale');
    await app.pressButton('Back');
    await app.configureFake('Purchase', 'error');
    await app.pressButton('Unlock logs and alerts');
    await captureScreen(app, 'plan-offer');
    await app.pressButton('Get Premium');
    await captureScreen(app, 'plan-error');
    await app.configureFake('Purchase', 'success');
    await app.pressButton('Get Premium');
    await app.getText('Welcome to Premium').waitFor();
    await captureScreen(app, 'plan-purchased');
});
