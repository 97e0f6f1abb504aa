import { AppError, ERROR_REASONS } from '@swellback/domain';

/**
 * The BillingService of a release with no store integration: nothing is on sale.
 *
 * - `getOffer()` resolves to `{ price, period }` as display text, or null.
 * - `purchase(uid)` resolves to 'success' or 'cancelled', and rejects on failure.
 * - `restore(uid)` links the store account's earlier purchases to `uid`.
 * - `entitlement(uid)` resolves to `{ isActive }` as the store sees it.
 */
export const notOnSaleBillingService = {
    getOffer: async () => null,
    async purchase() {
        throw new AppError(ERROR_REASONS.billingUnavailable, 'purchase was called with no offer');
    },
    restore: async () => {},
    entitlement: async () => ({ isActive: false }),
};
