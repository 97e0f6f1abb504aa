import { EventEmitter } from 'node:events';
import { AppError, ERROR_REASONS } from '@swellback/domain';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { createAuthStore } from '../../../store/authStore.js';
import { createCallableHandlers } from './fakeCallables.js';
import { createFakeDatabase } from './fakeDatabase.js';
import { createMemoryStorage } from './memoryStorage.js';

const UNANSWERED_REQUEST_TIMEOUT_MS = 45_000;

export const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Returns the services of one run of the app. After `killProcess`, no storage call or request settles. */
function createProcess(server, device) {
    const events = new EventEmitter();
    let isAlive = true;

    const guardCall =
        (invokeFunction) =>
        (...values) =>
            isAlive ? invokeFunction(...values) : new Promise(() => {});

    const createSubscriber = (eventName) => (listener) => {
        events.on(eventName, listener);
        return () => events.off(eventName, listener);
    };

    const sendRequest = guardCall(async (name, handleRequest, data) => {
        const { networkState, authUid } = device;
        device.requests.push({ name, data });
        await waitForDelay(
            networkState === 'unresponsive' ? UNANSWERED_REQUEST_TIMEOUT_MS : device.latencyMs,
        );
        if (networkState !== 'up') {
            throw new AppError(ERROR_REASONS.unreachable, `${name} got no response`);
        }
        await device.requestHooks[name]?.(data);
        const result = await guardCall(handleRequest)(authUid, data);
        await device.responseHooks[name]?.(data);
        return result;
    });

    function setAuthUid(uid) {
        device.authUid = uid;
        events.emit('uid', uid);
    }

    function signInWithToken({ idToken }) {
        if (!server.uidsByIdToken.has(idToken)) {
            server.lastUserNumber += 1;
            server.uidsByIdToken.set(idToken, `user-${server.lastUserNumber}`);
        }
        setAuthUid(server.uidsByIdToken.get(idToken));
        return device.authUid;
    }

    const client = createFakeDatabase({ server, device, sendRequest });
    const services = {
        auth: {
            signIn: (token) => sendRequest('signIn', () => signInWithToken(token)),
            signOut: async () => setAuthUid(null),
            onUidChange: createSubscriber('uid'),
        },
        billing: {
            async purchase(uid) {
                server.subscriberUids.add(uid);
                return 'success';
            },
            restore: async () => {},
            entitlement: async (uid) => ({ isActive: server.subscriberUids.has(uid) }),
        },
        callables: mapValues(
            createCallableHandlers(server),
            (handler, name) => (data) => sendRequest(name, handler, data),
        ),
        clock: { getNowMs: () => server.clock.getNowMs() + device.clockOffsetMs },
        database: client.database,
        files: { shareCsvFile: async (file) => device.sharedFiles.push(file) },
        identity: {
            requestToken: async (provider) =>
                device.idToken && { provider, idToken: device.idToken },
        },
        network: { onConnectivityChange: createSubscriber('connectivity') },
        push: {
            getPermissionStatus: async () => (device.pushToken ? 'granted' : 'undetermined'),
            register: async () => device.pushToken,
            async unregister() {
                device.pushToken = null;
            },
        },
        storage: mapValues(
            pickBy(device.storage, (value) => typeof value === 'function'),
            guardCall,
        ),
        system: { getLocale: () => device.locale, onForeground: createSubscriber('foreground') },
    };

    function killProcess() {
        isAlive = false;
        client.terminateClient();
    }

    return { services, events, client, killProcess };
}

/** A phone that runs the real store against `server`. Its storage and sign-in outlast the app. */
export function createFakeDevice(server, overrides) {
    let currentProcess;

    const device = {
        storage: createMemoryStorage(),
        locale: { regionCode: 'PT', timezone: 'Europe/Lisbon', uses24HourClock: true },
        /** The identity provider's answer; null when the user cancels. */
        idToken: 'first-identity',
        authUid: null,
        pushToken: null,
        clockOffsetMs: 0,
        latencyMs: 50,
        /** 'up', 'down', or 'unresponsive': reported as up but never answering. */
        networkState: 'up',
        /** The next write reaches the server, then the network becomes unresponsive. */
        dropsNextAcknowledgement: false,
        /** By request name: run before and after the server handles it, and may throw or delay. */
        requestHooks: {},
        responseHooks: {},
        requests: [],
        sharedFiles: [],
        ...overrides,

        getAuthState: () => device.authStore.getState(),
        getAccount: () => device.getAuthState().account,
        getState: () => device.getAccount().store.getState(),
        getActions: () => device.getAccount().actions,
        getServices: () => currentProcess.services,
        emitEvent: (eventName, value) => currentProcess.events.emit(eventName, value),
        listRequests: (name) =>
            device.requests.filter((request) => request.name === name).map(({ data }) => data),

        setNetworkState(networkState) {
            device.networkState = networkState;
            if (networkState === 'down') {
                currentProcess.client.disconnectListeners();
            }
            device.emitEvent('connectivity', networkState !== 'down');
            currentProcess.client.scheduleExchange();
        },

        async launchApp() {
            currentProcess = createProcess(server, device);
            device.authStore = createAuthStore(currentProcess.services);
            await device.getAuthState().restoreAccount();
            device.emitEvent('connectivity', device.networkState !== 'down');
        },

        killApp() {
            currentProcess.killProcess();
            device.getAccount()?.stopSync();
        },

        restartApp() {
            device.killApp();
            return device.launchApp();
        },
    };
    return device;
}
