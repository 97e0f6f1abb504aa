import { createStore } from 'zustand/vanilla';

/** The state that screens read. Documents include the effect of writes that have not synced. */
export function createAccountStore({ nowMs, locale }) {
    return createStore(() => ({
        nowMs,
        /** The device's `{ regionCode, timezone, uses24HourClock }`. */
        locale,
        user: null,
        /** Oldest first. */
        spots: [],
        /** Newest first. A spot's array keeps its identity until one of its sessions changes. */
        sessions: [],
        sessionsBySpotId: {},
        alertRules: [],
        /** Newest first. */
        alertEvents: [],
        /** False until this device has received the account's spots and sessions once. */
        hasSynced: false,
        /** 'connecting', 'online' or 'offline'. */
        connectionStatus: 'connecting',
        pendingWrites: [],
        refusedWrites: [],
        forecastsBySpotId: {},
        /** Whether the spot's last completed forecast request failed. */
        hasForecastFailedBySpotId: {},
        ratingModelsBySpotId: {},
        /** 'granted', 'denied' or 'undetermined'. */
        notificationPermission: 'undetermined',
        /** `user.pushToken` differs from this when another device registered last. */
        devicePushToken: null,
    }));
}

/** Calls `listener(value)` whenever `state[key]` changes. Returns an unsubscribe function. */
export function watchState(store, key, listener) {
    return store.subscribe((state, previousState) => {
        if (state[key] !== previousState[key]) {
            listener(state[key]);
        }
    });
}
