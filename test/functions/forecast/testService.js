import { jest } from '@jest/globals';
import { createFakeProviderFetch } from '../../../dev/provider/index.js';
import { createForecastService } from '../../../functions/forecast/index.js';
import { NOW_MS } from '../../support/fixtures.js';

/**
 * Returns a forecast service over the fake provider and an in-memory cache. A test may change
 * `state.nowMs` and `state.fault`. `interceptRequest(url, forwardRequest)` replaces the provider's response.
 */
export function createTestService({
    nowMs = NOW_MS,
    fault = null,
    interceptRequest = (url, forwardRequest) => forwardRequest(),
    cacheEntries = new Map(),
} = {}) {
    const state = { nowMs, fault };
    const clock = { getNowMs: () => state.nowMs };
    const providerFetch = createFakeProviderFetch({ clock, getFault: async () => state.fault });
    const fetch = jest.fn(async (url, init) =>
        interceptRequest(new URL(url), () => providerFetch(url, init)),
    );
    const cache = {
        get: async (key) => JSON.parse(cacheEntries.get(key) ?? 'null'),
        set: async (key, value) => cacheEntries.set(key, JSON.stringify(value)),
    };
    // Only the 'timeout' and 'slow' faults observe the abort signal, so this cannot fire otherwise.
    const options = { timeoutMs: 1, retryDelayMs: 0 };
    const service = createForecastService({ fetch, clock, cache, options });
    const getRequestedPaths = () => fetch.mock.calls.map(([url]) => new URL(url).pathname).sort();
    return { service, state, fetch, cacheEntries, getRequestedPaths };
}

/** Returns an `interceptRequest` that lets `editBody(body, url)` mutate each response from `path`. */
export function interceptBody(path, editBody) {
    return async (url, forwardRequest) => {
        const body = await (await forwardRequest()).json();
        if (url.pathname === path) {
            editBody(body, url);
        }
        return Response.json(body);
    };
}
