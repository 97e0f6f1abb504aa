import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { AppText } from './AppText.jsx';
import { Tile } from './Card.jsx';
import { InlineMessage } from './InlineMessage.jsx';
import { Column } from './Layout.jsx';

/** The tile, label and error of a form field. A pressable field announces `label` and `valueText`. */
export const FieldFrame = ({ label, valueText, error, isFocused, onPress, children }) => {
    const styles = useStyles(createStyles);
    return (
        <Column gap="xs">
            <Tile
                label={`${label}, ${valueText}`}
                onPress={onPress}
                style={[
                    styles.frame,
                    isFocused && styles.focusedFrame,
                    error && styles.invalidFrame,
                ]}
            >
                <AppText variant="captionStrong" color="textMuted">
                    {label}
                </AppText>
                {children}
            </Tile>
            <InlineMessage tone="error" message={error} />
        </Column>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        frame: { paddingVertical: SPACING.s, borderWidth: 1, borderColor: colors.surfaceVariant },
        focusedFrame: { borderColor: colors.accent },
        invalidFrame: { borderColor: colors.error },
    });
