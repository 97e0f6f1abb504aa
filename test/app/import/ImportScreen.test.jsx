import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    disconnectNetwork,
    openTab,
    pressButton,
    renderApp,
} from '../../support/render/index.jsx';

const VALID_ROW = 'Supertubos,2024-08-25,08:00,90,8';

async function chooseFile(rows, { sizeBytes = 100 } = {}) {
    const text = ['Spot,Date,Time,Duration,Rating', ...rows].join('\n');
    const pickFile = async () => ({ name: 'diary.csv', sizeBytes, readText: async () => text });
    const services = await renderApp({ sessions: [], overrides: { files: { pickFile } } });
    await openTab('History');
    await pressButton('Import a surf diary');
    await pressButton('Choose a file');
    // Parsing and planning each start from the render before them.
    await advanceTime();
    await advanceTime();
    return services;
}

test('nothing is written until the review is confirmed', async () => {
    const { database } = await chooseFile([VALID_ROW]);
    expect(database.createSessions).not.toHaveBeenCalled();
    await pressButton('Import 1 session');
    expect(screen.getByRole('heading', { name: '1 session imported' })).toBeOnTheScreen();
});

test('an unusable row is listed with its line', async () => {
    await chooseFile([VALID_ROW, 'Supertubos,2024-08-26,08:00,90,eleven']);
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
});

test.each([
    ['an ambiguous date', 'Supertubos,03/04/2024,08:00,90,8', /Answer each question/],
    ['an unknown spot', 'Mundaka,2024-08-25,08:00,90,8', /Choose a spot for each name/],
])('%s blocks the import', async (description, row, expectedText) => {
    await chooseFile([row]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('importing needs a connection', async () => {
    await disconnectNetwork(await chooseFile([VALID_ROW]));
    expect(screen.getByText('Importing needs a connection.')).toBeOnTheScreen();
});

test('a file over 5 MB is refused, naming the limit', async () => {
    await chooseFile([VALID_ROW], { sizeBytes: 6_000_000 });
    expect(screen.getByText(/5 MB/)).toBeOnTheScreen();
});
