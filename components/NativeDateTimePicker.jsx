import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext.jsx';
import { Dialog } from './Dialog.jsx';

// The picker works in the device's zone and the value is in the spot's, so the Date only carries
// digits. Noon, and a day with no clock change, keep those digits representable everywhere.
function convertToPickerDate(value, mode) {
    return parseISO(mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`);
}

function convertFromPickerDate(date, mode) {
    return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

/** Android shows a system dialog. Its component form would reopen that on every render. */
const AndroidPicker = ({ mode, value, uses24HourClock, onConfirm, onCancel }) => {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value: convertToPickerDate(value, mode),
            is24Hour: uses24HourClock,
            onValueChange: (event, date) => onConfirm(convertFromPickerDate(date, mode)),
            onDismiss: onCancel,
            onError: onCancel,
        }),
    );
    useEffect(() => {
        openDialog();
    }, []);
    return null;
};

/** iOS provides only an inline control, which reports every turn of its wheels. */
const IosPicker = ({ title, mode, value, onConfirm, onCancel }) => {
    const { isDark } = useTheme();
    const [draftDate, setDraftDate] = useState(() => convertToPickerDate(value, mode));
    return (
        <Dialog
            title={title}
            confirmLabel="Done"
            onConfirm={() => onConfirm(convertFromPickerDate(draftDate, mode))}
            onCancel={onCancel}
        >
            <SystemPicker
                testID="system-picker"
                mode={mode}
                display="spinner"
                value={draftDate}
                themeVariant={isDark ? 'dark' : 'light'}
                onValueChange={(event, date) => setDraftDate(date)}
                style={styles.wheels}
            />
        </Dialog>
    );
};

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
    wheels: { alignSelf: 'center' },
});
