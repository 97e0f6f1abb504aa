import { AppError, ERROR_REASONS, MAX_OCEAN_DISTANCE_KM } from '@swellback/domain';
import isEqual from 'lodash/isEqual.js';
import round from 'lodash/round.js';
import uniqWith from 'lodash/uniqWith.js';
import { buildLattice, selectNearbyPoints } from './lattice.js';
import { SEA_LEVEL_DATASET, WAVE_HEIGHT_DATASET } from './openMeteo/datasets.js';
import { fetchHourlyColumns } from './openMeteo/requests.js';

// Archived hours in late summer, so that neither a forecast outage nor sea ice reads as land.
const NORTHERN_PROBE_TIME_MS = Date.parse('2024-09-01T12:00:00Z');
const SOUTHERN_PROBE_TIME_MS = Date.parse('2024-03-01T12:00:00Z');

/** Returns the selected cell for each of `points`, or null where `dataset` has no value. */
async function probeCells(client, { dataset, points, pin }) {
    const timeMs = pin.lat >= 0 ? NORTHERN_PROBE_TIME_MS : SOUTHERN_PROBE_TIME_MS;
    try {
        const request = { dataset, points, startMs: timeMs, endMs: timeMs };
        const locations = await fetchHourlyColumns(client, request);
        return locations.map(({ lat, lon, columns }) => {
            const hasNull = Object.values(columns).flat().includes(null);
            return hasNull ? null : { lat: round(lat, 4), lon: round(lon, 4) };
        });
    } catch (error) {
        if (error.isOutsideCoverage) {
            return points.map(() => null);
        }
        throw error;
    }
}

async function findOceanCellAmong(client, { points, pin }) {
    const waveCells = await probeCells(client, { dataset: WAVE_HEIGHT_DATASET, points, pin });
    const distinctCells = uniqWith(waveCells.filter(Boolean), isEqual);
    const candidates = selectNearbyPoints(distinctCells, pin, MAX_OCEAN_DISTANCE_KM);
    if (candidates.length === 0) {
        return null;
    }
    // A large lake has waves but no sea level.
    const seaLevelCells = await probeCells(client, {
        dataset: SEA_LEVEL_DATASET,
        points: candidates,
        pin,
    });
    return candidates.find((_, index) => seaLevelCells[index]) ?? null;
}

/** Returns the `{ lat, lon }` of the marine grid cell for `pin`, or throws noOceanData. */
export async function findOceanCell(client, pin) {
    const cell =
        (await findOceanCellAmong(client, { points: [pin], pin })) ??
        (await findOceanCellAmong(client, { points: buildLattice(pin), pin }));
    if (!cell) {
        throw new AppError(
            ERROR_REASONS.noOceanData,
            `No ocean grid cell within ${MAX_OCEAN_DISTANCE_KM} km of lat ${pin.lat}, lon ${pin.lon}`,
        );
    }
    return cell;
}
