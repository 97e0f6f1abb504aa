import { firestore } from '../e2e/support/backend.js';
import { test } from '../e2e/support/test.js';
import { captureScreen } from './captureScreen.js';

test('offline and sync screens', async ({ app, seededSpots }) => {
    const [spot] = seededSpots;
    await app.getSpotCard(spot.name).click();
    await app.getText('Your rating').waitFor();
    await app.setOffline(true);
    await captureScreen(app, 'forecast-offline');
    await app.logSession({ rating: 8, notes: 'No signal in the car park.' });
    await captureScreen(app, 'session-pending');
    await app.pressButton(/waiting to sync/);
    await captureScreen(app, 'sync-pending');
    for (let screenCount = 3; screenCount > 0; screenCount -= 1) {
        await app.pressButton('Back');
    }
    await captureScreen(app, 'spots-offline');
    await app.pressButton('Add spot');
    await app.fillField('Search places', 'naz');
    await captureScreen(app, 'spot-search-offline');
    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.openTab('Settings');
    await app.pressButton('Sign out');
    await captureScreen(app, 'sign-out-dialog');
    await app.pressButton('Cancel');
    await app.openTab('History');
    await captureScreen(app, 'history-offline');

    await firestore.doc(`spots/${spot.id}`).delete();
    await app.setOffline(false);
    await app.pressButton(/couldn’t be saved/);
    await captureScreen(app, 'sync-refused');
    await app.pressButton('Discard');
    await app.pressButton('Discard change');
    await captureScreen(app, 'sync-done');
});
