import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { createAuthService } from '../../services/auth.js';

let app;
let authService;

beforeEach(() => {
    app = initializeApp({ projectId: 'demo-auth', apiKey: 'emulator' });
    const emulatorUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
    connectAuthEmulator(getAuth(app), emulatorUrl, { disableWarnings: true });
    authService = createAuthService(getAuth(app));
});
afterEach(() => deleteApp(app));

/** The emulator accepts JSON claims in place of a signed ID token. */
const signInWithProvider = (provider) =>
    authService.signIn({
        provider,
        idToken: JSON.stringify({ sub: randomUUID() }),
        rawNonce: 'nonce',
    });

const getReportedUid = () => new Promise(authService.onUidChange);

test.each(['google', 'apple'])('signIn with %s resolves to the reported uid', async (provider) => {
    const uid = await signInWithProvider(provider);
    expect(await getReportedUid()).toBe(uid);
    expect(getAuth(app).currentUser.providerData[0].providerId).toBe(`${provider}.com`);
});

test('onUidChange reports null after signOut', async () => {
    await signInWithProvider('google');
    await authService.signOut();
    expect(await getReportedUid()).toBeNull();
});
