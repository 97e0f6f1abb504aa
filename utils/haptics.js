import * as Haptics from 'expo-haptics';
import { logBackgroundError } from './logging.js';

export function triggerSelectionHaptic() {
    Haptics.selectionAsync().catch(logBackgroundError);
}

export function triggerSuccessHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logBackgroundError);
}

export function triggerErrorHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(logBackgroundError);
}
