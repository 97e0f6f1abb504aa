// The device's zone differs from the fixtures', so that code which reads it fails on any machine.
process.env.TZ = 'America/Los_Angeles';

/** Tests of code that runs in plain Node, as native ES modules. */
export default {
    rootDir: '../..',
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ['\\.emulator\\.test\\.js$'],
    setupFiles: ['<rootDir>/test/config/seedPropertyTests.js'],
    testTimeout: 60_000,
    transform: {},
};
