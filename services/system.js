import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

export const systemService = {
    createId: randomUUID,

    getLocale() {
        const [{ timeZone, uses24hourClock }] = getCalendars();
        return {
            regionCode: getLocales()[0].regionCode,
            timezone: timeZone ?? 'UTC',
            uses24HourClock: uses24hourClock ?? true,
        };
    },

    onForeground(listener) {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                listener();
            }
        });
        return () => subscription.remove();
    },

    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
};
