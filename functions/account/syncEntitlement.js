import { AppError, ERROR_REASONS, hasPremium } from '@swellback/domain';
import { parseDocument } from '../database.js';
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
    const userReference = getUserReference(firestore, uid);
    const previousUser = parseDocument(await userReference.get());
    const { plan, planExpiresAt } = await fetchPlan(services, uid);
    const isStored = await runAccountTransaction(firestore, uid, async (transaction, user) => {
        // A concurrent sync has changed the plan, so this billing response may be the older one.
        if (user.planExpiresAt !== previousUser?.planExpiresAt) {
            return false;
        }
        if (plan === 'premium') {
            // Premium can expire without a write, so the next downgrade's choice is granted now.
            updateActiveSpots(firestore, transaction, {
                user: { uid, activeSpotIds: [], hasChosenActiveSpots: false },
                spotIds: await readSpotIds(firestore, transaction, uid),
            });
        }
        transaction.update(userReference, {
            plan,
            planExpiresAt: planExpiresAt && new Date(planExpiresAt),
        });
        return true;
    });
    return isStored ? { plan, planExpiresAt } : syncEntitlement(services, { uid });
}
