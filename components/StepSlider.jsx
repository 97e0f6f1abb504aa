import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { triggerSelectionHaptic } from '../utils/haptics.js';
import { AppText } from './AppText.jsx';
import { Row } from './Layout.jsx';

/** A slider with a haptic on each step. `range` is `{ min, max }`; a null `value` is unset. */
export const StepSlider = ({
    label,
    value,
    valueText,
    range,
    step = 1,
    color = 'accent',
    onChange,
}) => {
    const { colors, isDark } = useTheme();
    // Changing the native slider's value during a drag makes the thumb jump.
    const [dragStartValue, setDragStartValue] = useState(null);
    const activeThumbColor = isDark ? colors.thumb : colors[color];

    const handleValueChange = (newValue) => {
        if (newValue !== value) {
            triggerSelectionHaptic();
            onChange(newValue);
        }
    };
    const handleSlidingComplete = (newValue) => {
        setDragStartValue(null);
        handleValueChange(newValue);
    };

    return (
        <Slider
            // A third-party native view does not translate aria-* props.
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            value={dragStartValue ?? value ?? range.min}
            minimumValue={range.min}
            maximumValue={range.max}
            step={step}
            tapToSeek
            thumbSize={26}
            thumbTintColor={value === null ? colors.textMuted : activeThumbColor}
            minimumTrackTintColor={colors[color]}
            maximumTrackTintColor={colors.outline}
            onSlidingStart={() => setDragStartValue(value ?? range.min)}
            onValueChange={handleValueChange}
            onSlidingComplete={handleSlidingComplete}
            style={styles.slider}
        />
    );
};

/** A StepSlider below a line with its `caption` and current value. */
export const CaptionedSlider = ({ caption, ...sliderProps }) => (
    <>
        <Row justify="space-between">
            <AppText color="textMuted">{caption}</AppText>
            <AppText variant="bodyStrong" isTabular>
                {sliderProps.valueText}
            </AppText>
        </Row>
        <StepSlider {...sliderProps} />
    </>
);

const styles = StyleSheet.create({
    slider: { height: MIN_TOUCH_SIZE },
});
