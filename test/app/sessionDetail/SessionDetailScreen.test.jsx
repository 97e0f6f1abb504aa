import { screen } from '@testing-library/react-native';
import { buildSession, buildSnapshot, buildSpot } from '../../support/fixtures.js';
import { openTab, pressButton, pressControl, renderApp } from '../../support/render/index.jsx';

async function openSession(sessionFields) {
    const spots = [buildSpot(), buildSpot({ id: 'spot-2', name: 'Baleal' })];
    const services = await renderApp({ spots, sessions: [buildSession(sessionFields)] });
    await openTab('History');
    await pressButton(/^14 October 2025/);
    return services;
}

test('a ready session names its sources', async () => {
    await openSession();
    expect(screen.getByRole('link', { name: /MFWAM.*ECMWF IFS.*Peniche/ })).toBeOnTheScreen();
});

test('a ready session says when the forecast next looks like it', async () => {
    await openSession();
    expect(screen.getByText('Coming again: Today 08:00')).toBeOnTheScreen();
});

test('an estimated swell is marked', async () => {
    await openSession({ snapshot: buildSnapshot({ isSwellEstimated: true }) });
    expect(screen.getByText(/the swell is estimated/)).toBeOnTheScreen();
});

test('a failed snapshot can be retried', async () => {
    await openSession({ snapshot: null, snapshotState: 'failed' });
    await pressButton('Conditions unavailable – retry');
    expect(screen.getByText('1.7 m')).toBeOnTheScreen();
});

test('changing the spot fetches that spot’s conditions', async () => {
    const { callables } = await openSession();
    await pressButton('Edit session');
    await pressControl('radio', 'Baleal');
    await pressButton('Save session');
    expect(callables.getSnapshots).toHaveBeenCalledWith({
        spotId: 'spot-2',
        times: ['2025-10-14T08:00:00.000Z'],
    });
});

test('a confirmed deletion returns to an empty History', async () => {
    await openSession();
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(screen.getByText('Log a session to start learning')).toBeOnTheScreen();
});
