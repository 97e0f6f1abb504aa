import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createIdentityService } from '../../services/identity.js';
import { renderApp } from '../support/render/index.jsx';

jest.mock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: {
        configure: jest.fn(),
        hasPlayServices: jest.fn(),
        signIn: jest.fn(),
        signOut: jest.fn(),
    },
    isSuccessResponse: ({ type }) => type === 'success',
}));
jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
    randomUUID: () => 'nonce',
}));

const identity = createIdentityService({ webClientId: 'web', iosClientId: 'ios' });

test('Welcome offers Apple only on iOS', async () => {
    await renderApp({ isSignedIn: false, overrides: { identity } });
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(
        Platform.select({
            ios: ['Continue with Apple', 'Continue with Google'],
            android: ['Continue with Google'],
        }),
    );
});

test('Google gives its ID token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
    expect(await identity.requestToken('google')).toEqual({ provider: 'google', idToken: 'token' });
});

test('a cancelled Google sign-in gives null', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await identity.requestToken('google')).toBeNull();
});

test('Apple receives the hash of the nonce that Firebase receives', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token' });
    expect(await identity.requestToken('apple')).toEqual({
        provider: 'apple',
        idToken: 'token',
        rawNonce: 'nonce',
    });
    expect(signInAsync).toHaveBeenCalledWith({ nonce: 'SHA-256(nonce)' });
});

test('a cancelled Apple sign-in gives null', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await identity.requestToken('apple')).toBeNull();
});

test('any other Apple failure rejects', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    await expect(identity.requestToken('apple')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
