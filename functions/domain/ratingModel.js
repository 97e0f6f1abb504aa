// Gaussian process regression of a surfer's ratings on the conditions at one spot.
// docs/matching.md gives the reasons for the constants.
import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { convertToRadians } from './angles.js';
import { isReadySession } from './matching.js';
import { getTotalSeaAsSwell, isCompleteSnapshot } from './snapshots.js';
import { selectTrainingSessions } from './trainingSessions.js';
import { RATING_RANGE } from './validation.js';

export const MIN_TRAINING_SESSION_COUNT = 5;
export const GOOD_PREDICTED_RATING = 7;

// The kernel's length scales: ratings this far apart in one feature have a correlation of 0.61.
const LOG_HEIGHT_SCALE = 0.7;
const LOG_PERIOD_SCALE = 0.5;
const WIND_SCALE_MS = 8;
const TIDE_SCALE_M = 2;
const SWELL_DIRECTION_SCALE = 2;

// A flat sea can report a height and a period of 0, which have no logarithm.
const MIN_HEIGHT_M = 0.05;
const MIN_PERIOD_S = 2;

const SIGNAL_VARIANCE = 2.5;
const NOISE_VARIANCE = 1;

/** A prediction is confident when the sessions explain this fraction of SIGNAL_VARIANCE. */
const MIN_EXPLAINED_FRACTION = 0.6;

const PRIOR_DEGREES_OF_FREEDOM = 5;
const MIN_VARIANCE_SCALE = 0.5;

function computeFeatures(snapshot, { facingDeg, usesTotalSea }) {
    const { swellPeriodS, swellDirDeg } = usesTotalSea ? getTotalSeaAsSwell(snapshot) : snapshot;
    const swellAngle = convertToRadians(swellDirDeg - facingDeg);
    const windAngle = convertToRadians(snapshot.windDirDeg - facingDeg);
    const scaledWindSpeed = snapshot.windSpeedMs / WIND_SCALE_MS;
    return [
        Math.log(Math.max(snapshot.waveHeightM, MIN_HEIGHT_M)) / LOG_HEIGHT_SCALE,
        Math.log(Math.max(swellPeriodS, MIN_PERIOD_S)) / LOG_PERIOD_SCALE,
        Math.cos(swellAngle) / SWELL_DIRECTION_SCALE,
        Math.sin(swellAngle) / SWELL_DIRECTION_SCALE,
        scaledWindSpeed * Math.cos(windAngle),
        scaledWindSpeed * Math.sin(windAngle),
        scaledWindSpeed,
        snapshot.tideHeightM / TIDE_SCALE_M,
    ];
}

function computeCovariance(firstFeatures, secondFeatures) {
    const { length } = firstFeatures;
    let squaredDistance = 0;
    for (let index = 0; index < length; index += 1) {
        const difference = firstFeatures[index] - secondFeatures[index];
        squaredDistance += difference * difference;
    }
    return SIGNAL_VARIANCE * Math.exp(-squaredDistance / 2);
}

/** Returns the rows of the lower-triangular L, where L·Lᵀ is the covariance of the ratings. */
function computeCholeskyFactor(featureRows) {
    const covariances = featureRows.map((row) =>
        featureRows.map((otherRow) => computeCovariance(row, otherRow)),
    );
    const matrix = Matrix.diag(featureRows.map(() => NOISE_VARIANCE)).add(covariances);
    return new CholeskyDecomposition(matrix).lowerTriangularMatrix.to2DArray();
}

/** Sums over the indexes of `first`; `second` may be longer. */
function computeDotProduct(first, second) {
    const { length } = first;
    let sum = 0;
    for (let index = 0; index < length; index += 1) {
        sum += first[index] * second[index];
    }
    return sum;
}

/** Returns L⁻¹·`vector` by forward substitution, which ml-matrix does not offer on its own. */
function whitenVector(choleskyFactor, vector) {
    const solution = [];
    choleskyFactor.forEach((row, index) => {
        solution.push((vector[index] - computeDotProduct(solution, row)) / row[index]);
    });
    return solution;
}

/** Estimates the ratio of this surfer's variance to the assumed one; near 1 with few sessions. */
function estimateVarianceScale(whitenedResiduals) {
    const sumOfSquares = computeDotProduct(whitenedResiduals, whitenedResiduals);
    const degreesOfFreedom = whitenedResiduals.length - 1 + PRIOR_DEGREES_OF_FREEDOM;
    return Math.max(
        (sumOfSquares + PRIOR_DEGREES_OF_FREEDOM) / degreesOfFreedom,
        MIN_VARIANCE_SCALE,
    );
}

function clampRating(rating) {
    return clamp(rating, RATING_RANGE.min, RATING_RANGE.max);
}

/** Returns a model of one spot's sessions, or null with fewer than five ready sessions. */
export function fitRatingModel({ sessions, facingDeg }) {
    const trainingSessions = selectTrainingSessions(sessions.filter(isReadySession));
    if (trainingSessions.length < MIN_TRAINING_SESSION_COUNT) {
        return null;
    }
    // Chosen per model: choosing per pair, as the score does, could give an indefinite covariance.
    const usesTotalSea = trainingSessions.some((session) => session.snapshot.isSwellEstimated);
    const featureRows = trainingSessions.map((session) =>
        computeFeatures(session.snapshot, { facingDeg, usesTotalSea }),
    );
    const choleskyFactor = computeCholeskyFactor(featureRows);
    const meanRating = meanBy(trainingSessions, 'rating');
    const residuals = trainingSessions.map((session) => session.rating - meanRating);
    const whitenedResiduals = whitenVector(choleskyFactor, residuals);
    return {
        facingDeg,
        usesTotalSea,
        featureRows,
        choleskyFactor,
        meanRating,
        whitenedResiduals,
        varianceScale: estimateVarianceScale(whitenedResiduals),
    };
}

/** An incomplete snapshot is uncorrelated with every session. */
function computeSessionCovariances(model, snapshot) {
    if (!isCompleteSnapshot(snapshot)) {
        return model.featureRows.map(() => 0);
    }
    const features = computeFeatures(snapshot, model);
    return model.featureRows.map((row) => computeCovariance(row, features));
}

/**
 * Returns `{ rating, standardDeviation, isConfident }` for a forecast snapshot. Far from every
 * session `rating` is merely the mean rating, so it must not be shown unless `isConfident`.
 */
export function predictRating(model, forecastSnapshot) {
    const covariances = computeSessionCovariances(model, forecastSnapshot);
    const whitenedCovariances = whitenVector(model.choleskyFactor, covariances);
    const ratingOffset = computeDotProduct(whitenedCovariances, model.whitenedResiduals);
    const explainedVariance = computeDotProduct(whitenedCovariances, whitenedCovariances);
    const variance = SIGNAL_VARIANCE - explainedVariance + NOISE_VARIANCE;
    return {
        rating: clampRating(model.meanRating + ratingOffset),
        standardDeviation: Math.sqrt(model.varianceScale * variance),
        isConfident: explainedVariance >= MIN_EXPLAINED_FRACTION * SIGNAL_VARIANCE,
    };
}

/** Returns the whole ratings `{ low, high }` that are displayed for a prediction. */
export function getRatingRange({ rating, standardDeviation }) {
    return {
        low: clampRating(Math.round(rating - standardDeviation)),
        high: clampRating(Math.round(rating + standardDeviation)),
    };
}

/** Formats a prediction as '7–9'. */
export function formatRatingRange(prediction) {
    const { low, high } = getRatingRange(prediction);
    return low === high ? String(low) : `${low}–${high}`;
}
