import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { triggerSelectionHaptic } from '../utils/haptics.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';
import { PressableScale } from './PressableScale.jsx';

/** `role` is 'radio' for one choice of several, or 'button'. */
export const Chip = ({ label, icon, role = 'button', isSelected = false, onPress }) => {
    const styles = useStyles(createStyles);
    const color = isSelected ? 'onAccent' : 'textPrimary';
    const handlePress = () => {
        triggerSelectionHaptic();
        onPress();
    };
    return (
        <PressableScale
            label={label}
            role={role}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={handlePress}
            style={styles.touchTarget}
        >
            <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText
                    variant="detailStrong"
                    color={color}
                    numberOfLines={1}
                    style={styles.label}
                >
                    {label}
                </AppText>
                {icon && <Icon name={icon} size="small" color={color} />}
            </Row>
        </PressableScale>
    );
};

/** A horizontally scrolling row of chips that runs to the edges of the screen. */
export const ChipRow = ({ children }) => {
    const styles = useStyles(createStyles);
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.row}
            contentContainerStyle={styles.rowContent}
        >
            {children}
        </ScrollView>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 200, justifyContent: 'center' },
        chip: {
            paddingHorizontal: SPACING.m,
            paddingVertical: SPACING.s,
            borderRadius: RADII.pill,
            backgroundColor: colors.surfaceVariant,
        },
        selectedChip: { backgroundColor: colors.accent },
        label: { flexShrink: 1 },
        row: { flexGrow: 0, marginHorizontal: -SPACING.l, marginVertical: -SPACING.xs },
        rowContent: { gap: SPACING.s, paddingHorizontal: SPACING.l },
    });
