import { computeDistanceKm } from '@swellback/domain';
import { searchPlaces } from '../../../functions/places/index.js';

const MAX_ERROR_KM = 15;

/** Surf towns that are not in the list of breaks, with model-labelled coordinates. */
const SURF_TOWNS = [
    ['Sayulita', 20.87, -105.44],
    ['Huanchaco', -8.08, -79.12],
    ['Mancora', -4.11, -81.05],
    ['Itacare', -14.28, -39],
    ['Ubatuba', -23.43, -45.07],
    ['Mar del Plata', -38, -57.55],
    ['La Paloma', -34.66, -54.16],
    ['Bocas del Toro', 9.34, -82.24],
    ['Ucluelet', 48.94, -125.55],
    ['Cocoa Beach', 28.32, -80.61],
    ['Wrightsville Beach', 34.21, -77.8],
    ['Narragansett', 41.43, -71.46],
    ['Pismo Beach', 35.14, -120.64],
    ['Cannon Beach', 45.89, -123.96],
    ['Haleiwa', 21.59, -158.11],
    ['Bude', 50.83, -4.54],
    ['Woolacombe', 51.17, -4.21],
    ['Saltburn', 54.58, -0.97],
    ['Porthcawl', 51.48, -3.7],
    ['Portrush', 55.2, -6.65],
    ['Strandhill', 54.27, -8.6],
    ['Tramore', 52.16, -7.15],
    ['Mimizan', 44.2, -1.23],
    ['Hendaye', 43.36, -1.77],
    ['Quiberon', 47.48, -3.12],
    ['Tapia de Casariego', 43.57, -6.94],
    ['Conil', 36.28, -6.09],
    ['Corralejo', 28.73, -13.87],
    ['Espinho', 41.01, -8.64],
    ['Vila Nova de Milfontes', 37.72, -8.78],
    ['Sidi Ifni', 29.38, -10.17],
    ['Essaouira', 31.51, -9.77],
    ['Zandvoort', 52.37, 4.53],
    ['Westerland', 54.91, 8.31],
    ['Levanto', 44.17, 9.61],
    ['Weligama', 5.97, 80.43],
    ['Baler', 15.76, 121.56],
    ['Pacitan', -8.2, 111.1],
    ['Ballito', -29.54, 31.21],
    ['Tofo', -23.85, 35.54],
    ['Ulladulla', -35.36, 150.47],
    ['Lorne', -38.54, 143.98],
    ['Whangamata', -37.21, 175.87],
    ['Mount Maunganui', -37.64, 176.19],
    ['Varkala', 8.73, 76.72],
];

test('the first result is the intended town, except for one that the data lacks', async () => {
    const missedNames = [];
    for (const [name, lat, lon] of SURF_TOWNS) {
        const [place] = await searchPlaces(name);
        if (!place || computeDistanceKm(place, { lat, lon }) > MAX_ERROR_KM) {
            missedNames.push(name);
        }
    }
    expect(missedNames).toEqual(['Tofo']);
});
