// The dev entry. Modules are required on demand, because Skia needs CanvasKit before its first
// import in a browser, and several phone libraries fail when imported there.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { loadCanvasKit } from './browser/loadCanvasKit.js';

function registerDevApp(platformServices) {
    registerRootComponent(require('./client/DevApp.jsx').createDevApp(platformServices));
}

if (Platform.OS === 'web') {
    loadCanvasKit().then(() =>
        registerDevApp(require('./browser/browserServices.js').browserServices),
    );
} else {
    registerDevApp(require('./client/phoneServices.js').phoneServices);
}
