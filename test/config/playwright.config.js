import { defineConfig } from '@playwright/test';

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
        viewport: { width: 390, height: 844 },
        locale: 'pt-PT',
        // Not the zone of any test spot, so a time shown in the device's zone fails a test.
        timezoneId: 'Europe/Athens',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: process.env.CHROMIUM_PATH },
    },
    projects: [
        { name: 'e2e', testDir: '../e2e' },
        {
            name: 'screenshots',
            testDir: '../screenshots',
            timeout: 600_000,
            use: { deviceScaleFactor: 2 },
        },
        { name: 'bench', testDir: '../bench', timeout: 1_800_000 },
    ],
});
