// A dataset is one model at one endpoint. `variables` maps each of our field names to the
// provider's variable name and the unit that its response must declare.
import { DAY_MS } from '@swellback/domain';

const MARINE_ENDPOINT = { host: 'marine-api.open-meteo.com', path: '/v1/marine' };
const SWELL_PARTITION_START_MS = Date.parse('2021-10-01T03:00:00Z');
const RECENT_WIND_DURATION_MS = 5 * DAY_MS;

const TOTAL_SEA_VARIABLES = {
    waveHeightM: { name: 'wave_height', unit: 'm', min: 0, max: 40 },
    wavePeriodS: { name: 'wave_period', unit: 's', min: 0, max: 40 },
    waveDirDeg: { name: 'wave_direction', unit: '°', min: 0, max: 360 },
};

const WAVE_DATASET = {
    ...MARINE_ENDPOINT,
    model: 'meteofrance_wave',
    hasSwellPartition: true,
    variables: {
        ...TOTAL_SEA_VARIABLES,
        swellHeightM: { ...TOTAL_SEA_VARIABLES.waveHeightM, name: 'swell_wave_height' },
        swellPeriodS: { ...TOTAL_SEA_VARIABLES.wavePeriodS, name: 'swell_wave_period' },
        swellDirDeg: { ...TOTAL_SEA_VARIABLES.waveDirDeg, name: 'swell_wave_direction' },
    },
};

const REANALYSIS_WAVE_DATASET = {
    ...MARINE_ENDPOINT,
    model: 'era5_ocean',
    hasSwellPartition: false,
    variables: TOTAL_SEA_VARIABLES,
};

export const WIND_DATASET = {
    host: 'api.open-meteo.com',
    path: '/v1/forecast',
    model: 'ecmwf_ifs',
    parameters: { wind_speed_unit: 'ms' },
    variables: {
        windSpeedMs: { name: 'wind_speed_10m', unit: 'm/s', min: 0, max: 120 },
        windDirDeg: { name: 'wind_direction_10m', unit: '°', min: 0, max: 360 },
    },
};

const ARCHIVE_WIND_DATASET = {
    ...WIND_DATASET,
    host: 'archive-api.open-meteo.com',
    path: '/v1/archive',
};

export const WAVE_HEIGHT_DATASET = {
    ...WAVE_DATASET,
    variables: { waveHeightM: TOTAL_SEA_VARIABLES.waveHeightM },
};

export const SEA_LEVEL_DATASET = {
    ...MARINE_ENDPOINT,
    model: 'meteofrance_currents',
    variables: { seaLevelM: { name: 'sea_level_height_msl', unit: 'm', min: -20, max: 20 } },
};

export const WAVE_METADATA_ENDPOINT = {
    host: MARINE_ENDPOINT.host,
    path: `/data/${WAVE_DATASET.model}/static/meta.json`,
};

export function selectWaveDataset(timeMs) {
    return timeMs >= SWELL_PARTITION_START_MS ? WAVE_DATASET : REANALYSIS_WAVE_DATASET;
}

export function selectWindDataset(timeMs, nowMs) {
    return timeMs >= nowMs - RECENT_WIND_DURATION_MS ? WIND_DATASET : ARCHIVE_WIND_DATASET;
}
