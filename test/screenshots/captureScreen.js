const SAFE_AREA_INSETS_BY_WIDTH = { 320: { top: 20, bottom: 0 }, 390: { top: 47, bottom: 24 } };

/** Longer than the slowest animation and the rating model's delay. */
const SETTLE_DELAY_MS = 1000;

/** Saves the current state in both themes, under build/screenshots. */
export async function captureScreen({ page }, name) {
    const { width } = page.viewportSize();
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS_BY_WIDTH[width],
    });
    for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `build/screenshots/${width}-${colorScheme}/${name}.png` });
    }
}
