/** Returns the release settings, or throws an error that names each missing variable. */
export function readEnvironment() {
    // Expo inlines only literal `process.env.NAME` expressions.
    const variables = {
        FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
        GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    };
    const missingNames = Object.keys(variables)
        .filter((name) => !variables[name])
        .map((name) => `EXPO_PUBLIC_${name}`);
    if (missingNames.length > 0) {
        throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
    }
    return {
        firebaseOptions: {
            apiKey: variables.FIREBASE_API_KEY,
            projectId: variables.FIREBASE_PROJECT_ID,
            appId: variables.FIREBASE_APP_ID,
        },
        googleClientIds: {
            webClientId: variables.GOOGLE_WEB_CLIENT_ID,
            iosClientId: variables.GOOGLE_IOS_CLIENT_ID,
        },
    };
}
