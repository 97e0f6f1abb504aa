import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { triggerSelectionHaptic } from '../utils/haptics.js';
import { PressableScale } from './PressableScale.jsx';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

export const Toggle = ({ label, isOn, disabled, onChange }) => {
    const styles = useStyles(createStyles);
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
    }));
    const handlePress = () => {
        triggerSelectionHaptic();
        onChange(!isOn);
    };
    return (
        <PressableScale
            role="switch"
            label={label}
            aria-checked={isOn}
            disabled={disabled}
            onPress={handlePress}
            style={styles.touchTarget}
        >
            <View style={[styles.track, isOn && styles.activeTrack]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </PressableScale>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
        track: {
            width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xxs,
            padding: SPACING.xxs,
            borderRadius: RADII.pill,
            backgroundColor: colors.outline,
        },
        activeTrack: { backgroundColor: colors.accent },
        thumb: {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: RADII.pill,
            backgroundColor: colors.thumb,
            boxShadow: shadows.card,
        },
    });
