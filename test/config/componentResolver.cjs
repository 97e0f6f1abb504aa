const resolveForReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveForWorklets = require('react-native-worklets/jest/resolver.js');

/** Jest accepts one resolver, and both libraries need their own. */
module.exports = (request, options) =>
    resolveForWorklets(request, {
        ...options,
        defaultResolver: (name, { extensions }) =>
            resolveForReactNative(name, { ...options, extensions }),
    });
