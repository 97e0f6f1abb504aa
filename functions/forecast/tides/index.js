import sortBy from 'lodash/sortBy.js';
import { fitConstituents } from './harmonicFit.js';
import { computeLowestTideDepth, roundHeight } from './harmonics.js';
import { findStationModel } from './stations.js';
import { createTideTable } from './tideTable.js';

export { createTideTable };

// One spring–neap cycle of hourly values.
const MIN_SEA_LEVEL_COUNT = 15 * 24;

/**
 * Returns a spot's tide model: a nearby station that agrees with the hourly `seaLevels`
 * (`[{ time, heightM }]`), otherwise harmonics fitted to them.
 */
export async function resolveTideModel({ lat, lon, seaLevels }) {
    const validLevels = sortBy(
        seaLevels.filter(({ heightM }) => Number.isFinite(heightM)),
        'time',
    );
    if (validLevels.length < MIN_SEA_LEVEL_COUNT) {
        throw new RangeError(
            `seaLevels must hold at least ${MIN_SEA_LEVEL_COUNT} heights, received ${validLevels.length}`,
        );
    }
    const startMs = Date.parse(validLevels[0].time);
    const constituents = fitConstituents(validLevels);
    const fittedModel = {
        kind: 'modelled',
        name: 'Modelled sea level',
        distanceKm: null,
        attribution:
            'Sea level from Météo-France and Copernicus Marine, via Open-Meteo (CC BY 4.0)',
        constituents,
        offsets: null,
        datumOffsetM: roundHeight(computeLowestTideDepth(constituents, startMs)),
    };
    return (await findStationModel({ lat, lon, fittedModel, startMs })) ?? fittedModel;
}

/** Returns `[{ time, type, heightM }]` between two ISO times, with heights above mean sea level. */
export function predictTideEvents(tideModel, { startTime, endTime }) {
    return createTideTable(tideModel).getEvents({ startTime, endTime });
}

/** Returns the display text for a snapshot's `source.tide`, such as 'Peniche, 2 km away'. */
export function formatTideSource({ kind, name, distanceKm }) {
    if (kind === 'modelled') {
        return name;
    }
    return `${name}, ${distanceKm < 1 ? 'under 1' : Math.round(distanceKm)} km away`;
}
