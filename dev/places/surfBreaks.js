import { readFile } from 'node:fs/promises';
import { csvParse } from 'd3-dsv';

/** Allows for offshore reefs, such as Cloudbreak in Fiji. */
const MAX_BREAK_COAST_DISTANCE_KM = 8;

/** Reads the breaks, whose names and coordinates a language model wrote from memory. */
export async function readSurfBreaks() {
    const text = await readFile(new URL('./modelLabelledBreaks.csv', import.meta.url), 'utf8');
    return csvParse(text, ({ name, aliases, locality, countryCode, lat, lon }) => ({
        names: [name, ...aliases.split('|').filter(Boolean)],
        locality,
        countryCode,
        lat: Number(lat),
        lon: Number(lon),
    }));
}

export function assertBreaksAreCoastal(surfBreaks, coastline) {
    const invalidNames = surfBreaks
        .filter((surfBreak) => !coastline.isNearPoint(surfBreak, MAX_BREAK_COAST_DISTANCE_KM))
        .map(({ names }) => names[0]);
    if (invalidNames.length > 0) {
        throw new RangeError(
            `Breaks over ${MAX_BREAK_COAST_DISTANCE_KM} km from a coastline: ${invalidNames.join(', ')}`,
        );
    }
}
