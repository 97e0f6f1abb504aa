import { AppError, ERROR_REASONS, hasPremium } from '@swellback/domain';
import { readSpotIds, updateActiveSpots } from '../spots/activeSpots.js';
import { getUserReference, runAccountTransaction } from './accountTransaction.js';

const FREE_PLAN = { plan: 'free', planExpiresAt: null };

async function fetchPlan({ billingService, clock }, uid) {
    const entitlement = await billingService.entitlement(uid).catch((error) => {
        throw new AppError(
            ERROR_REASONS.billingUnavailable,
            `BillingService.entitlement failed for uid ${uid}`,
            { cause: error },
        );
    });
    const premiumPlan = { plan: 'premium', planExpiresAt: entitlement?.expiresAt };
    return hasPremium(premiumPlan, clock.getNowMs()) ? premiumPlan : FREE_PLAN;
}

/** Sets the plan from the billing service. The caller states nothing. */
export async function syncEntitlement(services, { uid }) {
    const { firestore } = services;
    const { plan, planExpiresAt } = await fetchPlan(services, uid);
    await runAccountTransaction(firestore, uid, async (transaction) => {
        if (plan === 'premium') {
            // Premium can expire without a write, so the next downgrade's choice is granted now.
            updateActiveSpots(firestore, transaction, {
                user: { uid, activeSpotIds: [], hasChosenActiveSpots: false },
                spotIds: await readSpotIds(firestore, transaction, uid),
            });
        }
        transaction.update(getUserReference(firestore, uid), {
            plan,
            planExpiresAt: planExpiresAt && new Date(planExpiresAt),
        });
    });
    return { plan, planExpiresAt };
}
