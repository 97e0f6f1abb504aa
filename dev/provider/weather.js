// Synthetic waves and wind: a pure function of the cell and the hour.
import { createHash } from 'node:crypto';
import { computeRotation, DAY_MS, HOUR_MS, reverseBearing } from '@swellback/domain';
import clamp from 'lodash/clamp.js';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { sumVectors } from './vectors.js';

const SWELL_INTERVAL_HOURS = 84;
const SWELL_RISE_HOURS = 16;
const SWELL_DECAY_HOURS = 44;
const WIND_INTERVAL_HOURS = 36;
const YEAR_MS = 365.25 * DAY_MS;

const hashToFraction = memoize(
    (key) => createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32,
);

/** Returns a repeatable pseudorandom number from `min` to `max`. */
function sampleUniform(key, min, max) {
    return min + (max - min) * hashToFraction(key);
}

/** Weather travels east, so that neighbouring cells see the same systems at similar times. */
function getWeatherHour(cell, timeMs) {
    return timeMs / HOUR_MS - 2 * cell.lon + 3 * cell.lat;
}

/** Combines wave trains by energy into one `{ heightM, periodS, bearingDeg }`. */
function combineWaves(waves) {
    const energy = sumBy(waves, ({ heightM }) => heightM ** 2);
    const vectors = waves.map(({ heightM, bearingDeg }) => ({
        magnitude: heightM ** 2,
        bearingDeg,
    }));
    return {
        heightM: Math.sqrt(energy),
        periodS: sumBy(waves, ({ heightM, periodS }) => heightM ** 2 * periodS) / energy,
        bearingDeg: sumVectors(vectors).bearingDeg,
    };
}

/** One storm's swell builds quickly and fades slowly, and its longest periods arrive first. */
function computeStormSwell(stormIndex, weatherHour, prevailingDeg) {
    const peakHour =
        (stormIndex + sampleUniform(`peak/${stormIndex}`, 0, 0.6)) * SWELL_INTERVAL_HOURS;
    const ageHours = weatherHour - peakHour;
    const progress = ageHours / (ageHours < 0 ? SWELL_RISE_HOURS : SWELL_DECAY_HOURS);
    const strength = sampleUniform(`strength/${stormIndex}`, 0, 1);
    return {
        heightM: (1.2 + 1.2 * strength ** 3) * Math.exp(-(progress ** 2)),
        periodS:
            sampleUniform(`period/${stormIndex}`, 9, 10.4) +
            2 * strength -
            1.5 * Math.tanh(progress),
        bearingDeg: prevailingDeg + sampleUniform(`bearing/${stormIndex}`, -13, 13),
    };
}

function computeSwell(cell, timeMs) {
    const stormTrackDeg = cell.lat >= 0 ? 300 : 215;
    const prevailingDeg =
        cell.seawardDeg + clamp(computeRotation(cell.seawardDeg, stormTrackDeg), -25, 25);
    const weatherHour = getWeatherHour(cell, timeMs);
    const latestStormIndex = Math.floor(weatherHour / SWELL_INTERVAL_HOURS);
    const swell = combineWaves([
        { heightM: 0.55, periodS: 7.5, bearingDeg: prevailingDeg },
        ...range(latestStormIndex - 2, latestStormIndex + 2).map((stormIndex) =>
            computeStormSwell(stormIndex, weatherHour, prevailingDeg),
        ),
    ]);
    const winterWeight = Math.sign(cell.lat) * Math.cos((2 * Math.PI * timeMs) / YEAR_MS);
    return { ...swell, heightM: swell.heightM * (1 + 0.15 * winterWeight) };
}

/** Most weather systems bring light wind, and a few bring a strong one. */
function computeSystemWind(systemIndex, weight, seawardDeg) {
    return {
        magnitude: weight * (0.5 + 7 * sampleUniform(`wind/${systemIndex}`, 0, 1) ** 8),
        bearingDeg: seawardDeg + sampleUniform(`wind-bearing/${systemIndex}`, -150, 150),
    };
}

function computeWind(cell, timeMs) {
    const solarHour = timeMs / HOUR_MS + cell.lon / 15;
    const seaBreezeWeight = ((1 + Math.cos((2 * Math.PI * (solarHour - 15.5)) / 24)) / 2) ** 4;
    const systemPosition = getWeatherHour(cell, timeMs) / WIND_INTERVAL_HOURS;
    const systemIndex = Math.floor(systemPosition);
    const nextSystemWeight = (1 - Math.cos(Math.PI * (systemPosition - systemIndex))) / 2;
    return sumVectors([
        { magnitude: 3 * (1 - seaBreezeWeight), bearingDeg: reverseBearing(cell.seawardDeg) - 15 },
        { magnitude: 5.5 * seaBreezeWeight, bearingDeg: cell.seawardDeg + 20 },
        computeSystemWind(systemIndex, 1 - nextSystemWeight, cell.seawardDeg),
        computeSystemWind(systemIndex + 1, nextSystemWeight, cell.seawardDeg),
    ]);
}

/** Returns SI values by the provider's variable names. `cell` is `{ lat, lon, seawardDeg }`. */
export function computeWeather(cell, timeMs) {
    const swell = computeSwell(cell, timeMs);
    const wind = computeWind(cell, timeMs);
    const windSea = {
        heightM: 0.1 + 0.012 * wind.magnitude ** 2,
        periodS: 2 + 0.3 * wind.magnitude,
        bearingDeg: wind.bearingDeg,
    };
    const totalSea = combineWaves([swell, windSea]);
    return {
        wave_height: round(totalSea.heightM, 2),
        wave_period: round(totalSea.periodS, 2),
        wave_direction: round(totalSea.bearingDeg),
        swell_wave_height: round(swell.heightM, 2),
        swell_wave_period: round(swell.periodS, 2),
        swell_wave_direction: round(swell.bearingDeg),
        wind_speed_10m: round(wind.magnitude, 2),
        wind_direction_10m: round(wind.bearingDeg),
    };
}
