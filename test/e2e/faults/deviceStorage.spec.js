import { fillStorage, truncateStoredValues } from '../support/deviceStorage.js';
import { expect, test } from '../support/test.js';

test('corrupt storage is explained offline and downloaded again online', async ({
    app,
    account,
    spot,
}) => {
    await account.addSession(spot);
    await app.expectText('Best today');
    await app.setOffline(true);
    await truncateStoredValues(app);
    await app.restartAppOffline();
    await app.expectText('This phone’s copy couldn’t be read');

    await app.setOffline(false);
    await app.expectForecastOnCard(spot.name);
    await app.openTab('History');
    await expect(app.getSessionRows()).toHaveCount(1);
});

test('an unsynced session survives the corruption of the stored spots', async ({
    app,
    account,
    spot,
}) => {
    await app.logSessionOffline({ rating: 9 });
    await truncateStoredValues(app, 'spots');
    await app.restartAppOffline();
    await app.setOffline(false);
    await account.expectDocuments('sessions', [{ spotId: spot.id, snapshotState: 'ready' }]);
});

test('with full storage, Save fails clearly and keeps the input', async ({
    app,
    account,
    spot,
}) => {
    const freeStorage = await fillStorage(app);
    await app.logSession({ rating: 9, notes: 'Best of the winter' });
    await app.expectText('Couldn’t save to this phone');

    await freeStorage();
    await app.pressButton('Save session');
    await account.expectDocuments('sessions', [{ spotId: spot.id, notes: 'Best of the winter' }]);
});

test('with full storage, data from the server is still shown', async ({ app, account, spot }) => {
    await fillStorage(app);
    await account.addSession(spot);
    await app.openNewestSession();
    await app.expectReadySnapshot();
});
