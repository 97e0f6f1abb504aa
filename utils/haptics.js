import * as Haptics from 'expo-haptics';
import { logHandledError } from './logging.js';

export function triggerSelectionHaptic() {
    Haptics.selectionAsync().catch(logHandledError);
}

export function triggerSuccessHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHandledError);
}

export function triggerErrorHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(logHandledError);
}
