import { AppError, ERROR_REASONS } from '@swellback/domain';
import mapValues from 'lodash/mapValues.js';
import { logHandledError } from '../utils/logging.js';
import { getKeyKind, SCHEMAS_BY_KIND, STORAGE_VERSION } from './persistedSchema.js';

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

    async function listKeys() {
        const storageKeys = await storage.getAllKeys().catch(throwStorageError);
        return storageKeys
            .filter((storageKey) => storageKey.startsWith(prefix))
            .map((storageKey) => storageKey.slice(prefix.length));
    }

    const removeValue = (key) => storage.removeItem(prefix + key).catch(throwStorageError);

    return {
        /** Resolves to the valid values grouped by kind, and the keys of the invalid ones. */
        async loadAll() {
            const keys = await listKeys();
            // multiGet rejects as a whole when one value is unreadable.
            const texts = await Promise.all(
                keys.map((key) => storage.getItem(prefix + key).catch(logHandledError)),
            );
            const valuesByKind = mapValues(SCHEMAS_BY_KIND, () => []);
            const corruptKeys = [];
            keys.forEach((key, index) => {
                const kind = getKeyKind(key);
                const value = parseValue(kind, texts[index]);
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
            // multiSet throws on an empty array.
            if (entries.length > 0) {
                await storage.multiSet(entries).catch(throwStorageError);
            }
        },

        removeValue,

        async removeAll() {
            await Promise.all((await listKeys()).map(removeValue));
        },
    };
}
