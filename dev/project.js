/** The `demo-` prefix keeps the Firebase SDKs and CLI away from any real project. */
export const DEV_PROJECT_ID = 'demo-swellback';

export const DEFAULT_EMULATOR_PORTS = {
    auth: 9099,
    firestore: 8080,
    firestoreWebsocket: 9150,
    functions: 5001,
    eventarc: 9299,
    tasks: 9499,
    hub: 4400,
    logging: 4500,
};
