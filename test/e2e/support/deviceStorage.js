// In the browser preview, AsyncStorage is localStorage.
import { STORAGE_VERSION } from '../../../store/persistedSchema.js';

/** Returns the account's storage keys of one `kind`, such as 'sessions', or of every kind. */
export async function listStorageKeys({ page, uid }, kind = '') {
    const keys = await page.evaluate(() => Object.keys(localStorage));
    return keys.filter((key) => key.startsWith(`swellback/v${STORAGE_VERSION}/${uid}/${kind}`));
}

export async function removeStoredValues(app, kind) {
    await app.page.evaluate(
        (keys) => keys.forEach((key) => localStorage.removeItem(key)),
        await listStorageKeys(app, kind),
    );
}

export async function truncateStoredValues(app, kind) {
    await app.page.evaluate(
        (keys) => keys.forEach((key) => localStorage.setItem(key, localStorage[key].slice(0, -1))),
        await listStorageKeys(app, kind),
    );
}

/** Uses up the browser's real quota. Resolves to the function that frees it. */
export async function fillStorage({ page }) {
    await page.evaluate(() => {
        for (let chunkLength = 2 ** 23; chunkLength >= 1; chunkLength /= 2) {
            try {
                localStorage.padding = (localStorage.padding ?? '') + 'x'.repeat(chunkLength);
            } catch {
                // The chunk exceeds the remaining quota, so the next one is half as long.
            }
        }
    });
    return () => page.evaluate(() => localStorage.removeItem('padding'));
}
