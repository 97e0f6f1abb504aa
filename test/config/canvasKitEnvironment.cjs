const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit.js');
const once = require('lodash/once.js');

const loadCanvasKit = once(initializeCanvasKit);

/** Skia's own environment would drop the `react-native` export condition. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.CanvasKit = await loadCanvasKit();
    }
};
