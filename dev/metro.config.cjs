const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = [
    'app',
    'assets',
    'components',
    'constants',
    'context',
    'services',
    'store',
    'utils',
];

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => path.join(__dirname, '..', name)));

module.exports = config;
