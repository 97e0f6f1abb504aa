import { parseDecimal } from './cellText.js';

const RATING_PATTERN =
    /^(\d{1,3}(?:[.,]\d+)?)(?:\s*(?:\/|out of|of)\s*(5|10|100))?(?:\s*stars?)?$/i;
const STAR_ROW_PATTERN = /^(?=.{5}$)(★+)☆*$/;
const HEADER_SCALE_PATTERN = /(?:\/|out of|\b[01]\s?(?:-|–|to))\s?(5|10|100)\b/i;

/** Returns the top of the scale in a header such as 'Rating (1-5)', or null. */
export function findHeaderScale(header) {
    const match = HEADER_SCALE_PATTERN.exec(header);
    return match && Number(match[1]);
}

/** Returns `{ points, scale }`, or null. `scale` is null where the text does not state it. */
export function parseRating(text) {
    const match = RATING_PATTERN.exec(text);
    if (match) {
        return { points: parseDecimal(match[1]), scale: match[2] ? Number(match[2]) : null };
    }
    const starMatch = STAR_ROW_PATTERN.exec(text);
    return starMatch && { points: starMatch[1].length, scale: text.length };
}
