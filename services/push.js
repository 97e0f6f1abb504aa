import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

/** Also named in app.config.js, as the channel of a push that specifies none. */
const ALERT_CHANNEL_ID = 'surf-alerts';

/** iOS leaves a token request unanswered for as long as APNs is unreachable. */
const TOKEN_TIMEOUT_MS = 10_000;

/**
 * On Android a request can pause the activity even when the permission is already granted. The app
 * registers on each return to the foreground, so an unconditional request could loop.
 */
async function requestPermissionIfNeeded() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted || (await Notifications.requestPermissionsAsync()).granted;
}

async function getDeviceToken() {
    const token = await pTimeout(Notifications.getDevicePushTokenAsync(), {
        milliseconds: TOKEN_TIMEOUT_MS,
    });
    return token.data;
}

/** The phone's half of PushService; `send` belongs to the server. */
export function createPushService() {
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        /** Resolves to 'granted', 'denied' or 'undetermined', without prompting. */
        async getPermissionStatus() {
            const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
            if (granted) {
                return 'granted';
            }
            // Android 13 reports 'denied' before its first prompt, so `status` cannot be used.
            return canAskAgain ? 'undetermined' : 'denied';
        },

        /** Asks for permission if needed. Resolves to the device's token, or null when refused. */
        async register() {
            if (Platform.OS === 'android') {
                // Android 13 shows the permission prompt only once a channel exists.
                await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
                    name: 'Surf alerts',
                    importance: Notifications.AndroidImportance.HIGH,
                });
            }
            return (await requestPermissionIfNeeded()) ? getDeviceToken() : null;
        },

        unregister: () => Notifications.unregisterForNotificationsAsync(),

        /** Calls `listener` with the data of each tapped push, including one that launched the app. */
        onReceive(listener) {
            const handleResponse = (response) => {
                Notifications.clearLastNotificationResponse();
                const { data } = response.notification.request.content;
                // A push without a spot, such as a console's test message, only opens the app.
                if (data?.spotId) {
                    listener(data);
                }
            };
            const launchResponse = Notifications.getLastNotificationResponse();
            if (launchResponse) {
                handleResponse(launchResponse);
            }
            const subscription =
                Notifications.addNotificationResponseReceivedListener(handleResponse);
            return () => subscription.remove();
        },
    };
}
