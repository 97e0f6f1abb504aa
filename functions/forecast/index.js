import {
    formatIsoTime,
    getForecastHourTimes,
    HOUR_MS,
    isCompleteSnapshot,
} from '@swellback/domain';
import { createCellForecastStore } from './cellForecasts.js';
import { fetchConditions } from './conditions.js';
import { findOceanCell } from './oceanCells.js';
import { createOpenMeteoClient } from './openMeteo/client.js';
import { fetchSeaLevels } from './seaLevels.js';
import { createTideTable, formatTideSource, resolveTideModel } from './tides/index.js';
import { findTimezone } from './timezones.js';

export { createFirestoreCache } from './firestoreCache.js';

function getGridCell(spot) {
    return { lat: spot.gridLat, lon: spot.gridLon };
}

function buildSnapshots(hours, tideModel, tideTable = createTideTable(tideModel)) {
    const tideSource = formatTideSource(tideModel);
    return hours.map((conditions) => ({
        ...conditions,
        ...tideTable.getTideAtHour(Date.parse(conditions.time)),
        source: { ...conditions.source, tide: tideSource },
    }));
}

/**
 * Returns the one interface to the data sources. `cache` is an async `{ get, set }` of JSON values,
 * `apiKey` selects the commercial hosts, and `options` is `{ timeoutMs, retryDelayMs }`.
 */
export function createForecastService({ fetch, clock, cache, apiKey, options }) {
    const client = createOpenMeteoClient({ fetch, apiKey, ...options });
    const cellForecastStore = createCellForecastStore({ client, clock, cache });

    /** Returns the server-owned fields of a spot. A given `tideModel` is kept. */
    async function resolveSpotLocation({ lat, lon, tideModel }) {
        const cell = await findOceanCell(client, { lat, lon });
        return {
            gridLat: cell.lat,
            gridLon: cell.lon,
            timezone: findTimezone({ lat, lon }),
            tideModel:
                tideModel ??
                (await resolveTideModel({
                    lat,
                    lon,
                    seaLevels: await fetchSeaLevels(client, cell),
                })),
        };
    }

    /** Returns the spot's 168 hours, which may hold nulls, and the tide events within them. */
    async function getForecast(spot) {
        const times = getForecastHourTimes(clock.getNowMs(), spot.timezone);
        const startTime = times[0];
        const endTime = formatIsoTime(Date.parse(times.at(-1)) + HOUR_MS);
        const { fetchedAt, hours } = await cellForecastStore.loadForecast(getGridCell(spot));
        const spotHours = hours.filter(({ time }) => time >= startTime && time < endTime);
        const tideTable = createTideTable(spot.tideModel);
        return {
            spotId: spot.id,
            fetchedAt,
            hours: buildSnapshots(spotHours, spot.tideModel, tideTable),
            tideEvents: tideTable.getEvents({ startTime, endTime }),
        };
    }

    /** Returns a snapshot for each whole UTC hour in `times`, or null where values are missing. */
    async function getSnapshots(spot, times) {
        const cell = getGridCell(spot);
        const timesMs = times.map((time) => Date.parse(time));
        // The cache comes first, so that a session keeps the values that the forecast displayed.
        const cachedForecast = await cellForecastStore.readFreshForecast(cell);
        const cachedHours = (cachedForecast?.hours ?? []).filter(
            (hour) => !Object.values(hour).includes(null),
        );
        const hoursByTime = new Map(cachedHours.map((hour) => [Date.parse(hour.time), hour]));
        const fetchedHours = await fetchConditions(client, {
            cell,
            timesMs: timesMs.filter((timeMs) => !hoursByTime.has(timeMs)),
            nowMs: clock.getNowMs(),
        });
        fetchedHours.forEach((hour) => hoursByTime.set(Date.parse(hour.time), hour));
        const hours = timesMs.map((timeMs) => hoursByTime.get(timeMs));
        return buildSnapshots(hours, spot.tideModel).map((snapshot) =>
            isCompleteSnapshot(snapshot) ? snapshot : null,
        );
    }

    return { resolveSpotLocation, getForecast, getSnapshots };
}
