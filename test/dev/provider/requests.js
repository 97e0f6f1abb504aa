import { createFakeProviderFetch } from '../../../dev/provider/index.js';
import { createFixedClock } from '../../support/fixtures.js';

export const WIND_REQUEST = {
    address: 'archive-api.open-meteo.com/v1/archive',
    models: 'ecmwf_ifs',
    hourly: 'wind_speed_10m,wind_direction_10m',
};

/** Sends one request to a new fake provider; the default is a day of waves at Supertubos. */
export function sendRequest(
    { address = 'marine-api.open-meteo.com/v1/marine', ...overrides } = {},
    { init, ...providerOptions } = {},
) {
    const parameters = new URLSearchParams({
        latitude: 39.3355,
        longitude: -9.3782,
        models: 'meteofrance_wave',
        hourly: 'wave_height',
        timeformat: 'unixtime',
        start_hour: '2026-01-13T00:00',
        end_hour: '2026-01-13T23:00',
        ...overrides,
    });
    const fetch = createFakeProviderFetch({ clock: createFixedClock(), ...providerOptions });
    return fetch(`https://${address}?${parameters}`, init);
}

export async function fetchBody(request, options) {
    return (await sendRequest(request, options)).json();
}
