import { defineConfig } from '@playwright/test';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function createScreenshotProject(sizeName, viewport) {
    return {
        name: `screenshots-${sizeName}`,
        testDir: '../screenshots',
        timeout: 600_000,
        use: { viewport, deviceScaleFactor: 2 },
    };
}

/** dev/scripts/withPreview.js provides the environment variables. */
export default defineConfig({
    outputDir: `../../build/playwright/${new URL(process.env.PREVIEW_URL).port}`,
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        baseURL: process.env.PREVIEW_URL,
        viewport: LARGE_PHONE,
        locale: 'pt-PT',
        // Not the zone of any test spot, so a time shown in the device's zone fails a test.
        timezoneId: 'Europe/Athens',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: process.env.CHROMIUM_PATH },
    },
    projects: [
        { name: 'e2e', testDir: '../e2e' },
        createScreenshotProject('large', LARGE_PHONE),
        createScreenshotProject('small', SMALL_PHONE),
        { name: 'bench', testDir: '../bench', timeout: 1_800_000 },
    ],
});
