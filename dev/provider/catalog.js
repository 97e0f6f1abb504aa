// What the provider offers. It is declared apart from the adapter, so that a wrong request fails.
const TOTAL_SEA_VARIABLES = ['wave_height', 'wave_period', 'wave_direction'];

export const KMH_PER_MS = 3.6;

export const VARIABLE_UNITS = {
    wave_height: 'm',
    wave_period: 's',
    wave_direction: '°',
    swell_wave_height: 'm',
    swell_wave_period: 's',
    swell_wave_direction: '°',
    sea_level_height_msl: 'm',
    wind_speed_10m: 'm/s',
    wind_direction_10m: '°',
};

/** A model answers null before `startMs`, over other surfaces and for other variables. */
export const MODELS = {
    meteofrance_wave: {
        startMs: Date.parse('2021-10-01T03:00:00Z'),
        surfaces: ['sea', 'lake'],
        variables: [
            ...TOTAL_SEA_VARIABLES,
            'swell_wave_height',
            'swell_wave_period',
            'swell_wave_direction',
        ],
    },
    era5_ocean: {
        startMs: Date.parse('1940-01-01'),
        surfaces: ['sea', 'lake'],
        variables: TOTAL_SEA_VARIABLES,
    },
    meteofrance_currents: {
        startMs: Date.parse('2023-01-01'),
        surfaces: ['sea'],
        variables: ['sea_level_height_msl'],
    },
    ecmwf_ifs: {
        startMs: Date.parse('2017-01-01'),
        surfaces: ['sea', 'lake', 'land'],
        variables: ['wind_speed_10m', 'wind_direction_10m'],
    },
};

/** An endpoint rejects hours more than these numbers of days before or after today. */
export const ENDPOINTS = {
    'marine-api.open-meteo.com/v1/marine': {
        modelNames: ['meteofrance_wave', 'era5_ocean', 'meteofrance_currents'],
        pastDayCount: Infinity,
        futureDayCount: 15,
    },
    'api.open-meteo.com/v1/forecast': {
        modelNames: ['ecmwf_ifs'],
        pastDayCount: 93,
        futureDayCount: 15,
    },
    'archive-api.open-meteo.com/v1/archive': {
        modelNames: ['ecmwf_ifs'],
        pastDayCount: Infinity,
        futureDayCount: 0,
    },
};

export const METADATA_ADDRESS = 'marine-api.open-meteo.com/data/meteofrance_wave/static/meta.json';
