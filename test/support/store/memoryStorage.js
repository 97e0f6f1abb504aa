/** The part of AsyncStorage that the store uses. Tests change the three fields directly. */
export function createMemoryStorage(textsByKey = {}) {
    const storage = {
        textsByKey: new Map(Object.entries(textsByKey)),
        unreadableKeys: new Set(),
        isFull: false,

        getAllKeys: async () => [...storage.textsByKey.keys()],

        async getItem(key) {
            if (storage.unreadableKeys.has(key)) {
                throw new Error('Row too big to fit into CursorWindow');
            }
            return storage.textsByKey.get(key) ?? null;
        },

        async multiSet(entries) {
            if (entries.length === 0) {
                throw new Error('multiSet expects at least one key-value pair');
            }
            if (storage.isFull) {
                throw new Error('database or disk is full');
            }
            entries.forEach(([key, text]) => storage.textsByKey.set(key, text));
        },

        setItem: (key, text) => storage.multiSet([[key, text]]),

        async removeItem(key) {
            storage.textsByKey.delete(key);
        },
    };
    return storage;
}
