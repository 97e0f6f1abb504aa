import { browserLocalPersistence } from 'firebase/auth';
import { deviceServices } from '../../services/deviceServices.js';
import { KeylessMap } from '../client/KeylessMap.jsx';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.jsx';
import { browserFileService } from './browserFiles.js';

/** expo-localization does not report a browser's clock format. */
function getBrowserLocale() {
    const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    return { ...deviceServices.system.getLocale(), uses24HourClock: !hour12 };
}

export const browserServices = {
    ...deviceServices,
    system: { ...deviceServices.system, getLocale: getBrowserLocale },
    emulatorHost: window.location.hostname,
    authPersistence: browserLocalPersistence,
    files: browserFileService,
    DateTimePicker: BrowserDateTimePicker,
    SpotMap: KeylessMap,
};
