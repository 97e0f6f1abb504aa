import { formatIsoTime } from '@swellback/domain';
import { listHoursMs } from './hours.js';
import { ProviderError } from './openMeteo/client.js';
import { SEA_LEVEL_DATASET } from './openMeteo/datasets.js';
import { fetchHourlyColumns } from './openMeteo/requests.js';

// A fixed year gives a pin the same tide model whenever the spot is created.
const START_MS = Date.parse('2024-01-01T00:00:00Z');
const END_MS = Date.parse('2024-12-31T23:00:00Z');

// The model is stored permanently, so a sparse year is an error instead of a poor fit.
const MIN_COVERAGE_RATIO = 0.75;

/** Returns a year of modelled hourly sea level at `cell` as `[{ time, heightM }]`. */
export async function fetchSeaLevels(client, cell) {
    const [{ columns }] = await fetchHourlyColumns(client, {
        dataset: SEA_LEVEL_DATASET,
        points: [cell],
        startMs: START_MS,
        endMs: END_MS,
    });
    const hoursMs = listHoursMs(START_MS, END_MS);
    const seaLevels = hoursMs
        .map((timeMs, index) => ({
            time: formatIsoTime(timeMs),
            heightM: columns.seaLevelM[index],
        }))
        .filter(({ heightM }) => heightM !== null);
    if (seaLevels.length < MIN_COVERAGE_RATIO * hoursMs.length) {
        throw new ProviderError(
            `returned a sea level for only ${seaLevels.length} of ${hoursMs.length} hours`,
        );
    }
    return seaLevels;
}
