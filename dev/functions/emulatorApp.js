import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import once from 'lodash/once.js';
import { DEV_PROJECT_ID } from '../project.js';

const HOST_VARIABLE_NAMES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'];

/** Without the host variables, the Admin SDK would contact Google's servers. */
export function initializeEmulatorApp(projectId) {
    const missingName = HOST_VARIABLE_NAMES.find((name) => !(name in process.env));
    if (missingName) {
        throw new Error(`${missingName} must be set to the address of a running emulator`);
    }
    return initializeApp({ projectId }, projectId);
}

const getDevApp = once(() => initializeEmulatorApp(DEV_PROJECT_ID));

export function getEmulatorFirestore() {
    return getFirestore(getDevApp());
}

export function getEmulatorAuth() {
    return getAuth(getDevApp());
}
