import { Platform } from 'react-native';
import { createTestIdToken } from '../testLogins.js';
import { useDevStore } from './devStore.js';

/** Both providers open the picker of test logins. */
export const fakeIdentityService = {
    providers: Platform.OS === 'android' ? ['google'] : ['apple', 'google'],

    async requestToken() {
        const login = await new Promise((resolveLogin) => useDevStore.setState({ resolveLogin }));
        useDevStore.setState({ resolveLogin: null });
        if (login && useDevStore.getState().signInOutcome === 'error') {
            throw new Error("requestToken failed because signInOutcome is 'error'");
        }
        return login && { provider: 'google', idToken: createTestIdToken(login.subject) };
    },
};
