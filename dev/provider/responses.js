import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@swellback/domain';
import mapValues from 'lodash/mapValues.js';
import { convertWindToKmh } from './locations.js';

const SLOW_RESPONSE_DELAY_MS = 3000;

export function createErrorResponse(status, reason, headers) {
    return Response.json({ error: true, reason }, { status, headers });
}

function createDataResponse(locations) {
    const numberedLocations = locations.map((location, index) =>
        index === 0 ? location : { ...location, location_id: index },
    );
    return Response.json(locations.length === 1 ? locations[0] : numberedLocations);
}

function createResponseWithNulls(locations, isMissing) {
    return createDataResponse(
        locations.map((location) => {
            const { time, ...columns } = location.hourly;
            const maskedColumns = mapValues(columns, (values, name) =>
                values.map((value, index) => (isMissing(name, time[index] * 1000) ? null : value)),
            );
            return { ...location, hourly: { time, ...maskedColumns } };
        }),
    );
}

/** Returns the response for `locations` as `fault`, null or one of PROVIDER_FAULTS, changes it. */
export async function createResponse(locations, { fault, signal, nowMs }) {
    switch (fault) {
        case null:
            return createDataResponse(locations);
        case 'timeout':
        case 'slow':
            await delay(fault === 'slow' ? SLOW_RESPONSE_DELAY_MS : HOUR_MS, null, { signal });
            return createDataResponse(locations);
        case 'rate-limit':
            return createErrorResponse(429, 'Minutely API request limit exceeded', {
                'Retry-After': '60',
            });
        case 'server-error':
            return createErrorResponse(500, 'Internal server error');
        case 'truncated-json': {
            const body = await createDataResponse(locations).text();
            return new Response(body.slice(0, body.length / 2));
        }
        case 'nulls':
            return createResponseWithNulls(locations, () => true);
        case 'null-wind':
            // The provider's gaps last about a day; this one is centred on the current time.
            return createResponseWithNulls(
                locations,
                (name, timeMs) => name.startsWith('wind_') && Math.abs(timeMs - nowMs) < DAY_MS / 2,
            );
        case 'wrong-unit':
            return createDataResponse(locations.map(convertWindToKmh));
        default:
            throw new RangeError(`fault must be null or one of PROVIDER_FAULTS, received ${fault}`);
    }
}
