import { browserLocalPersistence } from 'firebase/auth';
import { KeylessMap } from '../client/KeylessMap.jsx';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.jsx';
import { browserFileService } from './browserFiles.js';

export const browserServices = {
    authPersistence: browserLocalPersistence,
    files: browserFileService,
    DateTimePicker: BrowserDateTimePicker,
    SpotMap: KeylessMap,
};
