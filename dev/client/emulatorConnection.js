import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { DEV_PROJECT_ID } from '../project.js';
import { devOptions } from './devOptions.js';

const FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };

export function connectToEmulators({ host, authPersistence }) {
    const { ports } = devOptions;
    const app = initializeApp(FIREBASE_OPTIONS);
    const auth = initializeAuth(app, { persistence: authPersistence });
    const firestore = getFirestore(app);
    const functions = getFunctions(app);
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);

    // The fakes share state with their server halves in collections that the rules close.
    const ownerFirestore = getFirestore(initializeApp(FIREBASE_OPTIONS, 'fakes'));
    connectFirestoreEmulator(ownerFirestore, host, ports.firestore, { mockUserToken: 'owner' });

    return { auth, firestore, functions, ownerFirestore };
}
