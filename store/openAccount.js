import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { createAccountStorage } from './accountStorage.js';
import { createAccountStore } from './accountStore.js';
import { createAlertActions } from './alertActions.js';
import { startBackgroundSync } from './backgroundSync.js';
import { createConnection } from './connection.js';
import { createDocumentCache } from './documentCache.js';
import { createDocumentView } from './documentView.js';
import { createForecastCache } from './forecastCache.js';
import { createImportActions } from './importActions.js';
import { createPlanActions } from './planActions.js';
import { listUnreadableWrites } from './refusedWrites.js';
import { createSessionActions } from './sessionActions.js';
import { createSnapshotResolver } from './snapshotResolver.js';
import { createSpotActions } from './spotActions.js';
import { createUserActions } from './userActions.js';
import { createWriteQueue } from './writeQueue.js';

/** Loads the device's data and builds the parts that the actions and the background work share. */
async function loadContext({ uid, services, signal }) {
    const accountStorage = createAccountStorage(services.storage, uid);
    const { valuesByKind, corruptKeys } = await accountStorage.loadAll();
    const documentCache = createDocumentCache({ accountStorage, valuesByKind, corruptKeys });

    const store = createAccountStore({
        nowMs: services.clock.getNowMs(),
        locale: services.system.getLocale(),
    });
    store.setState({
        hasSynced: documentCache.getSyncState().hasSynced,
        pendingWrites: sortBy(valuesByKind.pendingWrite, 'sequenceNumber'),
        refusedWrites: [...valuesByKind.refusedWrite, ...listUnreadableWrites(corruptKeys)],
        forecastsBySpotId: keyBy(valuesByKind.forecast, 'spotId'),
    });
    const documentView = createDocumentView({ store, documentCache, signal });
    documentView.publishAll();

    const connection = createConnection({ store, database: services.database, signal });
    const parts = {
        uid,
        services,
        signal,
        store,
        accountStorage,
        documentCache,
        documentView,
        connection,
    };
    return {
        ...parts,
        writeQueue: createWriteQueue(parts, corruptKeys),
        snapshotResolver: createSnapshotResolver(parts),
        forecastCache: createForecastCache(parts),
    };
}

/**
 * Opens one account from the device, waiting for no request, and starts syncing it. `profile` is
 * the result of createUserProfile after a sign-in, and undefined after a restart.
 */
export async function openAccount({ uid, services, profile, onAccountDeleted }) {
    const controller = new AbortController();
    const context = await loadContext({ uid, services, signal: controller.signal });
    if (profile) {
        context.documentView.confirmDocuments('users', { [uid]: profile.user });
    }
    if (profile?.isNewUser) {
        context.documentCache.updateSyncState({ hasSynced: true });
        context.store.setState({ hasSynced: true });
    }

    const actions = {
        ...createAlertActions(context),
        ...createImportActions(context),
        ...createPlanActions(context),
        ...createSessionActions(context),
        ...createSpotActions(context),
        ...createUserActions(context),
        dismissRefusedWrite: context.writeQueue.dismissRefusedWrite,
        refreshForecast: context.forecastCache.refreshForecast,
        retryConnection: context.connection.retryConnection,
    };
    startBackgroundSync(context, { actions, onAccountDeleted });

    return {
        uid,
        store: context.store,
        actions,
        isNewUser: profile?.isNewUser ?? false,
        /** Stops the background work. The device keeps the account's data. */
        stopSync: () => controller.abort(),
        async eraseDeviceData() {
            // A save in progress must not finish after the removal.
            await Promise.allSettled([context.documentCache.saveChanges()]);
            await context.accountStorage.removeAll();
        },
    };
}
