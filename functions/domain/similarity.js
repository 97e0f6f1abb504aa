import { computeAngleDifference } from './angles.js';
import { getTotalSeaAsSwell } from './snapshots.js';

// Each term of d² is its coefficient, weight / scale², times the squared difference.
const COEFFICIENTS = {
    waveHeight: 1.5 / 0.5 ** 2,
    swellPeriod: 1 / 3 ** 2,
    swellDirection: 1 / 30 ** 2,
    windSpeed: 1 / 4 ** 2,
    windDirection: 1 / 45 ** 2,
    tideHeight: 0.75 / 0.5 ** 2,
};

/** Returns `first − second` for each term, in SI units; angle differences are unsigned. */
function computeDifferences(first, second) {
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

/** Returns d² = Σ weight · (difference / scale)² for two complete snapshots. */
export function computeSquaredDistance(first, second) {
    const { waveHeight, swellPeriod, swellDirection, windSpeed, windDirection, tideHeight } =
        computeDifferences(first, second);
    return (
        COEFFICIENTS.waveHeight * waveHeight * waveHeight +
        COEFFICIENTS.swellPeriod * swellPeriod * swellPeriod +
        COEFFICIENTS.swellDirection * swellDirection * swellDirection +
        COEFFICIENTS.windSpeed * windSpeed * windSpeed +
        COEFFICIENTS.windDirection * windDirection * windDirection +
        COEFFICIENTS.tideHeight * tideHeight * tideHeight
    );
}

/** A cheap rejection test: true when the terms other than swell exceed `maxSquaredDistance`. */
export function exceedsSquaredDistance(first, second, maxSquaredDistance) {
    const waveHeight = first.waveHeightM - second.waveHeightM;
    const tideHeight = first.tideHeightM - second.tideHeightM;
    const heightTerms =
        COEFFICIENTS.waveHeight * waveHeight * waveHeight +
        COEFFICIENTS.tideHeight * tideHeight * tideHeight;
    if (heightTerms > maxSquaredDistance) {
        return true;
    }
    const windSpeed = first.windSpeedMs - second.windSpeedMs;
    const windDirection = computeAngleDifference(first.windDirDeg, second.windDirDeg);
    const windTerms =
        COEFFICIENTS.windSpeed * windSpeed * windSpeed +
        COEFFICIENTS.windDirection * windDirection * windDirection;
    return heightTerms + windTerms > maxSquaredDistance;
}

export function convertDistanceToSimilarity(squaredDistance) {
    return Math.round(100 * Math.exp(-squaredDistance / 2));
}

/** Returns the squared distance at which the unrounded similarity equals `similarity`. */
export function convertSimilarityToDistance(similarity) {
    return -2 * Math.log(similarity / 100);
}

/** Returns `{ term, difference, similarity }` for each of the six terms on its own. */
export function explainSimilarity(forecastSnapshot, sessionSnapshot) {
    const differences = computeDifferences(forecastSnapshot, sessionSnapshot);
    return Object.entries(differences).map(([term, difference]) => ({
        term,
        difference,
        similarity: convertDistanceToSimilarity(COEFFICIENTS[term] * difference * difference),
    }));
}
