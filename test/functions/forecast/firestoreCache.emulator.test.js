import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { initializeEmulatorApp } from '../../../dev/functions/emulatorApp.js';
import { DEV_PROJECT_ID } from '../../../dev/project.js';
import { createFirestoreCache } from '../../../functions/forecast/index.js';
import { createTestService } from './testService.js';

// A project of its own, because other suites clear their database between tests.
const app = initializeEmulatorApp(`${DEV_PROJECT_ID}-forecast`);
const firestore = getFirestore(app);
const cache = createFirestoreCache(firestore);

afterAll(() => deleteApp(app));

test('a missing key gives null', async () => {
    expect(await cache.get('0.0000_0.0000')).toBeNull();
});

test('a stored value is read back unchanged', async () => {
    const value = { fetchedAt: '2026-01-13T07:12:00.000Z', hours: [{ windSpeedMs: null }] };
    await cache.set('-38.3750_144.2917', value);
    expect(await cache.get('-38.3750_144.2917')).toEqual(value);
});

test.each([
    ['subordinate', { lat: 36.951, lon: -122.026 }],
    ['modelled', { lat: 39.3355, lon: -9.3782 }],
])('Firestore stores a location with a %s tide model', async (id, pin) => {
    const location = await createTestService().service.resolveSpotLocation(pin);
    const reference = firestore.collection('spots').doc(id);
    await reference.set(location);
    expect((await reference.get()).data()).toEqual(location);
});
