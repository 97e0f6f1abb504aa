import { ERROR_REASONS } from '@swellback/domain';
import { screen } from '@testing-library/react-native';
import { buildSpot } from '../../support/fixtures.js';
import {
    createFailingMock,
    openTab,
    pressButton,
    pressControl,
    renderApp,
} from '../../support/render/index.jsx';

const PREMIUM_FIELDS = { plan: 'premium', planExpiresAt: '2026-02-13T12:00:00.000Z' };
const getOffer = async () => ({ price: '€3.99', period: 'month' });

async function openPlan(overrides) {
    await renderApp({ overrides });
    await openTab('Settings');
    await pressButton(/^Plan/);
}

test('without a store, Premium is not on sale', async () => {
    await openPlan();
    expect(screen.getByText('Premium isn’t on sale yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
});

test.each([
    ['successful', async () => 'success', /Welcome to Premium/],
    ['cancelled', async () => 'cancelled', /Purchase cancelled/],
    ['failed', createFailingMock(ERROR_REASONS.billingUnavailable), /Your plan hasn’t changed/],
])('a %s purchase is reported', async (outcome, purchase, expectedText) => {
    await openPlan({
        billing: { getOffer, purchase },
        callables: { syncEntitlement: async () => PREMIUM_FIELDS },
    });
    await pressButton('Get Premium');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the button is busy during a purchase', async () => {
    await openPlan({ billing: { getOffer, purchase: () => new Promise(() => {}) } });
    await pressButton('Get Premium');
    expect(screen.getByRole('button', { name: 'Get Premium' })).toBeBusy();
});

test('restoring without a purchase says so', async () => {
    await openPlan({ billing: { getOffer } });
    await pressButton('Restore purchases');
    expect(screen.getByText('No active purchase to restore.')).toBeOnTheScreen();
});

test('after a downgrade the user chooses two active spots', async () => {
    const spots = ['Supertubos', 'Baleal', 'Coxos'].map((name, index) =>
        buildSpot({ id: `spot-${index + 1}`, name }),
    );
    const { callables } = await renderApp({ spots });
    await pressButton(/^Premium has ended/);
    await pressControl('checkbox', 'Coxos');
    await pressButton('Keep these active');
    expect(callables.setActiveSpots).toHaveBeenCalledWith({ spotIds: ['spot-2', 'spot-3'] });
});
