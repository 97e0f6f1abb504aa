import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { AccountContext } from '../context/AccountContext.js';
import { AuthContext } from '../context/AuthContext.js';
import { createAuthStore } from '../store/authStore.js';
import { AccountRoot } from './AccountRoot.jsx';
import { AppProviders } from './AppProviders.jsx';
import { WelcomeScreen } from './welcome/WelcomeScreen.jsx';

const FONT_SOURCES = {
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** `services` come from the entry point; `children` are drawn over every screen. */
export const App = ({ services, children }) => {
    const [authStore] = useState(() => createAuthStore(services));
    const { account, isRestoring, restoreAccount } = useStore(authStore);
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        restoreAccount();
        return () => authStore.getState().account?.stopSync();
    }, [authStore, restoreAccount]);

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }
    return (
        <AppProviders services={services}>
            <AuthContext value={authStore}>
                {account ? (
                    <AccountContext key={account.uid} value={account}>
                        <AccountRoot isNewUser={account.isNewUser} />
                    </AccountContext>
                ) : (
                    <WelcomeScreen />
                )}
                {children}
            </AuthContext>
        </AppProviders>
    );
};
