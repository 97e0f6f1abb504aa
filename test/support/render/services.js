import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import uniqueId from 'lodash/uniqueId.js';
import { NativeSpotMap } from '../../../app/spotEditor/NativeSpotMap.jsx';
import { NativeDateTimePicker } from '../../../components/NativeDateTimePicker.jsx';
import { notOnSaleBillingService } from '../../../services/billing.js';
import { applyWrite } from '../../../store/documentView.js';
import {
    buildAlertRule,
    buildForecast,
    buildSession,
    buildSnapshot,
    buildSpot,
    buildUser,
    createFixedClock,
    NOW_MS,
} from '../fixtures.js';

const DEVICE_LOCALE = { regionCode: 'PT', timezone: process.env.TZ, uses24HourClock: true };

const createAsyncMock = (result) => jest.fn(async () => result);

function createDatabase(documentsByCollection) {
    const collections = mapValues(documentsByCollection, (documents) =>
        keyBy(documents, ({ id, spotId, uid }) => id ?? spotId ?? uid),
    );
    const listeners = {};

    /** Changes documents on the server and reports them to the app; null deletes. */
    function setDocuments(collectionName, documentsById) {
        Object.assign(collections[collectionName], documentsById);
        listeners[collectionName]({ documentsById });
    }

    return {
        setDocuments,
        subscribeToCollection({ collectionName }, { onChange }) {
            listeners[collectionName] = onChange;
            onChange({ documentsById: collections[collectionName] });
            return () => {};
        },
        commitWrite: jest.fn(async (write) => {
            const { collectionName, documentId } = write;
            const document = applyWrite(collections[collectionName][documentId], write);
            setDocuments(collectionName, { [documentId]: document });
        }),
        createSessions: jest.fn(async (sessions) =>
            setDocuments('sessions', keyBy(sessions, 'id')),
        ),
        async updateSessions(sessionIds, getFields) {
            const sessions = sessionIds
                .map((id) => collections.sessions[id])
                .map((session) => ({ ...session, ...getFields(session) }));
            setDocuments('sessions', keyBy(sessions, 'id'));
            return sessions;
        },
        countSessions: async () => Object.values(collections.sessions).filter(Boolean).length,
        resetConnection: async () => {},
    };
}

function createCallables({ user, spots, nowMs, forecastOptions }) {
    const findSpot = (spotId) => spots.find(({ id }) => id === spotId) ?? buildSpot({ id: spotId });
    const saveSpot = async ({ spotId, ...fields }) => ({
        spot: { ...findSpot(spotId), ...fields },
    });
    return {
        createUserProfile: createAsyncMock({ user, isNewUser: spots.length === 0 }),
        createSpot: jest.fn(saveSpot),
        moveSpot: jest.fn(saveSpot),
        deleteSpot: createAsyncMock({}),
        getForecast: jest.fn(async ({ spotId }) =>
            buildForecast({ spot: findSpot(spotId), nowMs, ...forecastOptions }),
        ),
        getSnapshots: jest.fn(async ({ times }) => ({
            snapshots: times.map((time) => buildSnapshot({ time })),
        })),
        searchPlaces: createAsyncMock({ places: [] }),
        setAlertEnabled: createAsyncMock({}),
        setActiveSpots: createAsyncMock({}),
        setPushToken: createAsyncMock({}),
        syncEntitlement: createAsyncMock(user),
        deleteAccount: createAsyncMock({}),
    };
}

/** Returns in-memory services for <App>. By default the account has one spot and one 10/10. */
export function createTestServices({
    nowMs = NOW_MS,
    userFields,
    spots = [buildSpot()],
    sessions = [buildSession()],
    alertRules = spots.map((spot) => buildAlertRule({ spotId: spot.id })),
    alertEvents = [],
    forecastOptions,
}) {
    const user = buildUser({ timezone: DEVICE_LOCALE.timezone, ...userFields });
    const createSubscriptionMock = () => jest.fn(() => () => {});
    return {
        auth: {
            signIn: createAsyncMock(),
            signOut: createAsyncMock(),
            onUidChange: createSubscriptionMock(),
        },
        billing: { ...notOnSaleBillingService },
        callables: createCallables({ user, spots, nowMs, forecastOptions }),
        clock: createFixedClock(nowMs),
        database: createDatabase({ users: [user], spots, sessions, alertRules, alertEvents }),
        files: { pickFile: createAsyncMock(null), shareCsvFile: createAsyncMock() },
        identity: {
            providers: ['google'],
            requestToken: createAsyncMock({ provider: 'google', idToken: 'id-token' }),
        },
        location: {
            getKnownPoint: createAsyncMock(null),
            requestCurrentPoint: createAsyncMock(null),
        },
        network: { onConnectivityChange: createSubscriptionMock() },
        push: {
            getPermissionStatus: createAsyncMock('undetermined'),
            register: createAsyncMock('push-token'),
            unregister: createAsyncMock(),
            onReceive: createSubscriptionMock(),
        },
        storage: AsyncStorage,
        system: {
            createId: () => uniqueId('id-'),
            getLocale: () => DEVICE_LOCALE,
            onForeground: createSubscriptionMock(),
            openSettings: createAsyncMock(),
            openUrl: createAsyncMock(),
        },
        DateTimePicker: NativeDateTimePicker,
        SpotMap: NativeSpotMap,
    };
}
