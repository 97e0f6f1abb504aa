import omit from 'lodash/omit.js';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceServices } from '../../services/deviceServices.js';

/** The behaviour of the fakes, which the dev panel changes, and what they have on screen. */
export const useDevStore = create(
    persist(
        () => ({
            signInOutcome: 'success',
            purchaseOutcome: 'success',
            notificationPermission: 'undetermined',
            isPanelOpen: false,
            /** While the login picker is open, the function that receives the choice. */
            resolveLogin: null,
        }),
        {
            name: 'swellback-dev',
            storage: createJSONStorage(() => deviceServices.storage),
            partialize: (state) => omit(state, ['isPanelOpen', 'resolveLogin']),
        },
    ),
);

export function openDevPanel() {
    useDevStore.setState({ isPanelOpen: true });
}
