import { useEffect, useState } from 'react';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectIsOffline } from '../../store/selectors.js';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 250;

/** Returns `{ status, places }`; `status` is 'idle', 'offline', 'searching', 'failed' or 'done'. */
export function usePlaceSearch(queryText) {
    const { searchPlaces } = useAccountActions();
    const isOffline = useAccountState(selectIsOffline);
    const [result, setResult] = useState({ query: null, status: 'idle', places: [] });
    const query = queryText.trim();
    const isIdle = query.length < MIN_QUERY_LENGTH;

    useEffect(() => {
        if (isIdle || isOffline) {
            return undefined;
        }
        let isCurrent = true;
        const debounceTimer = setTimeout(async () => {
            const outcome = await searchPlaces(query).then(
                (places) => ({ status: 'done', places }),
                () => ({ status: 'failed', places: [] }),
            );
            if (isCurrent) {
                setResult({ query, ...outcome });
            }
        }, DEBOUNCE_MS);
        return () => {
            isCurrent = false;
            clearTimeout(debounceTimer);
        };
    }, [query, isIdle, isOffline, searchPlaces]);

    if (isIdle || isOffline) {
        return { status: isOffline ? 'offline' : 'idle', places: [] };
    }
    return result.query === query ? result : { status: 'searching', places: result.places };
}
