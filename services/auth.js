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
        /** Exchanges the identity provider's token for a Firebase user. Resolves to the uid. */
        async signIn(identityToken) {
            const { user } = await signInWithCredential(
                firebaseAuth,
                createCredential(identityToken),
            );
            return user.uid;
        },
        signOut: () => signOut(firebaseAuth),
        /** Calls `listener` with the uid, or null when signed out. Returns an unsubscribe function. */
        onUidChange: (listener) =>
            onAuthStateChanged(firebaseAuth, (user) => listener(user?.uid ?? null)),
    };
}
