import { ERROR_REASONS } from '@swellback/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { buildSpot } from '../../support/fixtures.js';
import {
    advanceTime,
    createFailingMock,
    disconnectNetwork,
    enterText,
    moveSlider,
    pickDateTime,
    pressButton,
    reconnectNetwork,
    renderApp,
} from '../../support/render/index.jsx';

async function openLogSession(options) {
    const services = await renderApp(options);
    await pressButton('Log session');
    return services;
}

async function rateAndSave() {
    moveSlider('Rating', 9);
    await pressButton('Save session');
}

const listWrittenFields = ({ database }) =>
    database.commitWrite.mock.calls.map(([write]) => write.fields);

test('rating and saving stores a ready session and opens it', async () => {
    const services = await openLogSession();
    await rateAndSave();
    expect(listWrittenFields(services)).toMatchObject([{ rating: 9, snapshotState: 'ready' }]);
    expect(screen.getByRole('button', { name: 'Edit session' })).toBeOnTheScreen();
});

test('the rating is required', async () => {
    const services = await openLogSession();
    await pressButton('Save session');
    expect(screen.getByText('Rate this session from 1 to 10')).toBeOnTheScreen();
    expect(listWrittenFields(services)).toEqual([]);
});

test('a double tap saves once', async () => {
    const services = await openLogSession();
    moveSlider('Rating', 9);
    const saveButton = screen.getByRole('button', { name: 'Save session' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(listWrittenFields(services)).toHaveLength(1);
});

test('each new rating gives one haptic', async () => {
    await openLogSession();
    [7, 7, 8].forEach((rating) => moveSlider('Rating', rating));
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
});

test('saving gives the success haptic', async () => {
    await openLogSession();
    await rateAndSave();
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('the native slider, which ignores aria props, is given its label and value', async () => {
    await openLogSession();
    moveSlider('Rating', 9);
    expect(screen.getByLabelText('Rating').props).toMatchObject({
        accessibilityLabel: 'Rating',
        accessibilityValue: { text: '9, Firing' },
    });
});

test('a picked date and time are read in the spot’s zone on that date', async () => {
    const services = await openLogSession({ spots: [buildSpot({ timezone: 'Europe/Amsterdam' })] });
    await pickDateTime(/^Date, /, new Date(2024, 7, 25));
    await pickDateTime(/^Start, /, new Date(2024, 0, 15, 8, 0));
    await rateAndSave();
    expect(listWrittenFields(services)).toMatchObject([{ startAt: '2024-08-25T06:00:00.000Z' }]);
});

test.each([
    ['Sessions can go back to 1 January 2017', new Date(2016, 11, 31)],
    ['That date is in the future', new Date(2026, 0, 14)],
])('a date is rejected with "%s"', async (expectedText, date) => {
    await openLogSession();
    await pickDateTime(/^Date, /, date);
    await rateAndSave();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a session saved offline is pending until the app reconnects', async () => {
    const services = await openLogSession();
    await disconnectNetwork(services);
    await rateAndSave();
    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
    await reconnectNetwork(services);
    expect(screen.getByText('1.7 m')).toBeOnTheScreen();
});

test('full device storage shows an error and keeps the input', async () => {
    const { storage } = await openLogSession();
    enterText('Notes', 'Hollow lefts');
    storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await rateAndSave();
    expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hollow lefts');
});

test('leaving with unsaved input asks first', async () => {
    await openLogSession();
    enterText('Notes', 'Hollow lefts');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('a session that the server refuses gives its input back', async () => {
    const commitWrite = createFailingMock(ERROR_REASONS.permissionDenied);
    await openLogSession({ overrides: { database: { commitWrite } } });
    enterText('Notes', 'Hollow lefts');
    await rateAndSave();
    await pressButton('Review it');
    await pressButton('Edit and save');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hollow lefts');
});
