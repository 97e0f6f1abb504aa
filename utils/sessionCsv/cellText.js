import truncate from 'lodash/truncate.js';

export const BYTE_ORDER_MARK = '\uFEFF';

const MAX_QUOTED_LENGTH = 40;

// Leading apostrophes are part of the pattern, so that text that looks escaped is escaped again.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text) {
    return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
    return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Parses digits with a decimal point or a decimal comma. */
export function parseDecimal(text) {
    return Number(text.replace(',', '.'));
}

/** Rewrites full-width characters and a spreadsheet's scientific notation as plain ASCII. */
export function normalizeNumerals(text) {
    return /^\d([.,]\d+)?e[+-]\d+$/i.test(text)
        ? String(parseDecimal(text))
        : text.replace(/[\uFF01-\uFF5E]+/g, (characters) => characters.normalize('NFKC'));
}

/** Quotes a cell's text for a message. */
export function quoteText(text) {
    return `“${truncate(text, { length: MAX_QUOTED_LENGTH, omission: '…' })}”`;
}
