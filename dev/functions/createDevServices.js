import * as logger from 'firebase-functions/logger';
import { createFirestoreCache, createForecastService } from '../../functions/forecast/index.js';
import { searchPlaces } from '../../functions/places/index.js';
import { getEmulatorAuth, getEmulatorFirestore } from './emulatorApp.js';
import { createFakeBillingService, createFakePushService } from './fakeServices.js';

/** Returns the services of createFunctions for the emulators, with fake push and billing. */
export function createDevServices({ clock, fetch }) {
    const firestore = getEmulatorFirestore();
    const cache = createFirestoreCache(firestore);
    return {
        firestore,
        clock,
        logger,
        searchPlaces,
        auth: getEmulatorAuth(),
        forecastService: createForecastService({ fetch, clock, cache }),
        pushService: createFakePushService(firestore),
        billingService: createFakeBillingService(firestore, clock),
    };
}
