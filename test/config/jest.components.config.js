import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';
import { fileURLToPath } from 'node:url';
import unitConfig from './jest.unit.config.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Name prefixes of the packages that publish untranspiled code or only ES modules. */
const TRANSPILED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@react-navigation',
    '@shopify/react-native-skia',
    'd3-dsv',
    'p-timeout',
    'standard-navigation',
    'uuid',
];

function createProject({ watchPlugins, ...preset }) {
    const [, ...babelPluginPatterns] = preset.transformIgnorePatterns;
    return {
        ...preset,
        rootDir: ROOT_DIRECTORY,
        roots: unitConfig.roots,
        // A file named *.ios.test.jsx or *.android.test.jsx runs on that platform only.
        testMatch: [
            '**/!(*.ios|*.android).test.jsx',
            `**/*.${preset.haste.defaultPlatform}.test.jsx`,
        ],
        testEnvironment: '<rootDir>/test/config/canvasKitEnvironment.cjs',
        resolver: '<rootDir>/test/config/componentResolver.cjs',
        setupFiles: [
            ...preset.setupFiles,
            'react-native-gesture-handler/jestSetup.js',
            '<rootDir>/test/config/mockNativeModules.js',
        ],
        setupFilesAfterEnv: ['<rootDir>/test/config/failOnWarnings.js'],
        transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
            ...babelPluginPatterns,
        ],
        fakeTimers: { enableGlobally: true },
        clearMocks: true,
    };
}

/** Runs each component test once per phone. Importing `unitConfig` also pins the device's zone. */
export default {
    rootDir: ROOT_DIRECTORY,
    projects: [iosPreset, androidPreset].map(createProject),
    // With a cold cache, the first render also transpiles React Native's lazily loaded modules.
    testTimeout: 180_000,
};
