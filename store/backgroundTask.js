import { logHandledError } from '../utils/logging.js';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs `runTask` on request, one run at a time. A request during a run causes one more run, and a
 * failed run is retried with exponential backoff. Nothing starts once `signal` is aborted.
 * Returns the function that requests a run.
 */
export function createBackgroundTask(runTask, signal) {
    let isRunning = false;
    let isRequested = false;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let retryTimer;
    signal.addEventListener('abort', () => clearTimeout(retryTimer));

    function scheduleRetry() {
        if (!signal.aborted) {
            retryTimer = setTimeout(requestRun, retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
    }

    async function requestRun() {
        isRequested = true;
        if (isRunning) {
            return;
        }
        isRunning = true;
        clearTimeout(retryTimer);
        try {
            while (isRequested && !signal.aborted) {
                isRequested = false;
                await runTask();
            }
            retryDelayMs = FIRST_RETRY_DELAY_MS;
        } catch (error) {
            logHandledError(error);
            scheduleRetry();
        }
        isRunning = false;
    }

    return requestRun;
}
