import { readFile } from 'node:fs/promises';

export const PLACE_DATA_URL = new URL('./places.json', import.meta.url);

/**
 * Reads the generated file as `[{ names, region, regionKeywords, lat, lon, prominence }]`.
 * `names` holds the display name, then its aliases.
 */
export async function readPlaces() {
    const { regions, modelLabelledBreaks, towns } = JSON.parse(
        await readFile(PLACE_DATA_URL, 'utf8'),
    );
    return [...modelLabelledBreaks, ...towns].map(([names, regionIndex, lat, lon, prominence]) => {
        const [region, regionKeywords] = regions[regionIndex];
        return { names, region, regionKeywords, lat, lon, prominence };
    });
}
