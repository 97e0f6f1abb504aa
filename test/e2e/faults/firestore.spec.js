import { SUPERTUBOS } from '../support/spots.js';
import { expect, test } from '../support/test.js';

test('with Firestore down, a new device does not present the account as empty', async ({
    app,
    account,
}) => {
    await account.addSpot(SUPERTUBOS);
    await app.network.refuseRequests(['firestore']);
    await app.signIn();
    for (const tabName of ['Spots', 'History', 'Alerts']) {
        await app.openTab(tabName);
        await expect(app.getHeading(tabName)).toBeVisible();
        await expect(app.getHeading('Can’t load your log yet')).toBeVisible();
    }
});

test('with Firestore down, a session is listed as waiting and syncs later', async ({
    app,
    account,
    spot,
}) => {
    await app.network.refuseRequests(['firestore']);
    await app.restartApp();
    await app.logSession({ rating: 8 });
    await app.pressButton(/^1 change waiting to sync/);
    await app.expectText(`${spot.name} · 13 Jan 2026 · 8/10`);

    await app.network.restoreServices();
    await app.expectText('Everything is synced');
    await account.expectDocuments('sessions', [{ rating: 8, snapshotState: 'ready' }]);
});

test('with Firestore slow, Save does not wait for the server', async ({ app, account, spot }) => {
    await app.network.holdRequests(['firestore']);
    await app.logSession({ rating: 5 });
    await app.expectText('Your first session here');
    await account.expectDocuments('sessions', []);

    await app.network.restoreServices();
    await account.expectDocuments('sessions', [{ spotId: spot.id, snapshotState: 'ready' }]);
});
