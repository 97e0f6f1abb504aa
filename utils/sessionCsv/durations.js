import { parseDecimal } from './cellText.js';
import { normalizeHeader } from './columns.js';

const MINUTES_PER_UNIT = { minutes: 1, hours: 60, seconds: 1 / 60 };

const NUMBER = '(\\d{1,6}(?:[.,]\\d+)?|[.,]\\d+)';
const UNIT_NAMES = {
    minutes: '(?:m|mn|mins?|minutes?|minutos?|minuten)',
    hours: '(?:h|hrs?|hours?|horas?|heures?|std|stunden?|u|uur)',
    seconds: '(?:s|secs?|seconds?)',
};

const UNITLESS_PATTERN = new RegExp(`^${NUMBER}$`);
const CLOCK_PATTERN = new RegExp(`^(\\d{1,2}):([0-5]\\d)(?::([0-5]\\d))?${UNIT_NAMES.hours}?$`);
const UNITS_PATTERN = new RegExp(
    `^(?:pt)?(?:${NUMBER}${UNIT_NAMES.hours}\\.?(?:,|and|&)?)?` +
        `(?:${NUMBER}(?:${UNIT_NAMES.minutes}\\.?|['’]|$))?(?:${NUMBER}${UNIT_NAMES.seconds})?$`,
);

/** '1.30' hours is 78 minutes as a decimal and 90 as a clock reading. */
const AMBIGUOUS_HOURS_PATTERN = /[.,](10|15|20|30|40|45)$/;

/** Returns the unit that a duration column's header names, or undefined. */
export function findHeaderUnit(header) {
    const normalizedHeader = normalizeHeader(header);
    return Object.keys(UNIT_NAMES).find((unit) =>
        new RegExp(`\\b${UNIT_NAMES[unit]}\\b`).test(normalizedHeader),
    );
}

export function isUnitlessDuration(text) {
    return UNITLESS_PATTERN.test(text);
}

function splitDuration(text, defaultUnit) {
    if (isUnitlessDuration(text)) {
        return { [defaultUnit]: text };
    }
    // Removing the space would turn '1 30' into 130.
    if (/\d\s+\d/.test(text)) {
        return null;
    }
    const compactText = text.toLowerCase().replace(/\s/g, '');
    const match = CLOCK_PATTERN.exec(compactText) ?? UNITS_PATTERN.exec(compactText);
    return match && { hours: match[1], minutes: match[2], seconds: match[3] };
}

/** Returns whole minutes, or null. A number without a unit is in `defaultUnit`. */
export function parseDuration(text, defaultUnit) {
    const amounts = splitDuration(text, defaultUnit);
    if (!amounts || AMBIGUOUS_HOURS_PATTERN.test(amounts.hours ?? '')) {
        return null;
    }
    const durationMin = Object.entries(amounts).reduce(
        (sum, [unit, amount = '0']) => sum + parseDecimal(amount) * MINUTES_PER_UNIT[unit],
        0,
    );
    return Math.round(durationMin);
}
