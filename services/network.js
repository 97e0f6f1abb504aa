import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const networkService = {
    /** Calls `listener(isConnected)` with the current state, then on each change. */
    onConnectivityChange(listener) {
        const reportState = (state) => listener(state.isConnected !== false);
        getNetworkStateAsync().then(reportState);
        const subscription = addNetworkStateListener(reportState);
        return () => subscription.remove();
    },
};
