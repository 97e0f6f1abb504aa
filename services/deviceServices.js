import AsyncStorage from '@react-native-async-storage/async-storage';
import { locationService } from './location.js';
import { networkService } from './network.js';
import { systemService } from './system.js';

/** The services that need no configuration, which every entry point uses as they are. */
export const deviceServices = {
    location: locationService,
    network: networkService,
    storage: AsyncStorage,
    system: systemService,
};
