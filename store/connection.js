import { AppError, ERROR_REASONS } from '@swellback/domain';
import pTimeout from 'p-timeout';
import { logHandledError } from '../utils/logging.js';

/** How long the server may stay silent before the app presents itself as offline. */
export const OFFLINE_DELAY_MS = 8_000;

const FIRST_RESPONSE_TIMEOUT_MS = 8_000;
const MAX_RESPONSE_TIMEOUT_MS = 60_000;
export const REQUEST_TIMEOUT_MS = 30_000;

/** Rejects when a Firestore request stays unanswered. The request itself is not cancelled. */
export function waitForResponse(requestPromise, requestName) {
    const message = `${requestName} was not answered within ${REQUEST_TIMEOUT_MS} ms`;
    return pTimeout(requestPromise, {
        milliseconds: REQUEST_TIMEOUT_MS,
        message: new AppError(ERROR_REASONS.unreachable, message),
    });
}

/**
 * Maintains `connectionStatus`. Only a response from Firestore makes it 'online', because a phone
 * can report a network that carries no traffic.
 */
export function createConnection({ store, database, signal }) {
    let offlineTimer;
    signal.addEventListener('abort', () => clearTimeout(offlineTimer));

    const getStatus = () => store.getState().connectionStatus;

    function setStatus(connectionStatus) {
        clearTimeout(offlineTimer);
        if (connectionStatus === 'connecting') {
            offlineTimer = setTimeout(() => setStatus('offline'), OFFLINE_DELAY_MS);
        }
        store.setState({ connectionStatus });
    }

    function resetConnection() {
        database.resetConnection().catch(logHandledError);
    }

    setStatus('connecting');

    return {
        retryConnection: () => getStatus() !== 'online' && resetConnection(),
        isOnline: () => getStatus() === 'online' && !signal.aborted,
        reportResponse: () => setStatus('online'),

        reportNoNetwork() {
            // A listener that never noticed the outage would have no recovery to report.
            const needsReset = getStatus() === 'online';
            setStatus('offline');
            if (needsReset) {
                resetConnection();
            }
        },

        reportDisconnect() {
            if (getStatus() === 'online') {
                setStatus('connecting');
            }
        },

        /** Awaits a Firestore write, resetting the connection with backoff while it is unanswered. */
        async waitForWrite(writePromise) {
            let responseTimer;
            const clearResponseTimer = () => clearTimeout(responseTimer);
            const scheduleReset = (timeoutMs) => {
                responseTimer = setTimeout(() => {
                    resetConnection();
                    scheduleReset(Math.min(timeoutMs * 2, MAX_RESPONSE_TIMEOUT_MS));
                }, timeoutMs);
            };
            scheduleReset(FIRST_RESPONSE_TIMEOUT_MS);
            signal.addEventListener('abort', clearResponseTimer);
            try {
                await writePromise;
            } finally {
                clearResponseTimer();
                signal.removeEventListener('abort', clearResponseTimer);
            }
        },
    };
}
