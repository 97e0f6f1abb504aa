export const HEIGHT_UNITS = {
    m: { label: 'm', factor: 1 },
    ft: { label: 'ft', factor: 1 / 0.3048 },
};

export const SPEED_UNITS = {
    kmh: { label: 'km/h', factor: 3.6 },
    kn: { label: 'kn', factor: 3600 / 1852 },
    mph: { label: 'mph', factor: 3600 / 1609.344 },
};

/** Displayed for a null value, which is never read as zero. */
export const MISSING_VALUE = '–';

function formatNumber(value, factor, fractionDigits) {
    if (!Number.isFinite(value)) {
        return MISSING_VALUE;
    }
    // Rounding before toFixed prevents '-0.0'.
    const precision = 10 ** fractionDigits;
    return (Math.round(value * factor * precision) / precision).toFixed(fractionDigits);
}

function appendUnit(formattedValue, unitLabel) {
    return formattedValue === MISSING_VALUE ? MISSING_VALUE : `${formattedValue} ${unitLabel}`;
}

/** Formats metres in `units.height` without the unit label: '1.4'. */
export function formatHeightValue(heightM, units) {
    return formatNumber(heightM, HEIGHT_UNITS[units.height].factor, 1);
}

export function formatSpeedValue(speedMs, units) {
    return formatNumber(speedMs, SPEED_UNITS[units.speed].factor, 0);
}

export function formatPeriodValue(periodS) {
    return formatNumber(periodS, 1, 0);
}

/** Formats metres in `units.height` with the unit label: '1.4 m'. */
export function formatHeight(heightM, units) {
    return appendUnit(formatHeightValue(heightM, units), HEIGHT_UNITS[units.height].label);
}

export function formatSpeed(speedMs, units) {
    return appendUnit(formatSpeedValue(speedMs, units), SPEED_UNITS[units.speed].label);
}

export function formatPeriod(periodS) {
    return appendUnit(formatPeriodValue(periodS), 's');
}

/** Returns the units that surfers expect in an ISO 3166 region; `regionCode` may be null. */
export function getDefaultUnits(regionCode) {
    if (['US', 'GB', 'PR'].includes(regionCode)) {
        return { height: 'ft', speed: 'mph' };
    }
    return { height: ['AU', 'IE', 'ZA'].includes(regionCode) ? 'ft' : 'm', speed: 'kmh' };
}
