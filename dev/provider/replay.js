import { readFileSync } from 'node:fs';
import { DAY_MS, FORECAST_DAY_COUNT, HOUR_MS } from '@swellback/domain';
import { csvParse } from 'd3-dsv';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import round from 'lodash/round.js';
import { KMH_PER_MS, MODELS } from './catalog.js';

const VALUE_COLUMNS = [
    ...MODELS.meteofrance_wave.variables,
    'wind_speed_10m_kmh',
    'wind_direction_10m',
];
const DAYS_PER_YEAR = 365.25;
const REQUIRED_PAST_MS = 2 * DAY_MS;
const REQUIRED_FUTURE_MS = (FORECAST_DAY_COUNT + 2) * DAY_MS;

function parseRow(row, rowIndex) {
    const lineNumber = rowIndex + 2;
    const timeMs = Date.parse(row.time);
    if (!row.time.endsWith('Z') || timeMs % HOUR_MS !== 0) {
        throw new Error(`time "${row.time}" on line ${lineNumber} is not a whole UTC hour`);
    }
    const entries = VALUE_COLUMNS.map((column) => {
        const value = row[column].trim() === '' ? null : Number(row[column]);
        if (Number.isNaN(value)) {
            throw new Error(`${column} "${row[column]}" on line ${lineNumber} is not a number`);
        }
        return [column, value];
    });
    const { wind_speed_10m_kmh: windSpeedKmh, ...values } = Object.fromEntries(entries);
    const windSpeedMs = windSpeedKmh === null ? null : round(windSpeedKmh / KMH_PER_MS, 2);
    return [timeMs, { ...values, wind_speed_10m: windSpeedMs }];
}

function readSeries(path) {
    const rows = csvParse(readFileSync(path, 'utf8').trim());
    const missingColumn = ['time', ...VALUE_COLUMNS].find(
        (column) => !rows.columns.includes(column),
    );
    if (missingColumn) {
        throw new Error(`it has no ${missingColumn} column`);
    }
    if (rows.length === 0) {
        throw new Error('it has no rows');
    }
    return rows.map(parseRow);
}

/** The smallest sufficient number of years keeps the season and leaves the most history. */
function computeShiftMs(timesMs, nowMs) {
    const shortfallDays = (nowMs + REQUIRED_FUTURE_MS - max(timesMs)) / DAY_MS;
    const shiftMs = Math.round(Math.ceil(shortfallDays / DAYS_PER_YEAR) * DAYS_PER_YEAR) * DAY_MS;
    if (min(timesMs) + shiftMs > nowMs - REQUIRED_PAST_MS) {
        throw new Error("it does not cover today's date and the week after it in any year");
    }
    return shiftMs;
}

/** Returns a recorded CSV series as a map from shifted epoch milliseconds to SI values. */
export function loadReplay(path, nowMs) {
    try {
        const series = readSeries(path);
        const shiftMs = computeShiftMs(
            series.map(([timeMs]) => timeMs),
            nowMs,
        );
        return new Map(series.map(([timeMs, values]) => [timeMs + shiftMs, values]));
    } catch (cause) {
        throw new Error(`Cannot replay ${path}: ${cause.message}.`, { cause });
    }
}
