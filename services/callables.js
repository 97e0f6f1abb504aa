import { AppError, ERROR_REASONS } from '@swellback/domain';
import { httpsCallable } from 'firebase/functions';
import mapValues from 'lodash/mapValues.js';
import pTimeout from 'p-timeout';

const TIMEOUTS_MS = {
    createUserProfile: 20_000,
    createSpot: 60_000,
    moveSpot: 60_000,
    deleteSpot: 60_000,
    getForecast: 45_000,
    getSnapshots: 45_000,
    searchPlaces: 15_000,
    setAlertEnabled: 15_000,
    setActiveSpots: 15_000,
    setPushToken: 8_000,
    syncEntitlement: 20_000,
    deleteAccount: 120_000,
};

function getErrorReason(error) {
    // The SDK reports a lost connection and a server crash with the same code, and no reason.
    const reason = error.details?.reason ?? ERROR_REASONS.unreachable;
    // When a token refresh fails, the SDK sends the request without a token. A revoked sign-in
    // is reported by Firebase Auth instead, which closes the account.
    return reason === ERROR_REASONS.unauthenticated ? ERROR_REASONS.unreachable : reason;
}

/** Returns one async function per callable. Each rejects only with an AppError. */
export function createCallables(functions) {
    return mapValues(TIMEOUTS_MS, (timeoutMs, name) => {
        const invokeCallable = httpsCallable(functions, name, { timeout: timeoutMs });
        return async (data = {}) => {
            try {
                // The SDK's own timeout does not cover the token refresh that precedes the request.
                const response = await pTimeout(invokeCallable(data), { milliseconds: timeoutMs });
                return response.data;
            } catch (error) {
                throw new AppError(getErrorReason(error), `${name} failed: ${error.message}`, {
                    cause: error,
                });
            }
        };
    });
}
