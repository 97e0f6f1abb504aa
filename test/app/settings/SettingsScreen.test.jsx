import { fireEvent, screen } from '@testing-library/react-native';
import {
    advanceTime,
    disconnectNetwork,
    enterText,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../../support/render/index.jsx';

async function openSettings(options) {
    const services = await renderApp(options);
    await openTab('Settings');
    return services;
}

test('a unit changed offline applies on other screens at once', async () => {
    const getHourOverrides = () => ({ windSpeedMs: 2.235 });
    await disconnectNetwork(await openSettings({ forecastOptions: { getHourOverrides } }));
    await pressControl('radio', 'mph');
    await openTab('Spots');
    expect(screen.getByText('5 mph')).toBeOnTheScreen();
});

test('Sync counts a change made offline', async () => {
    await disconnectNetwork(await openSettings());
    await pressControl('radio', 'ft');
    await pressButton('Sync, 1 not synced');
    expect(screen.getByText('1 change not synced')).toBeOnTheScreen();
});

test.each([
    ['How the score works', 'Match score'],
    ['Data credits', 'Weather data'],
    ['Privacy policy', 'What we store'],
    ['Sync, Up to date', 'Everything is synced'],
])('the row "%s" opens its screen', async (rowName, expectedHeading) => {
    await openSettings();
    await pressButton(rowName);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('exporting shares a dated CSV file', async () => {
    const { files } = await openSettings();
    await pressButton(/^Export sessions/);
    expect(files.shareCsvFile).toHaveBeenCalledWith({
        name: 'swellback-sessions-2026-01-12.csv',
        text: expect.stringContaining('Supertubos'),
    });
});

async function confirmSignOut() {
    await pressButton('Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await advanceTime();
}

test('signing out clears this device’s push token', async () => {
    const { callables } = await openSettings({
        userFields: { pushToken: 'push-token' },
        overrides: { push: { getPermissionStatus: async () => 'granted' } },
    });
    await confirmSignOut();
    expect(callables.setPushToken).toHaveBeenCalledWith({ pushToken: null });
});

test('signing out keeps another device’s push token', async () => {
    const { callables } = await openSettings({ userFields: { pushToken: 'other-token' } });
    await confirmSignOut();
    expect(callables.setPushToken).not.toHaveBeenCalled();
});

test('deleting the account needs the typed confirmation', async () => {
    await openSettings();
    await pressButton('Delete account');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deleting the account erases the phone’s copy', async () => {
    const { storage } = await openSettings();
    await pressButton('Delete account');
    enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');
    expect(await storage.getAllKeys()).toEqual([]);
});

test('an interrupted deletion can be finished', async () => {
    await renderApp({ userFields: { deletionStartedAt: '2026-01-12T20:00:00.000Z' } });
    await pressButton('Finish deleting');
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
