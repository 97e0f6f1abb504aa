/** Returns a `{ get, set }` cache of JSON values. `firestore` is an Admin SDK instance. */
export function createFirestoreCache(firestore) {
    const collection = firestore.collection('forecastCache');
    return {
        async get(key) {
            const document = await collection.doc(key).get();
            return document.exists ? JSON.parse(document.get('json')) : null;
        },
        async set(key, value) {
            // One string holds any JSON value, and spares the SDK thousands of typed fields.
            await collection.doc(key).set({ json: JSON.stringify(value) });
        },
    };
}
