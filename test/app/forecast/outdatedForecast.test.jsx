import { DAY_MS } from '@swellback/domain';
import { act, screen } from '@testing-library/react-native';
import { buildForecast, NOW_MS } from '../../support/fixtures.js';
import { advanceTime, renderApp } from '../../support/render/index.jsx';

const RESPONSE_DELAY_MS = 5_000;

/** Returns to the foreground on Thursday with Tuesday's cache and a slow refresh. */
async function resumeTwoDaysLater() {
    const services = await renderApp();
    const nowMs = NOW_MS + 2 * DAY_MS;
    services.clock.getNowMs = () => nowMs;
    services.callables.getForecast.mockReturnValue(
        new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, buildForecast({ nowMs }))),
    );
    const [handleForeground] = services.system.onForeground.mock.lastCall;
    await act(async () => handleForeground());
    return services;
}

test('a two-day-old forecast shows its age while it refreshes', async () => {
    await resumeTwoDaysLater();
    expect(screen.getByText('Updated Mon 12 Jan 23:12 · refreshing')).toBeOnTheScreen();
});

test('a push for an hour beyond the cache opens it once the refresh arrives', async () => {
    const { push } = await resumeTwoDaysLater();
    const [handlePushTap] = push.onReceive.mock.lastCall;
    await act(async () =>
        handlePushTap({ spotId: 'spot-1', forecastHour: '2026-01-21T10:00:00.000Z' }),
    );
    await advanceTime(RESPONSE_DELAY_MS);
    await advanceTime();
    expect(screen.getByText('Wednesday 21 January')).toBeOnTheScreen();
});
