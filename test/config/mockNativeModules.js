// Stand-ins for the native modules that jest-expo does not cover.
import { NativeModules } from 'react-native';

// The date picker requires its Android modules on import; tests stub the dialogs above them.
['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'].forEach(
    (moduleName) => {
        NativeModules[moduleName] = {};
    },
);

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-maps', () => require('../support/render/mapsModule.jsx').mapsModule);

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(async () => {}),
    selectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-constants', () => ({
    expoConfig: { version: '1.2.3', extra: { hasIosMapsKey: false } },
}));

// Skia's mock draws through CanvasKit, but loads no font.
jest.mock('@shopify/react-native-skia', () => {
    const skiaModule = require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit);
    const { Skia } = skiaModule;
    const fontBytes = require('node:fs').readFileSync(
        require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    );
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(fontBytes));
    return { ...skiaModule, loadData: async () => typeface };
});
