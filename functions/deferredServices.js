// Push delivery and billing have no vendor yet. These implementations report exactly that;
// docs/alerts.md and docs/plans.md give the interfaces that a real service must implement.
import { DELIVERY_STATES } from './alerts/alertEvents.js';

export const deferredPushService = {
    send: async () => DELIVERY_STATES.unavailable,
};

export const deferredBillingService = {
    entitlement: async () => null,
};
