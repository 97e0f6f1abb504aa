// English, Portuguese, Spanish, French, German and Dutch, in lower case without accents.
const MONTH_NAMES = [
    'january janeiro enero janvier januari',
    'february fevereiro febrero fevrier februari',
    'march marco marzo mars maart mrt mrz',
    'april abril avril',
    'maio mayo mei',
    'june junho junio juin',
    'july julho julio juillet',
    'augustus agosto aout',
    'september setembro septiembre septembre',
    'october outubro octubre octobre oktober',
    'november novembro noviembre novembre',
    'december dezembro diciembre decembre dezember',
];

const WEEKDAY_NAMES = [
    'monday segunda lunes lundi montag maandag',
    'tuesday terca martes mardi dienstag dinsdag',
    'wednesday weds quarta miercoles mercredi mittwoch woensdag',
    'thursday quinta jueves jeudi donnerstag donderdag',
    'friday sexta viernes vendredi freitag vrijdag',
    'saturday sabado samedi samstag zaterdag',
    'sunday domingo dimanche sonntag zondag',
];

const MIN_MONTH_PREFIX_LENGTH = 3;

const hasNameWithPrefix = (names, prefix) => ` ${names}`.includes(` ${prefix}`);

/** Returns 1 to 12 for a month's name or its unambiguous abbreviation, or else null. */
export function findMonthNumber(word) {
    if (word.length < MIN_MONTH_PREFIX_LENGTH) {
        return null;
    }
    const matches = MONTH_NAMES.filter((names) => hasNameWithPrefix(names, word));
    return matches.length === 1 ? MONTH_NAMES.indexOf(matches[0]) + 1 : null;
}

export function isWeekdayName(word) {
    return WEEKDAY_NAMES.some((names) => hasNameWithPrefix(names, word));
}
