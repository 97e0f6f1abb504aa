import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../services/push.js';
import { openTab, pressButton, renderApp } from '../support/render/index.jsx';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const ALERT_DATA = { spotId: 'spot-1', forecastHour: '2026-01-15T09:00:00.000Z' };

const push = createPushService();

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

async function launchFromPush(data) {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(data));
    await renderApp({ overrides: { push } });
}

async function tapPush(data) {
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => listener(buildResponse(data)));
}

test.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['undetermined', { granted: false, canAskAgain: true, status: 'denied' }],
    ['denied', { granted: false, canAskAgain: false }],
])('the permission is %s for %j', async (expectedStatus, permissions) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(permissions);
    expect(await push.getPermissionStatus()).toBe(expectedStatus);
});

describe('register', () => {
    test('creates the channel on Android only', async () => {
        await push.register();
        expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
            Platform.select({ android: 1, ios: 0 }),
        );
    });

    test('does not request a permission that is already granted', async () => {
        Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
        expect(await push.register()).toBe('device-token');
        expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test('gives null when the user refuses', async () => {
        Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
        expect(await push.register()).toBeNull();
    });

    test('times out when no token arrives', async () => {
        Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));
        await expect(
            Promise.all([push.register(), jest.advanceTimersByTimeAsync(10_000)]),
        ).rejects.toThrow('timed out');
    });
});

describe('a tapped push', () => {
    test('opens its hour from a cold start', async () => {
        await launchFromPush(ALERT_DATA);
        expect(screen.getByText('Thursday 15 January')).toBeOnTheScreen();
        expect(screen.getByText('09:00 · Great match')).toBeOnTheScreen();
    });

    test('opens its hour while the app runs', async () => {
        await renderApp({ overrides: { push } });
        await tapPush(ALERT_DATA);
        expect(screen.getByText('09:00 · Great match')).toBeOnTheScreen();
    });

    test('closes an open sheet, whose native modal would cover the new screen', async () => {
        await renderApp({ overrides: { push } });
        await openTab('History');
        await pressButton('Any rating');
        await tapPush(ALERT_DATA);
        expect(screen.queryAllByText('Minimum rating', { hidden: true })).toHaveLength(0);
    });

    test.each([
        ['That hour has passed', { forecastHour: '2026-01-10T09:00:00.000Z' }],
        ['This spot was deleted', { spotId: 'deleted-spot' }],
    ])('says "%s" for %j', async (expectedText, fields) => {
        await launchFromPush({ ...ALERT_DATA, ...fields });
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('opens Spots when it has no data', async () => {
        await launchFromPush(null);
        expect(screen.getByRole('heading', { name: 'Spots' })).toBeOnTheScreen();
    });
});
