import { test } from '../e2e/support/test.js';
import { captureScreen } from './captureScreen.js';

test('import screens', async ({ app, seededSpots }) => {
    const diary = [
        'Spot;Date;Time;Rating;Notes',
        `${seededSpots[1].name};03/04/2024;09:00;7,5;Clean`,
        `${seededSpots[1].name};05/06/2024;07:30;9;`,
        'Coxos;07/06/2024;08:00;8;',
        'Coxos;08/06/2016;08:00;8;',
        'Coxos;09/06/2024;after work;6;',
    ].join('\n');

    await app.openTab('Settings');
    await app.pressButton('Import a surf diary');
    await captureScreen(app, 'import-introduction');
    await app.pickCsvFile('x'.repeat(6_000_000));
    await captureScreen(app, 'import-too-large');
    await app.pickCsvFile(diary);
    await captureScreen(app, 'import-questions');
    await app.pressButton('Date order: Choose');
    await app.chooseOption('Day first');
    await app.pressButton('Default duration: Choose');
    await app.chooseOption('1 h 30 min');
    await app.pressButton('Coxos: Choose');
    await captureScreen(app, 'import-spot-sheet');
    await app.chooseOption('Skip');
    await app.getText('Line 6').scrollIntoViewIfNeeded();
    await captureScreen(app, 'import-review');
    await app.page.route('**/getSnapshots', (route) => route.abort());
    await app.pressButton('Import 2 sessions');
    await app.getText('2 sessions imported').waitFor();
    await captureScreen(app, 'import-done');
});
