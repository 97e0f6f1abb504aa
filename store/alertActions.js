import { logHandledError } from '../utils/logging.js';

export function createAlertActions({ store, services, writeQueue, forecastCache, signal }) {
    const { callables, push } = services;

    async function registerForPush() {
        const pushToken = await push.register();
        store.setState({
            devicePushToken: pushToken,
            notificationPermission: pushToken ? 'granted' : 'denied',
        });
        if (pushToken && pushToken !== store.getState().user?.pushToken && !signal.aborted) {
            await callables.setPushToken({ pushToken });
        }
    }

    return {
        registerForPush,

        /** Picks up a permission changed in system settings, or a rotated token. Never prompts. */
        async syncPushRegistration() {
            const notificationPermission = await push.getPermissionStatus();
            store.setState({ notificationPermission });
            if (notificationPermission === 'granted') {
                await registerForPush();
            }
        },

        async setAlertEnabled(spot, enabled) {
            if (enabled) {
                // Without a token the alert is still recorded and listed in the app.
                await registerForPush().catch(logHandledError);
            }
            await callables.setAlertEnabled({ spotId: spot.id, enabled });
            if (enabled) {
                // The server evaluates the rule on each forecast request.
                forecastCache.refreshForecast(spot);
            }
        },

        updateAlertPreferences: (spotId, fields) =>
            writeQueue.enqueueWrite({
                collectionName: 'alertRules',
                documentId: spotId,
                operation: 'update',
                fields,
            }),
    };
}
