// Writes functions/places/places.json. See docs/place-search.md.
import { writeFile } from 'node:fs/promises';
import { computeDistanceKm } from '@swellback/domain';
import partition from 'lodash/partition.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { PLACE_DATA_URL } from '../../functions/places/placeData.js';
import { loadCoastline } from './coastline.js';
import { describeRegion, loadTowns } from './geoNames.js';
import { mergeDuplicates, removeIdenticalLabels } from './mergeDuplicates.js';
import { createPointGrid } from './pointGrid.js';
import { assertBreaksAreCoastal, readSurfBreaks } from './surfBreaks.js';

const CREDIT =
    'Towns and regions: GeoNames (https://www.geonames.org), CC BY 4.0, merged and filtered by ' +
    'Natural Earth coastlines. Breaks: model-labelled. Written by `npm run generate:places`.';

const MAX_TOWN_COAST_DISTANCE_KM = 15;
const REGION_SEARCH_RADIUS_KM = 400;
const SURF_TOWN_RADIUS_KM = 10;
const MIN_POPULATION = 500;
const BREAK_PROMINENCE = 7.5;
const SURF_TOWN_PROMINENCE_BONUS = 2;
const MAX_TOWN_PROMINENCE = 7.4;

/** A break takes the region of the town in its `locality`, or else of the nearest in its country. */
function convertBreakToPlace(surfBreak, townGrid) {
    const { names, countryCode, locality } = surfBreak;
    const towns = townGrid
        .findPointsWithin(surfBreak, REGION_SEARCH_RADIUS_KM)
        .filter((town) => town.countryCode === countryCode);
    const [regionTown] = sortBy(towns, [
        (town) => !locality.includes(town.names[0]),
        (town) => computeDistanceKm(surfBreak, town),
    ]);
    if (!regionTown) {
        throw new RangeError(
            `No town with countryCode ${countryCode} within ${REGION_SEARCH_RADIUS_KM} km of ${names[0]}`,
        );
    }
    return {
        ...surfBreak,
        isBreak: true,
        population: 0,
        region: regionTown.region,
        regionKeywords: `${locality} ${regionTown.regionKeywords}`.trim(),
    };
}

function computeProminence(place, breakGrid) {
    if (place.isBreak) {
        return BREAK_PROMINENCE;
    }
    const isSurfTown = breakGrid.findPointsWithin(place, SURF_TOWN_RADIUS_KM).length > 0;
    const prominence =
        Math.log10(Math.max(place.population, MIN_POPULATION)) +
        (isSurfTown ? SURF_TOWN_PROMINENCE_BONUS : 0);
    return round(Math.min(prominence, MAX_TOWN_PROMINENCE), 1);
}

/** Writes one record a line in a stable order, so that a regenerated file has a readable diff. */
function serializePlaces(places) {
    const sortedPlaces = sortBy(places, ['countryCode', 'region', 'names.0']);
    const serializeRegion = (place) => JSON.stringify([place.region, place.regionKeywords]);
    const regions = uniq(sortedPlaces.map(serializeRegion));
    const regionIndexes = new Map(regions.map((region, index) => [region, index]));
    const serializePlace = (place) =>
        JSON.stringify([
            place.names,
            regionIndexes.get(serializeRegion(place)),
            round(place.lat, 3),
            round(place.lon, 3),
            place.prominence,
        ]);
    const [breakPlaces, townPlaces] = partition(sortedPlaces, 'isBreak');
    const sections = Object.entries({
        regions,
        modelLabelledBreaks: breakPlaces.map(serializePlace),
        towns: townPlaces.map(serializePlace),
    }).map(([key, lines]) => `"${key}":[\n${lines.join(',\n')}\n]`);
    return `{"credit":${JSON.stringify(CREDIT)},\n${sections.join(',\n')}}\n`;
}

async function buildPlaces() {
    const coastline = loadCoastline();
    const surfBreaks = await readSurfBreaks();
    assertBreaksAreCoastal(surfBreaks, coastline);

    const towns = loadTowns()
        .filter((town) => coastline.isNearPoint(town, MAX_TOWN_COAST_DISTANCE_KM))
        .map((town) => ({ ...town, ...describeRegion(town) }));
    const townGrid = createPointGrid(towns);
    const breakGrid = createPointGrid(surfBreaks);
    const breakPlaces = surfBreaks.map((surfBreak) => convertBreakToPlace(surfBreak, townGrid));
    return removeIdenticalLabels(
        mergeDuplicates([...breakPlaces, ...towns]).map((place) => ({
            ...place,
            prominence: computeProminence(place, breakGrid),
        })),
    );
}

const generatedPlaces = await buildPlaces();
await writeFile(PLACE_DATA_URL, serializePlaces(generatedPlaces));
console.log(`Wrote ${generatedPlaces.length} places to ${PLACE_DATA_URL.pathname}`);
