import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '../constants/theme.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 180, dampingRatio: 0.8 };

/** The base of every control. `label` is required: it is what a screen reader announces. */
export const PressableScale = ({
    label,
    role = 'button',
    disabled = false,
    style,
    ...pressableProps
}) => {
    const pressProgress = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
        transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
    }));

    return (
        <AnimatedPressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
            onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
            style={[style, animatedStyle]}
            {...pressableProps}
        />
    );
};
