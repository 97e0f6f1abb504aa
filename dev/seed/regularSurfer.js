import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@swellback/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { createUserProfile } from '../../functions/account/profile.js';
import { syncEntitlement } from '../../functions/account/syncEntitlement.js';
import { setAlertEnabled } from '../../functions/alerts/setAlertEnabled.js';
import { createSpot } from '../../functions/spots/createSpot.js';
import { createDevServices } from '../functions/createDevServices.js';
import { getEntitlementReference } from '../functions/fakeServices.js';
import { generateSessions, HISTORY_DAY_COUNT } from './sessions.js';
import { createTestUser } from './testUsers.js';

const PREFERENCES = {
    units: { height: 'm', speed: 'kmh' },
    timezone: 'Europe/Lisbon',
    uses24HourClock: true,
};

const SPOT_PROFILES = [
    {
        details: {
            name: 'Ribeira d’Ilhas',
            notes: 'Long right over the reef. Paddle out through the channel.',
            lat: 38.988,
            lon: -9.421,
            facingDeg: 280,
        },
        idealConditions: { waveHeightM: 1.9, tideHeightM: -0.2 },
    },
    {
        details: {
            name: 'Supertubos',
            notes: 'Heavy beach break. Best around mid tide.',
            lat: 39.345,
            lon: -9.364,
            facingDeg: 245,
        },
        idealConditions: { waveHeightM: 1.7, tideHeightM: 0.1 },
    },
    {
        details: {
            name: 'Carcavelos',
            notes: 'The place to go when the west coast is too big.',
            lat: 38.677,
            lon: -9.336,
            facingDeg: 210,
        },
        idealConditions: { waveHeightM: 2.2, tideHeightM: -0.3 },
    },
];

/** Dates the spots a day apart, before the first session, so that their order is defined. */
async function createSpots(services, user) {
    const historyStartMs = services.clock.getNowMs() - HISTORY_DAY_COUNT * DAY_MS;
    const spots = [];
    for (const [index, { details }] of SPOT_PROFILES.entries()) {
        const createdAtMs = historyStartMs - (SPOT_PROFILES.length - index) * DAY_MS;
        const pastServices = { ...services, clock: { getNowMs: () => createdAtMs } };
        const { spot } = await createSpot(pastServices, user, { spotId: randomUUID(), ...details });
        spots.push(spot);
    }
    return spots;
}

async function writeSessions(firestore, uid, sessions) {
    const batch = firestore.batch();
    sessions.forEach((session) => {
        const id = randomUUID();
        batch.create(firestore.collection('sessions').doc(id), {
            ...session,
            id,
            uid,
            startAt: new Date(session.startAt),
            createdAt: new Date(session.createdAt),
            updatedAt: FieldValue.serverTimestamp(),
        });
    });
    await batch.commit();
}

/** Seeds a premium surfer with three spots, a year of sessions and one alert: `{ uid, spots }`. */
export async function seedRegularSurfer({ subject, clock, fetch }) {
    const services = createDevServices({ clock, fetch });
    const { uid } = await createTestUser(subject);
    const { user } = await createUserProfile(services, { uid }, PREFERENCES);
    await getEntitlementReference(services.firestore, uid).set({ status: 'active' });
    const spots = await createSpots(services, {
        ...user,
        ...(await syncEntitlement(services, user)),
    });
    const sessions = await generateSessions(
        services,
        spots.map((spot, index) => ({ ...SPOT_PROFILES[index], spot })),
    );
    await writeSessions(services.firestore, uid, sessions);
    await setAlertEnabled(services, user, { spotId: spots[0].id, enabled: true });
    return { uid, spots };
}
