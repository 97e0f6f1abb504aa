import { computeAngleDifference } from './angles.js';

const WAVE_HEIGHT = { scale: 0.5, weight: 1.5 };
const SWELL_PERIOD = { scale: 3, weight: 1 };
const SWELL_DIRECTION = { scale: 30, weight: 1 };
const WIND_SPEED = { scale: 4, weight: 1 };
const WIND_DIRECTION = { scale: 45, weight: 1 };
const TIDE_HEIGHT = { scale: 0.5, weight: 0.75 };

const TERMS = {
    waveHeight: WAVE_HEIGHT,
    swellPeriod: SWELL_PERIOD,
    swellDirection: SWELL_DIRECTION,
    windSpeed: WIND_SPEED,
    windDirection: WIND_DIRECTION,
    tideHeight: TIDE_HEIGHT,
};

function weighDifference(difference, term) {
    const scaledDifference = difference / term.scale;
    return term.weight * scaledDifference * scaledDifference;
}

/** Returns `first − second` for each term, in SI units; angle differences are unsigned. */
function computeDifferences(first, second) {
    // An estimated swell is the total sea, so it is comparable only with another total sea.
    const usesTotalSea = first.isSwellEstimated || second.isSwellEstimated;
    const firstSwell = usesTotalSea ? getTotalSeaAsSwell(first) : first;
    const secondSwell = usesTotalSea ? getTotalSeaAsSwell(second) : second;
    return {
        waveHeight: first.waveHeightM - second.waveHeightM,
        swellPeriod: firstSwell.swellPeriodS - secondSwell.swellPeriodS,
        swellDirection: computeAngleDifference(firstSwell.swellDirDeg, secondSwell.swellDirDeg),
        windSpeed: first.windSpeedMs - second.windSpeedMs,
        // Both directions are relative to the same facingDeg, which cancels in the difference.
        windDirection: computeAngleDifference(first.windDirDeg, second.windDirDeg),
        tideHeight: first.tideHeightM - second.tideHeightM,
    };
}

/** A missing value becomes NaN, because arithmetic would read null as zero. */
function getTotalSeaAsSwell(snapshot) {
    return { swellPeriodS: snapshot.wavePeriodS ?? NaN, swellDirDeg: snapshot.waveDirDeg ?? NaN };
}

/**
 * Returns d² = Σ weight · (difference / scale)² for two complete snapshots. The result is NaN
 * when the comparison needs a total-sea value that one snapshot lacks.
 */
export function computeSquaredDistance(first, second) {
    const differences = computeDifferences(first, second);
    return (
        weighDifference(differences.waveHeight, WAVE_HEIGHT) +
        weighDifference(differences.swellPeriod, SWELL_PERIOD) +
        weighDifference(differences.swellDirection, SWELL_DIRECTION) +
        weighDifference(differences.windSpeed, WIND_SPEED) +
        weighDifference(differences.windDirection, WIND_DIRECTION) +
        weighDifference(differences.tideHeight, TIDE_HEIGHT)
    );
}

/** A cheap rejection test: true when two or three terms alone exceed `maxSquaredDistance`. */
export function exceedsSquaredDistance(first, second, maxSquaredDistance) {
    const waveTerm = weighDifference(first.waveHeightM - second.waveHeightM, WAVE_HEIGHT);
    if (waveTerm > maxSquaredDistance) {
        return true;
    }
    const tideTerm = weighDifference(first.tideHeightM - second.tideHeightM, TIDE_HEIGHT);
    const windTerm = weighDifference(first.windSpeedMs - second.windSpeedMs, WIND_SPEED);
    return waveTerm + tideTerm + windTerm > maxSquaredDistance;
}

export function convertDistanceToSimilarity(squaredDistance) {
    return Math.round(100 * Math.exp(-squaredDistance / 2));
}

/** Returns the squared distance at which the unrounded similarity equals `similarity`. */
export function convertSimilarityToDistance(similarity) {
    return -2 * Math.log(similarity / 100);
}

/** Returns the similarity of two complete snapshots, an integer from 0 to 100. */
export function computeSimilarity(first, second) {
    return convertDistanceToSimilarity(computeSquaredDistance(first, second));
}

/** Returns `{ term, difference, similarity }` for each of the six terms on its own. */
export function explainSimilarity(forecastSnapshot, sessionSnapshot) {
    const differences = computeDifferences(forecastSnapshot, sessionSnapshot);
    return Object.entries(differences).map(([term, difference]) => ({
        term,
        difference,
        similarity: convertDistanceToSimilarity(weighDifference(difference, TERMS[term])),
    }));
}
