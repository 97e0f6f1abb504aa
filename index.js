import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createElement } from 'react';
import { App } from './app/App.jsx';
import { NativeSpotMap } from './app/spotEditor/NativeSpotMap.jsx';
import { NativeDateTimePicker } from './components/NativeDateTimePicker.jsx';
import { createAuthService } from './services/auth.js';
import { notOnSaleBillingService } from './services/billing.js';
import { createCallables } from './services/callables.js';
import { createDatabase } from './services/database.js';
import { deviceServices } from './services/deviceServices.js';
import { readEnvironment } from './services/environment.js';
import { fileService } from './services/files.js';
import { createIdentityService } from './services/identity.js';
import { createPushService } from './services/push.js';

const { firebaseOptions, googleClientIds } = readEnvironment();
const firebaseApp = initializeApp(firebaseOptions);
const persistence = getReactNativePersistence(deviceServices.storage);

const services = {
    ...deviceServices,
    auth: createAuthService(initializeAuth(firebaseApp, { persistence })),
    billing: notOnSaleBillingService,
    callables: createCallables(getFunctions(firebaseApp)),
    clock: { getNowMs: Date.now },
    database: createDatabase(getFirestore(firebaseApp)),
    files: fileService,
    identity: createIdentityService(googleClientIds),
    push: createPushService(),
    DateTimePicker: NativeDateTimePicker,
    SpotMap: NativeSpotMap,
};

registerRootComponent(() => createElement(App, { services }));
