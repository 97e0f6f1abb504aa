import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** Tracks whether place search covers the form. Android's back button ends the search first. */
export function useSearchMode() {
    const [isSearching, setIsSearching] = useState(false);

    const endSearch = useCallback(() => {
        Keyboard.dismiss();
        setIsSearching(false);
    }, []);

    useEffect(() => {
        if (!isSearching || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            endSearch();
            return true;
        });
        return () => subscription.remove();
    }, [isSearching, endSearch]);

    return { isSearching, startSearch: () => setIsSearching(true), endSearch };
}
