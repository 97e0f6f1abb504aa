import { ERROR_REASONS } from '@swellback/domain';
import { screen } from '@testing-library/react-native';
import { buildSpot } from '../../support/fixtures.js';
import {
    createFailingMock,
    disconnectNetwork,
    moveSlider,
    pressButton,
    renderApp,
} from '../../support/render/index.jsx';

const getSpotCard = () => screen.getByLabelText(/^Supertubos, /);

test('an account without spots is asked for its first', async () => {
    await renderApp({ spots: [], sessions: [] });
    expect(screen.getByRole('heading', { name: 'Add your first spot' })).toBeOnTheScreen();
});

test('an empty log asks for the best remembered day', async () => {
    await renderApp({ sessions: [] });
    expect(screen.getByText(/best day you remember/)).toBeOnTheScreen();
});

test('the best window opens its hour', async () => {
    const getHourOverrides = (hourIndex) => (hourIndex === 34 ? {} : { waveHeightM: 4 });
    await renderApp({ forecastOptions: { getHourOverrides } });
    await pressButton(/^Best match this week, 100, Wed 10:00/);
    expect(screen.getByRole('heading', { name: '10:00 · Great match' })).toBeOnTheScreen();
});

test('a week without a match shows its closest window', async () => {
    await renderApp({ forecastOptions: { getHourOverrides: () => ({ waveHeightM: 2.2 }) } });
    expect(screen.getByLabelText(/^Closest this week, 47/)).toBeOnTheScreen();
});

test('at 11:00 in New York, the next tide is the 14:00 high', async () => {
    const tideEvents = [
        { time: '2026-01-15T12:50:00.000Z', type: 'low', heightM: -0.7 },
        { time: '2026-01-15T19:00:00.000Z', type: 'high', heightM: 0.7 },
        { time: '2026-01-16T01:10:00.000Z', type: 'low', heightM: -0.7 },
    ];
    await renderApp({
        nowMs: Date.parse('2026-01-15T16:00Z'),
        spots: [buildSpot({ timezone: 'America/New_York', lat: 40.58, lon: -73.82 })],
        forecastOptions: { tideEvents },
    });
    expect(getSpotCard()).toHaveAccessibleName(/High tide 14:00/);
});

test('a card copes with a sea that has no tide events', async () => {
    await renderApp({ forecastOptions: { tideEvents: [] } });
    expect(getSpotCard()).toHaveTextContent(/No tide/);
});

test('wind from 270° at a spot facing 270° is onshore, with the arrow pointing right', async () => {
    await renderApp({ forecastOptions: { getHourOverrides: () => ({ windDirDeg: 270 }) } });
    expect(getSpotCard()).toHaveAccessibleName(/onshore/);
    expect(screen.getByTestId('direction-arrow')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
});

test('missing wind is a dash, not calm', async () => {
    const getHourOverrides = () => ({ windSpeedMs: null, windDirDeg: null });
    await renderApp({ forecastOptions: { getHourOverrides } });
    expect(getSpotCard()).toHaveAccessibleName(/No score today, waves 1.7 m, wind –/);
});

test('a card without a cached forecast says so offline', async () => {
    const getForecast = createFailingMock(ERROR_REASONS.unreachable);
    await disconnectNetwork(await renderApp({ overrides: { callables: { getForecast } } }));
    expect(getSpotCard()).toHaveAccessibleName(/Forecast unavailable offline/);
});

test('the remembered best day cannot be saved without a date', async () => {
    const { database } = await renderApp({ sessions: [] });
    await pressButton(/best day you remember/);
    moveSlider('Rating', 10);
    await pressButton('Save session');
    expect(screen.getByRole('button', { name: 'Date, Choose a date' })).toBeOnTheScreen();
    expect(database.commitWrite).not.toHaveBeenCalled();
});
