const PHONES = {
    large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
    small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

/** Longer than the slowest animation and the rating model's delay. */
const SETTLE_DELAY_MS = 700;

async function emulatePhone(page, { viewport, insets }) {
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
}

/** Saves the current state in both themes on both phone sizes, under build/screenshots. */
export async function captureScreen({ page }, name) {
    for (const phoneName of ['small', 'large']) {
        await emulatePhone(page, PHONES[phoneName]);
        for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_DELAY_MS);
            await page.screenshot({
                path: `build/screenshots/${phoneName}-${colorScheme}/${name}.png`,
            });
        }
    }
}
