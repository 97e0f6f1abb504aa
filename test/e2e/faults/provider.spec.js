// A fault applies within 50 km and forecasts are cached across users, so each test has its own coast.
import { firestore } from '../support/backend.js';
import { expect, test } from '../support/test.js';

const getFaultReference = ({ uid }) => firestore.doc(`devProviderFaults/${uid}`);

async function signInWithFault({ app, account }, fault, point) {
    await account.addSpot({ name: 'The Point', ...point });
    await getFaultReference(app).set({ fault, point });
    await app.signIn();
}

test.afterEach(({ app }) => getFaultReference(app).delete());

test('with the provider down, the forecast fails clearly and a retry loads it', async ({
    app,
    account,
}) => {
    await signInWithFault({ app, account }, 'server-error', { lat: 43.67, lon: -1.45 });
    await app.openForecast('The Point');
    await app.expectText('The forecast service isn’t answering');

    await getFaultReference(app).delete();
    await app.pressButton('Try again');
    await expect(app.getHourColumns()).toHaveCount(168);
});

test('with the provider down, a snapshot fails and a retry fetches it', async ({
    app,
    account,
}) => {
    await signInWithFault({ app, account }, 'truncated-json', { lat: 50.42, lon: -5.1 });
    await app.logSession({ rating: 8, date: '2024-08-25' });
    await account.expectDocuments('sessions', [{ rating: 8, snapshotState: 'failed' }]);

    await getFaultReference(app).delete();
    await app.pressButton('Conditions unavailable – retry');
    await app.expectReadySnapshot();
});

test('a rate-limited snapshot stays pending and fills in by itself', async ({
    app,
    account,
    page,
}) => {
    await signInWithFault({ app, account }, 'rate-limit', { lat: 30.545, lon: -9.727 });
    const refusal = page.waitForResponse(
        (response) => response.url().endsWith('/getSnapshots') && !response.ok(),
    );
    await app.logSession({ rating: 8, date: '2024-08-25' });
    await refusal;
    await app.expectText('Getting the conditions…');

    await getFaultReference(app).delete();
    await app.expectReadySnapshot();
});

test('with a slow provider, the open forecast fills in by itself', async ({ app, account }) => {
    await signInWithFault({ app, account }, 'slow', { lat: 52.93, lon: -9.36 });
    await app.openForecast('The Point');
    await expect(app.getHourColumns()).toHaveCount(168);
});

test('an hour with no wind value has no score', async ({ app, account }) => {
    await signInWithFault({ app, account }, 'null-wind', { lat: 29.12, lon: -13.56 });
    const [spot] = await account.listDocuments('spots');
    await account.addSession(spot);
    await app.openForecast(spot.name);
    await expect(app.getHourColumn('Friday 09:00')).toHaveAccessibleName(/match \d+/);
    await expect(app.getHourColumn('Tuesday 09:00')).toHaveAccessibleName(
        /no score, values missing/,
    );
});
