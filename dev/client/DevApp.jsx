import { App } from '../../app/App.jsx';
import { createAuthService } from '../../services/auth.js';
import { createCallables } from '../../services/callables.js';
import { createDatabase } from '../../services/database.js';
import { createDevClock } from '../clock.js';
import { devOptions } from './devOptions.js';
import { DevOverlay } from './DevOverlay.jsx';
import { openDevPanel } from './devStore.js';
import { connectToEmulators } from './emulatorConnection.js';
import { createFakeBillingService } from './fakeBilling.js';
import { fakeIdentityService } from './fakeIdentity.js';
import { createFakePushService } from './fakePush.js';

/** Returns the root component: the real app and adapters, given the emulators and the fakes. */
export function createDevApp({ emulatorHost, authPersistence, ...platformServices }) {
    const emulators = connectToEmulators({ host: emulatorHost, authPersistence });
    const services = {
        ...platformServices,
        auth: createAuthService(emulators.auth),
        billing: createFakeBillingService(emulators.ownerFirestore),
        callables: createCallables(emulators.functions),
        clock: createDevClock(devOptions.fixedTime),
        database: createDatabase(emulators.firestore),
        identity: fakeIdentityService,
        push: createFakePushService(emulators),
        // The fake notification permission is changed in the dev panel.
        system: { ...platformServices.system, openSettings: async () => openDevPanel() },
    };

    return function DevApp() {
        return (
            <App services={services}>
                <DevOverlay emulators={emulators} />
            </App>
        );
    };
}
