import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform, TurboModuleRegistry } from 'react-native';
import { NativeSpotMap } from '../../app/spotEditor/NativeSpotMap.jsx';
import { NativeDateTimePicker } from '../../components/NativeDateTimePicker.jsx';
import { deviceServices } from '../../services/deviceServices.js';
import { fileService } from '../../services/files.js';
import { KeylessMap } from './KeylessMap.jsx';

const hasNativeMap = Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapsKey;

/** An Android virtual device reaches its host's loopback interface at this address. */
const ANDROID_HOST_LOOPBACK = '10.0.2.2';

/** The emulators run on the machine that serves the bundle. */
function getEmulatorHost() {
    const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    const { hostname } = new URL(scriptURL);
    const isLoopback = ['localhost', '127.0.0.1'].includes(hostname);
    return isLoopback && Platform.OS === 'android' ? ANDROID_HOST_LOOPBACK : hostname;
}

export const phoneServices = {
    ...deviceServices,
    emulatorHost: getEmulatorHost(),
    authPersistence: getReactNativePersistence(deviceServices.storage),
    files: fileService,
    DateTimePicker: NativeDateTimePicker,
    SpotMap: hasNativeMap ? NativeSpotMap : KeylessMap,
};
