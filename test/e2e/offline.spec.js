import { ALL_SERVICES } from './support/BackendNetwork.js';
import { expect, test } from './support/test.js';

test('acceptance check 6: a session logged offline is pending, then ready', async ({
    app,
    account,
    spot,
}) => {
    await app.logSessionOffline({ rating: 8 });
    await app.expectText('Its waves, wind and tide are pending');
    await account.expectDocuments('sessions', []);

    await app.setOffline(false);
    await app.expectReadySnapshot();
    await account.expectDocuments('sessions', [{ spotId: spot.id, snapshotState: 'ready' }]);
});

test('a session saved offline survives an offline restart and syncs once', async ({
    app,
    account,
    spot,
}) => {
    await app.logSessionOffline({ rating: 7, notes: 'No signal in the car park' });
    await app.restartAppOffline();
    await app.openTab('History');
    await expect(app.getSessionRows()).toHaveAccessibleName(/rated 7, .*not synced$/);

    await app.setOffline(false);
    await expect(app.getSessionRows()).toHaveAccessibleName(/rated 7, \d\.\d m[^,]+$/);
    await account.expectDocuments('sessions', [
        { spotId: spot.id, notes: 'No signal in the car park', snapshotState: 'ready' },
    ]);
});

test('a connection that is reported up but never answers behaves as offline', async ({
    app,
    account,
    spot,
}) => {
    await app.network.holdRequests(ALL_SERVICES);
    await app.restartApp();
    await app.expectForecastOnCard(spot.name);
    await app.logSession({ rating: 6 });
    await app.expectText('1 change waiting to sync');

    await app.network.restoreServices();
    await account.expectDocuments('sessions', [{ rating: 6, snapshotState: 'ready' }]);
});

test('an unsynced session waits for its own account across a sign-out', async ({
    app,
    account,
    spot,
}) => {
    await app.logSessionOffline({ rating: 9 });
    await app.expectText('1 change waiting to sync');
    await app.pressButton('Back');
    await app.signOut();
    await app.setOffline(false);

    await app.signIn('Second surfer');
    await app.pressButton('Back');
    await app.openTab('History');
    await app.expectText('Log a session to start learning');
    await app.openTab('Settings');
    await expect(app.getButton('Sync, Up to date')).toBeVisible();
    await app.signOut();
    await account.expectDocuments('sessions', []);

    await app.signIn();
    await account.expectDocuments('sessions', [
        { spotId: spot.id, rating: 9, snapshotState: 'ready' },
    ]);
});
