import deburr from 'lodash/deburr.js';

const FAKE_PLACES = [
    { name: 'Supertubos', region: 'Leiria, Portugal', lat: 39.345, lon: -9.364 },
    { name: 'Nazaré', region: 'Leiria, Portugal', lat: 39.603, lon: -9.068 },
    { name: 'Hossegor', region: 'Nouvelle-Aquitaine, France', lat: 43.665, lon: -1.443 },
    { name: 'Newquay', region: 'Cornwall, United Kingdom', lat: 50.416, lon: -5.073 },
    { name: 'Uluwatu', region: 'Bali, Indonesia', lat: -8.815, lon: 115.086 },
    { name: 'Bells Beach', region: 'Victoria, Australia', lat: -38.371, lon: 144.283 },
];

const normalizeText = (text) => deburr(text).trim().toLowerCase();

/** Has the signature of searchPlaces, and matches the start of a name. */
export async function searchFakePlaces(query) {
    const prefix = normalizeText(query);
    return FAKE_PLACES.filter(({ name }) => prefix && normalizeText(name).startsWith(prefix));
}
