import { removeStoredValues } from './support/deviceStorage.js';
import { expect, test } from './support/test.js';

test('acceptance check 3: the timeline has 168 hours, its rows and tide markers', async ({
    app,
    spot,
}) => {
    await app.openForecast(spot.name);
    await expect(app.getHourColumns()).toHaveCount(168);
    for (const rowName of [/^Waves$/, /^Swell$/, /^Wind$/, /^Tide$/]) {
        await app.expectText(rowName);
    }
    await expect(app.getButton(/, high tide$/).first()).toBeVisible();
    await expect(app.getButton(/, low tide$/).first()).toBeVisible();
});

test('the timeline opens at the current hour of the spot', async ({ app, spot }) => {
    await app.openForecast(spot.name);
    await expect(app.getHourColumn('Tuesday 07:00')).toBeInViewport();
    await expect(app.getHourColumn('Tuesday 00:00')).not.toBeInViewport();
});

test('the day strip scrolls the timeline', async ({ app, spot }) => {
    await app.openForecast(spot.name);
    await app.openTab(/^Friday, /);
    await expect(app.getByRole('tab', /^Friday, /)).toHaveAttribute('aria-selected', 'true');
    await expect(app.getHourColumn('Friday 09:00')).toBeInViewport();
});

test('the day strip follows the timeline', async ({ app, spot }) => {
    await app.openForecast(spot.name);
    await expect(app.getHourColumn('Tuesday 13:00')).toBeInViewport();
    await app.getHourColumn('Sunday 12:00').scrollIntoViewIfNeeded();
    await expect(app.getByRole('tab', /^Sunday, /)).toHaveAttribute('aria-selected', 'true');
});

test('the hour sheet explains each of the six terms', async ({ app, account, spot }) => {
    await account.addMatchingSession(spot);
    await app.pressButton(/^Best match this week, 100, /);
    await expect(app.getHeading('10:00 · Great match')).toBeVisible();
    await expect(app.getText(/^Same$/)).toHaveCount(6);
});

test('the hour sheet lists the three closest sessions, which open', async ({
    app,
    account,
    spot,
}) => {
    await account.addMatchingSession(spot);
    await Promise.all([4, 5, 6].map((rating) => account.addSession(spot, { rating })));
    await app.openForecast(spot.name);
    await app.getHourColumn('Thursday 10:00').click();
    await expect(app.getButton(/, rated \d+, \d+% similar$/)).toHaveCount(3);
    await app.pressButton(/rated 10, 100% similar$/);
    await app.expectText('Your best of 4 here');
});

test('offline, the cached forecast shows its update time at the spot', async ({ app, spot }) => {
    await app.setOffline(true);
    await app.openForecast(spot.name);
    await app.expectText('Updated 07:12 · offline');
    await expect(app.getHourColumns()).toHaveCount(168);
});

test('offline with no cache, the forecast is unavailable until reconnection', async ({
    app,
    spot,
}) => {
    await app.setOffline(true);
    await removeStoredValues(app, 'forecast');
    await app.restartAppOffline();
    await app.openForecast(spot.name);
    await app.expectText('Forecast unavailable offline');
    await app.setOffline(false);
    await expect(app.getHourColumns()).toHaveCount(168);
});
