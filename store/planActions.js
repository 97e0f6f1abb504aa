import { hasPremium } from '@swellback/domain';

/** The client never states its plan: each action ends by asking the server to check the store. */
export function createPlanActions({ uid, store, services }) {
    const { billing, callables, clock } = services;

    async function syncEntitlement() {
        return hasPremium(await callables.syncEntitlement(), clock.getNowMs());
    }

    return {
        getOffer: () => billing.getOffer(),

        /** Resolves to 'purchased', 'cancelled' or 'unconfirmed'. */
        async purchasePremium() {
            if ((await billing.purchase(uid)) === 'cancelled') {
                return 'cancelled';
            }
            // The store has charged the user by now, so a failed check is not a failed purchase.
            const isPremium = await syncEntitlement().catch(() => false);
            return isPremium ? 'purchased' : 'unconfirmed';
        },

        /** Resolves to 'restored' or 'nothingToRestore'. */
        async restorePurchases() {
            await billing.restore(uid);
            return (await syncEntitlement()) ? 'restored' : 'nothingToRestore';
        },

        /** Picks up a renewal or a refund that happened outside the app. */
        async syncPlan() {
            const { isActive } = await billing.entitlement(uid);
            const { user } = store.getState();
            const isStoredPlanCurrent = isActive
                ? hasPremium(user, clock.getNowMs())
                : user.plan === 'free';
            if (!isStoredPlanCurrent) {
                await syncEntitlement();
            }
        },
    };
}
