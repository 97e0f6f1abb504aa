import { useState } from 'react';
import { OptionSheet } from './OptionSheet.jsx';

/** Returns `optionSheet` to render, which is an OptionSheet with `sheetProps` while it is open. */
export function useOptionSheet(sheetProps) {
    const [isOpen, setIsOpen] = useState(false);
    return {
        selectedOption: sheetProps.options.find(({ value }) => value === sheetProps.selectedValue),
        openSheet: () => setIsOpen(true),
        optionSheet: isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />,
    };
}
