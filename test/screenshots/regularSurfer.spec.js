import { test } from '../e2e/support/test.js';
import { captureScreen } from './captureScreen.js';

test('forecast screens', async ({ app, seededSpots }) => {
    await captureScreen(app, 'spots');
    await app.getSpotCard(seededSpots[0].name).click();
    await captureScreen(app, 'forecast');
    await app.pressButton(/looks like|comes closest|is likely/);
    await captureScreen(app, 'hour-sheet');
    await app
        .getButton(/% similar/)
        .first()
        .click();
    await captureScreen(app, 'session-detail');
    await app.pressButton('Delete session');
    await captureScreen(app, 'session-delete-dialog');
    await app.pressButton('Cancel');
    await app.pressButton('Back');
    await app.pressButton('Edit spot');
    await captureScreen(app, 'spot-edit');
    await app.pressButton('Delete');
    await captureScreen(app, 'spot-delete-dialog');
    await app.pressButton('Cancel');
    await app.dropPinAt('Nazaré');
    await app.pressButton('Save spot');
    await captureScreen(app, 'spot-move-dialog');
});

test('history and logging screens', async ({ app, seededSpots }) => {
    await app.openTab('History');
    await captureScreen(app, 'history');
    await app.pressButton('All spots');
    await captureScreen(app, 'history-filter-sheet');
    await app.chooseOption(seededSpots[0].name);
    await captureScreen(app, 'history-spot');
    await app.pressButton(/^What works here/);
    await captureScreen(app, 'history-chart');
    await app.pressButton('Log session');
    await captureScreen(app, 'session-new');
    await app.rateSession(9);
    await app.fillField('Notes', 'Long walls through to the inside. Four of us out until nine.');
    await captureScreen(app, 'session-rated');
    await app.pressButton('Back');
    await captureScreen(app, 'session-discard-dialog');
});

test('alert and settings screens', async ({ app, seededSpots }) => {
    await app.openTab('Alerts');
    await captureScreen(app, 'alerts-permission-needed');
    await app.getByRole('switch', `Alerts for ${seededSpots[0].name}`).click();
    await app.getText(/^Off/).nth(2).waitFor();
    await app.getByRole('switch', `Alerts for ${seededSpots[0].name}`).click();
    await app.getButton(/^Notification: /).waitFor();
    await captureScreen(app, 'push');
    await app.pressButton('Dismiss');
    await captureScreen(app, 'alerts');
    await app.openTab('Settings');
    await captureScreen(app, 'settings');
    for (const [label, name] of [
        ['Plan, Premium', 'plan-premium'],
        ['How the score works', 'article-score'],
        ['Data credits', 'article-credits'],
        ['Privacy policy', 'article-privacy'],
    ]) {
        await app.pressButton(label);
        await captureScreen(app, name);
        await app.pressButton('Back');
    }
    await app.pressButton('Delete account');
    await captureScreen(app, 'account-delete-dialog');
});
