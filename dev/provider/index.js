import { HOUR_MS } from '@swellback/domain';
import { ENDPOINTS, METADATA_ADDRESS } from './catalog.js';
import { buildLocation } from './locations.js';
import { parseQuery, QueryError } from './query.js';
import { loadReplay } from './replay.js';
import { createErrorResponse, createResponse } from './responses.js';

const MODEL_RUN_INTERVAL_MS = 12 * HOUR_MS;

function buildMetadata(nowMs) {
    const availabilityMs = Math.floor(nowMs / MODEL_RUN_INTERVAL_MS) * MODEL_RUN_INTERVAL_MS;
    return {
        last_run_initialisation_time: (availabilityMs - MODEL_RUN_INTERVAL_MS) / 1000,
        last_run_availability_time: availabilityMs / 1000,
        update_interval_seconds: MODEL_RUN_INTERVAL_MS / 1000,
    };
}

/**
 * Returns a `fetch` that answers Open-Meteo's URLs with sample data. `replayFile` is a recorded
 * CSV series that replaces the synthetic weather everywhere, for the hours that it covers.
 * `getFault({ lat, lon })` receives a request's first point and resolves to null or a fault name.
 */
export function createFakeProviderFetch({ clock, replayFile, getFault = async () => null }) {
    const recordedRows = replayFile ? loadReplay(replayFile, clock.getNowMs()) : new Map();

    return async function fetchFromFakeProvider(url, { headers, signal } = {}) {
        const nowMs = clock.getNowMs();
        const { host, pathname, searchParams } = new URL(url);
        if (host.startsWith('customer-') && !new Headers(headers).has('X-Api-Key')) {
            return createErrorResponse(401, 'API key required');
        }
        const address = host.replace(/^customer-/, '') + pathname;
        if (address === METADATA_ADDRESS) {
            return Response.json(buildMetadata(nowMs));
        }
        if (!ENDPOINTS[address]) {
            return createErrorResponse(404, 'Not Found');
        }
        try {
            const query = parseQuery(searchParams, ENDPOINTS[address], nowMs);
            const fault = (await getFault(query.points[0])) ?? null;
            const locations = await Promise.all(
                query.points.map((point) => buildLocation(point, query, recordedRows)),
            );
            return await createResponse(locations, { fault, signal, nowMs });
        } catch (error) {
            if (error instanceof QueryError) {
                return createErrorResponse(400, error.message);
            }
            throw error;
        }
    };
}
