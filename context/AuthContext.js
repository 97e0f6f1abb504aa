import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds the store from createAuthStore. */
export const AuthContext = createContext(null);

export function useAuthState(selectValue) {
    return useStore(useContext(AuthContext), selectValue);
}
