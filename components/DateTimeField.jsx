import { formatClockTime, formatLocalDate } from '@swellback/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { use24HourClock } from '../context/AccountContext.js';
import { useServices } from '../context/ServicesContext.js';
import { AppText } from './AppText.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { Column } from './Layout.jsx';

function formatValue({ mode, value, uses24HourClock }) {
    if (value === null) {
        return `Choose a ${mode}`;
    }
    return mode === 'date'
        ? formatLocalDate(value, 'EEE d MMM yyyy')
        : formatClockTime(value, uses24HourClock);
}

/**
 * `mode` is 'date', with a 'YYYY-MM-DD' value, or 'time', with an 'HH:mm' value. While `value` is
 * null, the picker opens at `defaultValue`.
 */
export const DateTimeField = ({ label, mode, value, defaultValue, error, onChange, style }) => {
    const { DateTimePicker } = useServices();
    const uses24HourClock = use24HourClock();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const valueText = formatValue({ mode, value, uses24HourClock });

    const openPicker = () => {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    };
    const handleConfirm = (newValue) => {
        setIsPickerOpen(false);
        onChange(newValue);
    };

    return (
        <Column fill style={style}>
            <FieldFrame label={label} valueText={valueText} error={error} onPress={openPicker}>
                <AppText variant="input" color={value ? 'textPrimary' : 'accent'}>
                    {valueText}
                </AppText>
            </FieldFrame>
            {isPickerOpen && (
                <DateTimePicker
                    title={label}
                    mode={mode}
                    value={value ?? defaultValue}
                    uses24HourClock={uses24HourClock}
                    onConfirm={handleConfirm}
                    onCancel={() => setIsPickerOpen(false)}
                />
            )}
        </Column>
    );
};
