import { formatKeyConditions } from '@swellback/domain';
import { METRIC_UNITS } from '../support/fixtures.js';
import { ARRIFANA } from './support/spots.js';
import { expect, test } from './support/test.js';

test('acceptance check 4: a session before 2017 is rejected', async ({ app, account, spot }) => {
    await app.openForecast(spot.name);
    await app.logSession({ rating: 7, date: '2016-12-31' });
    await app.expectText('Sessions can go back to 1 January 2017');
    await account.expectDocuments('sessions', []);
});

test('acceptance check 5: a session in 2019 shows six values and their sources', async ({
    app,
    account,
    spot,
}) => {
    await app.logSession({ rating: 9, date: '2019-06-01', startTime: '08:00' });
    await app.expectText(/Waves: Copernicus ERA5 · Wind: ECMWF IFS · Tide: Peniche/);
    await app.expectText(/^Waves\s*\d+\.\d\s*m/);
    await app.expectText(/^Swell \(est\.\)\s*\d+\.\d\s*m at \d+ s\D+\d+°/);
    await app.expectText(/^Wind\D*\d+\s*km\/h\D+\d+°/);
    await app.expectText(/^Tide\s*\d+\.\d\s*m/);
    await account.expectDocuments('sessions', [
        { spotId: spot.id, rating: 9, snapshot: { time: '2019-06-01T08:00:00.000Z' } },
    ]);
});

test('acceptance check 10: changing the spot fetches the snapshot again', async ({
    app,
    account,
    spot,
}) => {
    const otherSpot = await account.addSpot(ARRIFANA);
    const { snapshot } = await account.addSession(spot);
    await app.editNewestSession();
    await app.chooseOption(otherSpot.name);
    await app.pressButton('Save session');

    const expectedSnapshot = await account.fetchSnapshot(otherSpot, snapshot.time);
    await account.expectDocuments('sessions', [
        { spotId: otherSpot.id, snapshot: expectedSnapshot },
    ]);
    await app.pressButton('Back');
    await expect(app.getSessionRows()).toHaveAccessibleName(
        `14 October 2025, Arrifana, rated 10, ${formatKeyConditions(expectedSnapshot, otherSpot.facingDeg, METRIC_UNITS)}`,
    );
});

test('a double tap on Save logs one session', async ({ app, account, spot }) => {
    await app.pressButton('Log session');
    await app.rateSession(8);
    await app.getButton('Save session').evaluate((button) => {
        button.click();
        button.click();
    });
    await app.expectReadySnapshot();
    await app.pressButton('Back');
    await app.openSetting('Sync, Up to date');
    await account.expectDocuments('sessions', [{ spotId: spot.id, rating: 8 }]);
});

test('leaving Log Session asks before the input is lost', async ({ app, spot }) => {
    await app.openForecast(spot.name);
    await app.pressButton('Log session');
    await app.fillField('Notes', 'Glassy');
    await app.pressButton('Back');
    await app.pressButton('Keep editing');
    await expect(app.getByRole('textbox', 'Notes')).toHaveValue('Glassy');
});

test('deleting the only session leaves History empty', async ({ app, account, spot }) => {
    await account.addSession(spot);
    await app.deleteNewestSession();
    await app.expectText('Log a session to start learning');
    await account.expectDocuments('sessions', []);
});

test('History filters by spot and minimum rating', async ({ app, account, spot }) => {
    await account.addSession(spot, { rating: 9 });
    await account.addSession(spot, { rating: 5 });
    await account.addSession(await account.addSpot(ARRIFANA), { rating: 8 });
    await app.openTab('History');
    await expect(app.getSessionRows()).toHaveCount(3);
    await app.pressButton('Any rating');
    await app.chooseOption('Rated 8+');
    await expect(app.getSessionRows()).toHaveCount(2);
    await app.pressButton('All spots');
    await app.chooseOption(spot.name);
    await expect(app.getSessionRows()).toHaveText([/Supertubos.*9$/]);
});
