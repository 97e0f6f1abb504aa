import { convertToRadians, normalizeBearing } from '@swellback/domain';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText.jsx';
import { DirectionArrow } from '../../components/DirectionArrow.jsx';
import { applyOpacity, MIN_TOUCH_SIZE, RADII } from '../../constants/theme.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { formatBearing } from '../../utils/formatting.js';

const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
const LABEL_RADIUS_RATIO = 1.35;
const ACCESSIBILITY_STEPS_DEG = { increment: 15, decrement: -15 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS_DEG).map((name) => ({ name }));

/** Returns the whole bearing of a handle dragged by `translation` from `startDeg` on the ring. */
function computeDraggedBearing(startDeg, { translationX, translationY }, radius) {
    'worklet';
    // A worklet cannot call the domain's angle functions.
    const radiansPerDegree = Math.PI / 180;
    const east = radius * Math.sin(startDeg * radiansPerDegree) + translationX;
    const north = radius * Math.cos(startDeg * radiansPerDegree) - translationY;
    return (Math.round(Math.atan2(east, north) / radiansPerDegree) + 360) % 360;
}

/** A compass ring whose arrow is dragged, or stepped by a screen reader, to set `facingDeg`. */
export const FacingDial = ({ facingDeg, radius, onChange }) => {
    const styles = useStyles(createStyles);
    const arrowDeg = useSharedValue(facingDeg);
    const dragStartDeg = useSharedValue(null);

    useEffect(() => {
        if (dragStartDeg.get() === null) {
            arrowDeg.set(facingDeg);
        }
    }, [arrowDeg, dragStartDeg, facingDeg]);

    const dragGesture = Gesture.Pan()
        .minDistance(0)
        .onBegin(() => dragStartDeg.set(arrowDeg.get()))
        .onUpdate((event) => {
            arrowDeg.set(computeDraggedBearing(dragStartDeg.get(), event, radius));
            scheduleOnRN(onChange, arrowDeg.get());
        })
        .onFinalize(() => dragStartDeg.set(null));

    const armStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: `${arrowDeg.get()}deg` }, { translateY: -radius / 2 }],
    }));
    const handleStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: `${arrowDeg.get()}deg` }, { translateY: -radius }],
    }));

    return (
        <>
            <View
                style={[styles.decoration, styles.ring, { width: radius * 2, height: radius * 2 }]}
            />
            {CARDINAL_POINTS.map((point, index) => {
                const angle = convertToRadians(index * 90);
                const distance = radius * LABEL_RADIUS_RATIO;
                const transform = [
                    { translateX: distance * Math.sin(angle) },
                    { translateY: -distance * Math.cos(angle) },
                ];
                return (
                    <View key={point} aria-hidden style={[styles.decoration, { transform }]}>
                        <AppText variant="captionStrong" color="textMuted">
                            {point}
                        </AppText>
                    </View>
                );
            })}
            <Animated.View style={[styles.decoration, styles.arm, { height: radius }, armStyle]} />
            <View style={[styles.decoration, styles.pin]} />
            <GestureDetector gesture={dragGesture}>
                <Animated.View
                    accessible
                    // iOS derives its adjustable trait only from this spelling of the role.
                    accessibilityRole="adjustable"
                    aria-label="Facing direction"
                    aria-valuetext={formatBearing(facingDeg)}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={({ nativeEvent }) =>
                        onChange(
                            normalizeBearing(
                                facingDeg + ACCESSIBILITY_STEPS_DEG[nativeEvent.actionName],
                            ),
                        )
                    }
                    style={[styles.handle, handleStyle]}
                >
                    <DirectionArrow fromDeg={180} color="onAccent" size="medium" />
                </Animated.View>
            </GestureDetector>
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        decoration: { position: 'absolute', borderRadius: RADII.pill, pointerEvents: 'none' },
        ring: {
            borderWidth: 1,
            borderColor: applyOpacity(colors.accent, 0.55),
            backgroundColor: applyOpacity(colors.accent, 0.08),
        },
        arm: { width: 3, backgroundColor: colors.accent },
        pin: {
            width: 24,
            height: 24,
            borderWidth: 4,
            borderColor: colors.accent,
            backgroundColor: colors.thumb,
        },
        handle: {
            width: MIN_TOUCH_SIZE,
            height: MIN_TOUCH_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADII.pill,
            backgroundColor: colors.accent,
        },
    });
