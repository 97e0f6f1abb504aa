import { convertLocalToUtc, addDaysToDate, validateSessionInput } from '@swellback/domain';
import { csvParse } from 'd3-dsv';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { formatSessionCsv, parseSessionCsv } from '../../../utils/sessionCsv/index.js';
import { formatTimeOfDay } from '../../../utils/sessionCsv/times.js';
import { buildSession, buildSpot, NOW_MS } from '../../support/fixtures.js';

function exportSession(overrides, spot = buildSpot()) {
    return csvParse(
        formatSessionCsv({ sessions: [buildSession(overrides)], spots: [spot] }).slice(1),
    )[0];
}

test('starts with a byte-order mark and the importable columns', () => {
    expect(formatSessionCsv({ sessions: [], spots: [] })).toMatch(
        /^\uFEFFspot,date,start,duration_min,rating,board,notes,/,
    );
});

test('writes the date and time at the spot', () => {
    expect(exportSession({}, buildSpot({ timezone: 'Pacific/Honolulu' }))).toMatchObject({
        date: '2025-10-13',
        start: '21:00',
        timezone: 'Pacific/Honolulu',
    });
});

test('writes conditions and sources, with negative numbers unescaped', () => {
    expect(exportSession()).toMatchObject({
        wave_height_m: '1.7',
        swell_period_s: '12',
        wind_speed_m_s: '2',
        tide_height_m: '-0.5',
        marine_source: 'meteofrance_wave',
        wind_source: 'ecmwf_ifs',
        tide_source: 'Peniche, 2 km away',
    });
});

test('leaves the conditions of a pending session empty', () => {
    expect(exportSession({ snapshot: null, snapshotState: 'pending' })).toMatchObject({
        conditions_state: 'pending',
        wave_height_m: '',
        marine_source: '',
    });
});

test.each(['=1+1', '+2 ft', '-5', '@home', '\tx', '\rx', "'=1"])('escapes the text %j', (notes) => {
    expect(exportSession({ notes }).notes).toBe(`'${notes}`);
});

test('throws for a session whose spot is not given', () => {
    expect(() => exportSession({ spotId: 'spot-9' })).toThrow('spot-9');
});

test('gives spots with the same name different names', () => {
    const spots = ['Main Beach', 'main beach', 'Main Beach (2)'].map((name, index) =>
        buildSpot({ id: `spot-${index}`, name }),
    );
    const sessions = spots.map((spot) => buildSession({ spotId: spot.id }));
    const { rows } = parseSessionCsv(formatSessionCsv({ sessions, spots }));
    expect(rows.map(({ spotName }) => spotName)).toEqual([
        'Main Beach',
        'main beach (3)',
        'Main Beach (2)',
    ]);
});

test('export then import gives the same sessions', () => {
    const unit = fc.oneof(
        fc.constantFrom(...'\'=+-@",;|\t\r\n \0\uFFFD'),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    );
    const textArbitrary = fc
        .tuple(fc.constantFrom('', "'", "''", "'=", "'\t", '='), fc.string({ unit, maxLength: 8 }))
        .map((parts) => parts.join('').trim());
    const spotArbitrary = fc.record({
        name: textArbitrary.filter(Boolean),
        timezone: fc.constantFrom('Europe/Lisbon', 'America/St_Johns', 'Pacific/Auckland'),
    });
    const inputsArbitrary = fc.uniqueArray(
        fc.record({
            dayOffset: fc.nat(3000),
            time: fc.nat(1439).map(formatTimeOfDay),
            durationMin: fc.integer({ min: 15, max: 600 }),
            rating: fc.integer({ min: 1, max: 10 }),
            board: textArbitrary.map((text) => text || null),
            notes: textArbitrary,
        }),
        { minLength: 1, selector: ({ dayOffset }) => dayOffset },
    );

    fc.assert(
        fc.property(spotArbitrary, inputsArbitrary, ({ name, timezone }, inputs) => {
            const expectedSessions = inputs.map(({ dayOffset, time, ...details }) => ({
                startAt: convertLocalToUtc(
                    { date: addDaysToDate('2017-01-01', dayOffset), time },
                    timezone,
                ),
                ...details,
            }));
            const { rows } = parseSessionCsv(
                formatSessionCsv({
                    sessions: expectedSessions.map(buildSession),
                    spots: [buildSpot({ name, timezone })],
                }),
            );
            expect(
                rows.map((row) => validateSessionInput(row, { timezone, nowMs: NOW_MS }).values),
            ).toEqual(sortBy(expectedSessions, 'startAt'));
            expect(rows.map(({ spotName }) => spotName)).toEqual(inputs.map(() => name));
        }),
    );
});
