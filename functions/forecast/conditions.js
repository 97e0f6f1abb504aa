// Conditions are the wave and wind values of one grid cell at one hour: a snapshot without a tide.
import { formatIsoTime, HOUR_MS } from '@swellback/domain';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import { selectWaveDataset, selectWindDataset, WIND_DATASET } from './openMeteo/datasets.js';
import { fetchHourlyColumns, fetchModelRun } from './openMeteo/requests.js';

/** Returns the values at each of `timesMs`, with one request for each dataset that they need. */
async function fetchValues(client, { cell, timesMs, selectDataset }) {
    const entries = await Promise.all(
        uniq(timesMs.map(selectDataset)).map(async (dataset) => {
            const datasetTimesMs = timesMs.filter((timeMs) => selectDataset(timeMs) === dataset);
            const startMs = Math.min(...datasetTimesMs);
            const [{ columns }] = await fetchHourlyColumns(client, {
                dataset,
                points: [cell],
                startMs,
                endMs: Math.max(...datasetTimesMs),
            });
            return datasetTimesMs.map((timeMs) => [
                timeMs,
                mapValues(columns, (column) => column[(timeMs - startMs) / HOUR_MS]),
            ]);
        }),
    );
    const valuesByTime = new Map(entries.flat());
    return timesMs.map((timeMs) => valuesByTime.get(timeMs));
}

function estimateSwell({ waveHeightM, wavePeriodS, waveDirDeg }) {
    return { swellHeightM: waveHeightM, swellPeriodS: wavePeriodS, swellDirDeg: waveDirDeg };
}

/** Returns the conditions at each of `timesMs`, in order. Forecasts and history both use this. */
export async function fetchConditions(client, { cell, timesMs, nowMs }) {
    const [waves, winds, modelRun] = await Promise.all([
        fetchValues(client, { cell, timesMs, selectDataset: selectWaveDataset }),
        fetchValues(client, {
            cell,
            timesMs,
            selectDataset: (timeMs) => selectWindDataset(timeMs, nowMs),
        }),
        timesMs.some((timeMs) => timeMs > nowMs) ? fetchModelRun(client) : null,
    ]);
    return timesMs.map((timeMs, index) => {
        const { model, hasSwellPartition } = selectWaveDataset(timeMs);
        return {
            time: formatIsoTime(timeMs),
            ...waves[index],
            ...(hasSwellPartition ? {} : estimateSwell(waves[index])),
            isSwellEstimated: !hasSwellPartition,
            ...winds[index],
            source: {
                marine: model,
                wind: WIND_DATASET.model,
                modelRun: timeMs > nowMs ? modelRun : 'archive',
            },
        };
    });
}
