import { screen } from '@testing-library/react-native';
import { buildAlertRule, buildSession, buildSpot } from '../../support/fixtures.js';
import {
    advanceTime,
    moveSlider,
    openTab,
    pickDateTime,
    pressButton,
    pressControl,
    renderApp,
} from '../../support/render/index.jsx';

const ENABLED_RULE = buildAlertRule({ enabled: true });

async function openAlerts(options) {
    const services = await renderApp(options);
    await openTab('Alerts');
    return services;
}

test('a spot without a session rated 8+ cannot be switched on', async () => {
    await openAlerts({ sessions: [buildSession({ rating: 7 })] });
    expect(screen.getByText('Needs a session rated 8+')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Alerts for Supertubos' })).toBeDisabled();
});

test('permission is first requested when an alert is switched on', async () => {
    const { callables, push } = await openAlerts();
    expect(push.register).not.toHaveBeenCalled();
    await pressControl('switch', 'Alerts for Supertubos');
    expect(callables.setPushToken).toHaveBeenCalledWith({ pushToken: 'push-token' });
});

test('a denied permission links to the system settings', async () => {
    const { system } = await openAlerts({ overrides: { push: { register: async () => null } } });
    await pressControl('switch', 'Alerts for Supertubos');
    await pressButton(/^Notifications are off.*Open settings/);
    expect(system.openSettings).toHaveBeenCalledTimes(1);
});

test('a second alert on the free plan opens Plan', async () => {
    await openAlerts({
        spots: [buildSpot(), buildSpot({ id: 'spot-2', name: 'Baleal' })],
        sessions: [buildSession(), buildSession({ id: 'session-2', spotId: 'spot-2' })],
        alertRules: [ENABLED_RULE, buildAlertRule({ spotId: 'spot-2' })],
    });
    await pressControl('switch', 'Alerts for Baleal');
    expect(screen.getByText('The free plan has alerts for 1 spot')).toBeOnTheScreen();
});

test('a minimum above what the ratings can score is pointed out', async () => {
    await openAlerts({ alertRules: [ENABLED_RULE], sessions: [buildSession({ rating: 8 })] });
    moveSlider('Minimum score', 90);
    expect(screen.getByText(/can score up to 87/)).toBeOnTheScreen();
    expect(screen.getByText('No day this week reaches 90')).toBeOnTheScreen();
});

test('dragging the minimum score writes only its last value', async () => {
    const { database } = await openAlerts({ alertRules: [ENABLED_RULE] });
    [76, 77, 78].forEach((score) => moveSlider('Minimum score', score));
    await advanceTime(1_000);
    expect(database.commitWrite.mock.calls).toMatchObject([[{ fields: { minScore: 78 } }]]);
});

test('quiet hours are set with the time picker', async () => {
    await openAlerts({ alertRules: [ENABLED_RULE] });
    await pickDateTime('Quiet from, 22:00', new Date(2024, 0, 15, 21, 30));
    expect(screen.getByRole('button', { name: 'Quiet from, 21:30' })).toBeOnTheScreen();
});

test('a recent alert opens its hour', async () => {
    const alertEvent = {
        id: 'spot-1_2026-01-15',
        spotId: 'spot-1',
        kind: 'match',
        score: 100,
        forecastHour: '2026-01-15T09:00:00.000Z',
        sentAt: '2026-01-13T06:00:00.000Z',
        deliveryState: 'sent',
    };
    await openAlerts({ alertEvents: [alertEvent] });
    await pressButton(/^Thu 15 Jan, 09:00/);
    expect(screen.getByText('09:00 · Great match')).toBeOnTheScreen();
});
