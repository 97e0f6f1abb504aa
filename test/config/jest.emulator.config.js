import unitConfig from './jest.unit.config.js';

/** Tests that need the Auth and Firestore emulators. */
export default {
    ...unitConfig,
    testMatch: ['**/*.emulator.test.js'],
    testPathIgnorePatterns: [],
    testTimeout: 180_000,
};
