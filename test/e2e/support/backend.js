// Arranges and inspects server state directly, through the emulators.
import { createDevClock } from '../../../dev/clock.js';
import { createFakeProviderFetch } from '../../../dev/provider/index.js';
import { getEmulatorFirestore, seedRegularSurfer } from '../../../dev/seed/index.js';

export const FIXED_TIME = process.env.SWELLBACK_FIXED_TIME;

const getPort = (hostVariable) => Number(process.env[hostVariable].split(':')[1]);

export const EMULATOR_PORTS = {
    auth: getPort('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: getPort('FIRESTORE_EMULATOR_HOST'),
    functions: getPort('FUNCTIONS_EMULATOR_HOST'),
};

export const firestore = getEmulatorFirestore();

/** Seeds a premium account with three Portuguese spots and a year of sessions. */
export function seedRegular(uid) {
    const clock = createDevClock(FIXED_TIME);
    return seedRegularSurfer({ subject: uid, clock, fetch: createFakeProviderFetch({ clock }) });
}

export async function listDocuments(collectionName, uid) {
    const { docs } = await firestore.collection(collectionName).where('uid', '==', uid).get();
    return docs.map((document) => document.data());
}
