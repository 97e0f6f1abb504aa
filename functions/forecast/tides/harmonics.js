// The calls to the harmonic predictor. Heights are in metres above mean sea level.
import { createTidePredictor } from '@neaps/tide-predictor';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@swellback/domain';

// Reversals smaller than this are not listed as a high and a low.
const MIN_REVERSAL_M = 0.03;
const YEAR_MS = 365 * DAY_MS;

/**
 * A subordinate station's offsets apply to heights above its reference station's chart datum and
 * give heights above its own, so its predictions need `meanLevelM` subtracted.
 */
function preparePrediction({ constituents, offsets, datumOffsetM }, { startMs, endMs }) {
    return {
        predictor: createTidePredictor(constituents, {
            offset: offsets ? offsets.referenceDatumOffsetM : 0,
            // The predictor's own filter removes only one extreme of a pair.
            prominenceThreshold: 0,
        }),
        request: { start: new Date(startMs), end: new Date(endMs), offsets },
        meanLevelM: offsets ? datumOffsetM : 0,
    };
}

/** Returns the height at each whole hour of `{ startMs, endMs }`, both inclusive. */
export function predictHourlyHeights(tideModel, interval) {
    const { predictor, request, meanLevelM } = preparePrediction(tideModel, interval);
    return predictor
        .getTimelinePrediction({ ...request, timeFidelity: HOUR_MS / 1000 })
        .map(({ level }) => level - meanLevelM);
}

/** A subordinate station's offsets can swap the heights or the times of a small reversal. */
function isSignificantReversal(previous, extreme) {
    const riseM = extreme.heightM - previous.heightM;
    const rangeM = extreme.type === 'high' ? riseM : -riseM;
    return rangeM >= MIN_REVERSAL_M && extreme.timeMs > previous.timeMs;
}

/** Removes both extremes of each insignificant reversal, so that highs and lows still alternate. */
function removeSmallReversals(extremes) {
    const retainedExtremes = [];
    for (const extreme of extremes) {
        const previous = retainedExtremes.at(-1);
        if (!previous || isSignificantReversal(previous, extreme)) {
            retainedExtremes.push(extreme);
        } else if (previous.type !== extreme.type) {
            retainedExtremes.pop();
        }
    }
    return retainedExtremes;
}

/** Returns `{ timeMs, type, heightM }` for each high and low water, to the minute. */
export function predictExtremes(tideModel, interval) {
    const { predictor, request, meanLevelM } = preparePrediction(tideModel, interval);
    const extremes = predictor.getExtremesPrediction(request).map(({ time, high, level }) => ({
        timeMs: Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS,
        type: high ? 'high' : 'low',
        heightM: level - meanLevelM,
    }));
    return removeSmallReversals(extremes);
}

/** Returns how far the lowest level of the year from `startMs` lies below mean sea level. */
export function computeLowestTideDepth(constituents, startMs) {
    const heightsM = predictHourlyHeights({ constituents }, { startMs, endMs: startMs + YEAR_MS });
    return -Math.min(...heightsM);
}

/** Rounds to centimetres. Adding zero turns −0, which would display with a sign, into 0. */
export function roundHeight(heightM) {
    return Math.round(heightM * 100) / 100 + 0;
}
