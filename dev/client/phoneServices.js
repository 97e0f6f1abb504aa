import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { NativeSpotMap } from '../../app/spotEditor/NativeSpotMap.jsx';
import { NativeDateTimePicker } from '../../components/NativeDateTimePicker.jsx';
import { deviceServices } from '../../services/deviceServices.js';
import { fileService } from '../../services/files.js';
import { KeylessMap } from './KeylessMap.jsx';

const hasNativeMap = Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapsKey;

export const phoneServices = {
    authPersistence: getReactNativePersistence(deviceServices.storage),
    files: fileService,
    DateTimePicker: NativeDateTimePicker,
    SpotMap: hasNativeMap ? NativeSpotMap : KeylessMap,
};
