import { ERROR_REASONS } from '@swellback/domain';

const MESSAGES_BY_REASON = {
    [ERROR_REASONS.accountMissing]: 'This account is no longer available. Sign out and in again.',
    [ERROR_REASONS.activeSpotsAlreadyChosen]: 'You’ve already chosen your active spots.',
    [ERROR_REASONS.billingUnavailable]: 'The store isn’t answering. Your plan hasn’t changed.',
    [ERROR_REASONS.conditionsUnavailable]: 'The forecast service isn’t answering. Try again soon.',
    [ERROR_REASONS.needsBestSession]: 'Your 8+ session hasn’t synced yet. Try again in a moment.',
    [ERROR_REASONS.noOceanData]: 'No ocean data near this point',
    [ERROR_REASONS.rateLimited]: 'Too many requests right now. Try again in a while.',
    [ERROR_REASONS.spotLocked]: 'This spot is locked on the free plan.',
    [ERROR_REASONS.spotNotFound]: 'This spot has been deleted.',
    [ERROR_REASONS.storageFailed]:
        'Couldn’t save to this phone. Free up some storage and try again.',
    [ERROR_REASONS.unauthenticated]: 'Your sign-in has expired. Sign out and in again.',
    [ERROR_REASONS.unreachable]: 'Couldn’t reach Swellback. Check your connection and try again.',
};

/** Returns the sentence that a surfer sees for `error`. */
export function getErrorMessage(error) {
    return MESSAGES_BY_REASON[error.reason] ?? 'Something went wrong. Try again.';
}
