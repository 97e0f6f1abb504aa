import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { triggerSelectionHaptic } from '../utils/haptics.js';
import { AppText } from './AppText.jsx';
import { Row } from './Layout.jsx';
import { PressableScale } from './PressableScale.jsx';

/** `options` are `{ value, label }`. */
export const SegmentedControl = ({ label, options, selectedValue, onSelect }) => {
    const styles = useStyles(createStyles);
    const selectValue = (value) => {
        triggerSelectionHaptic();
        onSelect(value);
    };
    return (
        <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === selectedValue;
                return (
                    <PressableScale
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => selectValue(option.value)}
                        style={styles.touchTarget}
                    >
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            <AppText
                                variant="detailStrong"
                                color={isSelected ? 'onAccent' : 'textMuted'}
                                align="center"
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </PressableScale>
                );
            })}
        </Row>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: { borderRadius: RADII.tile, backgroundColor: colors.surfaceVariant },
        touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
        segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.badge },
        selectedSegment: { backgroundColor: colors.accent },
    });
