import { buildImportPlan, mapSpotNames, SKIP_SPOT } from '../../../app/import/importPlan.js';
import { parseSessionCsv } from '../../../utils/sessionCsv/index.js';
import { buildSession, buildSpot, NOW_MS } from '../../support/fixtures.js';

const buildLine = (spotName, date = '2024-08-25') => `${spotName},${date},08:00,90,8`;

async function planImport(lines, choices = {}) {
    const parsedFile = parseSessionCsv(['Spot,Date,Time,Duration,Rating', ...lines].join('\n'));
    const spotMappings = mapSpotNames({
        rows: parsedFile.rows,
        spots: [buildSpot()],
        choices: new Map(Object.entries(choices)),
    });
    const plan = await buildImportPlan({
        parsedFile,
        spotMappings,
        existingSessions: [buildSession()],
        nowMs: NOW_MS,
    });
    return { ...plan, spotMappings };
}

test('a name maps to its spot, ignoring case and outer spaces', async () => {
    const { spotMappings } = await planImport([
        buildLine(' SUPERTUBOS '),
        buildLine('supertubos', '2024-08-26'),
    ]);
    expect(spotMappings).toMatchObject([{ rowCount: 2, spot: { id: 'spot-1' } }]);
});

test('a row is read in the zone of the chosen spot', async () => {
    const { sessionValues } = await planImport([buildLine('Peniche')], { peniche: 'spot-1' });
    expect(sessionValues).toMatchObject([
        { spotId: 'spot-1', startAt: '2024-08-25T07:00:00.000Z' },
    ]);
});

test('a skipped name imports nothing', async () => {
    expect(await planImport([buildLine('Supertubos')], { supertubos: SKIP_SPOT })).toMatchObject({
        sessionValues: [],
        spotMappings: [{ isSkipped: true }],
    });
});

test('a session that is already logged counts as a duplicate', async () => {
    expect(await planImport([buildLine('Supertubos', '2025-10-14')])).toMatchObject({
        sessionValues: [],
        duplicateCount: 1,
    });
});

test('future and unreadable rows are reported in line order', async () => {
    const { rowErrors } = await planImport([
        buildLine('Supertubos', '2026-02-01'),
        buildLine('Supertubos', 'someday'),
    ]);
    expect(rowErrors).toMatchObject([
        { line: 2, message: expect.stringContaining('future') },
        { line: 3 },
    ]);
});
