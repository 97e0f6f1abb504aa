import { useRef } from 'react';
import { triggerSelectionHaptic } from '../utils/haptics.js';
import { AppText } from './AppText.jsx';
import { BottomSheet } from './BottomSheet.jsx';
import { OptionRow } from './OptionRow.jsx';

/** A sheet for choosing one of `options`: `{ value, label, detail }`. */
export const OptionSheet = ({ title, options, selectedValue, onSelect, onClose }) => {
    const sheetRef = useRef(null);
    const selectValue = (value) => {
        triggerSelectionHaptic();
        sheetRef.current.hideSheet();
        onSelect(value);
    };
    return (
        <BottomSheet ref={sheetRef} onClose={onClose}>
            <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
            </AppText>
            {options.map(({ value, label, detail }) => (
                <OptionRow
                    key={String(value)}
                    role="radio"
                    label={label}
                    detail={detail}
                    isSelected={value === selectedValue}
                    onPress={() => selectValue(value)}
                />
            ))}
        </BottomSheet>
    );
};
