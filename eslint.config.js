import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

const CLIENT_DIRECTORIES = [
    'app',
    'components',
    'constants',
    'context',
    'services',
    'store',
    'utils',
];
const PHONE_FILES = [...CLIENT_DIRECTORIES, 'functions/domain', 'dev/client'].map(
    (directory) => `${directory}/**`,
);

const IMPORT_ZONES = [
    { target: [...CLIENT_DIRECTORIES, 'functions', 'index.js'], from: ['dev', 'test'] },
    { target: 'dev', from: 'test' },
    { target: CLIENT_DIRECTORIES, from: 'functions', except: ['domain'] },
    { target: 'functions', from: CLIENT_DIRECTORIES },
    { target: 'functions/domain', from: 'functions', except: ['domain'] },
    { target: ['components', 'constants', 'context', 'services', 'store', 'utils'], from: 'app' },
    { target: ['constants', 'services', 'store', 'utils'], from: ['components', 'context'] },
    { target: ['constants', 'services', 'utils'], from: 'store' },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';

export default defineConfig([
    globalIgnores(['**/build/', 'dev/public/', '**/.expo/']),
    expoConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-shadow': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            // The plugin's resolver does not read package export maps.
            'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
        },
        settings: { 'import/ignore': ['node_modules'] },
    },
    {
        files: PHONE_FILES,
        rules: {
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: HERMES_MESSAGE },
                { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
                { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
                    message: 'Hermes does not implement iterator helpers.',
                },
                {
                    selector:
                        'CallExpression[callee.object.name="Date"][callee.property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
                    message: 'Take nowMs as a parameter, or use the injected clock.',
                },
            ],
        },
    },
    {
        files: ['functions/domain/**', 'store/**', 'utils/sessionCsv/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^@?(react|expo|firebase)' }] },
            ],
        },
    },
    {
        files: ['*.config.{js,cjs}', 'functions/**', 'dev/**', 'test/**'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['test/**'],
        ignores: ['test/e2e/**', 'test/bench/**', 'test/screenshots/**'],
        extends: [jestPlugin.configs['flat/recommended']],
        rules: {
            'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }],
        },
    },
]);
