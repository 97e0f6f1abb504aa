/** The `demo-` prefix keeps the Firebase SDKs and CLI away from any real project. */
export const DEV_PROJECT_ID = 'demo-swellback';
