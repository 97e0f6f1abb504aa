import { test as baseTest } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createTestUser } from '../../../dev/seed/index.js';
import { AppDriver } from './AppDriver.js';
import { EMULATOR_PORTS, FIXED_TIME, seedRegular } from './backend.js';

export const { expect } = baseTest;

/** Loads the app in `page`, with the clock stopped and `uid` as the only test login. */
export async function launchApp(page, uid) {
    await page.addInitScript(
        (options) => {
            globalThis.swellbackDevOptions = options;
        },
        {
            ports: EMULATOR_PORTS,
            fixedTime: FIXED_TIME,
            logins: [{ subject: uid, label: 'Test surfer' }],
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

    /** Signs `app` in to a seeded premium account, and provides its three spots. */
    seededSpots: async ({ app }, provideFixture) => {
        const { spots } = await seedRegular(app.uid);
        await app.signIn();
        await expect(app.getButton(/Best today.*waves/)).toHaveCount(spots.length);
        await provideFixture(spots);
    },
});
