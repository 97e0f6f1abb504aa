import { computeDistanceKm } from '@swellback/domain';
import uniqBy from 'lodash/uniqBy.js';
import { searchPlaces } from '../../../functions/places/index.js';

test.each([
    ['nazare', 'Nazaré', 'Leiria, Portugal'],
    ['NAZARE\u0301 ', 'Nazaré', 'Leiria, Portugal'],
    ['klitmoller', 'Klitmøller', 'North Denmark, Denmark'],
    ['Uluwatu', 'Uluwatu', 'Bali, Indonesia'],
    ['uluw', 'Uluwatu', 'Bali, Indonesia'],
    ['bells', 'Bells Beach', 'Victoria, Australia'],
    ['Hosegor', 'Hossegor', 'New Aquitaine, France'],
    ['ericiera', 'Ericeira', 'Lisbon, Portugal'],
    ['ribeira dilhas', "Ribeira d'Ilhas", 'Lisbon, Portugal'],
    ['Ribeira d’Ilhas', "Ribeira d'Ilhas", 'Lisbon, Portugal'],
    ['ribeira d ilhas', "Ribeira d'Ilhas", 'Lisbon, Portugal'],
    ['J-Bay', 'Jeffreys Bay', 'Eastern Cape, South Africa'],
    ['newquay uk', 'Newquay', 'Cornwall, United Kingdom'],
    ['saint ives cornwall', 'St Ives', 'Cornwall, United Kingdom'],
    ['santa cruz california', 'Santa Cruz', 'California, United States'],
    ['sydney', 'Sydney', 'New South Wales, Australia'],
])('ranks the intended place first for %j', async (query, name, region) => {
    const [place] = await searchPlaces(query);
    expect(place).toEqual({ name, region, lat: expect.any(Number), lon: expect.any(Number) });
});

test('returns the coordinates of a town', async () => {
    const [place] = await searchPlaces('Sayulita');
    expect(computeDistanceKm(place, { lat: 20.87, lon: -105.44 })).toBeLessThan(2);
});

test('lists the breaks of a town after the town', async () => {
    const names = (await searchPlaces('peniche')).map(({ name }) => name);
    expect(names[0]).toBe('Peniche');
    expect(names).toContain('Supertubos');
});

test('ranks a break above larger towns with its name', async () => {
    const [place] = await searchPlaces('santa teresa');
    expect(place.region).toContain('Costa Rica');
});

test('ranks a typed prefix above a larger place that is one typo away', async () => {
    const [place] = await searchPlaces('manl');
    expect(place.name).toMatch(/^Manl/);
});

test('lists a break and the town of the same name once', async () => {
    const places = await searchPlaces('mundaka');
    expect(places.filter(({ name }) => name === 'Mundaka')).toHaveLength(1);
});

test('returns at most 8 places, all with different labels', async () => {
    const places = await searchPlaces('san jose');
    expect(places).toHaveLength(8);
    expect(uniqBy(places, ({ name, region }) => `${name}/${region}`)).toEqual(places);
});

test.each(['', '  ', '?!', 'zzzzqqqq'])('returns no places for %j', async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
});
