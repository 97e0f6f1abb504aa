export function createUserActions({ uid, store, services, writeQueue }) {
    const updateUser = (fields) =>
        writeQueue.enqueueWrite({
            collectionName: 'users',
            documentId: uid,
            operation: 'update',
            fields,
        });

    return {
        setUnits: (units) => updateUser({ units }),

        /** Quiet hours and push text follow the device's zone and clock format. */
        async syncLocale() {
            const { user } = store.getState();
            const locale = services.system.getLocale();
            const { timezone, uses24HourClock } = locale;
            store.setState({ locale });
            if (user.timezone !== timezone || user.uses24HourClock !== uses24HourClock) {
                await updateUser({ timezone, uses24HourClock });
            }
        },
    };
}
