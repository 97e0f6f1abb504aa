import { constituents as constituentDefinitions } from '@neaps/tide-predictor';
import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from '@swellback/domain';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import { predictExtremes, predictHourlyHeights, roundHeight } from './harmonics.js';

// The predictor's last digits depend on the requested interval. Predicting in fixed blocks gives
// an hour identical values in every request.
const BLOCK_DURATION_MS = 4 * DAY_MS;

// Two blocks can round one event to adjacent minutes.
const EVENT_TOLERANCE_MS = MINUTE_MS;

const SLACK_MARGIN_MS = 30 * MINUTE_MS;
const MIN_TIDAL_AMPLITUDE_M = 0.025;
const MIN_DIURNAL_SPEED_DEG_PER_HOUR = 10;

/** Seasonal and fortnightly constituents move the level but cause no daily high and low. */
function hasDailyTide({ constituents }) {
    return constituents.some(
        ({ name, amplitude }) =>
            amplitude >= MIN_TIDAL_AMPLITUDE_M &&
            constituentDefinitions[name]?.speed >= MIN_DIURNAL_SPEED_DEG_PER_HOUR,
    );
}

function getBlockIndex(timeMs) {
    return Math.floor(timeMs / BLOCK_DURATION_MS);
}

function predictBlock(tideModel, blockIndex) {
    const startMs = blockIndex * BLOCK_DURATION_MS;
    const endMs = startMs + BLOCK_DURATION_MS;
    // The trend at either end of the block depends on the extremes outside it.
    const paddedInterval = { startMs: startMs - DAY_MS, endMs: endMs + DAY_MS };
    return {
        startMs,
        endMs,
        heightsM: predictHourlyHeights(tideModel, { startMs, endMs }),
        extremes: hasDailyTide(tideModel) ? predictExtremes(tideModel, paddedInterval) : [],
    };
}

function selectExtremes(extremes, startMs, endMs) {
    return extremes.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}

function isRepeatedExtreme(extreme, previous) {
    return (
        extreme.type === previous?.type && extreme.timeMs - previous.timeMs <= EVENT_TOLERANCE_MS
    );
}

function getTrend(extremes, timeMs) {
    const extreme = extremes.find((candidate) => candidate.timeMs >= timeMs - SLACK_MARGIN_MS);
    if (!extreme || extreme.timeMs <= timeMs + SLACK_MARGIN_MS) {
        return 'slack';
    }
    return extreme.type === 'high' ? 'rising' : 'falling';
}

/** Returns the predictions of `tideModel`, computed on demand. */
export function createTideTable(tideModel) {
    const getBlock = memoize((blockIndex) => predictBlock(tideModel, blockIndex));

    /** Returns `{ tideHeightM, tideTrend }` at a whole UTC hour. */
    function getTideAtHour(timeMs) {
        const { startMs, heightsM, extremes } = getBlock(getBlockIndex(timeMs));
        return {
            tideHeightM: roundHeight(heightsM[(timeMs - startMs) / HOUR_MS]),
            tideTrend: getTrend(extremes, timeMs),
        };
    }

    /** Returns `{ time, type, heightM }` for each high and low water between two ISO times. */
    function getEvents({ startTime, endTime }) {
        const startMs = Date.parse(startTime);
        const endMs = Date.parse(endTime);
        const extremes = range(getBlockIndex(startMs), getBlockIndex(endMs) + 1)
            .map((blockIndex) => getBlock(blockIndex))
            .flatMap((block) =>
                selectExtremes(block.extremes, block.startMs - EVENT_TOLERANCE_MS, block.endMs),
            )
            .filter((extreme, index, all) => !isRepeatedExtreme(extreme, all[index - 1]));
        return selectExtremes(extremes, startMs, endMs).map(({ timeMs, type, heightM }) => ({
            time: formatIsoTime(timeMs),
            type,
            heightM: roundHeight(heightM),
        }));
    }

    return { getTideAtHour, getEvents };
}
