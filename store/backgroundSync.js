import { MINUTE_MS } from '@swellback/domain';
import { logHandledError } from '../utils/logging.js';
import { watchState } from './accountStore.js';
import { startRatingModelUpdates } from './ratingModels.js';
import { createServerSync } from './serverSync.js';

/** Decides when each piece of background work runs, until `context.signal` is aborted. */
export function startBackgroundSync(context, { actions, onAccountDeleted }) {
    const { store, services, connection, writeQueue, forecastCache, signal } = context;
    const serverSync = createServerSync(context, { onAccountDeleted });
    const { resolvePendingSnapshots } = context.snapshotResolver;

    function syncDeviceSettings() {
        if (store.getState().user) {
            actions.syncLocale().catch(logHandledError);
            actions.syncPushRegistration().catch(logHandledError);
            actions.syncPlan().catch(logHandledError);
        }
    }

    function syncForecasts() {
        forecastCache.removeObsoleteForecasts();
        forecastCache.refreshStaleForecasts();
    }

    function resumeServerWork() {
        writeQueue.sendPendingWrites();
        resolvePendingSnapshots();
        serverSync.verifySessionCount();
        forecastCache.refreshStaleForecasts();
    }

    function handleMinuteTick() {
        store.setState({ nowMs: services.clock.getNowMs() });
        if (connection.isOnline()) {
            forecastCache.refreshDueForecasts();
        }
    }

    function handleForeground() {
        store.setState({ nowMs: services.clock.getNowMs() });
        connection.retryConnection();
        resumeServerWork();
        syncDeviceSettings();
    }

    function handleConnectivityChange(isConnected) {
        if (!isConnected) {
            connection.reportNoNetwork();
        } else if (store.getState().connectionStatus === 'offline') {
            connection.retryConnection();
        }
    }

    function handlePendingWritesChange(pendingWrites) {
        if (pendingWrites.length === 0) {
            resolvePendingSnapshots();
            serverSync.verifySessionCount();
        }
    }

    const minuteTimer = setInterval(handleMinuteTick, MINUTE_MS);
    const cancelFunctions = [
        () => clearInterval(minuteTimer),
        services.system.onForeground(handleForeground),
        services.network.onConnectivityChange(handleConnectivityChange),
        watchState(
            store,
            'connectionStatus',
            (status) => status === 'online' && resumeServerWork(),
        ),
        watchState(store, 'pendingWrites', handlePendingWritesChange),
        watchState(store, 'sessions', resolvePendingSnapshots),
        watchState(store, 'spots', syncForecasts),
        startRatingModelUpdates(store),
    ];
    signal.addEventListener('abort', () => cancelFunctions.forEach((cancel) => cancel()));

    serverSync.startListening();
    syncForecasts();
    syncDeviceSettings();
}
