// Gaussian process regression of a surfer's ratings on the conditions at one spot.
import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';
import { inverse, Matrix } from 'ml-matrix';
import { convertToRadians } from './angles.js';
import { isReadySession } from './matching.js';
import { RATING_RANGE } from './validation.js';

export const MIN_TRAINING_SESSION_COUNT = 5;
export const GOOD_PREDICTED_RATING = 7;

const LENGTH_SCALE = 2;
const SIGNAL_VARIANCE = 1.5;
const NOISE_VARIANCE = 1;

function computeFeatures(snapshot, facingDeg) {
    const windAngle = convertToRadians(snapshot.windDirDeg - facingDeg);
    const swellAngle = convertToRadians(snapshot.swellDirDeg - facingDeg);
    return [
        Math.log(Math.max(snapshot.waveHeightM, 0.05)) / 0.5,
        snapshot.swellPeriodS / 2,
        (snapshot.windSpeedMs * Math.cos(windAngle)) / 4,
        (snapshot.windSpeedMs * Math.sin(windAngle)) / 4,
        snapshot.windSpeedMs / 4,
        snapshot.tideHeightM,
        Math.cos(swellAngle),
        Math.sin(swellAngle),
    ];
}

function computeCovariance(first, second) {
    const squaredDistance = first.reduce(
        (sum, value, index) => sum + (value - second[index]) ** 2,
        0,
    );
    return SIGNAL_VARIANCE * Math.exp(-squaredDistance / (2 * LENGTH_SCALE ** 2));
}

function clampRating(rating) {
    return clamp(rating, RATING_RANGE.min, RATING_RANGE.max);
}

/** Returns a model of one spot's sessions, or null with fewer than five ready sessions. */
export function fitRatingModel({ sessions, facingDeg }) {
    const trainingSessions = sessions.filter(isReadySession);
    if (trainingSessions.length < MIN_TRAINING_SESSION_COUNT) {
        return null;
    }
    const rows = trainingSessions.map((session) => computeFeatures(session.snapshot, facingDeg));
    const meanRating = meanBy(trainingSessions, 'rating');
    const covariance = new Matrix(
        rows.map((row) => rows.map((other) => computeCovariance(row, other))),
    );
    const precision = inverse(covariance.add(Matrix.eye(rows.length).mul(NOISE_VARIANCE)));
    const residuals = trainingSessions.map((session) => session.rating - meanRating);
    const weights = precision.mmul(Matrix.columnVector(residuals));
    return { facingDeg, rows, meanRating, precision, weights };
}

/** Returns `{ rating, standardDeviation, isConfident }` for a forecast snapshot. */
export function predictRating(model, forecastSnapshot) {
    const features = computeFeatures(forecastSnapshot, model.facingDeg);
    const covariances = Matrix.columnVector(
        model.rows.map((row) => computeCovariance(row, features)),
    );
    const variance = SIGNAL_VARIANCE - covariances.dot(model.precision.mmul(covariances));
    return {
        rating: clampRating(model.meanRating + covariances.dot(model.weights)),
        standardDeviation: Math.sqrt(variance + NOISE_VARIANCE),
        isConfident: variance <= SIGNAL_VARIANCE / 2,
    };
}

/** Returns the whole ratings `{ low, high }` that are displayed for a prediction. */
export function getRatingRange({ rating, standardDeviation }) {
    return {
        low: clampRating(Math.round(rating - standardDeviation)),
        high: clampRating(Math.round(rating + standardDeviation)),
    };
}
