import deburr from 'lodash/deburr.js';
import words from 'lodash/words.js';
import { SESSION_CSV_FIELDS } from './fields.js';

const MAX_HEADER_LENGTH = 100;

// Rules apply in order: whole headers, then keywords within a header, then vague headers.
// prettier-ignore
const HEADER_RULES = [
    ['spotName', /^((surf ?)?(spot|break|beach|location)( ?name)?|praia|playa|plage|strand)$/],
    ['date', /^((session |surf )?date|datum|data|fecha)$/],
    ['startTime', /^(start(ed)?( ?time| at)?|time in|time of day|inicio|debut|beginn?|startzeit)$/],
    ['endTime', /^((end|finish)(ed)?( ?time| at)?|time out|fim|fin|ende|einde?)$/],
    ['durationMin', /^(duration|minutes|mins?|hours|hrs|duracao|duracion|duree|dauer|duur)$/],
    ['rating', /^((session |overall |my )?(rating|score)|puntuacion|bewertung|cijfer)$/],
    ['board', /^((surf ?)?board( used| name)?|prancha|tabla|planche|brett)$/],
    ['notes', /^(notes|comments?|notas|comentarios|commentaires?|notizen|opmerkingen)$/],

    ['date', /\b(date|datetime)\b/],
    ['notes', /\b(notes?|comments?|remarks?|description)\b/],
    ['durationMin', /\b(duration|how long|session length|time in (the )?water|water time|time (surfed|spent)|minutes|mins?|hours|hrs)\b|^length\b/],
    ['rating', /^(?!waves? ).*\b(rating|rate|score|stars|stoke|quality|how good|out of (5|10))\b/],
    ['startTime', /\b(start(ed)?|paddled? out|what time)\b/],
    ['endTime', /\b(end(ed)?|finish(ed)?|stop)\b/],
    ['spotName', /\b(spots?|location|beach|break|place|where)\b/],
    ['board', /\b(surf)?boards?\b(?! (length|size|volume))/],

    ['startTime', /^((session |local )?time\b|(from|in|hour|hora|heure|uhrzeit|zeit|tijd)$)/],
    ['endTime', /^(to|until|out)$/],
    ['date', /^(day|when)$/],
    ['date', /^time ?stamp$/],
    ['spotName', /^(site|venue|local|lugar|lieu|ort)$/],
    ['rating', /^(grade|overall|fun|nota|how was it)$/],
    ['rating', /^waves? (rating|score|quality)\b/],
];

/** Headers such as 'Wind rating' and 'Time of high tide' describe conditions, not the session. */
const CONDITION_PATTERN =
    /\b(tide|wind|swell|crowd|weather|forecast|zone|height|heart|drive|travel|water quality|(break|beach|spot) type)\b/;

/** Matches what would read as a unit in 'Time (24 hrs)', 'Hour(s)' and 'Today’s duration'. */
const FALSE_UNIT_PATTERN = /\b(?:12|24)[ -]?h(?:rs?|ours?)?\b|['’]s\b|(hour|hr|min|minute)\(s\)/gi;

/** Returns lower-case words without accents: 'durationMin' and 'Duration (min)' are equal. */
export function normalizeHeader(header) {
    const text = header
        .slice(0, MAX_HEADER_LENGTH)
        .replace(FALSE_UNIT_PATTERN, (match, unitName) => (unitName ? `${unitName}s` : ''));
    return words(deburr(text)).join(' ').toLowerCase();
}

/** Returns each field's column index in `headers`, or null. A column gets at most one field. */
export function detectColumns(headers) {
    const columns = Object.fromEntries(SESSION_CSV_FIELDS.map(({ key }) => [key, null]));
    const unassignedHeaders = headers
        .map(normalizeHeader)
        .map((header) => (CONDITION_PATTERN.test(header) ? '' : header));
    for (const [fieldKey, pattern] of HEADER_RULES) {
        const columnIndex = unassignedHeaders.findIndex((header) => pattern.test(header));
        if (columns[fieldKey] === null && columnIndex >= 0) {
            columns[fieldKey] = columnIndex;
            unassignedHeaders[columnIndex] = '';
        }
    }
    return columns;
}
