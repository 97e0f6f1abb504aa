import { collection, onSnapshot, query, updateDoc, where } from 'firebase/firestore';
import { create } from 'zustand';
import { useDevStore } from './devStore.js';

/** Holds the payload that PushBanner shows. */
export const useDeliveredPush = create(() => ({ payload: null }));

/** Delivers what the server's fake PushService wrote to `devPushes` for this device's token. */
export function createFakePushService({ auth, ownerFirestore }) {
    let tapListener = null;
    let stopDelivery = null;

    function startDelivery(pushToken) {
        const pushesQuery = query(
            collection(ownerFirestore, 'devPushes'),
            where('pushToken', '==', pushToken),
        );
        return onSnapshot(pushesQuery, ({ docs }) => {
            docs.filter((push) => !push.get('isDelivered')).forEach((push) => {
                useDeliveredPush.setState({ payload: push.get('payload') });
                updateDoc(push.ref, { isDelivered: true });
            });
        });
    }

    return {
        getPermissionStatus: async () => useDevStore.getState().notificationPermission,

        async register() {
            if (useDevStore.getState().notificationPermission === 'denied') {
                return null;
            }
            useDevStore.setState({ notificationPermission: 'granted' });
            await auth.authStateReady();
            const pushToken = `dev-token-${auth.currentUser.uid}`;
            stopDelivery?.();
            stopDelivery = startDelivery(pushToken);
            return pushToken;
        },

        unregister: async () => stopDelivery?.(),

        onReceive(listener) {
            tapListener = listener;
            return () => {
                tapListener = null;
            };
        },

        tapPush: (payload) => tapListener?.(payload.data),
    };
}
