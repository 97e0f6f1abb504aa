import { test as baseTest } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createTestUser } from '../../../dev/seed/index.js';
import { AppDriver } from './AppDriver.js';
import { EMULATOR_PORTS, FIXED_TIME, seedRegular } from './backend.js';
import { ServerAccount } from './ServerAccount.js';
import { SUPERTUBOS } from './spots.js';

export const { expect } = baseTest;

/** Loads the app in `page`, with the clock stopped and `uid` as the first test login. */
export async function launchApp(page, uid, fixedTime = FIXED_TIME) {
    await page.addInitScript(
        (options) => {
            globalThis.swellbackDevOptions = options;
        },
        {
            ports: EMULATOR_PORTS,
            fixedTime,
            logins: [
                { subject: uid, label: 'Test surfer' },
                { subject: `${uid}-second`, label: 'Second surfer' },
            ],
        },
    );
    await page.goto('/');
    return new AppDriver(page, uid);
}

export const test = baseTest.extend({
    /** The app on the Welcome screen, with an identity of this test's own. */
    app: async ({ page }, provideFixture) => {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        const { uid } = await createTestUser(randomUUID());
        await provideFixture(await launchApp(page, uid));
        expect(pageErrors).toEqual([]);
    },

    /** The server side of the identity that `app` signs in with. */
    account: ({ app }, provideFixture) => provideFixture(new ServerAccount(app.uid)),

    /** Signs `app` in to a free account with one spot, whose forecast has loaded. */
    spot: async ({ app, account }, provideFixture) => {
        const spot = await account.addSpot(SUPERTUBOS);
        await app.signIn();
        await app.expectForecastOnCard(spot.name);
        await provideFixture(spot);
    },

    /** Another device, with storage and a network of its own, for the same identity. */
    secondApp: async ({ app, browser }, provideFixture) => {
        const context = await browser.newContext();
        await provideFixture(await launchApp(await context.newPage(), app.uid));
        await context.close();
    },

    /** Signs `app` in to a seeded premium account, and provides its three spots. */
    seededSpots: async ({ app }, provideFixture) => {
        const { spots } = await seedRegular(app.uid);
        await app.signIn();
        await expect(app.getButton(/Best today.*waves/)).toHaveCount(spots.length);
        await provideFixture(spots);
    },
});
