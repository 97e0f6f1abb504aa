import { AppError, ERROR_REASONS } from '@swellback/domain';
import mapValues from 'lodash/mapValues.js';
import { SCHEMAS_BY_KIND, STORAGE_VERSION } from './persistedSchema.js';

function parseValue(kind, text) {
    try {
        const value = JSON.parse(text);
        SCHEMAS_BY_KIND[kind].parse(value);
        return value;
    } catch {
        return null;
    }
}

function throwStorageError(error) {
    const message = `Device storage failed: ${error.message}`;
    throw new AppError(ERROR_REASONS.storageFailed, message, { cause: error });
}

/** Wraps AsyncStorage with JSON values and a key prefix of one account's own. */
export function createAccountStorage(storage, uid) {
    const prefix = `swellback/v${STORAGE_VERSION}/${uid}/`;

    async function listStorageKeys() {
        return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
    }

    return {
        /** Resolves to the valid values grouped by kind, and the keys of the invalid ones. */
        async loadAll() {
            const entries = await listStorageKeys()
                .then((storageKeys) => storage.multiGet(storageKeys))
                .catch(throwStorageError);
            const valuesByKind = mapValues(SCHEMAS_BY_KIND, () => []);
            const corruptKeys = [];
            entries.forEach(([storageKey, text]) => {
                const key = storageKey.slice(prefix.length);
                const [kind] = key.split('/');
                const value = parseValue(kind, text);
                if (value) {
                    valuesByKind[kind].push(value);
                } else {
                    corruptKeys.push(key);
                }
            });
            return { valuesByKind, corruptKeys };
        },

        async saveValues(valuesByKey) {
            const entries = Object.entries(valuesByKey).map(([key, value]) => [
                prefix + key,
                JSON.stringify(value),
            ]);
            await storage.multiSet(entries).catch(throwStorageError);
        },

        removeValue: (key) => storage.removeItem(prefix + key).catch(throwStorageError),

        async removeAll() {
            const storageKeys = await listStorageKeys();
            await Promise.all(storageKeys.map((storageKey) => storage.removeItem(storageKey)));
        },
    };
}
