import { CARCAVELOS } from '../support/spots.js';
import { expect, test } from '../support/test.js';

const DELETED_SPOT_TEXT = 'This spot was deleted';

test('an open forecast says that its spot was deleted', async ({ app, account, spot }) => {
    await app.openForecast(spot.name);
    await account.deleteSpot(spot);
    await app.expectText(DELETED_SPOT_TEXT);
    await app.pressButton('Go back');
    await app.expectText('Add your first spot');
});

test('a push says that its spot was deleted', async ({ app, account, spot }) => {
    await account.addMatchingSession(spot);
    await app.enableAlert(spot.name);
    await expect(app.getNotification()).toBeVisible();
    await account.deleteSpot(spot);
    await app.getNotification().click();
    await app.expectText(DELETED_SPOT_TEXT);
});

test('saving an open spot editor does not recreate a deleted spot', async ({
    app,
    account,
    spot,
}) => {
    await app.openSpotEditor(spot.name);
    await app.fillField('Name', 'Home break');
    await account.deleteSpot(spot);
    await app.pressButton('Save spot');
    await app.expectText(DELETED_SPOT_TEXT);
    await app.pressButton('Go back');
    await app.expectText('1 change couldn’t be saved');
    await account.expectDocuments('spots', []);
});

test('an open Log Session form keeps its input and asks for another spot', async ({
    app,
    account,
    spot,
}) => {
    await account.addSpot(CARCAVELOS);
    await app.pressButton('Log session');
    await app.fillField('Notes', 'Worth keeping');
    await account.deleteSpot(spot);
    await expect(app.getByRole('radio', spot.name)).toBeHidden();
    await app.pressButton('Save session');
    await app.expectText('Choose a spot');
    await expect(app.getByRole('textbox', 'Notes')).toHaveValue('Worth keeping');
});

test('a pending session at a deleted spot is refused, and its input is given back', async ({
    app,
    account,
    spot,
}) => {
    const otherSpot = await account.addSpot(CARCAVELOS);
    await app.logSessionOffline({ rating: 9, notes: 'Worth keeping' });
    await account.deleteSpot(spot);

    await app.setOffline(false);
    await app.pressButton('Review it');
    await app.expectText('Its spot was deleted');
    await app.pressButton('Edit and save');
    await app.chooseOption(otherSpot.name);
    await app.pressButton('Save session');
    await account.expectDocuments('sessions', [
        { spotId: otherSpot.id, rating: 9, notes: 'Worth keeping', snapshotState: 'ready' },
    ]);
});
