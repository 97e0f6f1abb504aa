import deburr from 'lodash/deburr.js';

const APOSTROPHE_PATTERN = /['`´‘’ʻʼ]/g;
const ABBREVIATIONS = new Map([
    ['st', 'saint'],
    ['mt', 'mount'],
]);

/** Splits text into lower-case terms without accents or apostrophes: "d'Ilhas" gives 'dilhas'. */
export function getSearchTerms(text) {
    const normalizedText = deburr(text.normalize('NFD'))
        .toLowerCase()
        .replace(APOSTROPHE_PATTERN, '');
    const terms = normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
    return terms.map((term) => ABBREVIATIONS.get(term) ?? term);
}

/** Returns the search terms plus the parts around each apostrophe, so that 'ilhas' matches too. */
export function getIndexTerms(text) {
    const spacedText = text.replace(APOSTROPHE_PATTERN, ' ');
    return getSearchTerms(spacedText === text ? text : `${text} ${spacedText}`);
}
