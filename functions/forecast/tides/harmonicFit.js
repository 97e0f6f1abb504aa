import { astro, constituents as constituentDefinitions } from '@neaps/tide-predictor';
import { convertToRadians, HOUR_MS, normalizeBearing } from '@swellback/domain';
import round from 'lodash/round.js';
import { Matrix, solve } from 'ml-matrix';

// In order of typical size: where a series cannot separate two, the earlier one is kept.
const CONSTITUENT_NAMES =
    'M2 K1 S2 O1 N2 P1 K2 Q1 M4 MS4 MN4 NU2 MU2 2N2 L2 T2 J1 M6 SA SSA MF MM'.split(' ');

// The Rayleigh criterion is one cycle; the margin admits SA for a series of 365 days.
const MIN_PHASE_SEPARATION_DEG = 0.9 * 360;

/** Returns the constituents that `durationMs` can separate from each other and from the mean. */
function selectResolvableDefinitions(durationMs) {
    const minSpeedDifference = MIN_PHASE_SEPARATION_DEG / (durationMs / HOUR_MS);
    // The predictor's own spelling ('Sa') differs from the stations' ('SA'); it accepts both.
    const definitions = CONSTITUENT_NAMES.map((name) => ({
        ...constituentDefinitions[name],
        name,
    }));
    return definitions.filter(({ speed }, index) => {
        const otherSpeeds = [0, ...definitions.slice(0, index).map((other) => other.speed)];
        return otherSpeeds.every(
            (otherSpeed) => Math.abs(speed - otherSpeed) >= minSpeedDifference,
        );
    });
}

/** Returns a cosine and a sine term for each constituent, then a constant for the mean level. */
function buildDesignRow(definitions, time) {
    const astronomy = astro(new Date(time));
    const terms = definitions.flatMap((definition) => {
        const { f: nodalFactor, u: nodalPhaseDeg } = definition.correction(astronomy);
        const angle = convertToRadians(definition.value(astronomy) + nodalPhaseDeg);
        return [nodalFactor * Math.cos(angle), nodalFactor * Math.sin(angle)];
    });
    return [...terms, 1];
}

/** Fits `{ name, amplitude, phase }` constituents to chronological `seaLevels` by least squares. */
export function fitConstituents(seaLevels) {
    const durationMs = Date.parse(seaLevels.at(-1).time) - Date.parse(seaLevels[0].time);
    const definitions = selectResolvableDefinitions(durationMs);
    const design = new Matrix(seaLevels.map(({ time }) => buildDesignRow(definitions, time)));
    const heights = Matrix.columnVector(seaLevels.map(({ heightM }) => heightM));
    const transposed = design.transpose();
    const coefficients = solve(transposed.mmul(design), transposed.mmul(heights)).to1DArray();
    return definitions.map(({ name }, index) => {
        const [cosine, sine] = coefficients.slice(2 * index);
        return {
            name,
            amplitude: round(Math.hypot(cosine, sine), 4),
            phase: round(normalizeBearing((Math.atan2(sine, cosine) * 180) / Math.PI), 2),
        };
    });
}
