import { DAY_MS } from '@swellback/domain';
import { listHoursMs } from '../../functions/forecast/hours.js';
import { MODELS, VARIABLE_UNITS } from './catalog.js';

const HOUR_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:00$/;

/** A request that the provider answers with HTTP 400. */
export class QueryError extends Error {}

function assertQuery(condition, reason) {
    if (!condition) {
        throw new QueryError(reason);
    }
}

function getRequiredParameter(parameters, name) {
    assertQuery(parameters.get(name), `Parameter '${name}' is required`);
    return parameters.get(name);
}

function parseCoordinates(parameters, name, limitDeg) {
    const values = getRequiredParameter(parameters, name).split(',').map(Number);
    assertQuery(
        values.every((value) => Math.abs(value) <= limitDeg),
        `Parameter '${name}' must be in range of -${limitDeg} to ${limitDeg}°`,
    );
    return values;
}

function parsePoints(parameters) {
    const latitudes = parseCoordinates(parameters, 'latitude', 90);
    const longitudes = parseCoordinates(parameters, 'longitude', 180);
    assertQuery(
        latitudes.length === longitudes.length,
        "Parameter 'latitude' and 'longitude' must have the same number of elements",
    );
    return latitudes.map((lat, index) => ({ lat, lon: longitudes[index] }));
}

function parseHours(parameters, endpoint, nowMs) {
    assertQuery(
        !parameters.has('forecast_days'),
        "Parameter 'forecast_days' is mutually exclusive with 'start_hour' and 'end_hour'",
    );
    const [startMs, endMs] = ['start_hour', 'end_hour'].map((name) => {
        const text = getRequiredParameter(parameters, name);
        assertQuery(HOUR_PATTERN.test(text), `Parameter '${name}' must be YYYY-MM-DDTHH:00`);
        const timeMs = Date.parse(`${text}Z`);
        const dayOffset = Math.floor(timeMs / DAY_MS) - Math.floor(nowMs / DAY_MS);
        assertQuery(
            dayOffset >= -endpoint.pastDayCount && dayOffset <= endpoint.futureDayCount,
            `Parameter '${name}' is out of allowed range`,
        );
        return timeMs;
    });
    assertQuery(startMs <= endMs, "Parameter 'end_hour' must not precede 'start_hour'");
    return listHoursMs(startMs, endMs);
}

/** Converts URLSearchParams into a query, or throws a QueryError. */
export function parseQuery(parameters, endpoint, nowMs) {
    const modelName = getRequiredParameter(parameters, 'models');
    assertQuery(endpoint.modelNames.includes(modelName), `Invalid value: ${modelName}`);
    const variables = getRequiredParameter(parameters, 'hourly').split(',');
    variables.forEach((name) => assertQuery(name in VARIABLE_UNITS, `Invalid value: ${name}`));
    return {
        model: MODELS[modelName],
        variables,
        points: parsePoints(parameters),
        hoursMs: parseHours(parameters, endpoint, nowMs),
        usesUnixTime: parameters.get('timeformat') === 'unixtime',
        usesKmh: parameters.get('wind_speed_unit') !== 'ms',
    };
}
