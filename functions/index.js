import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { deferredBillingService, deferredPushService } from './deferredServices.js';
import { createFirestoreCache, createForecastService } from './forecast/index.js';
import { searchPlaces as searchBundledPlaces } from './places/index.js';

const providerApiKey = defineSecret('OPEN_METEO_API_KEY');

function createServices() {
    const app = initializeApp();
    const firestore = getFirestore(app);
    const clock = { getNowMs: Date.now };
    return {
        firestore,
        clock,
        logger,
        auth: getAuth(app),
        forecastService: createForecastService({
            fetch,
            clock,
            cache: createFirestoreCache(firestore),
            apiKey: providerApiKey.value(),
        }),
        searchPlaces: searchBundledPlaces,
        pushService: deferredPushService,
        billingService: deferredBillingService,
    };
}

export const {
    createUserProfile,
    createSpot,
    moveSpot,
    deleteSpot,
    getForecast,
    getSnapshots,
    searchPlaces,
    setAlertEnabled,
    setActiveSpots,
    setPushToken,
    syncEntitlement,
    deleteAccount,
    evaluateDueAlertRules,
} = createFunctions({ createServices, secrets: [providerApiKey] });
