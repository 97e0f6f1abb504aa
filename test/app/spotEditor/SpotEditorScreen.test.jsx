import { ERROR_REASONS } from '@swellback/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSpot } from '../../support/fixtures.js';
import {
    advanceTime,
    createFailingMock,
    disconnectNetwork,
    enterText,
    pressButton,
    renderApp,
} from '../../support/render/index.jsx';
import { mapMethods } from '../../support/render/mapsModule.jsx';

const NAZARE = { name: 'Nazaré', region: 'Portugal', lat: 39.6, lon: -9.07 };
const NAPLES = { name: 'Naples', region: 'Italy', lat: 40.85, lon: 14.27 };
const SEARCH_DELAY_MS = 500;

async function openAddSpot(options) {
    const services = await renderApp(options);
    await pressButton('Add spot');
    return services;
}

async function openEditSpot() {
    const services = await renderApp();
    await pressButton(/^Supertubos, /);
    await pressButton('Edit spot');
    return services;
}

async function dropPin() {
    const coordinate = { latitude: NAZARE.lat, longitude: NAZARE.lon };
    fireEvent.press(screen.getByTestId('spot-map'), { nativeEvent: { coordinate } });
    await advanceTime();
}

async function saveNewSpot() {
    await dropPin();
    enterText('Name', 'Praia do Norte');
    await pressButton('Save spot');
}

async function searchPlaces(query) {
    fireEvent(screen.getByLabelText('Search places'), 'focus');
    enterText('Search places', query);
    await advanceTime(SEARCH_DELAY_MS);
}

describe('saving', () => {
    test('creates a spot at the tapped point', async () => {
        const { callables } = await openAddSpot();
        await saveNewSpot();
        expect(callables.createSpot).toHaveBeenCalledWith(
            expect.objectContaining({ name: 'Praia do Norte', lat: 39.6, lon: -9.07 }),
        );
    });

    test('asks about an arrow that was never moved', async () => {
        await openAddSpot();
        await saveNewSpot();
        expect(screen.getByRole('heading', { name: /Does it face west/ })).toBeOnTheScreen();
    });

    test('closes without a question once the arrow has been moved', async () => {
        await openAddSpot();
        await dropPin();
        fireEvent(screen.getByLabelText('Facing direction'), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });
        await saveNewSpot();
        expect(screen.getByRole('heading', { name: 'Spots' })).toBeOnTheScreen();
    });

    test('selects the new spot in the session form that opened it', async () => {
        await renderApp();
        await pressButton('Log session');
        await pressButton('New spot');
        await saveNewSpot();
        await pressButton('Yes, it faces west');
        expect(screen.getByRole('radio', { name: 'Praia do Norte' })).toBeChecked();
    });

    test('does not close another screen when the response is late', async () => {
        const { callables } = await openEditSpot();
        callables.moveSpot.mockReturnValue(
            new Promise((resolve) => setTimeout(resolve, 5_000, { spot: buildSpot() })),
        );
        await dropPin();
        for (const label of ['Save spot', 'Move spot', 'Back', 'Discard']) {
            await pressButton(label);
        }
        await advanceTime(5_000);
        expect(screen.getByRole('button', { name: 'Edit spot' })).toBeOnTheScreen();
    });

    test('keeps the form when the pin has no ocean data', async () => {
        await openAddSpot({
            overrides: { callables: { createSpot: createFailingMock(ERROR_REASONS.noOceanData) } },
        });
        await saveNewSpot();
        expect(screen.getByText('No ocean data near this point')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Praia do Norte');
    });

    test('opens Plan for a third spot on the free plan', async () => {
        const { callables } = await openAddSpot({
            spots: [buildSpot(), buildSpot({ id: 'spot-2' })],
        });
        await saveNewSpot();
        expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
        expect(callables.createSpot).not.toHaveBeenCalled();
    });

    test('warns before a move of more than 2 km', async () => {
        const { callables } = await openEditSpot();
        await dropPin();
        await pressButton('Save spot');
        expect(screen.getByRole('heading', { name: 'Move this spot?' })).toBeOnTheScreen();
        expect(callables.moveSpot).not.toHaveBeenCalled();
    });
});

test('the delete confirmation counts the spot’s sessions', async () => {
    await openEditSpot();
    await pressButton('Delete');
    expect(screen.getByText(/1 session go with it/)).toBeOnTheScreen();
});

describe('the facing dial', () => {
    const getDial = () => screen.getByLabelText('Facing direction');

    beforeEach(async () => {
        await openAddSpot();
        await dropPin();
    });

    test.each([
        ['increment', 'WNW 285°'],
        ['decrement', 'WSW 255°'],
    ])('responds to the %s action', (actionName, text) => {
        fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName } });
        expect(getDial()).toHaveAccessibilityValue({ text });
    });

    test('has the one role that iOS maps to its adjustable trait', () => {
        const { role, accessibilityRole } = getDial().props;
        expect(role ?? accessibilityRole).toBe('adjustable');
    });

    test('is hidden while the map moves', () => {
        fireEvent(screen.getByTestId('spot-map'), 'regionChange');
        expect(screen.queryByLabelText('Facing direction')).toBeNull();
    });
});

describe('the map', () => {
    test('opens on the last spot without an animation', async () => {
        await openAddSpot();
        expect(screen.getByTestId('spot-map').props.initialRegion.latitude).toBe(buildSpot().lat);
        expect(mapMethods.animateToRegion).not.toHaveBeenCalled();
    });

    test('moves to the phone’s position on request', async () => {
        await openAddSpot({ overrides: { location: { requestCurrentPoint: async () => NAPLES } } });
        await pressButton('Centre on my location');
        expect(mapMethods.animateToRegion).toHaveBeenCalledWith(
            expect.objectContaining({ latitude: NAPLES.lat, longitude: NAPLES.lon }),
        );
    });

    test('explains a denied location permission', async () => {
        await openAddSpot();
        await pressButton('Centre on my location');
        expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
    });
});

describe('place search', () => {
    test('names the spot after the chosen place', async () => {
        const { callables } = await openAddSpot();
        callables.searchPlaces.mockResolvedValue({ places: [NAZARE] });
        await searchPlaces('nazare');
        await pressButton('Nazaré, Portugal');
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nazaré');
    });

    test('drops a response that arrives after a newer one', async () => {
        const { callables } = await openAddSpot();
        const slowResponse = new Promise((resolve) =>
            setTimeout(resolve, 5_000, { places: [NAPLES] }),
        );
        callables.searchPlaces
            .mockReturnValueOnce(slowResponse)
            .mockResolvedValueOnce({ places: [NAZARE] });
        await searchPlaces('na');
        await searchPlaces('naz');
        await advanceTime(5_000);
        expect(screen.getByText('Nazaré')).toBeOnTheScreen();
        expect(screen.queryByText('Naples')).toBeNull();
    });

    test('reports no results', async () => {
        await openAddSpot();
        await searchPlaces('zzz');
        expect(screen.getByText(/No places found/)).toBeOnTheScreen();
    });

    test('reports being offline', async () => {
        await disconnectNetwork(await openAddSpot());
        await searchPlaces('nazare');
        expect(screen.getByText(/Search needs a connection/)).toBeOnTheScreen();
    });
});
