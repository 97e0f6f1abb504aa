import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { createEnabledRulesQuery, scheduleEvaluation } from '../../functions/alerts/alertRules.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createDevClock } from '../clock.js';
import { createFakeProviderFetch } from '../provider/index.js';
import { createDevServices } from './createDevServices.js';
import { getEmulatorFirestore } from './emulatorApp.js';
import { readProviderFault } from './fakeServices.js';

const clock = createDevClock(process.env.SWELLBACK_FIXED_TIME);

function createProviderFetch() {
    if (process.env.SWELLBACK_LIVE_PROVIDER === '1') {
        return fetch;
    }
    return createFakeProviderFetch({
        clock,
        replayFile: process.env.SWELLBACK_REPLAY_FILE,
        getFault: (point) => readProviderFault(getEmulatorFirestore(), point),
    });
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
} = createFunctions({
    createServices: () => createDevServices({ clock, fetch: createProviderFetch() }),
});

/** The emulators run no schedule, so the dev panel triggers it for the caller's rules. */
export const runScheduleNow = onCall(async ({ auth }) => {
    if (!auth) {
        throw new HttpsError('unauthenticated', 'runScheduleNow requires sign-in');
    }
    const firestore = getEmulatorFirestore();
    const { docs } = await createEnabledRulesQuery(firestore, auth.uid).get();
    await Promise.all(docs.map(({ id }) => scheduleEvaluation(firestore, id, clock.getNowMs())));
    await evaluateDueAlertRules.run();
    return {};
});
