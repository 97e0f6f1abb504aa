import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

async function requestGoogleToken() {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    // Without this, Android reuses the last account instead of showing the account picker.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    return isSuccessResponse(response)
        ? { provider: 'google', idToken: response.data.idToken }
        : null;
}

async function requestAppleToken() {
    const rawNonce = randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    try {
        const { identityToken } = await AppleAuthentication.signInAsync({ nonce });
        return { provider: 'apple', idToken: identityToken, rawNonce };
    } catch (error) {
        if (error.code === 'ERR_REQUEST_CANCELED') {
            return null;
        }
        throw error;
    }
}

export function createIdentityService(googleClientIds) {
    GoogleSignin.configure(googleClientIds);
    return {
        providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
        /** Resolves to `{ provider, idToken, rawNonce }`, or null when the user cancels. */
        requestToken: (provider) =>
            provider === 'apple' ? requestAppleToken() : requestGoogleToken(),
    };
}
