import { AppError } from '@swellback/domain';
import { render } from '@testing-library/react-native';
import merge from 'lodash/merge.js';
import { App } from '../../../app/App.jsx';
import { buildUser } from '../fixtures.js';
import { advanceTime } from './interactions.js';
import { createTestServices } from './services.js';

export * from './interactions.js';

/** Returns a service method that rejects with `reason`. */
export function createFailingMock(reason) {
    return jest.fn().mockRejectedValue(new AppError(reason, `Simulated failure: ${reason}`));
}

/**
 * Starts the real <App> and resolves to its services. `overrides` replace single service methods;
 * the other options are those of createTestServices.
 */
export async function renderApp({ isSignedIn = true, overrides, ...options } = {}) {
    const services = merge(createTestServices(options), overrides);
    await services.storage.clear();
    if (isSignedIn) {
        await services.storage.setItem('swellback/signedInUid', buildUser().uid);
    }
    render(<App services={services} />);
    // React commits at the end of each call: first the restored account, then the navigator.
    await advanceTime();
    await advanceTime();
    return services;
}
