import { DAY_MS, formatIsoTime } from '@swellback/domain';
import range from 'lodash/range.js';
import { listHoursMs } from '../../../../functions/forecast/hours.js';
import {
    createTideTable,
    formatTideSource,
    predictTideEvents,
} from '../../../../functions/forecast/tides/index.js';
import { buildTideModel } from '../../../support/fixtures.js';

const START_MS = Date.parse('2026-01-13T01:00:00Z');
const END_MS = START_MS + 8 * DAY_MS;
const INTERVAL = { startTime: formatIsoTime(START_MS), endTime: formatIsoTime(END_MS) };

/** S2 has a period of exactly 12 hours: with phase 0, high water is at 00:00 and 12:00 UTC. */
function buildSolarModel({ phase = 0, ...overrides } = {}) {
    return buildTideModel({ constituents: [{ name: 'S2', amplitude: 1, phase }], ...overrides });
}

test('events have a time, a type and a height above mean sea level', () => {
    expect(predictTideEvents(buildSolarModel(), INTERVAL).slice(0, 2)).toEqual([
        { time: '2026-01-13T06:00:00.000Z', type: 'low', heightM: -1 },
        { time: '2026-01-13T12:00:00.000Z', type: 'high', heightM: 1 },
    ]);
});

test('an event near a block boundary is listed exactly once', () => {
    const eventCounts = range(-1.5, 1.5, 0.05).map(
        (phase) => predictTideEvents(buildSolarModel({ phase }), INTERVAL).length,
    );
    expect(new Set(eventCounts)).toEqual(new Set([32]));
});

test.each([
    ['02:00', { tideHeightM: 0.5, tideTrend: 'falling' }],
    ['06:00', { tideHeightM: -1, tideTrend: 'slack' }],
    ['09:00', { tideHeightM: 0, tideTrend: 'rising' }],
])('the tide at %s is %j', (time, expected) => {
    const timeMs = Date.parse(`2026-01-13T${time}Z`);
    expect(createTideTable(buildSolarModel()).getTideAtHour(timeMs)).toEqual(expected);
});

test.each([
    [31, 'rising'],
    [30, 'slack'],
    [-30, 'slack'],
    [-31, 'falling'],
])('with high water in %d minutes the trend is %s', (delayMin, expectedTrend) => {
    const tideTable = createTideTable(buildSolarModel({ phase: delayMin / 2 }));
    expect(tideTable.getTideAtHour(Date.parse('2026-01-13T12:00Z')).tideTrend).toBe(expectedTrend);
});

describe('a mixed tide with reversals under 3 cm', () => {
    const tideTables = range(0, 360, 15).map((phase) => {
        const constituents = [
            { name: 'K1', amplitude: 0.5, phase: 0 },
            { name: 'M2', amplitude: 0.2, phase },
        ];
        return createTideTable(buildTideModel({ constituents }));
    });

    test('alternates between high and low water', () => {
        const repeatedEvents = tideTables.flatMap((tideTable) =>
            tideTable
                .getEvents(INTERVAL)
                .filter((event, index, events) => event.type === events[index - 1]?.type),
        );
        expect(repeatedEvents).toEqual([]);
    });

    test('is never falling while the level rises', () => {
        const trendsWhileRising = tideTables.flatMap((tideTable) => {
            const tides = listHoursMs(START_MS, END_MS).map(tideTable.getTideAtHour);
            const getRiseM = (index) =>
                tides[index + 1]?.tideHeightM - tides[index - 1]?.tideHeightM;
            return tides
                .filter((_, index) => getRiseM(index) > 0.1)
                .map(({ tideTrend }) => tideTrend);
        });
        expect(new Set(trendsWhileRising)).not.toContain('falling');
    });
});

describe('a 1 cm tide on a larger seasonal cycle', () => {
    const tideModel = buildTideModel({
        constituents: [
            { name: 'M2', amplitude: 0.01, phase: 0 },
            { name: 'MF', amplitude: 0.04, phase: 0 },
            { name: 'SA', amplitude: 0.2, phase: 0 },
        ],
    });

    test('has no events', () => {
        expect(predictTideEvents(tideModel, INTERVAL)).toEqual([]);
    });

    test('is always slack', () => {
        const tides = listHoursMs(START_MS, END_MS).map(createTideTable(tideModel).getTideAtHour);
        expect(new Set(tides.map(({ tideTrend }) => tideTrend))).toEqual(new Set(['slack']));
    });
});

test.each([
    [{ type: 'ratio', high: 1.2, low: 0.5 }, [-1.5, 1.6]],
    [{ type: 'fixed', high: 0.3, low: -0.1 }, [-1.1, 1.3]],
])('the height offsets %j apply above chart datum', (height, expectedHeightsM) => {
    const offsets = { height, time: { high: 0, low: 0 }, referenceDatumOffsetM: 2 };
    const events = predictTideEvents(buildSolarModel({ offsets }), INTERVAL);
    expect(events.slice(0, 2).map(({ heightM }) => heightM)).toEqual(expectedHeightsM);
});

test('time offsets move high and low water separately', () => {
    const offsets = {
        height: { type: 'ratio', high: 1, low: 1 },
        time: { high: 25, low: -10 },
        referenceDatumOffsetM: 2,
    };
    const [low, high] = predictTideEvents(buildSolarModel({ offsets }), INTERVAL);
    expect([low.time, high.time]).toEqual(['2026-01-13T05:50:00.000Z', '2026-01-13T12:25:00.000Z']);
});

test.each([
    [{ distanceKm: 2.3 }, 'Peniche, 2 km away'],
    [{ distanceKm: 0.2 }, 'Peniche, under 1 km away'],
    [{ kind: 'modelled', name: 'Modelled sea level', distanceKm: null }, 'Modelled sea level'],
])('formatTideSource formats %j', (overrides, expectedText) => {
    expect(formatTideSource(buildTideModel(overrides))).toBe(expectedText);
});
