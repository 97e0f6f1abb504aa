import { AppError, ERROR_REASONS } from '@swellback/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import { consumeQuota } from '../account/quota.js';
import { parseArguments } from './arguments.js';

const ERROR_CODES_BY_REASON = {
    [ERROR_REASONS.billingUnavailable]: 'unavailable',
    [ERROR_REASONS.conditionsUnavailable]: 'unavailable',
    [ERROR_REASONS.invalidArgument]: 'invalid-argument',
    [ERROR_REASONS.rateLimited]: 'resource-exhausted',
    [ERROR_REASONS.spotNotFound]: 'not-found',
    [ERROR_REASONS.unauthenticated]: 'unauthenticated',
};

/**
 * Checks sign-in, arguments, account and quota, then runs `handler(services, caller, values)`.
 * `caller` is the user document, or only `{ uid }` when `requiresAccount` is false.
 */
export async function handleCall(services, { name, handler, requiresAccount = true }, request) {
    try {
        if (!request.auth) {
            throw new AppError(ERROR_REASONS.unauthenticated, `${name} requires sign-in`);
        }
        const { uid } = request.auth;
        const values = parseArguments(name, request.data);
        const caller = requiresAccount ? await consumeQuota(services, uid, name) : { uid };
        return (await handler(services, caller, values)) ?? {};
    } catch (error) {
        if (!(error instanceof AppError)) {
            throw error;
        }
        const code = ERROR_CODES_BY_REASON[error.reason] ?? 'failed-precondition';
        if (code === 'unavailable') {
            // The framework logs no HttpsError, and an operator needs the cause of an outage.
            services.logger.error(`${name} failed with reason ${error.reason}`, error);
        }
        throw new HttpsError(code, error.message, { reason: error.reason });
    }
}
