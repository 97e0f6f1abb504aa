import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

const POSITION_TIMEOUT_MS = 10_000;

function convertToPoint(position) {
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
}

export const locationService = {
    /** Resolves to the last known `{ lat, lon }` without prompting, or null. */
    async getKnownPoint() {
        const { granted } = await Location.getForegroundPermissionsAsync();
        return granted ? convertToPoint(await Location.getLastKnownPositionAsync()) : null;
    },

    /** Asks for permission if needed. Resolves to `{ lat, lon }`, or null when refused. */
    async requestCurrentPoint() {
        const { granted } = await Location.requestForegroundPermissionsAsync();
        if (!granted) {
            return null;
        }
        const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
        return convertToPoint(await pTimeout(position, { milliseconds: POSITION_TIMEOUT_MS }));
    },
};
