import { useCallback, useEffect, useState } from 'react';
import { useAccountActions } from '../../context/AccountContext.js';

/** Returns `{ status, offer, loadOffer }`; `status` is 'loading', 'loaded' or 'failed'. */
export function useOffer() {
    const { getOffer } = useAccountActions();
    const [offerState, setOfferState] = useState({ status: 'loading', offer: null });

    const loadOffer = useCallback(() => {
        getOffer().then(
            (offer) => setOfferState({ status: 'loaded', offer }),
            () => setOfferState({ status: 'failed', offer: null }),
        );
    }, [getOffer]);
    useEffect(loadOffer, [loadOffer]);

    return { ...offerState, loadOffer };
}
