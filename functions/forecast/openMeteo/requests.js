import { formatIsoTime } from '@swellback/domain';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { listHoursMs } from '../hours.js';
import { ProviderError } from './client.js';
import { WAVE_METADATA_ENDPOINT } from './datasets.js';

const metadataSchema = z.object({ last_run_initialisation_time: z.number().positive() });

function formatHourParameter(timeMs) {
    return formatIsoTime(timeMs).slice(0, 16);
}

function buildLocationSchema(dataset, hoursMs) {
    const variablesByName = keyBy(Object.values(dataset.variables), 'name');
    const expectedTimes = hoursMs.map((timeMs) => timeMs / 1000);
    return z.object({
        latitude: z.number(),
        longitude: z.number(),
        hourly_units: z.object(mapValues(variablesByName, ({ unit }) => z.literal(unit))),
        hourly: z.object({
            time: z
                .array(z.number())
                .refine((times) => isEqual(times, expectedTimes), 'expected the requested hours'),
            ...mapValues(variablesByName, ({ min, max }) =>
                z.array(z.number().min(min).max(max).nullable()).length(hoursMs.length),
            ),
        }),
    });
}

/**
 * Requests the whole hours from `startMs` to `endMs` inclusive. Returns `{ lat, lon, columns }` for
 * each of `points`: the cell that the provider selected, and an array of values for each field.
 */
export async function fetchHourlyColumns(client, { dataset, points, startMs, endMs }) {
    const body = await client.fetchJson({
        host: dataset.host,
        path: dataset.path,
        parameters: {
            latitude: points.map((point) => point.lat.toFixed(4)).join(','),
            longitude: points.map((point) => point.lon.toFixed(4)).join(','),
            models: dataset.model,
            hourly: Object.values(dataset.variables)
                .map((variable) => variable.name)
                .join(','),
            cell_selection: 'sea',
            timezone: 'GMT',
            timeformat: 'unixtime',
            start_hour: formatHourParameter(startMs),
            end_hour: formatHourParameter(endMs),
            ...dataset.parameters,
        },
    });
    const locationSchema = buildLocationSchema(dataset, listHoursMs(startMs, endMs));
    // The response is an object for one location and an array for several.
    const result = z.array(locationSchema).length(points.length).safeParse([body].flat());
    if (!result.success) {
        const [{ path, message }] = result.error.issues;
        const fieldPath = ['locations', ...path].join('.');
        throw new ProviderError(
            `returned invalid ${dataset.model} data at ${fieldPath}: ${message}`,
        );
    }
    return result.data.map(({ latitude, longitude, hourly }) => ({
        lat: latitude,
        lon: longitude,
        columns: mapValues(dataset.variables, ({ name }) => hourly[name]),
    }));
}

/** Returns the ISO time of the latest wave model run, or 'unknown': a label fails no forecast. */
export async function fetchModelRun(client) {
    try {
        const metadata = metadataSchema.parse(await client.fetchJson(WAVE_METADATA_ENDPOINT));
        return formatIsoTime(metadata.last_run_initialisation_time * 1000);
    } catch {
        return 'unknown';
    }
}
