import { formatIsoTime } from '@swellback/domain';
import pick from 'lodash/pick.js';
import round from 'lodash/round.js';
import { KMH_PER_MS, MODELS, VARIABLE_UNITS } from './catalog.js';
import { computeSeawardBearing, selectCell } from './grid.js';
import { computeSeaLevels } from './seaLevel.js';
import { computeWeather } from './weather.js';

async function computeRows(cell, { model, hoursMs }, recordedRows) {
    if (!model.surfaces.includes(cell.surface)) {
        return hoursMs.map(() => ({}));
    }
    if (model === MODELS.meteofrance_currents) {
        const heightsM = await computeSeaLevels(cell, hoursMs);
        return heightsM.map((heightM) => ({ sea_level_height_msl: heightM }));
    }
    const coastalCell = { ...cell, seawardDeg: computeSeawardBearing(cell) };
    return hoursMs.map((timeMs) => recordedRows.get(timeMs) ?? computeWeather(coastalCell, timeMs));
}

/** Returns `location` with any wind speed in km/h, the provider's default unit. */
export function convertWindToKmh(location) {
    if (location.hourly_units.wind_speed_10m !== 'm/s') {
        return location;
    }
    const speedsKmh = location.hourly.wind_speed_10m.map((speedMs) =>
        speedMs === null ? null : round(speedMs * KMH_PER_MS, 1),
    );
    return {
        ...location,
        hourly_units: { ...location.hourly_units, wind_speed_10m: 'km/h' },
        hourly: { ...location.hourly, wind_speed_10m: speedsKmh },
    };
}

/** Returns the response object for one of the query's points. */
export async function buildLocation(point, query, recordedRows) {
    const { model, variables, hoursMs, usesUnixTime, usesKmh } = query;
    const cell = selectCell(point);
    const rows = await computeRows(cell, query, recordedRows);
    const columns = variables.map((name) => [
        name,
        rows.map((row, index) => {
            const isModelled = model.variables.includes(name) && hoursMs[index] >= model.startMs;
            return isModelled ? (row[name] ?? null) : null;
        }),
    ]);
    const location = {
        latitude: cell.lat,
        longitude: cell.lon,
        utc_offset_seconds: 0,
        timezone: 'GMT',
        timezone_abbreviation: 'GMT',
        hourly_units: {
            time: usesUnixTime ? 'unixtime' : 'iso8601',
            ...pick(VARIABLE_UNITS, variables),
        },
        hourly: {
            time: hoursMs.map((timeMs) =>
                usesUnixTime ? timeMs / 1000 : formatIsoTime(timeMs).slice(0, 16),
            ),
            ...Object.fromEntries(columns),
        },
    };
    return usesKmh ? convertWindToKmh(location) : location;
}
