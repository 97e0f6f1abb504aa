import { AppError, ERROR_REASONS } from '@swellback/domain';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { useDevStore } from './devStore.js';

const SAMPLE_OFFER = { price: '€3.99', period: 'month' };

/** The server's fake BillingService reads the entitlement from the same document. */
export function createFakeBillingService(ownerFirestore) {
    const getReference = (uid) => doc(ownerFirestore, 'devEntitlements', uid);
    const setEntitlementStatus = (uid, status) => setDoc(getReference(uid), { status });

    return {
        setEntitlementStatus,

        getOffer: async () =>
            useDevStore.getState().purchaseOutcome === 'not on sale' ? null : SAMPLE_OFFER,

        async purchase(uid) {
            const { purchaseOutcome } = useDevStore.getState();
            if (purchaseOutcome === 'error') {
                throw new AppError(ERROR_REASONS.billingUnavailable, "purchaseOutcome is 'error'");
            }
            if (purchaseOutcome === 'success') {
                await setEntitlementStatus(uid, 'active');
            }
            return purchaseOutcome;
        },

        restore: async () => {},

        async entitlement(uid) {
            return { isActive: (await getDoc(getReference(uid))).get('status') === 'active' };
        },
    };
}
