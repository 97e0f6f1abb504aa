import { stationsById } from '@neaps/tide-database';
import { createTidePredictor, useStation as createStationPredictor } from '@neaps/tide-predictor';
import { convertToRadians, DAY_MS } from '@swellback/domain';
import { predictTideEvents, resolveTideModel } from '../../../../functions/forecast/tides/index.js';
import { isUsableStation } from '../../../../functions/forecast/tides/stations.js';

const START_MS = Date.parse('2024-01-01');
const MID_ATLANTIC = { lat: 30, lon: -40 };
const CONSTITUENTS = [
    { name: 'M2', amplitude: 1, phase: 65 },
    { name: 'S2', amplitude: 0.35, phase: 90 },
    { name: 'K1', amplitude: 0.08, phase: 310 },
    { name: 'SA', amplitude: 0.1, phase: 200 },
];
const SUBORDINATE_STATION = stationsById.get('noaa/9413745');
const LAGOON_STATION = stationsById.get('ticon/watsonville_slough-wat-usa-cm');
const NON_COMMERCIAL_STATION = stationsById.get('ticon/penichetg-pen-prt-cmems');

function buildSeaLevels(constituents, dayCount = 365) {
    const request = {
        start: new Date(START_MS),
        end: new Date(START_MS + dayCount * DAY_MS),
        timeFidelity: 3600,
    };
    // The provider's zero is the global mean, so a local series has an offset.
    return createTidePredictor(constituents, { offset: -0.4 })
        .getTimelinePrediction(request)
        .map(({ time, level }) => ({ time: time.toISOString(), heightM: level }));
}

function resolveAtStation(station, constituents = station.harmonic_constituents) {
    const seaLevels = buildSeaLevels(constituents);
    return resolveTideModel({ lat: station.latitude, lon: station.longitude, seaLevels });
}

describe('fit', () => {
    test('recovers the constituents despite storm surges and gaps', async () => {
        const seaLevels = buildSeaLevels(CONSTITUENTS).map(({ time, heightM }, index) => ({
            time,
            heightM: index % 500 < 24 ? null : heightM + 0.1 * Math.sin(index / 17),
        }));
        const { constituents } = await resolveTideModel({ ...MID_ATLANTIC, seaLevels });
        CONSTITUENTS.forEach(({ name, amplitude, phase }) => {
            const fitted = constituents.find((constituent) => constituent.name === name);
            const phaseErrorM = amplitude * convertToRadians(fitted.phase - phase);
            expect(Math.hypot(fitted.amplitude - amplitude, phaseErrorM)).toBeLessThan(0.003);
        });
    });

    test("takes the year's lowest level as its datum", async () => {
        const seaLevels = buildSeaLevels([{ name: 'S2', amplitude: 0.8, phase: 0 }], 30);
        expect(await resolveTideModel({ ...MID_ATLANTIC, seaLevels })).toMatchObject({
            kind: 'modelled',
            datumOffsetM: 0.8,
        });
    });

    test('omits the constituents that a month cannot separate', async () => {
        const seaLevels = buildSeaLevels(CONSTITUENTS, 30);
        const { constituents } = await resolveTideModel({ ...MID_ATLANTIC, seaLevels });
        expect(constituents.filter(({ name }) => ['SA', 'K2', 'P1'].includes(name))).toEqual([]);
    });

    test('rejects a series shorter than a spring–neap cycle', async () => {
        const seaLevels = buildSeaLevels(CONSTITUENTS, 2);
        await expect(resolveTideModel({ ...MID_ATLANTIC, seaLevels })).rejects.toThrow(
            'at least 360 heights, received 49',
        );
    });
});

describe('station selection', () => {
    test('skips a nearer lagoon station for one that agrees with the sea', async () => {
        const tideModel = await resolveAtStation(
            LAGOON_STATION,
            SUBORDINATE_STATION.harmonic_constituents,
        );
        expect(tideModel.kind).toBe('station');
        expect(tideModel.name).not.toBe(LAGOON_STATION.name);
    });

    test('uses the fit when every station is hours out of phase', async () => {
        const constituents = SUBORDINATE_STATION.harmonic_constituents.map((constituent) => ({
            ...constituent,
            phase: constituent.phase + 90,
        }));
        expect((await resolveAtStation(SUBORDINATE_STATION, constituents)).kind).toBe('modelled');
    });

    test('ignores a non-commercial station on site', async () => {
        expect((await resolveAtStation(NON_COMMERCIAL_STATION)).kind).toBe('modelled');
    });

    test.each([{ kind: 'current' }, { harmonic_constituents: [] }])(
        'a station with %j is unusable',
        (overrides) => {
            const station = {
                kind: 'tide',
                license: { commercial_use: true },
                harmonic_constituents: CONSTITUENTS,
            };
            expect([station, { ...station, ...overrides }].map(isUsableStation)).toEqual([
                true,
                false,
            ]);
        },
    );

    test("keeps a subordinate station's offsets", async () => {
        expect(await resolveAtStation(SUBORDINATE_STATION)).toMatchObject({
            name: 'Santa Cruz',
            attribution: SUBORDINATE_STATION.attribution,
            offsets: { time: { high: -6, low: -11 }, height: { type: 'ratio' } },
        });
    });

    test("a subordinate height plus datumOffsetM is the station's height above chart datum", async () => {
        const tideModel = await resolveAtStation(SUBORDINATE_STATION);
        const [startTime, endTime] = ['2026-01-13T00:00:00.000Z', '2026-01-14T00:00:00.000Z'];
        const { extremes } = createStationPredictor(SUBORDINATE_STATION).getExtremesPrediction({
            start: new Date(startTime),
            end: new Date(endTime),
        });
        const heightsM = predictTideEvents(tideModel, { startTime, endTime }).map(
            ({ heightM }) => heightM + tideModel.datumOffsetM,
        );
        expect(heightsM).toHaveLength(extremes.length);
        extremes.forEach(({ level }, index) =>
            expect(Math.abs(heightsM[index] - level)).toBeLessThan(0.011),
        );
    });
});
