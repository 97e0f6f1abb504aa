import { ERROR_REASONS, getDefaultUnits } from '@swellback/domain';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import { logHandledError } from '../utils/logging.js';
import { createAccountStorage } from './accountStorage.js';
import { openAccount } from './openAccount.js';

export const SIGN_IN_TIMEOUT_MS = 20_000;

/** Firebase Auth makes a request before it reports a restored user; this key avoids that wait. */
const SIGNED_IN_UID_KEY = 'swellback/signedInUid';

/** Holds the open account, which is null when signed out, and the actions that change it. */
export function createAuthStore(services) {
    const { auth, callables, identity, push, storage, system } = services;

    return createStore((setState, getState) => {
        let stopWatchingAuth;

        async function closeAccount() {
            stopWatchingAuth();
            getState().account?.stopSync();
            setState({ account: null });
            await storage.removeItem(SIGNED_IN_UID_KEY).catch(logHandledError);
            await auth.signOut().catch(logHandledError);
        }

        async function eraseAccount(account) {
            await closeAccount();
            await account.eraseDeviceData();
        }

        /** A deletion from this device ends in deleteAccount, once the auth user is gone too. */
        function handleProfileDeleted() {
            if (!getState().isDeletingAccount) {
                eraseAccount(getState().account).catch(logHandledError);
            }
        }

        async function activateAccount(uid, profile) {
            const account = await openAccount({
                uid,
                services,
                profile,
                onAccountDeleted: handleProfileDeleted,
            });
            setState({ account });
            stopWatchingAuth = auth.onUidChange((authUid) => authUid !== uid && closeAccount());
        }

        /** Resolves to the result of createUserProfile, or null when the user cancels. */
        async function requestProfile(provider) {
            const identityToken = await identity.requestToken(provider);
            if (!identityToken) {
                return null;
            }
            const uid = await pTimeout(auth.signIn(identityToken), {
                milliseconds: SIGN_IN_TIMEOUT_MS,
            });
            const { regionCode, timezone, uses24HourClock } = system.getLocale();
            const units = getDefaultUnits(regionCode);
            try {
                return await callables.createUserProfile({ units, timezone, uses24HourClock });
            } catch (error) {
                // The server has just finished an interrupted deletion of this account.
                if (error.reason === ERROR_REASONS.accountMissing) {
                    await createAccountStorage(storage, uid).removeAll().catch(logHandledError);
                }
                throw error;
            }
        }

        return {
            isRestoring: true,
            isDeletingAccount: false,
            account: null,

            async restoreAccount() {
                try {
                    const uid = await storage.getItem(SIGNED_IN_UID_KEY);
                    if (uid) {
                        await activateAccount(uid);
                    }
                } catch (error) {
                    logHandledError(error);
                }
                setState({ isRestoring: false });
            },

            /** Resolves with no account when the user cancels. Rejects on a failure or timeout. */
            async signIn(provider) {
                const profile = await requestProfile(provider).catch((error) => {
                    if (error.reason !== ERROR_REASONS.accountMissing) {
                        throw error;
                    }
                    // The same identity now gets a new auth user.
                    return requestProfile(provider);
                });
                if (!profile) {
                    return;
                }
                await storage.setItem(SIGNED_IN_UID_KEY, profile.user.uid).catch(logHandledError);
                await activateAccount(profile.user.uid, profile);
            },

            async signOut() {
                const { user, devicePushToken, connectionStatus } =
                    getState().account.store.getState();
                const ownsToken = devicePushToken !== null && devicePushToken === user?.pushToken;
                // Offline, the server keeps the token, so the device also invalidates it.
                if (ownsToken && connectionStatus !== 'offline') {
                    await callables.setPushToken({ pushToken: null }).catch(logHandledError);
                }
                push.unregister().catch(logHandledError);
                await closeAccount();
            },

            async deleteAccount() {
                // Firebase Auth can close the account before the callable answers.
                const { account } = getState();
                setState({ isDeletingAccount: true });
                try {
                    await callables.deleteAccount();
                    await eraseAccount(account);
                } finally {
                    setState({ isDeletingAccount: false });
                }
            },
        };
    });
}
