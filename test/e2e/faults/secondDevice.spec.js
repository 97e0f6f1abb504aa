import { expect, test } from '../support/test.js';

test.beforeEach('edit the notes offline', async ({ app, account, secondApp, spot }) => {
    await account.addSession(spot);
    await secondApp.signIn();
    await app.editNewestSession();
    await app.setOffline(true);
    await app.fillField('Notes', 'Written offline');
    await app.pressButton('Save session');
    await app.expectText('1 change waiting to sync');
});

test('edits of different fields on two devices both survive', async ({
    app,
    account,
    secondApp,
}) => {
    await secondApp.editNewestSession();
    await secondApp.fillField('Board', 'Twin fin');
    await secondApp.pressButton('Save session');
    await account.expectDocuments('sessions', [{ board: 'Twin fin', notes: '' }]);

    await app.setOffline(false);
    await app.expectText('Twin fin');
    await secondApp.expectText('Written offline');
    await account.expectDocuments('sessions', [{ board: 'Twin fin', notes: 'Written offline' }]);
});

test('an offline edit does not recreate a session that another device deleted', async ({
    app,
    account,
    secondApp,
}) => {
    await secondApp.deleteNewestSession();
    await account.expectDocuments('sessions', []);

    await app.setOffline(false);
    await app.pressButton('Review it');
    await app.pressButton('Edit and save');
    await expect(app.getByRole('textbox', 'Notes')).toHaveValue('Written offline');
    await account.expectDocuments('sessions', []);
});
