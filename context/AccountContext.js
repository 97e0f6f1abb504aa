import { getLocalDateTime } from '@swellback/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds the result of openAccount. */
export const AccountContext = createContext(null);

export function useAccountState(selectValue) {
    return useStore(useContext(AccountContext).store, selectValue);
}

export function useAccountActions() {
    return useContext(AccountContext).actions;
}

export function useUnits() {
    return useAccountState((state) => state.user.units);
}

/** Returns the current time, updated each minute. */
export function useNowMs() {
    return useAccountState((state) => state.nowMs);
}

export function useTodayDate(timezone) {
    return useAccountState((state) => getLocalDateTime(state.nowMs, timezone).date);
}

export function use24HourClock() {
    return useAccountState((state) => state.locale.uses24HourClock);
}
