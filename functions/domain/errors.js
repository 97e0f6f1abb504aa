/** The causes of failure that callers can act on. A callable sends one as `details.reason`. */
export const ERROR_REASONS = {
    accountMissing: 'account-missing',
    activeSpotsAlreadyChosen: 'active-spots-already-chosen',
    alertLimit: 'alert-limit',
    billingUnavailable: 'billing-unavailable',
    conditionsUnavailable: 'conditions-unavailable',
    invalidArgument: 'invalid-argument',
    needsBestSession: 'needs-best-session',
    noOceanData: 'no-ocean-data',
    permissionDenied: 'permission-denied',
    rateLimited: 'rate-limited',
    spotLimit: 'spot-limit',
    spotLocked: 'spot-locked',
    spotNotFound: 'spot-not-found',
    storageFailed: 'storage-failed',
    unauthenticated: 'unauthenticated',
    unreachable: 'unreachable',
};

/** An expected failure. `reason` is one of ERROR_REASONS; `message` is for programmers. */
export class AppError extends Error {
    constructor(reason, message, options) {
        super(message, options);
        this.name = 'AppError';
        this.reason = reason;
    }
}
