import {
    findCurrentSnapshot,
    findNextTideEvent,
    formatClockTime,
    formatHeight,
    formatSpeed,
    getLocalDateTime,
    getWindType,
} from '@swellback/domain';

const TIDE_LABELS = { high: 'High', low: 'Low' };

/** Returns the text of a spot card's conditions row. `forecast` must not have ended. */
export function describeCurrentConditions({ spot, forecast, nowMs, units, uses24HourClock }) {
    // A device clock that is set too early falls before the first hour.
    const { waveHeightM, windSpeedMs, windDirDeg } =
        findCurrentSnapshot(forecast, nowMs) ?? forecast.hours[0];
    const tideEvent = findNextTideEvent(forecast, nowMs);
    const hasWind = windSpeedMs !== null && windDirDeg !== null;
    const noEventLabel = forecast.tideEvents.length === 0 ? 'No tide' : 'Tide –';
    return {
        waveText: formatHeight(waveHeightM, units),
        windText: formatSpeed(windSpeedMs, units),
        windType: hasWind ? getWindType(windDirDeg, spot.facingDeg) : null,
        windDirDeg,
        tideLabel: tideEvent ? TIDE_LABELS[tideEvent.type] : noEventLabel,
        tideTime:
            tideEvent &&
            formatClockTime(getLocalDateTime(tideEvent.time, spot.timezone).time, uses24HourClock),
    };
}
