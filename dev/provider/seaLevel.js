import { HOUR_MS } from '@swellback/domain';
import { predictHourlyHeights, roundHeight } from '../../functions/forecast/tides/harmonics.js';
import { isUsableStation } from '../../functions/forecast/tides/stations.js';

const CANDIDATE_COUNT = 5;
const MIN_RELATIVE_AMPLITUDE = 0.6;

function computeTotalAmplitude(station) {
    return Math.hypot(...station.harmonic_constituents.map(({ amplitude }) => amplitude));
}

/** A station whose tide is much smaller than a neighbour's is probably in a lagoon. */
async function findOpenCoastStation({ lat, lon }) {
    const { near } = await import('@neaps/tide-database');
    const stations = near({
        lat,
        lon,
        maxResults: CANDIDATE_COUNT,
        filter: (station) => station.type === 'reference' && isUsableStation(station),
    }).map(([station]) => station);
    const minAmplitudeM = MIN_RELATIVE_AMPLITUDE * Math.max(...stations.map(computeTotalAmplitude));
    return stations.find((station) => computeTotalAmplitude(station) >= minAmplitudeM);
}

/** Returns the sea level at each of the consecutive `hoursMs`, from a real station's harmonics. */
export async function computeSeaLevels(cell, hoursMs) {
    const station = await findOpenCoastStation(cell);
    // The predictor rejects an interval of zero length.
    const interval = { startMs: hoursMs[0], endMs: hoursMs.at(-1) + HOUR_MS };
    return predictHourlyHeights({ constituents: station.harmonic_constituents }, interval)
        .slice(0, hoursMs.length)
        .map(roundHeight);
}
