import { ERROR_REASONS } from '@swellback/domain';
import { screen } from '@testing-library/react-native';
import range from 'lodash/range.js';
import { buildForecast, buildSession, buildSpot } from '../../support/fixtures.js';
import {
    advanceTime,
    createFailingMock,
    disconnectNetwork,
    pressButton,
    renderApp,
    setServerDocuments,
} from '../../support/render/index.jsx';

async function openForecast(options) {
    const services = await renderApp(options);
    await pressButton(/^Supertubos, /);
    return services;
}

const getColumnLabels = () =>
    screen.getAllByTestId('hour-column').map(({ props }) => props.accessibilityLabel);

test('the timeline has 168 hourly columns', async () => {
    await openForecast();
    expect(getColumnLabels()).toHaveLength(168);
});

test('the day on which Amsterdam leaves summer time has 25 columns', async () => {
    await openForecast({
        nowMs: Date.parse('2025-10-26T09:00Z'),
        spots: [buildSpot({ timezone: 'Europe/Amsterdam' })],
    });
    expect(getColumnLabels().filter((label) => label.startsWith('Sunday'))).toHaveLength(25);
    expect(getColumnLabels()[25]).toMatch(/^Monday 00:00/);
});

test('12:00 UTC is 08:30 in St John’s', async () => {
    const nowMs = Date.parse('2026-01-15T12:00Z');
    const spot = buildSpot({ timezone: 'America/St_Johns' });
    const hourIndex = buildForecast({ spot, nowMs }).hours.findIndex(
        ({ time }) => Date.parse(time) === nowMs,
    );
    await openForecast({ nowMs, spots: [spot] });
    expect(getColumnLabels()[hourIndex]).toMatch(/^Thursday 08:30/);
});

test('today in Hawaii is 10 July when UTC has reached the 11th', async () => {
    await openForecast({
        nowMs: Date.parse('2026-07-11T02:00Z'),
        spots: [buildSpot({ timezone: 'Pacific/Honolulu' })],
    });
    expect(screen.getByRole('tab', { name: /^Friday/, selected: true })).toHaveTextContent(/Today/);
    expect(screen.getByText('Fri 10 Jul · local')).toBeOnTheScreen();
});

test('an hour with null wind has no score', async () => {
    const getHourOverrides = (hourIndex) => (hourIndex === 10 ? { windSpeedMs: null } : {});
    await openForecast({ forecastOptions: { getHourOverrides } });
    await pressButton(/^Tuesday 10:00, no score, values missing/);
    expect(screen.getByText('– km/h')).toBeOnTheScreen();
});

test('a closest session in the hour sheet opens', async () => {
    await openForecast();
    await pressButton(/^Tuesday 10:00, match 100/);
    await pressButton('14 Oct 2025, rated 10, 100% similar');
    expect(screen.getByLabelText('Rated 10 out of 10')).toBeOnTheScreen();
});

test.each([
    [3, /^Log 2 more sessions here/],
    [5, /^You’d likely rate this 7–9/],
])('with %i sessions the hour sheet says %s', async (sessionCount, expectedText) => {
    const sessions = range(sessionCount).map((index) =>
        buildSession({ id: `session-${index}`, rating: 8 }),
    );
    await openForecast({ sessions });
    await advanceTime(1_000);
    await pressButton(/^Tuesday 10:00/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
    ['no session', [], /No match scores yet/],
    ['only fallback sessions', [buildSession({ rating: 6 })], /scores use your top-rated ones/],
])('a spot with %s explains its scores', async (description, sessions, expectedText) => {
    await openForecast({ sessions });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('offline, the banner gives the update time in the spot’s zone', async () => {
    await disconnectNetwork(await openForecast());
    expect(screen.getByText('Updated 07:12 · offline')).toBeOnTheScreen();
});

test('a failed forecast can be retried', async () => {
    const getForecast = createFailingMock(ERROR_REASONS.conditionsUnavailable);
    await openForecast({ overrides: { callables: { getForecast } } });
    getForecast.mockResolvedValue(buildForecast());
    await pressButton('Try again');
    expect(screen.getByTestId('timeline')).toBeOnTheScreen();
});

test('a spot deleted on another device replaces its open forecast', async () => {
    await setServerDocuments(await openForecast(), 'spots', { 'spot-1': null });
    expect(screen.getByRole('heading', { name: 'This spot was deleted' })).toBeOnTheScreen();
});

test('the Alerts button opens the spot’s rule', async () => {
    await openForecast();
    await pressButton('Alerts');
    expect(screen.getByRole('switch', { name: 'Alerts for Supertubos' })).toBeOnTheScreen();
});
