import { readFile } from 'node:fs/promises';
import { pointSchema } from '@swellback/domain';
import { loadCoastline } from '../../../dev/places/coastline.js';
import { assertBreaksAreCoastal, readSurfBreaks } from '../../../dev/places/surfBreaks.js';
import { PLACE_DATA_URL, readPlaces } from '../../../functions/places/placeData.js';

test('the generated file credits GeoNames', async () => {
    const { credit } = JSON.parse(await readFile(PLACE_DATA_URL, 'utf8'));
    expect(credit).toMatch(/GeoNames.*CC BY 4\.0/);
});

test('every place has a name, a region and valid coordinates', async () => {
    const invalidPlaces = (await readPlaces()).filter(
        (place) => !place.names[0] || !place.region || !pointSchema.safeParse(place).success,
    );
    expect(invalidPlaces).toEqual([]);
});

test('the generated file holds every break of the source list', async () => {
    const getKey = ({ names, lat, lon }) => `${names[0]} ${lat} ${lon}`;
    const generatedKeys = new Set((await readPlaces()).map(getKey));
    const breakKeys = (await readSurfBreaks()).map(getKey);
    expect(breakKeys.filter((key) => !generatedKeys.has(key))).toEqual([]);
});

test('the coastline check rejects an inland point and none of the breaks', async () => {
    const inlandBreak = { names: ['Madrid'], lat: 40.42, lon: -3.7 };
    const surfBreaks = [...(await readSurfBreaks()), inlandBreak];
    expect(() => assertBreaksAreCoastal(surfBreaks, loadCoastline())).toThrow(/: Madrid$/);
});
