import { afterEach, expect, jest, test } from '@jest/globals';
import { readEnvironment } from '../../services/environment.js';

const FIREBASE_VARIABLES = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

afterEach(() => {
    jest.restoreAllMocks();
});

test('readEnvironment groups the variables by service', () => {
    jest.replaceProperty(process, 'env', {
        ...FIREBASE_VARIABLES,
        EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios',
    });
    expect(readEnvironment()).toEqual({
        firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
        googleClientIds: { webClientId: 'web', iosClientId: 'ios' },
    });
});

test('readEnvironment names each missing or empty variable', () => {
    jest.replaceProperty(process, 'env', {
        ...FIREBASE_VARIABLES,
        EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '',
    });
    expect(readEnvironment).toThrow(
        'Missing environment variables: EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
    );
});
