import { useState } from 'react';
import { Dialog } from '../../components/Dialog.jsx';
import { RADII, SPACING, TEXT_STYLES } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

export const BrowserDateTimePicker = ({ title, mode, value, onConfirm, onCancel }) => {
    const { colors, isDark } = useTheme();
    const [draftValue, setDraftValue] = useState(value);
    return (
        <Dialog
            title={title}
            confirmLabel="Done"
            canConfirm={draftValue.length === value.length}
            onConfirm={() => onConfirm(draftValue)}
            onCancel={onCancel}
        >
            <input
                data-testid="picker-input"
                aria-label={title}
                type={mode}
                value={draftValue}
                onChange={(event) => setDraftValue(event.target.value)}
                style={{
                    ...TEXT_STYLES.input,
                    padding: SPACING.l,
                    border: 'none',
                    borderRadius: RADII.tile,
                    color: colors.textPrimary,
                    backgroundColor: colors.surfaceVariant,
                    colorScheme: isDark ? 'dark' : 'light',
                }}
            />
        </Dialog>
    );
};
