// The fakes keep their state in collections that the security rules close, so only a client with
// the emulator's owner token can reach them.
import { computeDistanceKm, DAY_MS, formatIsoTime } from '@swellback/domain';
import { DELIVERY_STATES } from '../../functions/alerts/alertEvents.js';
import { parseDocuments } from '../../functions/database.js';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;
const FAULT_RADIUS_KM = 50;

export function createFakePushService(firestore) {
    return {
        async send(uid, payload, { pushToken }) {
            await firestore.collection('devPushes').add({ uid, pushToken, payload });
            return DELIVERY_STATES.sent;
        },
    };
}

export function getEntitlementReference(firestore, uid) {
    return firestore.collection('devEntitlements').doc(uid);
}

export function createFakeBillingService(firestore, clock) {
    return {
        async entitlement(uid) {
            const status = (await getEntitlementReference(firestore, uid).get()).get('status');
            if (status === 'error') {
                throw new Error(`devEntitlements/${uid} has the status 'error'`);
            }
            if (status !== 'active') {
                return null;
            }
            // The functions may use a stopped clock, while the security rules use the system's.
            const latestNowMs = Math.max(clock.getNowMs(), Date.now());
            const dayStartMs = Math.floor(latestNowMs / DAY_MS) * DAY_MS;
            return { expiresAt: formatIsoTime(dayStartMs + SUBSCRIPTION_PERIOD_MS) };
        },
    };
}

/** Returns the name of the provider fault that applies at `requestPoint`, or null. */
export async function readProviderFault(firestore, requestPoint) {
    const faults = parseDocuments(await firestore.collection('devProviderFaults').get());
    const activeFault = faults.find(
        ({ point }) => !point || computeDistanceKm(point, requestPoint) <= FAULT_RADIUS_KM,
    );
    return activeFault?.fault ?? null;
}
