import pickBy from 'lodash/pickBy.js';

export function createSpotActions({ services, documentView, writeQueue }) {
    const { callables } = services;
    const confirmSpot = (spotId, spot) =>
        documentView.confirmDocuments('spots', { [spotId]: spot });

    /** Moving the pin needs a connection; the details go through the write queue. */
    async function updateSpot({ spot, details, point }) {
        if (point.lat !== spot.lat || point.lon !== spot.lon) {
            const result = await callables.moveSpot({ spotId: spot.id, ...point });
            confirmSpot(spot.id, result.spot);
        }
        const fields = pickBy(details, (value, name) => value !== spot[name]);
        if (Object.keys(fields).length > 0) {
            await writeQueue.enqueueWrite({
                collectionName: 'spots',
                documentId: spot.id,
                operation: 'update',
                fields,
            });
        }
    }

    return {
        /** `details` are `{ name, notes, facingDeg }` and `point` is `{ lat, lon }`. */
        async createSpot({ spotId, details, point }) {
            const { spot } = await callables.createSpot({ spotId, ...details, ...point });
            confirmSpot(spotId, spot);
            // After a lost response, a retry returns the spot as the first attempt described it.
            await updateSpot({ spot, details, point });
        },

        updateSpot,

        async deleteSpot(spotId) {
            await callables.deleteSpot({ spotId });
            confirmSpot(spotId, null);
        },

        setActiveSpots: (spotIds) => callables.setActiveSpots({ spotIds }),

        searchPlaces: async (query) => (await callables.searchPlaces({ query })).places,
    };
}
