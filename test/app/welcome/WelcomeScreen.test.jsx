import { screen } from '@testing-library/react-native';
import { SIGN_IN_TIMEOUT_MS } from '../../../store/authStore.js';
import { advanceTime, pressButton, renderApp } from '../../support/render/index.jsx';

async function signIn(options) {
    await renderApp({ isSignedIn: false, ...options });
    await pressButton('Continue with Google');
    await advanceTime();
}

test('a new user lands on Add Spot, with Spots behind it', async () => {
    await signIn({ spots: [], sessions: [] });
    expect(screen.getByRole('heading', { name: 'Add spot' })).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Add your first spot' })).toBeOnTheScreen();
});

test('cancelling is no error', async () => {
    await signIn({ overrides: { identity: { requestToken: async () => null } } });
    expect(screen.queryByText('Couldn’t sign you in')).toBeNull();
    expect(screen.getByRole('button', { name: 'Continue with Google' })).not.toBeBusy();
});

test('a failed sign-in can be retried', async () => {
    const auth = {
        signIn: jest.fn(async () => {}).mockRejectedValueOnce(new Error('auth/internal-error')),
    };
    await signIn({ overrides: { auth } });
    await pressButton(/^Couldn’t sign you in.*Retry/);
    expect(screen.getByRole('heading', { name: 'Spots' })).toBeOnTheScreen();
});

test('an unanswered sign-in times out', async () => {
    await signIn({ overrides: { auth: { signIn: () => new Promise(() => {}) } } });
    await advanceTime(SIGN_IN_TIMEOUT_MS);
    expect(screen.getByText('Couldn’t sign you in')).toBeOnTheScreen();
});
