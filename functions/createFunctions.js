import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import { deleteAccount } from './account/deleteAccount.js';
import { createUserProfile, setPushToken } from './account/profile.js';
import { syncEntitlement } from './account/syncEntitlement.js';
import { evaluateDueAlertRules } from './alerts/evaluateDueAlertRules.js';
import { setAlertEnabled } from './alerts/setAlertEnabled.js';
import { handleCall } from './callables/handleCall.js';
import { setActiveSpots } from './spots/activeSpots.js';
import { getForecast, getSnapshots } from './spots/conditions.js';
import { createSpot } from './spots/createSpot.js';
import { deleteSpot } from './spots/deleteSpot.js';
import { moveSpot } from './spots/moveSpot.js';

const LONG_TIMEOUT = { timeoutSeconds: 540 };

/** For the functions that load the tide database or the place index. */
const LARGE_MEMORY = { memory: '1GiB' };

async function searchPlaces(services, caller, { query }) {
    return { places: await services.searchPlaces(query) };
}

const CALLABLES = {
    createUserProfile: { handler: createUserProfile, requiresAccount: false },
    createSpot: { handler: createSpot, options: LARGE_MEMORY },
    moveSpot: { handler: moveSpot, options: LARGE_MEMORY },
    deleteSpot: { handler: deleteSpot, options: LONG_TIMEOUT },
    getForecast: { handler: getForecast },
    getSnapshots: { handler: getSnapshots },
    searchPlaces: { handler: searchPlaces, options: LARGE_MEMORY },
    setAlertEnabled: { handler: setAlertEnabled },
    setActiveSpots: { handler: setActiveSpots },
    setPushToken: { handler: setPushToken },
    syncEntitlement: { handler: syncEntitlement },
    deleteAccount: { handler: deleteAccount, requiresAccount: false, options: LONG_TIMEOUT },
};

/**
 * Returns every Cloud Function by name. `createServices()` returns `{ firestore, auth, clock,
 * logger, forecastService, searchPlaces, pushService, billingService }`. It runs on the first
 * invocation, because `secrets` have no values while a deployment loads the module.
 */
export function createFunctions({ createServices, secrets = [] }) {
    const getServices = once(createServices);
    const baseOptions = { secrets, memory: '512MiB' };
    return {
        ...mapValues(CALLABLES, ({ options, ...callable }, name) =>
            onCall({ ...baseOptions, ...options }, (request) =>
                handleCall(getServices(), { name, ...callable }, request),
            ),
        ),
        evaluateDueAlertRules: onSchedule(
            { ...baseOptions, ...LONG_TIMEOUT, schedule: '*/15 * * * *' },
            () => evaluateDueAlertRules(getServices()),
        ),
    };
}
