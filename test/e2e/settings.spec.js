import { listStorageKeys } from './support/deviceStorage.js';
import { expect, test } from './support/test.js';

test('acceptance check 11: a deleted account starts empty', async ({ app, account, spot }) => {
    await account.addSession(spot);
    await app.openSetting('Delete account');
    await expect(app.getButton('Delete everything')).toBeDisabled();
    await app.fillField('Type DELETE to confirm', 'DELETE');
    await app.pressButton('Delete everything');

    await app.signIn();
    await app.pressButton('Back');
    await app.expectText('Add your first spot');
    for (const collectionName of ['users', 'spots', 'sessions', 'alertRules']) {
        await account.expectDocuments(collectionName, []);
    }
    expect(await listStorageKeys(app)).toEqual([]);
});

test('new units apply to every screen at once', async ({ app, account, spot }) => {
    await account.addSession(spot);
    await app.openTab('Settings');
    await app.chooseOption('ft');
    await app.chooseOption('mph');
    await app.openTab('History');
    await expect(app.getSessionRows()).toHaveAccessibleName(/5\.6 ft · 12 s · 4 mph offshore/);
    await app.openTab('Spots');
    await expect(app.getSpotCard(spot.name)).toHaveAccessibleName(/ ft, wind \d+ mph/);
    await app.openForecast(spot.name);
    await expect(app.getHourColumn('Tuesday 09:00')).toHaveAccessibleName(/ ft · .* mph/);
});

test('units chosen offline survive a restart and then sync', async ({ app, account, spot }) => {
    await app.setOffline(true);
    await app.openTab('Settings');
    await app.chooseOption('kn');
    await app.expectText('1 change waiting to sync');
    await app.restartAppOffline();
    await expect(app.getSpotCard(spot.name)).toHaveAccessibleName(/wind \d+ kn/);
    await app.setOffline(false);
    await account.expectDocuments('users', [{ units: { height: 'm', speed: 'kn' } }]);
});
