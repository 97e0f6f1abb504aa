import { DEFAULT_EMULATOR_PORTS } from '../project.js';
import { NEW_SURFER_LOGIN, PREMIUM_REGULAR_LOGIN } from '../testLogins.js';

/** End-to-end tests override these by defining `swellbackDevOptions` before the bundle runs. */
export const devOptions = {
    ports: DEFAULT_EMULATOR_PORTS,
    fixedTime: null,
    logins: [NEW_SURFER_LOGIN, PREMIUM_REGULAR_LOGIN],
    dataLabel: process.env.EXPO_PUBLIC_DATA_LABEL ?? 'Sample data',
    ...globalThis.swellbackDevOptions,
};
