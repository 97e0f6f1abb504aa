import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';
import { DEV_PROJECT_ID } from '../project.js';
import { devOptions } from './devOptions.js';

const FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };

/** An Android virtual device reaches its host's loopback interface at this address. */
const ANDROID_HOST_LOOPBACK = '10.0.2.2';

/** The emulators run on the machine that serves the bundle. */
function getEmulatorHost() {
    if (Platform.OS === 'web') {
        return window.location.hostname;
    }
    const [host] = Constants.expoConfig.hostUri.split(':');
    const isLoopback = ['localhost', '127.0.0.1'].includes(host);
    return isLoopback && Platform.OS === 'android' ? ANDROID_HOST_LOOPBACK : host;
}

export function connectToEmulators(authPersistence) {
    const host = getEmulatorHost();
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
