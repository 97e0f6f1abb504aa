import { csvParse } from 'd3-dsv';
import { text as readText } from 'node:stream/consumers';
import { expect, test } from './support/test.js';

const VALID_ROWS = ['supertubos,2024-03-14,08:00,90,9', 'Supertubos,2024-03-20,16:30,60,6'];

async function reviewDiary(app, rows) {
    await app.openSetting('Import a surf diary');
    await app.pickCsvFile(['Spot,Date,Time,Duration,Rating', ...rows].join('\n'));
}

test('the review explains an unusable row and writes nothing', async ({ app, account, spot }) => {
    await reviewDiary(app, [...VALID_ROWS, `${spot.name},2024-03-21,08:00,60,11`]);
    await app.expectText(/^Line 4 .*11/);
    await expect(app.getButton('Import 2 sessions')).toBeEnabled();
    await account.expectDocuments('sessions', []);
});

test('a diary imported twice gives each session once, with conditions', async ({
    app,
    account,
    spot,
}) => {
    await reviewDiary(app, VALID_ROWS);
    await app.pressButton('Import 2 sessions');
    await app.pressButton('Open History');
    await expect(app.getSessionRows()).toHaveCount(2);

    await reviewDiary(app, VALID_ROWS);
    await app.expectText('There’s nothing new to import');
    await expect(app.getButton('Import')).toBeDisabled();
    const readySession = { spotId: spot.id, snapshotState: 'ready' };
    await account.expectDocuments('sessions', [readySession, readySession]);
});

test('ambiguous dates need an answer before the import', async ({ app, spot }) => {
    await reviewDiary(app, [`${spot.name},03/04/2024,08:00,90,9`]);
    await app.expectText('Answer each question to continue');
    await app.pressButton('Date order: Choose');
    await app.chooseOption('Month first');
    await app.pressButton('Import 1 session');
    await app.pressButton('Open History');
    await expect(app.getSessionRows()).toHaveAccessibleName(/^4 March 2024/);
});

test('an unknown spot name becomes a new spot', async ({ app, spot }) => {
    await reviewDiary(app, [
        'The Cove,2024-05-20,08:00,90,9',
        `${spot.name},2024-05-19,08:00,90,5`,
    ]);
    await app.pressButton('The Cove: Choose');
    await app.chooseOption('Add as a new spot');
    await app.dropPinAt('Nazaré');
    await app.saveSpotFacingWest();
    await app.pressButton('Import 2 sessions');
    await app.pressButton('Open History');
    await expect(app.getSessionRows()).toHaveText([/The Cove/, /Supertubos/]);
});

test('the export holds each session with its conditions', async ({ app, account, page, spot }) => {
    await account.addSession(spot, { notes: 'Hollow, "heavy"' });
    await app.expectText('Best today');
    const download = page.waitForEvent('download');
    await app.openSetting('Export sessions, CSV');
    const csvText = await readText(await (await download).createReadStream());
    expect([...csvParse(csvText)]).toMatchObject([
        {
            spot: spot.name,
            date: '2025-10-14',
            start: '08:00',
            rating: '10',
            notes: 'Hollow, "heavy"',
            wave_height_m: '1.7',
        },
    ]);
});
