import { firestore } from '../e2e/support/backend.js';
import { test } from '../e2e/support/test.js';
import { captureScreen } from './captureScreen.js';

const LONGEST_NAME = 'Praia de São Lourenço, Northwest Sandbar';

test.use({ locale: 'en-US' });

test('screens with the longest name, feet and a 12-hour clock', async ({ app, seededSpots }) => {
    await firestore.doc(`spots/${seededSpots[0].id}`).update({ name: LONGEST_NAME });
    await firestore.doc(`users/${app.uid}`).update({ units: { height: 'ft', speed: 'kmh' } });
    await captureScreen(app, 'long-spots');
    await app.openTab('Alerts');
    await captureScreen(app, 'long-alerts');
    await app.openTab('History');
    await captureScreen(app, 'long-history');
    await app.pressButton(/^Best at Praia/);
    await captureScreen(app, 'long-history-spot');
    await app.pressButton('Log session');
    await captureScreen(app, 'long-session-new');
    await app.pressButton('Back');
    await app.openTab('Spots');
    await app.getSpotCard(LONGEST_NAME).click();
    await captureScreen(app, 'long-forecast');
    await app.page.getByTestId('hour-column').nth(86).click();
    await captureScreen(app, 'long-hour-sheet');
    await app
        .getButton(/% similar/)
        .first()
        .click();
    await captureScreen(app, 'long-session-detail');
});
