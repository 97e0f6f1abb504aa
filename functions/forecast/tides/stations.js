import { DAY_MS } from '@swellback/domain';
import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import { computeLowestTideDepth, predictHourlyHeights, roundHeight } from './harmonics.js';

const MAX_STATION_DISTANCE_KM = 50;
const COMPARISON_DURATION_MS = 30 * DAY_MS;
const MAX_RELATIVE_DIFFERENCE = 0.4;

// A gauge's own zero is arbitrary, unlike a chart datum.
const GAUGE_DATUM = 'STND';

export function isUsableStation(station) {
    return (
        station.kind === 'tide' &&
        station.license.commercial_use &&
        station.harmonic_constituents.some(({ amplitude }) => amplitude > 0)
    );
}

function computeStandardDeviation(values) {
    const meanValue = mean(values);
    return Math.sqrt(mean(values.map((value) => (value - meanValue) ** 2)));
}

/** Returns mean sea level above chart datum; for a subordinate station, its reference station's. */
function getDatumOffset(station, startMs) {
    const offsetM = station.datums.MSL - station.datums[station.chart_datum];
    const hasChartDatum = Number.isFinite(offsetM) && station.chart_datum !== GAUGE_DATUM;
    return hasChartDatum ? offsetM : computeLowestTideDepth(station.harmonic_constituents, startMs);
}

/** A subordinate station publishes no mean level, so that is derived from its predicted curve. */
function applySubordinateOffsets(referenceModel, { time, height }, interval) {
    const offsets = { time, height, referenceDatumOffsetM: referenceModel.datumOffsetM };
    const chartDatumModel = { ...referenceModel, offsets, datumOffsetM: 0 };
    const datumOffsetM =
        mean(predictHourlyHeights(chartDatumModel, interval)) -
        mean(predictHourlyHeights(referenceModel, interval));
    return { ...chartDatumModel, datumOffsetM: roundHeight(datumOffsetM) };
}

function buildStationModel(station, distanceKm, interval) {
    const model = {
        kind: 'station',
        name: station.name,
        distanceKm: round(distanceKm, 1),
        attribution: station.attribution,
        constituents: station.harmonic_constituents
            .filter(({ amplitude }) => amplitude > 0)
            .map(({ name, amplitude, phase }) => ({
                name,
                amplitude: round(amplitude, 4),
                phase: round(phase, 2),
            })),
        offsets: null,
        datumOffsetM: roundHeight(getDatumOffset(station, interval.startMs)),
    };
    return station.offsets ? applySubordinateOffsets(model, station.offsets, interval) : model;
}

/**
 * Returns the model of the nearest usable station whose curve agrees with `fittedModel` over the
 * 30 days from `startMs`, or null. The nearest station is often in a lagoon or on another coast.
 */
export async function findStationModel({ lat, lon, fittedModel, startMs }) {
    // The database is slow to load and large, and only a new or moved spot needs it.
    const { near } = await import('@neaps/tide-database');
    const candidates = near({
        lat,
        lon,
        maxDistance: MAX_STATION_DISTANCE_KM,
        maxResults: Infinity,
        filter: isUsableStation,
    });
    const interval = { startMs, endMs: startMs + COMPARISON_DURATION_MS };
    const fittedHeightsM = predictHourlyHeights(fittedModel, interval);
    const maxDifferenceM = MAX_RELATIVE_DIFFERENCE * computeStandardDeviation(fittedHeightsM);
    for (const [station, distanceKm] of candidates) {
        const model = buildStationModel(station, distanceKm, interval);
        const differencesM = predictHourlyHeights(model, interval).map(
            (heightM, index) => heightM - fittedHeightsM[index],
        );
        if (computeStandardDeviation(differencesM) <= maxDifferenceM) {
            return model;
        }
    }
    return null;
}
