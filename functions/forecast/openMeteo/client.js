import { AppError, ERROR_REASONS } from '@swellback/domain';
import pLimit from 'p-limit';
import pRetry from 'p-retry';

const MAX_CONCURRENT_REQUESTS = 5;
const RETRY_COUNT = 2;
const NO_DATA_REASON = 'No data is available for this location';
const MAX_QUOTED_BODY_LENGTH = 300;

/** A provider failure other than a rate limit. `isOutsideCoverage` marks its HTTP 400 for land. */
export class ProviderError extends AppError {
    constructor(detail, { isRetryable = false, isOutsideCoverage = false, cause } = {}) {
        super(ERROR_REASONS.conditionsUnavailable, `Open-Meteo ${detail}`, { cause });
        this.isRetryable = isRetryable;
        this.isOutsideCoverage = isOutsideCoverage;
    }
}

function parseResponse({ response, body }) {
    if (!response.ok) {
        const detail = `returned HTTP ${response.status}: ${body.slice(0, MAX_QUOTED_BODY_LENGTH)}`;
        if (response.status === 429) {
            throw new AppError(ERROR_REASONS.rateLimited, `Open-Meteo ${detail}`);
        }
        throw new ProviderError(detail, {
            isRetryable: response.status >= 500,
            isOutsideCoverage: response.status === 400 && body.includes(NO_DATA_REASON),
        });
    }
    try {
        return JSON.parse(body);
    } catch (cause) {
        // The provider streams its response, so a failure can follow an HTTP 200 header.
        throw new ProviderError('returned invalid JSON', { isRetryable: true, cause });
    }
}

/** Returns `{ fetchJson({ host, path, parameters }) }`, with a timeout and retries. */
export function createOpenMeteoClient({ fetch, apiKey, timeoutMs = 10_000, retryDelayMs = 300 }) {
    const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
    const hostPrefix = apiKey ? 'customer-' : '';
    const headers = apiKey ? { 'X-Api-Key': apiKey } : {};

    async function sendRequest(url) {
        const signal = AbortSignal.timeout(timeoutMs);
        try {
            const response = await fetch(url, { headers, signal });
            return { response, body: await response.text() };
        } catch (cause) {
            // A timeout is not retried, because a user is waiting for the answer.
            throw signal.aborted
                ? new ProviderError(`timed out after ${timeoutMs} ms`, { cause })
                : new ProviderError(`is unreachable: ${cause.message}`, {
                      isRetryable: true,
                      cause,
                  });
        }
    }

    function fetchJson({ host, path, parameters }) {
        const url = new URL(`https://${hostPrefix}${host}${path}`);
        url.search = new URLSearchParams(parameters);
        return pRetry(() => limitConcurrency(sendRequest, url.href).then(parseResponse), {
            retries: RETRY_COUNT,
            minTimeout: retryDelayMs,
            shouldRetry: ({ error }) => error.isRetryable,
        });
    }

    return { fetchJson };
}
