import { ALL_SERVICES } from './support/BackendNetwork.js';
import { expect, test } from './support/test.js';

const RETRY_LABEL = /^Couldn’t sign you in.*Retry$/;

test('acceptance check 1: a new account opens Add Spot, with empty Spots behind it', async ({
    app,
}) => {
    await app.signIn();
    await expect(app.getHeading('Add spot')).toBeVisible();
    await app.pressButton('Back');
    await app.expectText('Add your first spot');
});

for (const serviceName of ['auth', 'functions']) {
    test(`a sign-in with ${serviceName} down shows an error, and Retry succeeds`, async ({
        app,
    }) => {
        await app.network.refuseRequests([serviceName]);
        await app.signIn();
        await expect(app.getButton(RETRY_LABEL)).toBeVisible();

        await app.network.restoreServices();
        await app.pressButton(RETRY_LABEL);
        await app.chooseOption('Test surfer');
        await expect(app.getHeading('Add spot')).toBeVisible();
    });
}

test('cancelling a sign-in is not an error', async ({ app }) => {
    const signInButton = app.getButton('Continue with Google');
    await signInButton.click();
    await expect(app.getHeading('Test logins')).toBeInViewport();
    await app.closeSheet();
    await expect(signInButton).not.toHaveAttribute('aria-busy', 'true');
    await expect(app.getButton(RETRY_LABEL)).toBeHidden();
});

test('a restart keeps the surfer signed in', async ({ app, spot }) => {
    await app.restartApp();
    await app.expectForecastOnCard(spot.name);
});

test('a restart with the backend unreachable keeps the surfer signed in', async ({ app, spot }) => {
    await app.network.refuseRequests(ALL_SERVICES);
    await app.restartApp();
    await app.expectText('Updated 09:12 · offline');
    await app.expectForecastOnCard(spot.name);
});

test('a restart keeps the surfer signed out', async ({ app, spot }) => {
    await app.signOut();
    await app.restartApp();
    await expect(app.getButton('Continue with Google')).toBeVisible();
    await expect(app.getSpotCard(spot.name)).toBeHidden();
});
