import {
    GoogleAuthProvider,
    OAuthProvider,
    onAuthStateChanged,
    signInWithCredential,
    signOut,
} from 'firebase/auth';

function createCredential({ provider, idToken, rawNonce }) {
    return provider === 'apple'
        ? new OAuthProvider('apple.com').credential({ idToken, rawNonce })
        : GoogleAuthProvider.credential(idToken);
}

export function createAuthService(firebaseAuth) {
    return {
        /** Exchanges the identity provider's token for a Firebase user. */
        signIn: (identityToken) =>
            signInWithCredential(firebaseAuth, createCredential(identityToken)),
        signOut: () => signOut(firebaseAuth),
        /** Calls `listener` with the uid, or null when signed out. Returns an unsubscribe function. */
        onUidChange: (listener) =>
            onAuthStateChanged(firebaseAuth, (user) => listener(user?.uid ?? null)),
    };
}
