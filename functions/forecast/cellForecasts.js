import { FORECAST_HOUR_COUNT, formatIsoTime, HOUR_MS } from '@swellback/domain';
import { fetchConditions } from './conditions.js';
import { listHoursMs } from './hours.js';
import { ProviderError } from './openMeteo/client.js';

const CACHE_MAX_AGE_MS = HOUR_MS;

// While an entry is fresh, some zone's forecast can start 25 hours before the fetch or 2 hours
// after it. Each end has one more hour as a margin.
const PAST_HOUR_COUNT = 26;
const FUTURE_HOUR_COUNT = FORECAST_HOUR_COUNT + 2;

function getCacheKey(cell) {
    return `${cell.lat.toFixed(4)}_${cell.lon.toFixed(4)}`;
}

/** A column with gaps is normal, but one with no values is an outage. */
function assertNoEmptyColumn(hours) {
    const emptyFields = Object.keys(hours[0]).filter((field) =>
        hours.every((hour) => hour[field] === null),
    );
    if (emptyFields.length > 0) {
        throw new ProviderError(`returned only nulls for ${emptyFields.join(', ')}`);
    }
}

/** Returns the store of cell forecasts, each `{ fetchedAt, hours }`, that all users share. */
export function createCellForecastStore({ client, clock, cache }) {
    const pendingLoads = new Map();

    /** Returns the cached forecast if it is fresh, otherwise null. */
    async function readFreshForecast(cell) {
        const forecast = await cache.get(getCacheKey(cell));
        if (!forecast) {
            return null;
        }
        const ageMs = clock.getNowMs() - Date.parse(forecast.fetchedAt);
        return ageMs >= 0 && ageMs < CACHE_MAX_AGE_MS ? forecast : null;
    }

    async function refreshForecast(cell) {
        const nowMs = clock.getNowMs();
        const currentHourMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
        const timesMs = listHoursMs(
            currentHourMs - PAST_HOUR_COUNT * HOUR_MS,
            currentHourMs + FUTURE_HOUR_COUNT * HOUR_MS,
        );
        const hours = await fetchConditions(client, { cell, timesMs, nowMs });
        assertNoEmptyColumn(hours);
        const forecast = { fetchedAt: formatIsoTime(nowMs), hours };
        await cache.set(getCacheKey(cell), forecast);
        return forecast;
    }

    /** Returns a fresh forecast. Concurrent calls for one cell share one read and one refresh. */
    function loadForecast(cell) {
        const key = getCacheKey(cell);
        if (!pendingLoads.has(key)) {
            const pendingLoad = readFreshForecast(cell)
                .then((forecast) => forecast ?? refreshForecast(cell))
                .finally(() => pendingLoads.delete(key));
            pendingLoads.set(key, pendingLoad);
        }
        return pendingLoads.get(key);
    }

    return { readFreshForecast, loadForecast };
}
